import { setTimeout as sleep } from 'node:timers/promises';
import pRetry, { AbortError } from 'p-retry';
import { version } from '../../package.json';
import { reasonOf, say, showProgress } from './report';
import type { Source, Wanted } from './source';

const USER_AGENT = `Ibkar-assets/${version} (build script of the Ibkar prayer app)`;
const RETRIES = 3;
const COSTLY_BACKOFF = 15;
const LONGEST_WAIT_MS = 300_000;
const UNREACHABLE =
  /ENOTFOUND|EAI_AGAIN|ECONNREFUSED|E(NET|HOST)UNREACH|UND_ERR_CONNECT_TIMEOUT/;

class Busy extends Error {
  constructor(readonly status: number, readonly waitMs: number) {
    super(
      `HTTP ${status}${
        waitMs > 0 ? `, asked to wait ${Math.ceil(waitMs / 1000)} s` : ''
      }`,
    );
  }
}

/** Retry-After holds either seconds or a date. */
function askedWaitMs({ headers }: Response): number {
  const asked = headers.get('retry-after') ?? '';
  return /^\d+$/.test(asked)
    ? Number(asked) * 1000
    : Date.parse(asked) - Date.now() || 0;
}

async function get(url: string): Promise<Buffer> {
  const response = await fetch(url, { headers: { 'User-Agent': USER_AGENT } });
  const { body, headers, ok, status } = response;
  if (!ok || body === null) {
    await body?.cancel();
    throw status === 408 || status === 429 || status >= 500
      ? new Busy(status, askedWaitMs(response))
      : new AbortError(`HTTP ${status}`);
  }
  // The length of a compressed reply says nothing of the bytes counted here.
  const total = headers.has('content-encoding')
    ? 0
    : Number(headers.get('content-length'));
  const chunks: Uint8Array[] = [];
  let received = 0;
  await body.pipeTo(
    new WritableStream({
      write(chunk: Uint8Array): void {
        chunks.push(chunk);
        received += chunk.length;
        showProgress(received, total);
      },
    }),
  );
  return Buffer.concat(chunks);
}

const refusesAll = (error: unknown): boolean =>
  error instanceof Busy
    ? error.status === 429 || error.waitMs > LONGEST_WAIT_MS
    : UNREACHABLE.test(reasonOf(error));

/**
 * Waits `pauseMs` before the first retry and twice as long before each next.
 * A server that stays unreachable, or keeps asking for fewer requests, is left
 * alone for the rest of the run.
 */
export function publisherSource(pauseMs: number): Source {
  const leftAlone = new Map<string, string>();

  return async <Content>({
    url,
    names,
    costly,
    parse,
  }: Wanted<Content>): Promise<Content> => {
    const { host } = new URL(url);
    if (leftAlone.has(host)) {
      throw new Error(`${host} was not asked again (${leftAlone.get(host)})`);
    }
    if (costly) {
      await sleep(pauseMs);
    }
    return pRetry(async () => parse(await get(url), names[0]), {
      retries: RETRIES,
      minTimeout: 0,
      async onFailedAttempt(error): Promise<void> {
        const { attemptNumber, retriesLeft } = error;
        const waitMs = Math.max(
          pauseMs * (costly ? COSTLY_BACKOFF : 1) * 2 ** (attemptNumber - 1),
          error instanceof Busy ? error.waitMs : 0,
        );
        if (retriesLeft === 0 || waitMs > LONGEST_WAIT_MS) {
          if (refusesAll(error)) {
            leftAlone.set(host, reasonOf(error));
          }
          throw error;
        }
        say(
          `  ${reasonOf(error)}; trying again in ${Math.ceil(waitMs / 1000)} s`,
        );
        await sleep(waitMs);
      },
    });
  };
}
