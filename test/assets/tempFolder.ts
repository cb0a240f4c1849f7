import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const made: string[] = [];

afterAll(() => made.forEach(folder => rmSync(folder, { recursive: true })));

export function tempFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'ibkar-test-'));
  made.push(folder);
  return folder;
}
