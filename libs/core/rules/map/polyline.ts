// Whole numbers as printable ASCII, in the "encoded polyline" format: the sign
// in the lowest bit, then base-32 digits, lowest first. Half the size of JSON.
const BASE = 32;
const LAST_DIGIT = 63;
const EARLIER_DIGIT = LAST_DIGIT + BASE;

export function encodeNumber(value: number): string {
  let rest = value < 0 ? -2 * value - 1 : 2 * value;
  let text = '';
  while (rest >= BASE) {
    text += String.fromCharCode(EARLIER_DIGIT + (rest % BASE));
    rest = Math.floor(rest / BASE);
  }
  return text + String.fromCharCode(LAST_DIGIT + rest);
}

export function decodeNumbers(text: string): number[] {
  const values: number[] = [];
  let sum = 0;
  let weight = 1;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    sum += ((code - LAST_DIGIT) % BASE) * weight;
    weight *= BASE;
    if (code < EARLIER_DIGIT) {
      values.push(sum % 2 === 1 ? -(sum + 1) / 2 : sum / 2);
      sum = 0;
      weight = 1;
    }
  }
  return values;
}
