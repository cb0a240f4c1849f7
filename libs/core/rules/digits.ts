/** Arabic-Indic, Urdu and full-width digits as 0–9. Each block starts on a multiple of 16. */
export function asciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}
