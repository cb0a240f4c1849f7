/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SHARED_STORE_VERSION } from '../../libs/common/types/sharedStore';
import { codegenConfig } from '../../package.json';
import type { SwiftOutline } from '../../scripts/native/swiftSyntax';
import { inPackage, inRoot } from '../../scripts/paths';
import { captures, filesIn, readIos } from './iosProject';
import { sharedFields } from './sharedFields';

const scratch = mkdtempSync(join(tmpdir(), 'ibkar-ios-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const node = (...args: string[]) =>
  execFileSync(process.execPath, args, {
    cwd: inRoot('ios'),
    encoding: 'utf8',
  });

describe('the Swift sources', () => {
  const files = filesIn(['Ibkar', 'IbkarWidgets', 'Shared'], /\.swift$/);
  const broken = join(scratch, 'Broken.swift');
  const { SharedFiles: published, ...records } = sharedFields();
  let outlines: Record<string, SwiftOutline>;

  beforeAll(() => {
    writeFileSync(broken, 'func open() {\n  print("a"\n}\n');
    const script = inRoot('scripts/native/swiftSyntax.ts');
    outlines = JSON.parse(
      node('--liftoff-only', '--import', 'tsx', script, broken, ...files),
    );
  });

  it('are read by a parser that notices a fault', () => {
    expect(outlines[broken].errors).not.toEqual([]);
  });

  it.each(files)('%s parses', file => {
    expect(outlines[file].errors).toEqual([]);
  });

  it('read exactly the fields that TypeScript writes', () => {
    expect(outlines['Shared/SharedRecords.swift'].structs).toEqual(records);
  });

  it("know the shared store's files and version", () => {
    const store = readIos('Shared/SharedStore.swift');
    expect(captures(store, /^ {2}case (\w+)$/gm)).toEqual([
      ...published,
      'tally',
    ]);
    expect(store).toContain(`static let version = ${SHARED_STORE_VERSION}\n`);
  });
});

describe('the native modules', () => {
  const modules = Object.entries(codegenConfig.ios.modulesProvider);
  const methodsIn = (code: string) =>
    captures(code, /^(- \(void\)[^;{]+)/gm).map(method =>
      method.replace(/\s+/g, ' ').trim(),
    );
  let header: string;

  beforeAll(() => {
    const { name } = codegenConfig;
    const script = 'react-native/scripts/generate-codegen-artifacts.js';
    node(inPackage(script), '-p', inRoot(), '-t', 'ios', '-o', scratch);
    header = readFileSync(
      join(scratch, 'build/generated/ios/ReactCodegen', name, `${name}.h`),
      'utf8',
    );
  });

  it.each(modules)('%s implements what codegen declares', (name, provider) => {
    const code = readIos(`Ibkar/Modules/${provider}.mm`);
    const [protocol] = captures(
      header,
      new RegExp(`@protocol Native${name}Spec(.*?)@end`, 'gs'),
    );
    expect(code).toContain(
      `@interface ${provider} : NSObject <Native${name}Spec>`,
    );
    expect(code).toContain(`return @"${name}";`);
    expect(code).toContain(`<facebook::react::Native${name}SpecJSI>`);
    expect(methodsIn(protocol)).not.toEqual([]);
    expect(methodsIn(code)).toEqual(methodsIn(protocol));
  });

  it.each(modules)('%s calls what Swift exposes', (name, provider) => {
    const labels = (text: string) => captures(text, /(\w+):/g);
    const called = captures(
      readIos(`Ibkar/Modules/${provider}.mm`),
      new RegExp(`\\[${name} (.*?)\\];`, 'gs'),
    ).map(labels);
    const exposed = captures(
      readIos(`Ibkar/Modules/${name}.swift`),
      /@objc public static func ([^)]+)/g,
    ).map(signature => labels(signature.replace(/\(\s*_ \w+/, '')));
    expect(called).not.toEqual([]);
    expect(called).toEqual(exposed);
  });
});
