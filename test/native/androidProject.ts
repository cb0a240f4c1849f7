import { readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { inRoot } from '../../scripts/paths';

export const MAIN = 'android/app/src/main';
export const KOTLIN = `${MAIN}/java/app/ibkar`;
export const MANIFEST = `${MAIN}/AndroidManifest.xml`;

interface XmlElement {
  tag: string;
  attributes: Record<string, string>;
  text: string;
  descendants: XmlElement[];
}

type ParsedNode = Record<string, unknown>;

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  ignoreDeclaration: true,
  parseTagValue: false,
  preserveOrder: true,
  removeNSPrefix: true,
});

function flatten(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, ...node }) => {
    const [tag] = Object.keys(node);
    if (tag === '#text') {
      return [];
    }
    const children = node[tag] as ParsedNode[];
    const text = children.map(child => child['#text'] ?? '').join('');
    const descendants = flatten(children);
    return [
      { tag, attributes, text, descendants } as XmlElement,
      ...descendants,
    ];
  });
}

export const read = (path: string) => readFileSync(inRoot(path), 'utf8');

export const filesIn = (folder: string, extension: string) =>
  readdirSync(inRoot(folder), { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith(extension))
    .map(file => `${folder}/${file}`);

/** A file's elements in order, without namespace prefixes. Throws on bad XML. */
export const elements = (path: string, tag?: string) =>
  flatten(parser.parse(read(path), true)).filter(
    element => !tag || element.tag === tag,
  );

export const names = (list: XmlElement[]) =>
  list.map(({ attributes }) => attributes.name).sort();

export const captures = (text: string, pattern: RegExp) => [
  ...new Set([...text.matchAll(pattern)].map(match => match[1])),
];
