import type { GeoPoint } from '../../../common/types/geo';
import type { BundledFiles } from '../../ports/BundledFiles';
import { type Bounds, cellCorners, cellKey } from './grid';

/** Map data in square cells, one JSON file each, in a folder of the bundled files. */
export interface Layer {
  folder: string;
  degrees: number;
}

/** The file of each cell that holds anything. Equal cells share a file. */
export type LayerIndex = Record<string, string>;

export const INDEX = 'index';

export const MOSQUE_LAYER: Layer = { folder: 'mosques', degrees: 1 };

export type MosqueRow = [id: string, lat: number, lon: number, name: string];

export const COAST_LAYER: Layer = { folder: 'coast', degrees: 5 };

/** Encoded pairs of steps north and east, from the cell's south-west corner and then from point to point. */
export type CoastRing = string;

/** A step is 28 metres at most, well under the error of the source. */
export const COAST_STEPS_PER_DEGREE = 4000;

export const layerFile = (layer: Layer, name: string): string =>
  `${layer.folder}/${name}.json`;

export async function readCells<Row>(
  files: BundledFiles,
  layer: Layer,
  bounds: Bounds,
): Promise<{ corner: GeoPoint; rows: Row[] }[]> {
  const read = async <Content>(name: string): Promise<Content> =>
    JSON.parse(await files.readText(layerFile(layer, name)));

  const index = await read<LayerIndex>(INDEX);
  return Promise.all(
    cellCorners(bounds, layer.degrees)
      .map(corner => ({ corner, name: index[cellKey(corner, layer.degrees)] }))
      .filter(({ name }) => name !== undefined)
      .map(async ({ corner, name }) => ({
        corner,
        rows: await read<Row[]>(name),
      })),
  );
}
