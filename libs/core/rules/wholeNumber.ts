import type { NumberRange } from '../../common/constants/limits';
import { asciiDigits } from './digits';

export type NumberReading =
  | { value: number | null }
  | { fault: 'notWhole' | 'outOfRange' };

const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const WHOLE = /^\+?(\d+|[1-9]\d{0,2}([\s,.'’٬،]\d{3})+)$/;

/** A whole number as people type it, in any digits and with thousands grouped. Empty is null. */
export function readWholeNumber(
  typed: string,
  { min, max }: NumberRange,
): NumberReading {
  const text = asciiDigits(typed).replace(DIRECTION_MARKS, '').trim();
  if (text === '') {
    return { value: null };
  }
  if (!WHOLE.test(text)) {
    return { fault: /^[-−]\d+$/.test(text) ? 'outOfRange' : 'notWhole' };
  }
  const value = Number(text.replace(/\D/g, ''));
  return value < min || value > max ? { fault: 'outOfRange' } : { value };
}
