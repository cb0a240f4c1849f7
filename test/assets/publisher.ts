import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { Catalogue } from '../../scripts/assets/catalogue';
import { tempFolder } from './tempFolder';

type Reply = (response: ServerResponse) => void;

export const send =
  (body: string | Uint8Array): Reply =>
  response =>
    response.end(body);

export const refuse =
  (status: number, headers = {}): Reply =>
  response =>
    response.writeHead(status, headers).end();

export const cutOff =
  (body: string): Reply =>
  response => {
    response.writeHead(200, { 'Content-Length': body.length });
    response.write(body.slice(0, 5), () => response.destroy());
  };

export const SOUND = 'Sample bytes in place of a recording';
export const POSTCODES = 'GB\tZZ1\tSample Town\t\t\t\t\t\t\t51.5\t-0.1\t4\n';

const servers: Server[] = [];

afterEach(() => servers.splice(0).forEach(server => server.close()));

/** A loopback server that gives each path's replies in turn and then repeats the last. */
export async function publisher(replies: Record<string, Reply[]>) {
  const requests: { name: string; query: string; agent?: string }[] = [];
  const server = createServer((request, response) => {
    const [name, query] = decodeURIComponent(request.url!).slice(1).split('?');
    const turn = requests.filter(earlier => earlier.name === name).length;
    requests.push({ name, query, agent: request.headers['user-agent'] });
    const turns = replies[name] ?? [refuse(404)];
    turns[Math.min(turn, turns.length - 1)](response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const root = tempFolder();

  const recording = (name: string) => ({
    credit: 'Sample',
    licence: 'CC0-1.0',
    page: origin,
    url: `${origin}/${encodeURIComponent(name)}.mp3`,
    sha256: createHash('sha256').update(SOUND).digest('hex'),
  });

  const run = (
    names: { voices?: string[]; recitations?: string[]; postcodes?: string[] },
    ...args: string[]
  ) => {
    const { voices = [], recitations = [], postcodes = [] } = names;
    const catalogue: Catalogue = {
      voices: voices.map(id => ({
        ...recording(id),
        id,
        fajr: false,
        full: [0, 2],
        clip: [0, 1],
      })),
      recitations: recitations.map(key => ({
        ...recording(key),
        key,
        duaaId: key,
      })),
      postcodes: postcodes.map(country => ({
        country,
        url: `${origin}/${country}.zip`,
      })),
      overpassUrl: `${origin}/overpass`,
    };
    const command = path.join(__dirname, 'command.ts');
    return new Promise<{ code: unknown; output: string }>(resolve =>
      execFile(
        process.execPath,
        [
          '--require',
          'tsx/cjs',
          command,
          JSON.stringify({ root, catalogue }),
          ...args,
        ],
        // This PATH holds no ffmpeg, whatever the machine has.
        { env: { PATH: root } },
        (error, stdout, stderr) =>
          resolve({ code: error ? error.code : 0, output: stdout + stderr }),
      ),
    );
  };

  const read = (file: string) => readFileSync(path.join(root, file), 'utf8');

  return {
    root,
    requests,
    run,
    read,
    stop: () => server.close(),
    asked: () => requests.map(({ name }) => name),
    manifest: () => JSON.parse(read('data/manifest.json')),
    /** Every file but the two that are always written. */
    brought: () =>
      readdirSync(root, { recursive: true, encoding: 'utf8' })
        .filter(file => statSync(path.join(root, file)).isFile())
        .filter(file => !/(manifest|index)\.json$/.test(file))
        .sort(),
  };
}
