import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { inPackage, inRoot, ROOT } from '../paths';

const HERMESC = inPackage(
  'hermes-compiler',
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

export const reactNative = (...args: string[]): string =>
  execFileSync('npx', ['react-native', ...args], {
    cwd: ROOT,
    encoding: 'utf8',
  });

/** Bundles and compiles the app as a release build does. */
export function hermesBundle(
  platform: 'android' | 'ios',
  metroConfig: string = 'metro.config.js',
): { sources: string[]; megabytes: number } {
  mkdirSync(inRoot('build'), { recursive: true });
  const output = inRoot('build', platform);
  reactNative(
    'bundle',
    `--platform=${platform}`,
    `--config=${inRoot(metroConfig)}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${output}.js`,
    `--sourcemap-output=${output}.map`,
  );
  execFileSync(HERMESC, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    `-out=${output}.hbc`,
    `${output}.js`,
  ]);
  return {
    sources: JSON.parse(readFileSync(`${output}.map`, 'utf8')).sources,
    megabytes: statSync(`${output}.hbc`).size / 1e6,
  };
}
