// Both skip leading apostrophes. "#" starts an error value such as #N/A.
const FORMULA_START = /^'*\s*[=+\-@#＝＋－＠]/;
// A spreadsheet would drop the leading zero, round the digits or read "3/4" as a date.
const NUMBER_LIKE_TEXT = /^'*(0\d+|\d{12,}|\d{1,2}[/-]\d{1,2})$/;

function needsEscaping(text: string): boolean {
  return FORMULA_START.test(text) || NUMBER_LIKE_TEXT.test(text);
}

/** Prefixes an apostrophe to `text` that a spreadsheet would evaluate or convert. */
export function escapeCell(text: string): string {
  return needsEscaping(text) ? `'${text}` : text;
}

/** The inverse of `escapeCell`. Any other leading apostrophe, as in "'t Hooft", is kept. */
export function unescapeCell(text: string): string {
  return text.startsWith("'") && needsEscaping(text) ? text.slice(1) : text;
}
