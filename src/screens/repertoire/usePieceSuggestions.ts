import { useMemo } from "react";

import { useLanguage } from "../../hooks/useLanguage";
import type { PieceAttribute } from "../../models/pieceList";
import { listSuggestions } from "../../models/usedValues";
import { useGetPiecesQuery } from "../../store/repertoireApi";

const NO_VALUES: string[] = [];

/** The values of `attribute` that the library already uses and `extraValues`, the most used first. */
export function usePieceSuggestions(
  attribute: Exclude<PieceAttribute, "difficulty">,
  extraValues = NO_VALUES,
): string[] {
  const language = useLanguage();
  const { data: pieces } = useGetPiecesQuery();
  return useMemo(() => {
    const usedValues = pieces?.map((piece) => piece[attribute]) ?? [];
    return listSuggestions([...usedValues, ...extraValues], language);
  }, [pieces, attribute, extraValues, language]);
}
