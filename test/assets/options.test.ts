import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { layout } from '../../scripts/assets/layout';
import { parseOptions } from '../../scripts/assets/options';
import { writeWhole } from '../../scripts/assets/writeWhole';
import { POSTCODES, publisher, SOUND } from './publisher';
import { tempFolder } from './tempFolder';

jest.setTimeout(60_000);

function folderWith(files: Record<string, string>) {
  const folder = tempFolder();
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(folder, name), content);
  }
  return folder;
}

describe('arguments', () => {
  test.each(
    [['GB', 'FR'], ['gb,fr'], ['Gb,', 'fr', 'GB'], [' gb , fr ']].map(words => [
      words,
    ]),
  )('reads the countries %j', words => {
    expect(parseOptions(['mosques', ...words]).countries).toEqual(['GB', 'FR']);
  });

  test('takes every country when none is named', () => {
    const { countries } = parseOptions(['mosques']);
    expect(countries!.length).toBeGreaterThan(240);
    expect(countries).toEqual(
      expect.arrayContaining(['ID', 'PK', 'PS', 'SA', 'XK']),
    );
  });

  test.each([
    [['mosques', 'uk'], 'Unknown country: UK'],
    [['voices'], 'Unknown argument: voices'],
    [['--from'], '--from'],
    [['--from', ''], 'needs a folder'],
    [['--from', __filename], 'needs a folder'],
    [['--check', '--keep-going'], 'no other argument'],
  ])('refuses %j', (args, reason) => {
    expect(() => parseOptions(args)).toThrow(reason);
  });

  test('answers an unknown option with the usage, and does nothing', async () => {
    const site = await publisher({});
    const { code, output } = await site.run({ recitations: ['a'] }, '--form');

    expect(code).toBe(2);
    expect(output).toMatch(/--form.*Usage:/s);
    expect(site.asked()).toEqual([]);
  });
});

describe('--from', () => {
  test('reads files under their published names, and skips what the folder lacks', async () => {
    const site = await publisher({});
    const folder = folderWith({
      'a,_(1).mp3': SOUND,
      'GB.txt': `\uFEFF${POSTCODES}`,
    });
    const { code, output } = await site.run(
      { voices: ['v'], recitations: ['a,_(1)'], postcodes: ['GB', 'FR'] },
      '--from',
      folder,
    );

    expect(code).toBe(0);
    expect(output).toContain('skipped: the folder has no FR.zip or FR.txt');
    expect(site.asked()).toEqual([]);
    expect(site.brought()).toEqual([
      'downloads/postcodes/GB.txt',
      'files/recitations/a,_(1).mp3',
    ]);
    expect(site.read('downloads/postcodes/GB.txt')).toBe(POSTCODES);
  });

  test('fails on a wrong checksum', async () => {
    const site = await publisher({});
    const { code, output } = await site.run(
      { voices: ['v'] },
      '--from',
      folderWith({ 'v.mp3': 'other bytes' }),
    );

    expect(code).toBe(1);
    expect(output).toContain('wrong checksum');
    expect(site.brought()).toEqual([]);
  });
});

describe('--check', () => {
  const wanted = { voices: ['v'], recitations: ['a'], postcodes: ['GB'] };

  test('names what is missing and the command that brings it', async () => {
    const site = await publisher({});
    const { code, output } = await site.run(wanted, '--check');

    expect(code).toBe(1);
    expect(output.trim().split('\n')).toEqual([
      'error: A release needs the voices v. Run: npm run assets',
      'error: A release needs the postcodes of GB. Run: npm run assets',
      'error: A release needs the mosques. Run: npm run assets -- mosques',
    ]);
    expect(site.asked()).toEqual([]);
  });

  test('passes with everything there, until a listed file is deleted', async () => {
    const site = await publisher({});
    const folder = folderWith({
      'GB.txt': POSTCODES,
      'overpass-GB.json': JSON.stringify({
        elements: [{ type: 'node', id: 1, lat: 1, lon: 1 }],
      }),
    });
    writeWhole(layout.adhan(site.root, 'v'), SOUND);
    writeWhole(layout.clip(site.root, 'v'), SOUND);
    await site.run(wanted, '--from', folder);
    await site.run(wanted, 'mosques', 'GB', '--from', folder);
    expect(await site.run(wanted, '--check')).toEqual({
      code: 0,
      output: expect.stringContaining('mosques of GB'),
    });

    rmSync(layout.clip(site.root, 'v'));
    expect(await site.run(wanted, '--check')).toEqual({
      code: 1,
      output: expect.stringContaining('voices v'),
    });
  });
});
