import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { AddButton } from "../../components/buttons/AddButton";
import { showSaveError } from "../../components/feedback/showSaveError";
import { SearchBox } from "../../components/inputs/SearchBox";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { TabScreen } from "../../components/layout/TabScreen";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { EmptyState } from "../../components/states/EmptyState";
import { NoResultsState } from "../../components/states/NoResultsState";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import { useRetainedState } from "../../hooks/useRetainedState";
import { buildGroupEntries, sortGroupEntries } from "../../models/groupList";
import { filterSections } from "../../models/listSections";
import { createSearchMatcher } from "../../models/search";
import { useDeviceSettings, useUpdateDeviceSettingsMutation } from "../../store/settingsApi";
import { joinDetails } from "../../translations/joinDetails";
import { buildCardSections } from "../students/buildCardSections";
import { useRoster } from "../students/useRoster";
import { GroupListRow } from "./GroupListRow";

const SORTS = ["name", "subject", "level", "schedule"] as const;

const MISSING_VALUE_KEYS = {
  name: "common.name",
  subject: "groups.noSubject",
  level: "students.noLevel",
  schedule: "students.noSchedule",
} as const;

export function GroupsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const formatter = useFormatter();
  const today = useToday();
  const rosterQuery = useRoster();
  const { groupSort } = useDeviceSettings();
  const [updateDeviceSettings] = useUpdateDeviceSettingsMutation();
  const [searchText, setSearchText] = useRetainedState("groupSearchText", "");
  const { students, groups } = rosterQuery.roster;
  const { language } = formatter;

  const sortedSections = useMemo(() => {
    const entries = buildGroupEntries(groups, students, { language, today });
    return sortGroupEntries(entries, groupSort, language);
  }, [groups, students, groupSort, language, today]);

  const title = t("common.tabs.groups");
  const addGroup = () => navigation.navigate("GroupForm");
  const addButton = !course.archived && <AddButton onPress={addGroup} />;
  if (groups.length === 0) {
    return (
      <TabScreen title={title} eyebrow={course.name} action={addButton}>
        <QueryContent query={rosterQuery}>
          {() =>
            course.archived ? (
              <EmptyState title={t("groups.emptyArchived")} />
            ) : (
              <EmptyState
                title={t("groups.emptyTitle")}
                message={t("groups.emptyMessage")}
                action={{ label: t("common.add"), icon: "add", onPress: addGroup }}
              />
            )
          }
        </QueryContent>
      </TabScreen>
    );
  }

  const matchesSearch = createSearchMatcher(searchText);
  const sections = filterSections(sortedSections, (entry) => matchesSearch(entry.searchText));
  return (
    <TabScreen
      title={title}
      eyebrow={joinDetails(course.name, t("common.groupCount", { count: groups.length }))}
      isScrollable={false}
      action={addButton}
      toolbar={
        <>
          <SearchBox
            placeholder={t("groups.searchPlaceholder")}
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl
            label={t("common.sortBy")}
            options={SORTS.map((value) => ({ value, label: t(`groups.sorts.${value}`) }))}
            value={groupSort}
            onChange={(sort) =>
              updateDeviceSettings({ groupSort: sort }).unwrap().catch(showSaveError)
            }
          />
        </>
      }
    >
      <SectionedCardList
        sections={buildCardSections(sections, formatter, t(MISSING_VALUE_KEYS[groupSort]))}
        getItemKey={(entry) => entry.group.id}
        scrollResetKey={`${groupSort}/${searchText}`}
        emptyState={<NoResultsState onClear={() => setSearchText("")} />}
        renderItem={(entry) => (
          <GroupListRow
            entry={entry}
            sort={groupSort}
            onPress={() => navigation.navigate("GroupDetail", { groupId: entry.group.id })}
          />
        )}
      />
    </TabScreen>
  );
}
