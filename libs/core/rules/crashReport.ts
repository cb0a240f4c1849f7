import { APP_VERSION } from '../../common/constants/app';
import { timestamp } from '../../common/time/timestamps';
import type { Instant } from '../../common/types/time';
import type { CrashReport } from '../ports/CrashSink';

const MAX_FRAMES = 30;

/** An error's message can quote an entry or a place, so only its kind and stack frames are kept. */
export function crashReport(
  thrown: unknown,
  platform: string,
  now: Instant,
): CrashReport {
  const error = thrown instanceof Error ? thrown : null;
  const frames = (error?.stack ?? '')
    .replace(error?.message ?? '', '')
    .split('\n')
    .filter(line => /^\s+at .*(:\d+:\d+\)?|\(native\))$/.test(line))
    .map(line => line.trim());
  return {
    at: timestamp(now),
    version: APP_VERSION,
    platform,
    kind: error?.name ?? typeof thrown,
    frames: frames.slice(0, MAX_FRAMES),
  };
}
