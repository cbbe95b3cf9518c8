const ZERO_WIDTH_SPACE = "\u200B";
const ADDRESS_PATTERN = /\w@\w|:\/\//;
const SEPARATOR_PATTERN = /([^/])(?=[@./_?&#]\w)/g;

/**
 * Lets a line break before the separators of each email address or URL in `text`. Only for large
 * text, because a copied address would include the invisible characters.
 */
export function addAddressBreaks(text: string): string {
  return text.replace(/\S+/g, (word) =>
    ADDRESS_PATTERN.test(word) ? word.replace(SEPARATOR_PATTERN, `$1${ZERO_WIDTH_SPACE}`) : word,
  );
}
