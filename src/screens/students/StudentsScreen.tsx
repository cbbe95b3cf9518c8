import { useNavigation } from "@react-navigation/native";
import { sumBy } from "es-toolkit";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AddButton } from "../../components/buttons/AddButton";
import { IconButton } from "../../components/buttons/IconButton";
import { TextButton } from "../../components/buttons/TextButton";
import { SearchBox } from "../../components/inputs/SearchBox";
import { TabScreen } from "../../components/layout/TabScreen";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { SelectionHeader } from "../../components/lists/SelectionHeader";
import { EmptyState } from "../../components/states/EmptyState";
import { NoResultsState } from "../../components/states/NoResultsState";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import type { StudentEntry } from "../../models/studentList";
import { joinDetails } from "../../translations/joinDetails";
import { NoStudentsState } from "./list/NoStudentsState";
import { SelectionBar } from "./list/SelectionBar";
import { StudentFilters } from "./list/StudentFilters";
import { StudentListRow } from "./list/StudentListRow";
import { StudentSortControl } from "./list/StudentSortControl";
import { useSelection } from "./list/useSelection";
import { useStudentList } from "./list/useStudentList";
import { useRoster } from "./useRoster";

const getStudentId = (entry: StudentEntry) => entry.student.id;

export function StudentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const rosterQuery = useRoster();
  const { roster } = rosterQuery;
  const list = useStudentList(roster);
  const { selectedIds, setSelectedIds, toggleId, endSelection } = useSelection();
  const selectedIdSet = selectedIds && new Set(selectedIds);
  const openStudent = useCallback(
    (studentId: string) => navigation.navigate("StudentDetail", { studentId }),
    [navigation],
  );

  const title = t("common.tabs.students");
  const addButton = !course.archived && (
    <AddButton onPress={() => navigation.navigate("StudentForm")} />
  );
  if (roster.students.length === 0) {
    return (
      <TabScreen title={title} eyebrow={course.name} action={addButton}>
        <QueryContent query={rosterQuery}>{() => <NoStudentsState />}</QueryContent>
      </TabScreen>
    );
  }

  const listedCount = sumBy(list.sections, (section) => section.items.length);
  const headerActions = selectedIds ? (
    <TextButton label={t("common.done")} onPress={endSelection} />
  ) : (
    <>
      <IconButton
        icon="checklist"
        variant="surface"
        label={t("common.select")}
        onPress={() => setSelectedIds([])}
      />
      {addButton}
    </>
  );

  return (
    <TabScreen
      title={title}
      eyebrow={joinDetails(course.name, t("common.studentCount", { count: listedCount }))}
      isScrollable={false}
      action={!course.archived && headerActions}
      toolbar={
        <>
          <SearchBox
            placeholder={t("students.searchPlaceholder")}
            value={list.searchText}
            onChangeText={list.setSearchText}
          />
          {selectedIds ? (
            <View className="-my-[3px]">
              <SelectionHeader
                selectedIds={selectedIds}
                listedIds={list.sections.flatMap(({ items }) => items.map(getStudentId))}
                onChange={setSelectedIds}
              />
            </View>
          ) : (
            <StudentSortControl />
          )}
        </>
      }
    >
      <SectionedCardList
        sections={list.sections}
        getItemKey={getStudentId}
        scrollResetKey={`${list.sort}/${list.searchText}`}
        header={
          <View className="pt-1">
            <StudentFilters roster={roster} filter={list.filter} onChange={list.setFilter} />
          </View>
        }
        emptyState={
          list.hasOnlyWithdrawnMatches ? (
            <EmptyState
              icon="person-off"
              title={t("students.onlyWithdrawn")}
              action={{
                label: t("students.showWithdrawn"),
                variant: "tonal",
                onPress: () => list.setFilter({ ...list.filter, isWithdrawn: true }),
              }}
            />
          ) : (
            <NoResultsState onClear={list.clearSearchAndFilter} />
          )
        }
        renderItem={(entry) => (
          <StudentListRow
            entry={entry}
            isUnderWeekday={list.sort === "schedule"}
            isSelected={selectedIdSet?.has(entry.student.id)}
            onOpen={openStudent}
            onToggle={course.archived ? undefined : toggleId}
          />
        )}
      />
      {selectedIdSet && (
        <SelectionBar
          selectedStudents={roster.students.filter(({ id }) => selectedIdSet.has(id))}
          groups={roster.groups}
          onDone={endSelection}
        />
      )}
    </TabScreen>
  );
}
