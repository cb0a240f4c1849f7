import { readdirSync, readFileSync } from 'node:fs';
import { dependencies, devDependencies } from '../../package.json';
import { writeWhole } from '../assets/writeWhole';
import { inAssets, inPackage } from '../paths';

const FONTS = Object.keys(devDependencies).filter(name =>
  name.startsWith('@expo-google-fonts/'),
);

const read = (name: string, file: string): string =>
  readFileSync(inPackage(name, file), 'utf8');

/** The licence of each font and library that ships, for About. */
export function packLicences(): void {
  const licences = [...FONTS, ...Object.keys(dependencies)].map(name => ({
    name,
    licence: JSON.parse(read(name, 'package.json')).license,
    text: readdirSync(inPackage(name))
      .filter(file => /^licen[cs]e/i.test(file))
      .map(file => read(name, file))
      .join('\n\n')
      .trim()
      .replace(/(?<=\S)[ \r]*\n *(?=\S)/g, ' '),
  }));
  writeWhole(inAssets('data', 'licences.json'), JSON.stringify(licences));
}
