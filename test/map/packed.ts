import { readFile } from 'node:fs/promises';
import { layout } from '../../scripts/assets/layout';

/** The bundled files of a test's assets folder, and the paths asked for. */
export function filesIn(root: string) {
  const asked: string[] = [];
  return {
    asked,
    readText(file: string) {
      asked.push(file);
      return readFile(layout.bundled(root, file), 'utf8');
    },
  };
}
