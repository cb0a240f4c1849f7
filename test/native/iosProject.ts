import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { inRoot } from '../../scripts/paths';

/** The fields that the tests read. Each kind of object has only some. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree: string;
  children?: string[];
  mainGroup: string;
  knownRegions: string[];
  targets: string[];
  target: string;
  dependencies: string[];
  buildPhases: string[];
  files: string[];
  fileRef: string;
  dstSubfolderSpec: number;
  shellScript: string;
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, string>;
}

export const readIos = (file: string) =>
  readFileSync(inRoot('ios', file), 'utf8');

export const readPlist = (file: string) => plist.parse(readIos(file));

export const filesIn = (folders: string[], pattern: RegExp) =>
  folders.flatMap(folder =>
    readdirSync(inRoot('ios', folder), { recursive: true, encoding: 'utf8' })
      .map(file => join(folder, file))
      .filter(file => pattern.test(file)),
  );

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);

export const projectText = readIos('Ibkar.xcodeproj/project.pbxproj');

const parsed = parse(projectText) as unknown as {
  objects: Record<string, ProjectObject>;
  rootObject: string;
};

export const { objects } = parsed;
export const project = objects[parsed.rootObject];

function locate(id: string, folder: string): [string, string][] {
  const { path = '', sourceTree, children } = objects[id];
  const location = sourceTree === '<group>' ? join(folder, path) : path;
  return (
    children?.flatMap(child => locate(child, location)) ?? [[id, location]]
  );
}

/** Each file's path from ios/, by id. */
export const paths = Object.fromEntries(locate(project.mainGroup, ''));

function readTarget(id: string) {
  const { name = '', buildPhases, buildConfigurationList } = objects[id];
  const phases = buildPhases.map(phase => objects[phase]);
  const built = (isa: string) =>
    phases
      .filter(phase => phase.isa === isa)
      .flatMap(phase => phase.files.map(file => objects[file].fileRef))
      .flatMap(reference => objects[reference].children ?? [reference])
      .map(reference => paths[reference]);
  const configurations = objects[
    buildConfigurationList
  ].buildConfigurations.map(each => objects[each].buildSettings);
  const sources = built('PBXSourcesBuildPhase');
  return {
    id,
    name,
    phases,
    configurations,
    sources,
    code: sources.map(readIos).join('\n'),
    resources: built('PBXResourcesBuildPhase'),
    frameworks: built('PBXFrameworksBuildPhase'),
    embedded: built('PBXCopyFilesBuildPhase'),
    info: readPlist(configurations[0].INFOPLIST_FILE),
    entitlements: readPlist(configurations[0].CODE_SIGN_ENTITLEMENTS),
  };
}

export const targets = project.targets.map(readTarget);
export const [app, widgets] = targets;
