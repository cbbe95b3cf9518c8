import { deburr, sumBy } from "es-toolkit";

import { getNameInitials } from "../../models/initials";

const MIN_NAME_WIDTH = 34;
const TILE_INDENT = 5;

/** In points, for Inter 600 at 11 points. */
function estimateCharacterWidth(character: string): number {
  if (/[Iijl.,'’ ]/.test(character)) return 3;
  if (/[frt-]/.test(character)) return 4.4;
  if (/[MWmw]/.test(character)) return 10;
  return /[A-Z]/.test(character) ? 8 : 6.6;
}

/**
 * Keeps a word from breaking across lines. A narrow tile has initials, and a tile with one line
 * has the first word when the whole label does not fit.
 */
export function fitLabel(
  label: string,
  tileWidth: number,
  maxLineCount: number,
  fontScale: number,
) {
  const fitsOnLine = (text: string) =>
    sumBy([...deburr(text)], estimateCharacterWidth) * fontScale <= tileWidth - TILE_INDENT;

  if (tileWidth < MIN_NAME_WIDTH) {
    const initials = getNameInitials(label);
    return { text: fitsOnLine(initials) ? initials : ([...initials][0] ?? ""), lineCount: 1 };
  }
  const words = label.split(" ");
  if (maxLineCount > 1 && words.every(fitsOnLine)) return { text: label, lineCount: maxLineCount };
  return { text: fitsOnLine(label) ? label : (words[0] ?? label), lineCount: 1 };
}
