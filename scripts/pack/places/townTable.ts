import {
  WIDTH,
  withFlag,
  writeNumber,
  type TownTable,
} from '../../../libs/core/rules/places/format';
import { cellKey } from '../../../libs/core/rules/places/nearby';
import { addTo } from '../addTo';
import type { SourceTown } from './sourceTowns';
import {
  inKeyOrder,
  numberAreas,
  writeRows,
  writeSite,
  writeTable,
  writeTexts,
} from './tables';

/** Many administrative seats have no population on record. */
const LEAST_POPULATION = 500;

/** A capital is looked for more often than its population suggests. */
const CAPITAL_POINTS = 3;

export const sizeOf = ({ population, feature }: SourceTown): number =>
  Math.round(10 * Math.log10(Math.max(population, LEAST_POPULATION))) +
  (feature === 'PPLC' ? CAPITAL_POINTS : 0);

export function buildTownTable(towns: SourceTown[]): TownTable {
  const areas = numberAreas(towns);
  const cells = new Map<string, number[]>();
  let names = '';
  const records = towns.map((town, row) => {
    addTo(cells, cellKey(town), row);
    names += writeTexts([town.name, town.arabicName, town.urduName]);
    return (
      writeSite(town, areas) +
      writeNumber(sizeOf(town), 1) +
      writeNumber(withFlag(names.length, town.feature === 'PPLX'), WIDTH.offset)
    );
  });
  return {
    records: records.join(''),
    names,
    areas: [...areas.keys()],
    cells: writeTable(inKeyOrder(cells), writeRows),
  };
}
