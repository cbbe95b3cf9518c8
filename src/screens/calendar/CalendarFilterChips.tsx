import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ChipRow } from "../../components/chips/ChipRow";
import { FilterChip } from "../../components/chips/FilterChip";
import { useCourse } from "../../hooks/useCourse";
import { useLanguage } from "../../hooks/useLanguage";
import type { CalendarItemType } from "../../models/calendarItem";
import { getTextComparator } from "../../models/collation";
import { REMINDER_TYPES } from "../../models/deviceSettings";
import { createNameComparator, getFullName } from "../../models/studentName";
import { useGetGroupsQuery, useGetStudentsQuery } from "../../store/rosterApi";
import { useTeacherSettings } from "../../store/settingsApi";
import { getItemTypeLabel } from "../../translations/describeCalendarItem";

export interface CalendarFilter {
  type?: CalendarItemType;
  studentId?: string;
  groupId?: string;
  /** The group, or the student and the student's groups. */
  targetIds?: string[];
}

export const NO_FILTER: CalendarFilter = {};

interface CalendarFilterChipsProps {
  filter: CalendarFilter;
  onChange: (filter: CalendarFilter) => void;
}

export function CalendarFilterChips({ filter, onChange }: CalendarFilterChipsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { nameOrder } = useTeacherSettings();
  const course = useCourse();
  const { data: students } = useGetStudentsQuery(course.id);
  const { data: groups = [] } = useGetGroupsQuery(course.id);
  const { type } = filter;

  const studentOptions = useMemo(
    () =>
      [...(students ?? [])].sort(createNameComparator(language, nameOrder)).map((student) => ({
        value: student.id,
        label: getFullName(student),
        description: student.instrument,
      })),
    [students, language, nameOrder],
  );
  const groupOptions = groups
    .map((group) => ({ value: group.id, label: group.name }))
    .sort((left, right) => getTextComparator(language)(left.label, right.label));

  function filterByStudent(studentId: string | null) {
    if (studentId === null) return onChange({ type });
    const groupIds = groups
      .filter((group) => group.studentIds.includes(studentId))
      .map((group) => group.id);
    onChange({ type, studentId, targetIds: [studentId, ...groupIds] });
  }

  return (
    <ChipRow>
      <FilterChip
        label={t("calendar.type")}
        options={REMINDER_TYPES.map((value) => ({ value, label: getItemTypeLabel(value) }))}
        value={type ?? null}
        onChange={(value) => onChange({ ...filter, type: value ?? undefined })}
      />
      <FilterChip
        label={t("common.student")}
        options={studentOptions}
        value={filter.studentId ?? null}
        onChange={filterByStudent}
      />
      <FilterChip
        label={t("common.group")}
        options={groupOptions}
        value={filter.groupId ?? null}
        onChange={(groupId) =>
          onChange(groupId === null ? { type } : { type, groupId, targetIds: [groupId] })
        }
      />
    </ChipRow>
  );
}
