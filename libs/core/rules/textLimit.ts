import { countGraphemes } from 'unicode-segmenter/grapheme';

/**
 * By how many characters an edit passes the limit, or 0 if it can be taken.
 * A letter with its vowel marks, or an emoji, is one character. Shortening a
 * text is always allowed.
 */
export function excessOfEdit(
  before: string,
  after: string,
  limit: number,
): number {
  if (after.length <= limit) {
    return 0;
  }
  const length = countGraphemes(after);
  return length > limit && length >= countGraphemes(before)
    ? length - limit
    : 0;
}
