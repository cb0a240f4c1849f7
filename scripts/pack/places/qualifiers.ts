import path from 'node:path';
import { LANGUAGES } from '../../../libs/common/constants/appearance';
import {
  readTexts,
  WIDTH,
  writeNumber,
  type SortedTable,
} from '../../../libs/core/rules/places/format';
import { addTo } from '../addTo';
import type { SourceTown } from './sourceTowns';
import { keysOf } from './spellings';
import { inKeyOrder, readRows, writeTable } from './tables';

const COUNTRY_NAMES = LANGUAGES.map(
  language => new Intl.DisplayNames(language, { type: 'region' }),
);

const REGION_KIND =
  /^(State|Province|Emirate|Republic) of | (County|Department|District|Division|Governorate|Oblast|Prefecture|Province|Region|State)$/;

export const countryNames = (country: string): string[] =>
  COUNTRY_NAMES.flatMap(names => names.of(country) ?? []).flatMap(name => [
    name,
    name.replace('&', 'and').replace(/ \(.*/, ''),
  ]);

export function buildQualifiers(
  towns: SourceTown[],
  areas: string[],
): SortedTable {
  const regionCodes = new Map(
    towns.map(town => [`${town.country} ${town.region}`, town.regionCode]),
  );
  const aliases = new Map(
    readRows(path.join(__dirname, 'qualifiers.tsv')).map(
      ([scope, ...names]) => [scope, names],
    ),
  );

  const scopes = new Map<string, number[]>();
  areas.map(readTexts).forEach(([country, region], area) => {
    addTo(scopes, country, area);
    if (region) {
      addTo(scopes, `${country} ${region}`, area);
    }
  });
  const unknown = [...aliases.keys()].filter(scope => !scopes.has(scope));
  if (unknown.length > 0) {
    throw new Error(`No country or region is called ${unknown.join(', ')}`);
  }

  const runs = new Map<string, string[]>();
  for (const [scope, members] of scopes) {
    const region = scope.slice('CC '.length);
    const names = region
      ? [
          region,
          region.replace(REGION_KIND, ''),
          regionCodes.get(scope)?.match(/^[A-Z]{2,}$/)?.[0],
        ]
      : [scope, ...countryNames(scope)];
    const run = [members[0], members[members.length - 1]]
      .map(area => writeNumber(area, WIDTH.area))
      .join('');
    for (const key of keysOf([...names, ...(aliases.get(scope) ?? [])])) {
      addTo(runs, key, run);
    }
  }
  return writeTable(inKeyOrder(runs), all => all.join(''));
}
