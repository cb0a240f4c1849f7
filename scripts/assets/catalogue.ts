import { createHash } from 'node:crypto';
import type { Recitation, Voice } from '../../libs/common/types/recordings';
import recordings from './recordings.json';

export interface Published {
  url: string;
  sha256: string;
}

export interface VoiceSource extends Voice, Published {
  /** Start and end, in seconds. */
  full: number[];
  /** Start and end, in seconds. It stops on a whole phrase. */
  clip: number[];
}

export interface RecitationSource extends Recitation, Published {}

/** What no package carries, and who publishes it. */
export interface Catalogue {
  voices: VoiceSource[];
  recitations: RecitationSource[];
  postcodes: { country: string; url: string }[];
  overpassUrl: string;
}

/** Wikimedia Commons files an upload under the first digits of its name's MD5. */
export function commonsUrl(title: string): string {
  const name = title.replaceAll(' ', '_');
  const md5 = createHash('md5').update(name).digest('hex');
  const folder = `${md5[0]}/${md5.slice(0, 2)}`;
  const file = encodeURIComponent(name);
  return `https://upload.wikimedia.org/wikipedia/commons/${folder}/${file}`;
}

export const CATALOGUE: Catalogue = {
  voices: recordings.adhan,
  recitations: recordings.recitations.map(({ commonsFile, ...row }) => ({
    ...row,
    // Phones cache by key, so a replaced recording needs a new one.
    key: `${row.duaaId}-${row.sha256.slice(0, 8)}`,
    page: `https://commons.wikimedia.org/wiki/File:${encodeURIComponent(
      commonsFile,
    )}`,
    url: commonsUrl(commonsFile),
  })),
  postcodes: ['GB', 'FR', 'DE', 'CA', 'AU'].map(country => ({
    country,
    url: `https://download.geonames.org/export/zip/${country}.zip`,
  })),
  overpassUrl: 'https://overpass-api.de/api/interpreter',
};
