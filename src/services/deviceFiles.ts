import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { BundledFiles } from '../../libs/core/ports/BundledFiles';
import type { KeptFiles } from './fileContentCache';

/** Android's bundled files are inside the APK, and have calls of their own. */
const bundle =
  Platform.OS === 'android'
    ? {
        root: 'files',
        read: fs.readFileAssets,
        exists: fs.existsAssets,
        copy: fs.copyFileAssets,
      }
    : {
        root: `${fs.MainBundlePath}/files`,
        read: fs.readFile,
        exists: fs.exists,
        copy: fs.copyFile,
      };

const KEPT = `${fs.DocumentDirectoryPath}/kept`;

const inBundle = (path: string): string => `${bundle.root}/${path}`;
const inKept = (path: string): string => `${KEPT}/${path.replace(/\//g, '-')}`;

export async function removeIfThere(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export const deviceBundledFiles: BundledFiles = {
  readText: path => bundle.read(inBundle(path), 'utf8'),
};

export const deviceKeptFiles: KeptFiles = {
  isBundled: path => bundle.exists(inBundle(path)),
  isKept: path => fs.exists(inKept(path)),
  async keep(path) {
    await fs.mkdir(KEPT, { NSURLIsExcludedFromBackupKey: true });
    await removeIfThere(inKept(path));
    await bundle.copy(inBundle(path), inKept(path));
  },
  locate: async path => inKept(path),
  clear: () => removeIfThere(KEPT),
};
