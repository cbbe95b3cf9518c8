import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/chips/Badge";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { EmptyState } from "../../components/states/EmptyState";
import { NoResultsState } from "../../components/states/NoResultsState";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { filterSections } from "../../models/listSections";
import { createSearchMatcher } from "../../models/search";
import { buildStudentEntries, sortStudentEntries } from "../../models/studentList";
import { useTeacherSettings } from "../../store/settingsApi";
import { buildCardSections } from "../students/buildCardSections";
import { StudentRow } from "../students/StudentRow";
import type { ArchivedListProps } from "./archivedListProps";

/** Everyone who was in the course, withdrawn students included. */
export function ArchivedStudents({ roster, searchText, onClearSearch }: ArchivedListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { endDate } = useCourse();
  const { nameOrder } = useTeacherSettings();
  const { language } = formatter;
  const sortedSections = useMemo(() => {
    const options = { language, nameOrder, today: endDate };
    const entries = buildStudentEntries(roster.students, roster.groups, options);
    return sortStudentEntries(entries, "name", options);
  }, [roster, language, nameOrder, endDate]);

  if (roster.students.length === 0) return <EmptyState title={t("students.emptyArchived")} />;
  const matchesSearch = createSearchMatcher(searchText);
  const sections = filterSections(sortedSections, (entry) => matchesSearch(entry.searchText));
  return (
    <SectionedCardList
      sections={buildCardSections(sections, formatter, t("common.name"))}
      getItemKey={({ student }) => student.id}
      scrollResetKey={searchText}
      emptyState={<NoResultsState onClear={onClearSearch} />}
      renderItem={({ student }) => (
        <StudentRow
          hasChevron
          student={student}
          trailing={student.withdrawnAt !== null && <Badge label={t("students.withdrawn")} />}
          onPress={() => navigation.navigate("StudentDetail", { studentId: student.id })}
        />
      )}
    />
  );
}
