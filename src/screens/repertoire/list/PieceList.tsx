import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SearchBox } from "../../../components/inputs/SearchBox";
import { TabScreen } from "../../../components/layout/TabScreen";
import { SectionedCardList } from "../../../components/lists/SectionedCardList";
import { NoResultsState } from "../../../components/states/NoResultsState";
import { useCourse } from "../../../hooks/useCourse";
import { useRetainedState } from "../../../hooks/useRetainedState";
import type { PieceAttribute, PieceEntry, PieceFilters } from "../../../models/pieceList";
import { useGetPieceStudentCountsQuery } from "../../../store/repertoireApi";
import { useDeviceSettings } from "../../../store/settingsApi";
import { PieceFilterChips } from "./PieceFilterChips";
import { PieceFilterSheet } from "./PieceFilterSheet";
import { PieceRow } from "./PieceRow";
import { PieceSortButton } from "./PieceSortButton";
import { usePieceSections } from "./usePieceSections";

const getEntryKey = (entry: PieceEntry) => entry.piece.id;

export function PieceList({ entries, addButton }: { entries: PieceEntry[]; addButton: ReactNode }) {
  const { t } = useTranslation();
  const { pieceSort: sort } = useDeviceSettings();
  const { data: studentCounts } = useGetPieceStudentCountsQuery(useCourse().id);
  const [searchText, setSearchText] = useRetainedState("pieceSearchText", "");
  const [filters, setFilters] = useRetainedState<PieceFilters>("pieceFilters", {});
  const [openAttribute, setOpenAttribute] = useState<PieceAttribute | null>(null);
  const { sections, matchingEntries } = usePieceSections(entries, { sort, searchText, filters });

  function clearFilters() {
    setSearchText("");
    setFilters({});
  }

  const count = entries.length;
  const matchCount = matchingEntries.length;
  return (
    <TabScreen
      title={t("common.tabs.repertoire")}
      eyebrow={
        matchCount === count
          ? t("common.pieceCount", { count })
          : t("repertoire.matchCount", { matchCount, count })
      }
      isScrollable={false}
      action={
        <>
          <PieceSortButton />
          {addButton}
        </>
      }
      toolbar={
        <>
          <SearchBox
            placeholder={t("repertoire.searchPlaceholder")}
            value={searchText}
            onChangeText={setSearchText}
          />
          <PieceFilterChips filters={filters} onChange={setFilters} onOpen={setOpenAttribute} />
        </>
      }
    >
      <SectionedCardList
        sections={sections}
        getItemKey={getEntryKey}
        scrollResetKey={JSON.stringify([sort, searchText, filters])}
        emptyState={<NoResultsState onClear={clearFilters} />}
        renderItem={({ piece }) => (
          <PieceRow piece={piece} sort={sort} studentCount={studentCounts?.[piece.id] ?? 0} />
        )}
      />
      {openAttribute && (
        <PieceFilterSheet
          attribute={openAttribute}
          entries={matchingEntries}
          onSelect={(value) => setFilters({ ...filters, [openAttribute]: value })}
          onClose={() => setOpenAttribute(null)}
        />
      )}
    </TabScreen>
  );
}
