import { SHARED_STORE_VERSION } from '../../libs/common/types/sharedStore';
import { captures, KOTLIN, read } from './androidProject';
import { sharedFields } from './sharedFields';

const SOURCE = read(`${KOTLIN}/store/Snapshots.kt`);
const { SharedFiles, ...interfaces } = sharedFields();
const onAndroid = (name: string) => !/^refill/i.test(name);

test('the Kotlin readers read exactly the fields that TypeScript declares', () => {
  const readers = SOURCE.split(/^class /m)
    .slice(1)
    .map(body => [
      body.split('(')[0],
      captures(body, /json\.get\w+\("(\w+)"\)/g).sort(),
    ]);
  // The version is read once, for every file, before its reader runs.
  const declared = Object.entries(interfaces)
    .filter(([name]) => onAndroid(name))
    .map(([name, fields]) => [
      name,
      fields.filter(field => field !== 'version').sort(),
    ]);
  expect(Object.fromEntries(readers)).toEqual(Object.fromEntries(declared));
});

test('the tally is written with every field', () => {
  expect(captures(SOURCE, /\.put\("(\w+)"/g)).toEqual(interfaces.TasbihTally);
});

test('both sides hold the same version', () => {
  expect(captures(SOURCE, /SHARED_STORE_VERSION = (\d+)/g)).toEqual([
    `${SHARED_STORE_VERSION}`,
  ]);
});

test('both sides name the same files', () => {
  const store = read(`${KOTLIN}/store/SharedStore.kt`);
  expect(captures(store, /const val \w+ = "(\w+)"/g)).toEqual([
    ...SharedFiles.filter(onAndroid),
    'tally',
  ]);
});
