import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** A reader finds the old file or the new one, never a part of either. */
export function writeWhole(file: string, content: string | Uint8Array): void {
  // Hidden, so that Android's resource compiler ignores one left by a crash.
  const partial = path.join(path.dirname(file), `.${process.pid}.partial`);
  mkdirSync(path.dirname(file), { recursive: true });
  try {
    writeFileSync(partial, content);
    renameSync(partial, file);
  } finally {
    rmSync(partial, { force: true });
  }
}
