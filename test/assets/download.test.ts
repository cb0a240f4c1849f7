import { writeFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { layout } from '../../scripts/assets/layout';
import { cutOff, POSTCODES, publisher, refuse, send, SOUND } from './publisher';

jest.setTimeout(60_000);

const ZIP = zipSync({
  'readme.txt': strToU8('Sample'),
  'GB.txt': strToU8(POSTCODES),
});

test('brings recordings and postcodes, says who is asking, and lists them', async () => {
  const site = await publisher({
    'a.mp3': [send(SOUND)],
    'GB.zip': [send(ZIP)],
  });
  const { code, output } = await site.run({
    recitations: ['a'],
    postcodes: ['GB'],
  });

  expect(code).toBe(0);
  expect(output).toContain('[2/2] Postcodes GB');
  expect(site.read('files/recitations/a.mp3')).toBe(SOUND);
  expect(site.read('downloads/postcodes/GB.txt')).toBe(POSTCODES);
  expect(site.requests[0].agent).toMatch(/^Ibkar-assets\//);
  expect(site.manifest()).toEqual({
    voices: [],
    recitations: [
      {
        key: 'a',
        duaaId: 'a',
        credit: 'Sample',
        licence: 'CC0-1.0',
        page: expect.any(String),
      },
    ],
    postcodeCountries: ['GB'],
  });
});

test('keeps what it has, and replaces a damaged recording', async () => {
  const site = await publisher({
    'a.mp3': [send(SOUND)],
    'b.mp3': [send(SOUND)],
    'GB.zip': [send(ZIP)],
  });
  const wanted = { recitations: ['a', 'b'], postcodes: ['GB'] };
  await site.run(wanted);
  writeFileSync(layout.recitation(site.root, 'b'), 'damaged');
  await site.run(wanted);

  expect(site.asked()).toEqual(['a.mp3', 'b.mp3', 'GB.zip', 'b.mp3']);
  expect(site.read('files/recitations/b.mp3')).toBe(SOUND);
});

test.each([
  ['a wrong checksum', send('other bytes'), 'wrong checksum', 1],
  ['a missing page', refuse(404), 'HTTP 404', 1],
  ['a body that is cut off', cutOff(SOUND), 'terminated', 4],
  ['a server error', refuse(503), 'HTTP 503', 4],
])(
  '%s fails, leaves no file, and the rest is still brought',
  async (_, reply, reason, tries) => {
    const site = await publisher({ 'a.mp3': [reply], 'b.mp3': [send(SOUND)] });
    const { code, output } = await site.run({ recitations: ['a', 'b'] });

    expect(code).toBe(1);
    expect(output).toContain(`failed: ${reason}`);
    expect(site.asked()).toEqual([...Array(tries).fill('a.mp3'), 'b.mp3']);
    expect(site.brought()).toEqual(['files/recitations/b.mp3']);
    expect(site.manifest().recitations).toMatchObject([{ key: 'b' }]);
  },
);

test('tries again after 429 and after a cut-off body, waiting as it is asked to', async () => {
  const site = await publisher({
    'a.mp3': [refuse(429, { 'Retry-After': '2' }), cutOff(SOUND), send(SOUND)],
  });
  const { code, output } = await site.run({ recitations: ['a'] });

  expect(code).toBe(0);
  expect(output).toMatch(/HTTP 429.*trying again in 2 s/);
  expect(site.read('files/recitations/a.mp3')).toBe(SOUND);
});

test.each([
  [{}, 4],
  [{ 'Retry-After': '3600' }, 1],
  [{ 'Retry-After': 'Fri, 01 Jan 2100 00:00:00 GMT' }, 1],
])(
  'leaves a server alone that keeps answering 429 with %j',
  async (headers, tries) => {
    const site = await publisher({
      'a.mp3': [refuse(429, headers)],
      'b.mp3': [send(SOUND)],
    });
    const { code } = await site.run({ recitations: ['a', 'b'] });

    expect(code).toBe(1);
    expect(site.asked()).toEqual(Array(tries).fill('a.mp3'));
  },
);

test('--keep-going reports an unreachable server, and still writes a manifest', async () => {
  const site = await publisher({});
  site.stop();
  const { code, output } = await site.run(
    { recitations: ['a'], postcodes: ['GB'] },
    '--keep-going',
  );

  expect(code).toBe(0);
  expect(output).toMatch(/not asked again.*ECONNREFUSED/);
  expect(output).toContain('Failed: Recitation a, Postcodes GB');
  expect(site.manifest()).toEqual({
    voices: [],
    recitations: [],
    postcodeCountries: [],
  });
});

test.each([
  ['a sign-in page', '<html>Sign in to this network</html>'],
  ['half a zip', ZIP.slice(0, ZIP.length / 2)],
  ['a zip of something else', zipSync({ 'readme.txt': strToU8('Sample') })],
])('%s is not taken for postcodes', async (_, body) => {
  const site = await publisher({ 'GB.zip': [send(body)] });

  expect((await site.run({ postcodes: ['GB'] })).code).toBe(1);
  expect(site.brought()).toEqual([]);
});

test('without ffmpeg a voice is not listed, and its download is kept for later', async () => {
  const site = await publisher({ 'a.mp3': [send(SOUND)] });
  const strict = await site.run({ voices: ['a'] });
  const lenient = await site.run({ voices: ['a'] }, '--keep-going');

  expect([strict.code, lenient.code]).toEqual([1, 0]);
  expect(lenient.output).toContain('install ffmpeg');
  expect(site.asked()).toEqual(['a.mp3']);
  expect(site.brought()).toEqual(['downloads/voices/a.mp3']);
  expect(site.manifest().voices).toEqual([]);
});
