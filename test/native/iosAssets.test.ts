/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { layout } from '../../scripts/assets/layout';
import { inPackage, inRoot } from '../../scripts/paths';
import { app } from './iosProject';

const [phase] = app.phases.filter(
  ({ name }) => name === 'Check and copy assets',
);

let root: string;
let assets: string;

function write(file: string, text = '') {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, text);
}

/** Runs the phase as Xcode does: with a bare PATH, and Node named in .xcode.env. */
const build = (configuration: string) =>
  spawnSync('/bin/sh', ['-c', phase.shellScript], {
    encoding: 'utf8',
    env: {
      PATH: '/usr/bin:/bin',
      HOME: root,
      npm_config_update_notifier: 'false',
      CONFIGURATION: configuration,
      REACT_NATIVE_PATH: inPackage('react-native'),
      SRCROOT: join(root, 'ios'),
      PODFILE_DIR: join(root, 'ios'),
      TARGET_BUILD_DIR: root,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Ibkar.app',
    },
  });

const bundled = () =>
  readdirSync(join(root, 'Ibkar.app'), { recursive: true }).sort();

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'ibkar clone '));
  assets = join(root, 'assets');
  write(
    join(root, 'ios/.xcode.env'),
    `export NODE_BINARY="${process.execPath}"`,
  );
  cpSync(inRoot('ios/copy-assets.sh'), join(root, 'ios/copy-assets.sh'));
  // npm appends the argument, so this passes only for `--check` with assets there.
  write(
    join(root, 'package.json'),
    JSON.stringify({
      scripts: { assets: 'test -d assets && test --check =' },
    }),
  );
});

afterEach(() => rmSync(root, { recursive: true }));

it('builds a debug app from a clone without assets', () => {
  expect(build('Debug').status).toBe(0);
  expect(bundled()).toEqual(['files']);
});

it('refuses a release whose assets fail their check, and says what to run', () => {
  const { status, stderr } = build('Release');
  expect(status).toBe(1);
  expect(stderr).toMatch(/^error: .*npm run assets/m);
});

it("copies the files into a folder and the clips to the bundle's root", () => {
  write(layout.bundled(assets, 'places/index.json'));
  write(layout.clip(assets, 'first'));
  write(layout.adhan(assets, 'first'));
  expect(build('Release').status).toBe(0);
  expect(bundled()).toEqual([
    'adhan_first.caf',
    'files',
    'files/places',
    'files/places/index.json',
  ]);
});

it('drops what an earlier build copied, and nothing else', () => {
  write(join(root, 'Ibkar.app/main.jsbundle'));
  write(layout.bundled(assets, 'old.json'));
  write(layout.clip(assets, 'old'));
  build('Debug');
  expect(bundled()).toContain('adhan_old.caf');

  rmSync(assets, { recursive: true });
  build('Debug');
  expect(bundled()).toEqual(['files', 'main.jsbundle']);
});
