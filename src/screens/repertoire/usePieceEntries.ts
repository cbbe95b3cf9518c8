import { useMemo } from "react";

import { useLanguage } from "../../hooks/useLanguage";
import { buildPieceEntries } from "../../models/pieceList";
import { useGetPiecesQuery } from "../../store/repertoireApi";

/** The whole library in title order. `entries` is empty until `query` has loaded. */
export function usePieceEntries() {
  const language = useLanguage();
  const query = useGetPiecesQuery();
  const { data: pieces } = query;
  const entries = useMemo(() => buildPieceEntries(pieces ?? [], language), [pieces, language]);
  return { query, entries };
}
