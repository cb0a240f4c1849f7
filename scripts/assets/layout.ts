import path from 'node:path';

/** Where each file lies under `root`, the assets folder. */
export const layout = {
  original: (root: string, id: string): string =>
    path.join(root, 'downloads', 'voices', `${id}.mp3`),
  recipe: (root: string, id: string): string =>
    path.join(root, 'downloads', 'voices', `${id}.json`),
  postcodes: (root: string, country: string): string =>
    path.join(root, 'downloads', 'postcodes', `${country}.txt`),
  extracts: (root: string): string => path.join(root, 'downloads', 'mosques'),
  extract: (root: string, country: string): string =>
    path.join(layout.extracts(root), `${country}.json`),
  adhan: (root: string, id: string): string =>
    path.join(root, 'audio', 'android', 'raw', `adhan_${id}.ogg`),
  clip: (root: string, id: string): string =>
    path.join(root, 'audio', 'ios', `adhan_${id}.caf`),
  bundled: (root: string, file: string): string =>
    path.join(root, 'files', file),
  recitation: (root: string, key: string): string =>
    layout.bundled(root, `recitations/${key}.mp3`),
  manifest: (root: string): string => path.join(root, 'data', 'manifest.json'),
};
