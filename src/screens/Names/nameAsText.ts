import { dayCard } from '../../../libs/content/names/dayCard';
import type { DivineName } from '../../../libs/content/names/names';
import type { Quran } from '../../../libs/content/quran/verses';
import type { Wording } from '../../../libs/localization/wording';
import { citation } from '../../sections/quran/citation';

/** A Name to send to someone. One of a pair goes with its partner. */
export function nameAsText(
  number: number,
  names: DivineName[],
  quran: Quran,
  wording: Wording,
): string {
  const { explanation, surah, ayah } = names[number - 1];
  const { arabic, transliteration, meaning } = dayCard(
    names,
    number - 1,
    wording.rtl,
  );
  const { text, translation } = quran.verse(surah, ayah);
  return [
    [arabic, transliteration, meaning],
    [explanation],
    [text, translation, citation({ surah, from: ayah, to: ayah }, wording)],
  ]
    .map(lines => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
