import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import app from '../../app.json';
import { FACES } from '../../libs/common/constants/appearance';
import { codegenConfig, version } from '../../package.json';
import { layout } from '../../scripts/assets/layout';
import { inRoot, ROOT } from '../../scripts/paths';
import { captures, filesIn, KOTLIN, read } from './androidProject';

const GRADLE = read('android/app/build.gradle');
const exists = (path: string) => existsSync(inRoot(path));

test("carries the app's name, id and version", () => {
  expect(GRADLE).toContain('applicationId = "app.ibkar"');
  expect(GRADLE).toContain(`versionName = "${version}"`);
  expect(read(`${KOTLIN}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${app.name}"`,
  );
});

test('bundles the folders that the asset scripts write', () => {
  expect(captures(GRADLE, /"\$repoRoot\/(.+?)"/g).sort()).toEqual([
    'assets/audio/android',
    'assets/files',
    'assets/fonts',
  ]);
  expect(layout.adhan('assets', 'a')).toBe(
    join('assets/audio/android/raw/adhan_a.ogg'),
  );
  expect(layout.recitation('assets', 'a')).toContain(join('assets/files/'));
  expect(
    Object.values(FACES).filter(face => !exists(`assets/fonts/${face}.ttf`)),
  ).toEqual([]);
});

test('the icon library bundles its own font', () => {
  const library =
    'node_modules/@react-native-vector-icons/material-design-icons';
  expect(exists(`${library}/fonts/MaterialDesignIcons.ttf`)).toBe(true);
  expect(read(`${library}/android/build.gradle`)).toContain(
    'preBuild.dependsOn(copyFonts)',
  );
});

test("declares the repository that holds Notifee's core", () => {
  const [repository] = captures(
    read('android/build.gradle'),
    /"\$rootDir\/\.\.\/(.+?)"/g,
  );
  expect(exists(`${repository}/app/notifee/core/maven-metadata.xml`)).toBe(
    true,
  );
});

test.each([
  ['com.facebook.react', 'react-native/ReactAndroid'],
  ['com.swmansion', 'react-native-screens/android'],
])('every class imported from %s exists', (prefix, library) => {
  const sources = filesIn(KOTLIN, '.kt').map(read).join('\n');
  const imported = captures(sources, /^import ([a-z.]+[A-Z]\w+)/gm)
    .filter(name => name.startsWith(prefix))
    // React Native's Gradle plugin generates these two.
    .filter(name => !/(PackageList|ApplicationEntryPoint)$/.test(name))
    .map(
      name =>
        `node_modules/${library}/src/main/java/${name.replaceAll('.', '/')}`,
    );
  expect(imported).not.toEqual([]);
  expect(
    imported.filter(path => !exists(`${path}.kt`) && !exists(`${path}.java`)),
  ).toEqual([]);
});

describe('native modules', () => {
  let output: string;

  beforeAll(() => {
    output = mkdtempSync(join(tmpdir(), 'ibkar-codegen-'));
    const schema = join(output, 'schema.json');
    const run = (script: string, ...args: string[]) =>
      execFileSync(process.execPath, [`node_modules/${script}`, ...args], {
        cwd: ROOT,
      });
    run(
      '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      schema,
      codegenConfig.jsSrcsDir,
    );
    run(
      'react-native/scripts/generate-specs-cli.js',
      '--platform=android',
      `--schemaPath=${schema}`,
      `--outputDir=${output}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    );
  }, 60_000);

  afterAll(() => rmSync(output, { recursive: true }));

  test.each([
    ['IbkarShell', 'shell'],
    ['IbkarBilling', 'billing'],
  ])(
    '%s is registered, and implements what codegen declares',
    (name, folder) => {
      const spec = readFileSync(
        join(output, `java/app/ibkar/spec/Native${name}Spec.java`),
        'utf8',
      );
      const declared = captures(spec, /abstract void (\w+\(.*\))/g).map(
        method => method.replace(/(\w+) (\w+)/g, '$2:$1').replaceAll(' ', ''),
      );
      const implemented = captures(
        read(`${KOTLIN}/${folder}/${name}Module.kt`),
        /override fun (\w+\([^)]+\))/g,
      ).map(method => method.replace(/\s/g, '').replace(',)', ')'));
      expect(declared).not.toEqual([]);
      expect(implemented).toEqual(declared);
      expect(read(`${KOTLIN}/IbkarPackage.kt`)).toContain(
        `Native${name}Spec.NAME to ::${name}Module`,
      );
    },
  );
});
