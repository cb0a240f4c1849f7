import { weakMapMemoize } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  LANGUAGES,
  type Language,
} from '../../libs/common/constants/appearance';
import { loadNames } from '../../libs/content/names/names';
import { loadQuran } from '../../libs/content/quran/verses';
import { buildNameSearch } from '../../libs/core/rules/names/nameSearch';
import { oneOf, readQuestion } from './question';

const Question = v.object({
  lang: oneOf(LANGUAGES),
  query: v.optional(v.union([v.string(), v.number()]), ''),
});

const contentIn = weakMapMemoize((language: Language) =>
  Promise.all([loadNames(language).then(buildNameSearch), loadQuran(language)]),
);

export async function inspectNames(input: unknown): Promise<unknown> {
  const { lang, query } = readQuestion(Question, input);
  const [search, quran] = await contentIn(lang);
  return search(String(query)).map(name => {
    const { number, arabic, meaning, explanation, further } = name;
    const verses = [name, ...further].map(({ surah, ayah }) =>
      quran.verse(surah, ayah),
    );
    return { number, arabic, meaning, explanation, verses };
  });
}
