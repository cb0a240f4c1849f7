import { existsSync } from 'node:fs';
import type { Recordings } from '../../libs/common/types/recordings';
import type { Catalogue } from '../assets/catalogue';
import { layout } from '../assets/layout';
import { writeWhole } from '../assets/writeWhole';

export interface Manifest extends Recordings {
  postcodeCountries: string[];
}

export const hasVoice = (root: string, id: string): boolean =>
  existsSync(layout.adhan(root, id)) && existsSync(layout.clip(root, id));

/** Lists only the files that are there, so the app offers nothing it lacks. */
export function writeManifest(
  root: string,
  catalogue: Catalogue,
  postcodeCountries: string[],
): void {
  const manifest: Manifest = {
    voices: catalogue.voices
      .filter(({ id }) => hasVoice(root, id))
      .map(({ id, fajr, credit, licence, page }) => ({
        id,
        fajr,
        credit,
        licence,
        page,
      })),
    recitations: catalogue.recitations
      .filter(({ key }) => existsSync(layout.recitation(root, key)))
      .map(({ key, duaaId, credit, licence, page }) => ({
        key,
        duaaId,
        credit,
        licence,
        page,
      })),
    postcodeCountries,
  };
  writeWhole(layout.manifest(root), JSON.stringify(manifest, null, 2));
}
