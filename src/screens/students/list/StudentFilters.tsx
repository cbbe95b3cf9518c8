import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../../../components/chips/Chip";
import { ChipRow } from "../../../components/chips/ChipRow";
import { FilterChip } from "../../../components/chips/FilterChip";
import { useLanguage } from "../../../hooks/useLanguage";
import { useToday } from "../../../hooks/useNow";
import { buildGroupEntries } from "../../../models/groupList";
import type { StudentFilter } from "../../../models/studentList";
import { countUsedValues } from "../../../models/usedValues";
import type { Roster } from "../useRoster";

interface StudentFiltersProps {
  roster: Roster;
  filter: StudentFilter;
  onChange: (filter: StudentFilter) => void;
}

/** Shows only the filters that can narrow this roster, and any that is set. */
export const StudentFilters = memo(function StudentFilters({
  roster: { students, groups },
  filter,
  onChange,
}: StudentFiltersProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();

  const instrumentOptions = useMemo(() => {
    const instruments = students
      .filter((student) => (student.withdrawnAt !== null) === filter.isWithdrawn)
      .map((student) => student.instrument);
    return countUsedValues(instruments, language).map((used) => ({ ...used, label: used.value }));
  }, [students, filter.isWithdrawn, language]);
  const groupOptions = useMemo(
    () =>
      buildGroupEntries(groups, students, { language, today }).map(({ group, memberCount }) => ({
        value: group.id,
        label: group.name,
        count: memberCount,
      })),
    [groups, students, language, today],
  );
  const hasWithdrawnStudents = students.some((student) => student.withdrawnAt !== null);

  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label={t("students.individualClass")}
        isSelected={filter.hasIndividualClass}
        onPress={() => onChange({ ...filter, hasIndividualClass: !filter.hasIndividualClass })}
      />
      {(instrumentOptions.length > 0 || filter.instrument !== null) && (
        <FilterChip
          label={t("common.instrument")}
          options={instrumentOptions}
          value={filter.instrument}
          onChange={(instrument) => onChange({ ...filter, instrument })}
        />
      )}
      {(groupOptions.length > 0 || filter.groupId !== null) && (
        <FilterChip
          label={t("common.group")}
          options={groupOptions}
          value={filter.groupId}
          onChange={(groupId) => onChange({ ...filter, groupId })}
        />
      )}
      {(hasWithdrawnStudents || filter.isWithdrawn) && (
        <Chip
          role="checkbox"
          label={t("students.withdrawnFilter")}
          isSelected={filter.isWithdrawn}
          onPress={() => onChange({ ...filter, isWithdrawn: !filter.isWithdrawn })}
        />
      )}
    </ChipRow>
  );
});
