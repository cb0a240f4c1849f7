import * as v from 'valibot';
import { LANGUAGES } from '../../libs/common/constants/appearance';
import { loadNames } from '../../libs/content/names/names';
import { loadQuran } from '../../libs/content/quran/verses';
import { buildNameSearch } from '../../libs/core/rules/names/nameSearch';
import { oneOf, readQuestion } from './question';

const Question = v.object({
  lang: oneOf(LANGUAGES),
  query: v.optional(v.union([v.string(), v.number()]), ''),
});

export async function inspectNames(input: unknown): Promise<unknown> {
  const { lang, query } = readQuestion(Question, input);
  const [names, quran] = await Promise.all([loadNames(lang), loadQuran(lang)]);
  return buildNameSearch(names)(String(query)).map(name => {
    const { number, arabic, meaning, explanation, further } = name;
    const verses = [name, ...further].map(({ surah, ayah }) =>
      quran.verse(surah, ayah),
    );
    return { number, arabic, meaning, explanation, verses };
  });
}
