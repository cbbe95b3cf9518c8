import { groupBy, xor } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "../../../components/lists/ChoiceRow";
import { SectionedCardList } from "../../../components/lists/SectionedCardList";
import { EmptyState } from "../../../components/states/EmptyState";
import { QueryContent } from "../../../components/states/QueryContent";
import { createPieceMatcher, type PieceEntry } from "../../../models/pieceList";
import { joinDetails } from "../../../translations/joinDetails";
import { usePieceEntries } from "../usePieceEntries";

const SECTION_NAMES = ["current", "pinned", "library"] as const;

export interface PieceChoicesProps {
  searchText: string;
  /** The target's pieces in progress, which are listed first. */
  currentIds?: string[];
  /** Listed next. They differ from `selectedIds`, so that a row does not move when it is pressed. */
  pinnedIds: string[];
  excludedIds?: string[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onCreate: () => void;
}

export function PieceChoices({
  searchText,
  currentIds,
  pinnedIds,
  excludedIds,
  selectedIds,
  onChange,
  onCreate,
}: PieceChoicesProps) {
  const { t } = useTranslation();
  const { query, entries } = usePieceEntries();
  const isMatch = createPieceMatcher(searchText);

  function getSectionName({ piece: { id } }: PieceEntry) {
    if (excludedIds?.includes(id)) return "excluded";
    if (currentIds?.includes(id)) return "current";
    return pinnedIds.includes(id) ? "pinned" : "library";
  }

  const entriesBySection: Partial<Record<string, PieceEntry[]>> = groupBy(
    entries.filter(isMatch),
    getSectionName,
  );
  const sections = SECTION_NAMES.map((key) => ({
    key,
    title: t(`repertoire.picker.${key}`),
    items: entriesBySection[key] ?? [],
  }));

  return (
    <QueryContent query={query}>
      {() => (
        <SectionedCardList
          sections={sections}
          getItemKey={({ piece }) => piece.id}
          scrollResetKey={searchText}
          emptyState={
            <EmptyState
              icon="library-music"
              title={t(entries.length > 0 ? "common.noResults" : "repertoire.emptyTitle")}
              message={entriesBySection.excluded && t("repertoire.picker.alreadyAssigned")}
              action={{ label: t("repertoire.picker.create"), variant: "tonal", onPress: onCreate }}
            />
          }
          renderItem={({ piece }) => (
            <ChoiceRow
              role="checkbox"
              title={piece.title}
              subtitle={joinDetails(piece.composer, piece.instrument, piece.level)}
              isSelected={selectedIds.includes(piece.id)}
              onPress={() => onChange(xor(selectedIds, [piece.id]))}
            />
          )}
        />
      )}
    </QueryContent>
  );
}
