import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  INDEX,
  type Layer,
  type LayerIndex,
  layerFile,
} from '../../libs/core/rules/map/layers';
import { layout } from './layout';
import { writeWhole } from './writeWhole';

/** Cells first, then the index, then the sweep: the index never names an absent file. */
export function writeLayer(
  root: string,
  layer: Layer,
  cells: Iterable<[key: string, rows: unknown[]]>,
): void {
  const fileOf = (name: string): string =>
    layout.bundled(root, layerFile(layer, name));
  const index: LayerIndex = {};
  const names = new Map<string, string>();
  for (const [key, rows] of cells) {
    const text = JSON.stringify(rows);
    index[key] = names.get(text) ?? key;
    if (index[key] === key) {
      names.set(text, key);
      writeWhole(fileOf(key), text);
    }
  }
  writeWhole(fileOf(INDEX), JSON.stringify(index));

  const current = new Set([INDEX, ...names.values()]);
  for (const file of readdirSync(layout.bundled(root, layer.folder))) {
    const { name, ext } = path.parse(file);
    if (ext === '.json' && !current.has(name)) {
      rmSync(fileOf(name));
    }
  }
}
