import type { DivineName } from './names';

/** Names that are said together, so that neither is heard alone. */
const PAIRS = [
  [20, 21],
  [22, 23],
  [24, 25],
  [60, 61],
  [71, 72],
  [91, 92],
];

/** The Name alone, or its pair in the order that they are said. */
export function withPartner(names: DivineName[], number: number): DivineName[] {
  const said = PAIRS.find(pair => pair.includes(number)) ?? [number];
  return said.map(each => names[each - 1]);
}

export interface Kin {
  partner: DivineName[];
  sameRoot: DivineName[];
  sameVerse: DivineName[];
}

const rootsOf = ({ root }: DivineName): string[] => root.split(' / ');

/** Each related Name appears once, under its closest tie. */
export function kinOf(names: DivineName[], name: DivineName): Kin {
  const listed = new Set([name]);
  function take(related: DivineName[]): DivineName[] {
    const fresh = related.filter(other => !listed.has(other));
    fresh.forEach(other => listed.add(other));
    return fresh;
  }
  const sharesRoot = (other: DivineName): boolean =>
    rootsOf(other).some(root => rootsOf(name).includes(root));
  const standsInVerse = (other: DivineName): boolean =>
    [other, ...other.further].some(
      ({ surah, ayah }) => surah === name.surah && ayah === name.ayah,
    );
  return {
    partner: take(withPartner(names, name.number)),
    sameRoot: take(names.filter(sharesRoot)),
    sameVerse: take(names.filter(standsInVerse)),
  };
}
