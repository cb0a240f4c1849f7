import path from 'node:path';
import type { SourceTown } from './sourceTowns';
import { readRows } from './tables';

/** Where residents and pilgrims use another name than the data does. */
const SHOWN_AS: Record<string, string> = {
  'PK New Mirpur': 'Mirpur',
  'SA Mecca': 'Makkah',
  'SA Medina': 'Madinah',
};

/** Gives each row of `aliases.tsv` to the largest town of that name in its country. */
export function applyAliases(largestFirst: SourceTown[]): void {
  const pending = new Map(
    readRows(path.join(__dirname, 'aliases.tsv')).map(
      ([country, name, ...names]) => [`${country} ${name}`, names],
    ),
  );
  for (const town of largestFirst) {
    const id = `${town.country} ${town.name}`;
    const names = pending.get(id);
    if (names) {
      const [arabicName, urduName, ...others] = names;
      pending.delete(id);
      town.name = SHOWN_AS[id] ?? town.name;
      town.arabicName = arabicName || town.arabicName;
      town.urduName = urduName || town.urduName;
      town.ownNames.push(town.name, ...others);
    }
  }
  if (pending.size > 0) {
    throw new Error(
      `No town for the aliases of ${[...pending.keys()].join(', ')}`,
    );
  }
}
