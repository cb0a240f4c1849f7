import { LINK_PREFIX } from '../../common/constants/app';
import type { NameCard } from '../../common/types/sharedStore';
import { withPartner } from './kinship';
import type { DivineName } from './names';

/** A Name as the app and the widgets show it on its day. Readers of Arabic script need no transliteration. */
export function dayCard(
  names: DivineName[],
  index: number,
  readsArabicScript: boolean,
): NameCard {
  const { number, line } = names[index];
  const said = withPartner(names, number);
  return {
    arabic: said.map(name => name.arabic).join(' '),
    transliteration: readsArabicScript
      ? ''
      : said.map(name => name.transliteration).join(' · '),
    meaning: said
      .map(name => name.meaning)
      .join(readsArabicScript ? '، ' : ' · '),
    line,
    link: `${LINK_PREFIX}names/${number}`,
  };
}
