import path from 'node:path';

/** Where each file lies under `root`, the assets folder. */
export const layout = {
  original: (root: string, sha256: string): string =>
    path.join(root, 'downloads', 'recordings', `${sha256}.mp3`),
  adhan: (root: string, id: string): string =>
    path.join(root, 'audio', 'android', 'raw', `adhan_${id}.ogg`),
  clip: (root: string, id: string): string =>
    path.join(root, 'audio', 'ios', `adhan_${id}.caf`),
  recitation: (root: string, key: string): string =>
    path.join(root, 'files', 'recitations', `${key}.mp3`),
  manifest: (root: string): string => path.join(root, 'data', 'manifest.json'),
};
