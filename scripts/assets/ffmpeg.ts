import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { VoiceSource } from './catalogue';

const LOUDNESS = 'loudnorm=I=-16:TP=-1.5:LRA=20';

/** Just long enough that a cut does not click. */
const FADE_SECONDS = 0.05;

/** iOS plays its default sound in place of a longer clip. */
const CLIP_LIMIT_SECONDS = 30;
const CLIP_CODEC = 'pcm_s16le';

const OGG = ['-c:a', 'libvorbis', '-q:a', '4', '-ar', '44100'];
const CAF = ['-c:a', CLIP_CODEC, '-ar', '22050'];

interface Probe {
  streams: { codec_name: string }[];
  format: { duration: string };
}

function run(tool: string, args: string[]): { stdout: string; stderr: string } {
  const result = spawnSync(tool, ['-hide_banner', ...args], {
    encoding: 'utf8',
  });
  if (result.error) {
    throw new Error(`install ffmpeg to make the adhan; ${tool} did not start`, {
      cause: result.error,
    });
  }
  if (result.status !== 0) {
    throw new Error(`${tool}: ${result.stderr.trim().split('\n').pop()}`);
  }
  return result;
}

/** Measures first, so that one steady gain is applied wherever the peaks allow it. */
function cut(original: string, [start, end]: number[], output: string[]): void {
  const input = ['-i', original, '-vn', '-map_metadata', '-1', '-af'];
  const filters = [
    `atrim=${start}:${end}`,
    'asetpts=PTS-STARTPTS',
    'aformat=channel_layouts=mono',
    `afade=in:d=${FADE_SECONDS}`,
    `afade=out:st=${end - start - FADE_SECONDS}:d=${FADE_SECONDS}`,
    LOUDNESS,
  ].join(',');
  const { stderr } = run('ffmpeg', [
    ...input,
    `${filters}:print_format=json`,
    '-f',
    'null',
    '-',
  ]);
  const heard: Record<string, string> = JSON.parse(
    stderr.slice(stderr.lastIndexOf('{'), stderr.lastIndexOf('}') + 1),
  );
  const measured = [
    `measured_I=${heard.input_i}`,
    `measured_TP=${heard.input_tp}`,
    `measured_LRA=${heard.input_lra}`,
    `measured_thresh=${heard.input_thresh}`,
    `offset=${heard.target_offset}`,
  ].join(':');
  run('ffmpeg', [...input, `${filters}:${measured}`, '-ac', '1', ...output]);
}

export function assertPlaysOnIos({ streams, format }: Probe): void {
  const codecs = streams.map(stream => stream.codec_name).join();
  if (
    codecs !== CLIP_CODEC ||
    !(Number(format.duration) < CLIP_LIMIT_SECONDS)
  ) {
    throw new Error(
      `the iOS clip must be ${CLIP_CODEC} and under ${CLIP_LIMIT_SECONDS} s, but is ${codecs} and ${format.duration} s`,
    );
  }
}

export function makeSounds(
  original: string,
  voice: VoiceSource,
): { adhan: Buffer; clip: Buffer } {
  const folder = mkdtempSync(path.join(tmpdir(), 'ibkar-'));
  const adhan = path.join(folder, 'adhan.ogg');
  const clip = path.join(folder, 'clip.caf');
  try {
    cut(original, voice.full, [...OGG, adhan]);
    cut(original, voice.clip, [...CAF, clip]);
    const probe = ['-of', 'json', '-show_streams', '-show_format', clip];
    assertPlaysOnIos(JSON.parse(run('ffprobe', probe).stdout));
    return { adhan: readFileSync(adhan), clip: readFileSync(clip) };
  } finally {
    rmSync(folder, { recursive: true });
  }
}
