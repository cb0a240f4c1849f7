import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');

export const inRoot = (...parts: string[]): string => path.join(ROOT, ...parts);

export const inAssets = (...parts: string[]): string =>
  inRoot('assets', ...parts);

/** Data packages are read by path, since few of them export their files. */
export const inPackage = (...parts: string[]): string =>
  inRoot('node_modules', ...parts);
