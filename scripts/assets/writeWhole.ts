import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** A reader finds the old file or the new one, never a part of either. */
export function writeWhole(file: string, content: string | Uint8Array): void {
  // Android's and Xcode's packagers skip a hidden file that a crash leaves.
  const partial = path.join(path.dirname(file), `.${process.pid}.partial`);
  mkdirSync(path.dirname(file), { recursive: true });
  try {
    writeFileSync(partial, content);
    renameSync(partial, file);
  } finally {
    rmSync(partial, { force: true });
  }
}
