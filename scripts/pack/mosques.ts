import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { distanceKm } from '../../libs/core/rules/geo';
import {
  boundsAround,
  cellCorners,
  cellKey,
} from '../../libs/core/rules/map/grid';
import { MOSQUE_LAYER, type MosqueRow } from '../../libs/core/rules/map/layers';
import { layout } from '../assets/layout';
import type { MappedMosque } from '../assets/overpass';
import { writeLayer } from '../assets/writeLayer';
import { addTo } from './addTo';

/** A pin at the gate of a large mosque lies this far from the middle of its building. */
const SAME_SITE_KM = 0.05;

/** A power of two, so that the sides of the squares add up exactly. */
const SQUARE_DEGREES = 1 / 128;

const namesAgree = (a: MappedMosque, b: MappedMosque): boolean =>
  a.names.length === 0 ||
  b.names.length === 0 ||
  a.names.some(name =>
    b.names.some(other => other.toLowerCase() === name.toLowerCase()),
  );

/** Of two entries for one mosque a named one is kept, and then a building. */
const merit = ({ id, names }: MappedMosque): number =>
  (names.length > 0 ? 2 : 0) + (id.startsWith('n') ? 0 : 1);

function withoutDuplicates(mosques: MappedMosque[]): MappedMosque[] {
  const byId = new Map(mosques.map(mosque => [mosque.id, mosque]));
  const squares = new Map<string, MappedMosque[]>();
  for (const mosque of [...byId.values()].sort((a, b) => merit(b) - merit(a))) {
    const site = boundsAround(mosque, SAME_SITE_KM);
    const isKnown = cellCorners(site, SQUARE_DEGREES).some(corner =>
      squares
        .get(cellKey(corner, SQUARE_DEGREES))
        ?.some(
          other =>
            distanceKm(mosque, other) <= SAME_SITE_KM &&
            namesAgree(mosque, other),
        ),
    );
    if (!isKnown) {
      addTo(squares, cellKey(mosque, SQUARE_DEGREES), mosque);
    }
  }
  return [...squares.values()].flat();
}

const toNearestMetre = (degrees: number): number =>
  Math.round(degrees * 1e5) / 1e5;

export function mosqueCountries(root: string): string[] {
  const folder = layout.extracts(root);
  return (existsSync(folder) ? readdirSync(folder) : [])
    .filter(file => /^[A-Z]{2}\.json$/.test(file))
    .map(file => path.parse(file).name)
    .sort();
}

export function packMosques(root: string): void {
  const mosques = mosqueCountries(root).flatMap((country): MappedMosque[] =>
    JSON.parse(readFileSync(layout.extract(root, country), 'utf8')),
  );
  const cells = new Map<string, MosqueRow[]>();
  for (const mosque of withoutDuplicates(mosques)) {
    const lat = toNearestMetre(mosque.lat);
    const lon = toNearestMetre(mosque.lon);
    const row: MosqueRow = [mosque.id, lat, lon, mosque.names[0] ?? ''];
    addTo(cells, cellKey({ lat, lon }, MOSQUE_LAYER.degrees), row);
  }
  writeLayer(root, MOSQUE_LAYER, cells);
}
