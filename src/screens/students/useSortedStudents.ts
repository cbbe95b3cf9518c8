import { useMemo } from "react";

import { useLanguage } from "../../hooks/useLanguage";
import type { Student } from "../../models/student";
import { createNameComparator } from "../../models/studentName";
import { useTeacherSettings } from "../../store/settingsApi";
import { useRoster } from "./useRoster";

/** The course's students in name order; with `studentIds`, only those. */
export function useSortedStudents(studentIds?: string[]): Student[] {
  const language = useLanguage();
  const { nameOrder } = useTeacherSettings();
  const { students } = useRoster().roster;
  return useMemo(() => {
    const includedIds = studentIds && new Set(studentIds);
    return students
      .filter(({ id }) => includedIds?.has(id) ?? true)
      .sort(createNameComparator(language, nameOrder));
  }, [students, studentIds, language, nameOrder]);
}
