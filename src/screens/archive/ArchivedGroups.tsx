import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { EmptyState } from "../../components/states/EmptyState";
import { NoResultsState } from "../../components/states/NoResultsState";
import { useCourse } from "../../hooks/useCourse";
import { useLanguage } from "../../hooks/useLanguage";
import { buildGroupEntries, sortGroupEntries } from "../../models/groupList";
import { createSearchMatcher } from "../../models/search";
import { GroupListRow } from "../groups/GroupListRow";
import type { ArchivedListProps } from "./archivedListProps";

export function ArchivedGroups({ roster, searchText, onClearSearch }: ArchivedListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { endDate } = useCourse();
  const sortedEntries = useMemo(() => {
    const entries = buildGroupEntries(roster.groups, roster.students, { language, today: endDate });
    return sortGroupEntries(entries, "name", language).flatMap(({ items }) => items);
  }, [roster, language, endDate]);

  if (roster.groups.length === 0) return <EmptyState title={t("groups.emptyArchived")} />;
  const matchesSearch = createSearchMatcher(searchText);
  const items = sortedEntries.filter((entry) => matchesSearch(entry.searchText));
  return (
    <SectionedCardList
      sections={[{ key: "groups", title: t("common.groupCount", { count: items.length }), items }]}
      getItemKey={({ group }) => group.id}
      scrollResetKey={searchText}
      emptyState={<NoResultsState onClear={onClearSearch} />}
      renderItem={(entry) => (
        <GroupListRow
          entry={entry}
          sort="name"
          onPress={() => navigation.navigate("GroupDetail", { groupId: entry.group.id })}
        />
      )}
    />
  );
}
