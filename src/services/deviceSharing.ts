import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { PickedFile, Sharing } from '../../libs/core/ports/Sharing';
import { removeIfThere } from './deviceFiles';

/** On Android the share library can hand out files from the cache only. */
const OUTBOX = `${fs.CachesDirectoryPath}/exports`;

const pathOf = (uri: string): string =>
  decodeURIComponent(uri.replace('file://', ''));

async function localCopy(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'restore.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return pathOf(copy.localUri);
}

async function readPicked(maxBytes: number): Promise<PickedFile> {
  // Any type: mail and cloud apps often give a JSON file a generic one.
  const [{ uri, size }] = await pick({ mode: 'import' });
  if (size !== null && size > maxBytes) {
    return 'tooLarge';
  }
  const path = await localCopy(uri);
  try {
    const tooLarge = (await fs.stat(path)).size > maxBytes;
    return tooLarge ? 'tooLarge' : { text: await fs.readFile(path, 'utf8') };
  } finally {
    await removeIfThere(path);
  }
}

export const deviceSharing: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareFile({ name, mimeType, text }) {
    const path = `${OUTBOX}/${name}`;
    // Android answers when an app is chosen, before that app has read the file.
    let stillNeeded = false;
    try {
      await fs.mkdir(OUTBOX);
      await removeIfThere(path);
      await fs.writeFile(path, text, 'utf8');
      await Share.open({
        url: `file://${path}`,
        type: mimeType,
        failOnCancel: false,
      });
      stillNeeded = Platform.OS === 'android';
    } finally {
      if (!stillNeeded) {
        await removeIfThere(path);
      }
    }
  },

  async removeTemporaryFiles(minAgeMs) {
    const files = (await fs.exists(OUTBOX)) ? await fs.readDir(OUTBOX) : [];
    const old = files.filter(
      ({ mtime }) => Math.abs(Date.now() - Number(mtime)) >= minAgeMs,
    );
    await Promise.all(old.map(({ path }) => fs.unlink(path)));
  },

  pickFile: maxBytes =>
    readPicked(maxBytes).catch(error => {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return 'cancelled';
      }
      throw error;
    }),
};
