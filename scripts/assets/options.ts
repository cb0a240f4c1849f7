import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { allCountries } from './countries';

export const USAGE = `Usage:
  npm run assets                           voices, recitations and postcodes
  npm run assets -- mosques [countries]    mosques, of every country or of some (GB,FR)
  npm run assets -- --check                download nothing; fail if a release lacks anything

Options:
  --from <folder>    read the same files from a folder, and never download
  --keep-going       report what fails and still exit with 0`;

export interface Options {
  check: boolean;
  keepGoing: boolean;
  folder?: string;
  /** Present when mosques are asked for. */
  countries?: string[];
}

function countriesIn(words: string[]): string[] {
  const known = allCountries();
  const unknown = words.filter(word => !known.includes(word));
  if (unknown.length > 0) {
    throw new Error(
      `Unknown country: ${unknown.join(
        ', ',
      )}. Use two-letter ISO codes, such as GB or PK.`,
    );
  }
  return words.length > 0 ? [...new Set(words)] : known;
}

function folderAt(typed: string): string {
  // npm starts a script in the project's root, and keeps the caller's folder here.
  const folder = path.resolve(process.env.INIT_CWD ?? '', typed);
  if (
    typed === '' ||
    !statSync(folder, { throwIfNoEntry: false })?.isDirectory()
  ) {
    throw new Error(`--from needs a folder, and "${typed}" is not one.`);
  }
  return folder;
}

export function parseOptions(args: string[]): Options {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      check: { type: 'boolean', default: false },
      from: { type: 'string' },
      'keep-going': { type: 'boolean', default: false },
    },
  });
  if (values.check && args.length > 1) {
    throw new Error('--check takes no other argument.');
  }
  const [command, ...words] =
    positionals
      .join(' ')
      .toUpperCase()
      .match(/[^\s,]+/g) ?? [];
  if (command !== undefined && command !== 'MOSQUES') {
    throw new Error(`Unknown argument: ${positionals[0]}`);
  }
  return {
    check: values.check,
    keepGoing: values['keep-going'],
    folder: values.from === undefined ? undefined : folderAt(values.from),
    countries: command === undefined ? undefined : countriesIn(words),
  };
}
