import * as v from 'valibot';

export const countryCode = v.optional(
  v.pipe(
    v.string(),
    v.trim(),
    v.toUpperCase(),
    v.regex(/^([A-Z]{2})?$/, 'Expected a two-letter country code'),
    v.transform(code => code || undefined),
  ),
  '',
);

/** One of these words, in any letter case. */
export const oneOf = <Word extends string>(
  words: readonly Word[],
): v.GenericSchema<string, Word> =>
  v.pipe(
    v.string(),
    v.transform(
      (typed): string =>
        words.find(word => word.toLowerCase() === typed.trim().toLowerCase()) ??
        typed,
    ),
    v.picklist(words),
  );

/** Throws an error that names each bad field. */
export function readQuestion<Question>(
  schema: v.GenericSchema<unknown, Question>,
  input: unknown,
): Question {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    throw new Error(
      result.issues
        .map(issue => `${v.getDotPath(issue) ?? 'input'}: ${issue.message}`)
        .join('; '),
    );
  }
  return result.output;
}
