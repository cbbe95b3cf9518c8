import { memoize } from "es-toolkit";

import { getTextComparator } from "./collation";
import { type ListSection, sectionByInitial, sectionByText } from "./listSections";
import type { Piece } from "./piece";
import { createSearchMatcher, normalizeSearchText } from "./search";

export const PIECE_ATTRIBUTES = [
  "composer",
  "difficulty",
  "style",
  "genre",
  "instrument",
  "ensemble",
  "level",
] as const;
export type PieceAttribute = (typeof PIECE_ATTRIBUTES)[number];

export const PIECE_SORTS = ["title", ...PIECE_ATTRIBUTES] as const;
export type PieceSort = (typeof PIECE_SORTS)[number];

/** The required value of each filtered attribute. The empty string matches pieces without one. */
export type PieceFilters = Partial<Record<PieceAttribute, string>>;

export interface PieceEntry {
  piece: Piece;
  searchText: string;
}

// A library repeats few attribute values many times.
const getValueKey = memoize(normalizeSearchText);

export function getAttributeValue(piece: Piece, attribute: PieceAttribute): string {
  return String(piece[attribute] ?? "");
}

/** Returns the entries by title, then composer. */
export function buildPieceEntries(pieces: Piece[], language: string): PieceEntry[] {
  const compareText = getTextComparator(language);
  return [...pieces]
    .sort(
      (left, right) =>
        compareText(left.title, right.title) || compareText(left.composer, right.composer),
    )
    .map((piece) => ({
      piece,
      searchText: `${normalizeSearchText(piece.title)} ${getValueKey(piece.composer)}`,
    }));
}

export function sortPieceEntries(
  entries: PieceEntry[],
  sort: PieceSort,
  language: string,
): ListSection<PieceEntry>[] {
  return sort === "title"
    ? sectionByInitial(entries, ({ piece }) => piece.title, language)
    : sectionByText(entries, ({ piece }) => getAttributeValue(piece, sort), language);
}

/** Matches the pieces that satisfy the search and every filter, ignoring case and accents. */
export function createPieceMatcher(
  searchText: string,
  filters: PieceFilters = {},
): (entry: PieceEntry) => boolean {
  const matchesSearch = createSearchMatcher(searchText);
  const requirements = PIECE_ATTRIBUTES.flatMap((attribute) => {
    const value = filters[attribute];
    return value === undefined ? [] : [{ attribute, key: getValueKey(value) }];
  });
  return (entry) =>
    requirements.every(
      ({ attribute, key }) => getValueKey(getAttributeValue(entry.piece, attribute)) === key,
    ) && matchesSearch(entry.searchText);
}

/** Counts the entries for each value of `attribute`, in alphabetical order and the empty one last. */
export function countAttributeValues(
  entries: PieceEntry[],
  attribute: PieceAttribute,
  language: string,
): { value: string; count: number }[] {
  const values = entries.map(({ piece }) => getAttributeValue(piece, attribute));
  return sectionByText(values, String, language).map(({ items }) => ({
    value: items[0] ?? "",
    count: items.length,
  }));
}
