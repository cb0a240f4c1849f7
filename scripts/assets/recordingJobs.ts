import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AbortError } from 'p-retry';
import { hasVoice } from '../pack/manifest';
import type { Published, RecitationSource, VoiceSource } from './catalogue';
import { makeSounds } from './ffmpeg';
import { layout } from './layout';
import { type Job, KEPT, type Source } from './source';
import { writeWhole } from './writeWhole';

const checksum = (bytes: Buffer): string =>
  createHash('sha256').update(bytes).digest('hex');

async function bring(
  source: Source,
  { url, sha256 }: Published,
  file: string,
): Promise<string> {
  if (existsSync(file) && checksum(readFileSync(file)) === sha256) {
    return KEPT;
  }
  const recording = await source({
    url,
    names: [decodeURIComponent(path.posix.basename(url))],
    parse(bytes: Buffer): Buffer {
      const found = checksum(bytes);
      if (found !== sha256) {
        throw new AbortError(`wrong checksum (${found}, not ${sha256})`);
      }
      return bytes;
    },
  });
  writeWhole(file, recording);
  return 'done';
}

export const voiceJob = (root: string, voice: VoiceSource): Job => ({
  label: `Voice ${voice.id}`,
  async run(source: Source): Promise<string> {
    const { id } = voice;
    const recipe = JSON.stringify([voice.sha256, voice.full, voice.clip]);
    const recipeFile = layout.recipe(root, id);
    if (
      hasVoice(root, id) &&
      existsSync(recipeFile) &&
      readFileSync(recipeFile, 'utf8') === recipe
    ) {
      return KEPT;
    }
    await bring(source, voice, layout.original(root, id));
    const { adhan, clip } = makeSounds(layout.original(root, id), voice);
    writeWhole(layout.adhan(root, id), adhan);
    writeWhole(layout.clip(root, id), clip);
    writeWhole(recipeFile, recipe);
    return 'done';
  },
});

export const recitationJob = (
  root: string,
  recitation: RecitationSource,
): Job => ({
  label: `Recitation ${recitation.duaaId}`,
  run: (source: Source): Promise<string> =>
    bring(source, recitation, layout.recitation(root, recitation.key)),
});
