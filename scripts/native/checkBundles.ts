import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { inPackage, ROOT } from '../paths';
import { hermesBundle, reactNative } from './hermesBundle';

const linked = JSON.parse(reactNative('config')).dependencies;
const nativeLibraries = Object.keys(dependencies).filter(name =>
  existsSync(inPackage(name, 'android', 'src')),
);

for (const platform of ['android', 'ios'] as const) {
  const unlinked = nativeLibraries.filter(
    name => !linked[name]?.platforms[platform],
  );
  assert.deepEqual({ unlinked }, { unlinked: [] });

  const { sources, megabytes } = hermesBundle(platform);
  const files = sources.map(source => path.relative(ROOT, source));
  const notForPhones = files.filter(file =>
    /^(dev|test|scripts)\/|react-native-web/.test(file),
  );
  assert.ok(files.includes('src/services/deviceServices.ts'));
  assert.deepEqual({ notForPhones }, { notForPhones: [] });

  console.log(
    `${platform}: ${nativeLibraries.length} libraries link, and ${
      files.length
    } modules compile to ${megabytes.toFixed(1)} MB.`,
  );
}
