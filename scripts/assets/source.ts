import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface Wanted<Content> {
  url: string;
  /** What it may be called on disk, the publisher's name first. */
  names: string[];
  /** Costs its server real work, so requests are spaced further apart. */
  costly?: boolean;
  /** Throws if the bytes are not what was asked for. */
  parse(bytes: Buffer, name: string): Content;
}

/** The publishers, or a folder that holds their files. */
export type Source = <Content>(wanted: Wanted<Content>) => Promise<Content>;

/** One thing to bring. It resolves to a word or two on what it did. */
export interface Job {
  label: string;
  run(source: Source): Promise<string>;
}

export const KEPT = 'already here';

/** The folder lacks a file, which is no failure. */
export class NotInFolder extends Error {}

export const folderSource =
  (folder: string): Source =>
  async <Content>({ names, parse }: Wanted<Content>): Promise<Content> => {
    const name = names.find(each => existsSync(path.join(folder, each)));
    if (name === undefined) {
      throw new NotInFolder(`the folder has no ${names.join(' or ')}`);
    }
    return parse(readFileSync(path.join(folder, name)), name);
  };
