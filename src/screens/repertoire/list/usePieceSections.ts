import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useLanguage } from "../../../hooks/useLanguage";
import {
  createPieceMatcher,
  type PieceEntry,
  type PieceFilters,
  type PieceSort,
  sortPieceEntries,
} from "../../../models/pieceList";
import { describeAttributeValue } from "../describePiece";

interface PieceListOptions {
  sort: PieceSort;
  searchText: string;
  filters: PieceFilters;
}

/** Sorts once for each sort order, so that a keystroke or a filter is one pass over the pieces. */
export function usePieceSections(
  entries: PieceEntry[],
  { sort, searchText, filters }: PieceListOptions,
) {
  const { t } = useTranslation();
  const language = useLanguage();

  const sortedSections = useMemo(
    () =>
      sortPieceEntries(entries, sort, language).map(({ heading, items }) => {
        const text = heading.kind === "text" ? heading.text : "";
        const title = sort === "title" ? text : describeAttributeValue(t, sort, text);
        return { key: `section:${text}`, title, items };
      }),
    [entries, sort, language, t],
  );

  return useMemo(() => {
    const isMatch = createPieceMatcher(searchText, filters);
    const sections = sortedSections.map((section) => ({
      ...section,
      items: section.items.filter(isMatch),
    }));
    return { sections, matchingEntries: sections.flatMap(({ items }) => items) };
  }, [sortedSections, searchText, filters]);
}
