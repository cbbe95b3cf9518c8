import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../hooks/useFormatter";
import { useToday } from "../../../hooks/useNow";
import { useRetainedState } from "../../../hooks/useRetainedState";
import { filterSections } from "../../../models/listSections";
import {
  buildStudentEntries,
  createStudentMatcher,
  EMPTY_STUDENT_FILTER,
  sortStudentEntries,
} from "../../../models/studentList";
import { useDeviceSettings, useTeacherSettings } from "../../../store/settingsApi";
import { buildCardSections } from "../buildCardSections";
import type { Roster } from "../useRoster";

/** Each stage is memoized on its own, so a keystroke only filters and never sorts. */
export function useStudentList({ students, groups }: Roster) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { nameOrder } = useTeacherSettings();
  const { studentSort: sort } = useDeviceSettings();
  const [searchText, setSearchText] = useRetainedState("studentSearchText", "");
  const [filter, setFilter] = useRetainedState("studentFilter", EMPTY_STUDENT_FILTER);
  const { language } = formatter;

  const entries = useMemo(
    () => buildStudentEntries(students, groups, { language, nameOrder, today }),
    [students, groups, language, nameOrder, today],
  );
  const sortedSections = useMemo(
    () => sortStudentEntries(entries, sort, { language, nameOrder }),
    [entries, sort, language, nameOrder],
  );
  const sections = useMemo(
    () =>
      buildCardSections(
        filterSections(sortedSections, createStudentMatcher(searchText, filter)),
        formatter,
        t(sort === "schedule" ? "students.noSchedule" : "students.noLevel"),
      ),
    [sortedSections, searchText, filter, formatter, sort, t],
  );

  const hasOnlyWithdrawnMatches =
    sections.length === 0 &&
    entries.some(createStudentMatcher(searchText, { ...filter, isWithdrawn: true }));

  function clearSearchAndFilter() {
    setSearchText("");
    setFilter(EMPTY_STUDENT_FILTER);
  }

  return {
    sections,
    hasOnlyWithdrawnMatches,
    sort,
    searchText,
    setSearchText,
    filter,
    setFilter,
    clearSearchAndFilter,
  };
}
