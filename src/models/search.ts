import { deburr } from "es-toolkit";

/** Removes case, accents and apostrophes: "Dvořák" becomes "dvorak" and "O’Neill" "oneill". */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/['’]/g, "");
}

/** Returns a predicate over normalized text that matches every word of `query` in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/[\s,]+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
