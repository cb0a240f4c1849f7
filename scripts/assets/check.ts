import { existsSync, readFileSync } from 'node:fs';
import {
  INDEX,
  type LayerIndex,
  layerFile,
  MOSQUE_LAYER,
} from '../../libs/core/rules/map/layers';
import { hasVoice, type Manifest } from '../pack/manifest';
import { mosqueCountries } from '../pack/mosques';
import type { Catalogue } from './catalogue';
import { layout } from './layout';
import { say } from './report';

const readIfThere = <Content>(file: string): Content | undefined =>
  existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined;

function hasMosques(root: string): boolean {
  const fileOf = (name: string): string =>
    layout.bundled(root, layerFile(MOSQUE_LAYER, name));
  const cells = Object.values(readIfThere<LayerIndex>(fileOf(INDEX)) ?? {});
  return cells.length > 0 && cells.every(name => existsSync(fileOf(name)));
}

/** Looks at what a build would carry, not at what was downloaded. */
export function checkRelease(root: string, catalogue: Catalogue): boolean {
  const manifest = readIfThere<Manifest>(layout.manifest(root));
  const voices = catalogue.voices
    .map(voice => voice.id)
    .filter(
      id =>
        !hasVoice(root, id) || !manifest?.voices.some(voice => voice.id === id),
    );
  const postcodes = catalogue.postcodes
    .map(({ country }) => country)
    .filter(country => !manifest?.postcodeCountries.includes(country));

  const missing = [
    voices.length > 0 && `the voices ${voices.join(', ')}. Run: npm run assets`,
    postcodes.length > 0 &&
      `the postcodes of ${postcodes.join(', ')}. Run: npm run assets`,
    !hasMosques(root) && 'the mosques. Run: npm run assets -- mosques',
  ].filter(Boolean);

  // Xcode lists a line among the build's errors when it starts with "error:".
  missing.forEach(what => console.error(`error: A release needs ${what}`));
  if (missing.length === 0) {
    say(
      `Voices, postcodes and the mosques of ${mosqueCountries(root).join(
        ', ',
      )} are here.`,
    );
  }
  return missing.length === 0;
}
