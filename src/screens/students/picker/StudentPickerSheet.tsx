import { partition } from "es-toolkit";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "../../../components/chips/ChipGroup";
import { StudentAvatar } from "../../../components/icons/StudentAvatar";
import { MultiSelectSheet } from "../../../components/sheets/MultiSelectSheet";
import { useLanguage } from "../../../hooks/useLanguage";
import { normalizeSearchText } from "../../../models/search";
import { getFullName } from "../../../models/studentName";
import { listSuggestions } from "../../../models/usedValues";
import { joinDetails } from "../../../translations/joinDetails";
import { useSortedStudents } from "../useSortedStudents";

interface StudentPickerSheetProps {
  title: string;
  /** Ids that the sheet does not list, such as those of other courses, stay selected. */
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

/** Picks students of the course on screen. An instrument and "Select all" pick a whole section. */
export function StudentPickerSheet({
  title,
  selectedIds,
  onChange,
  onClose,
}: StudentPickerSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const allStudents = useSortedStudents();
  const [initialIds] = useState(() => new Set(selectedIds));
  const [instrument, setInstrument] = useState<string | null>(null);

  const { students, studentIds, instruments } = useMemo(() => {
    const listed = allStudents.filter(({ id, withdrawnAt }) => !withdrawnAt || initialIds.has(id));
    return {
      students: listed,
      studentIds: new Set(listed.map((student) => student.id)),
      instruments: listSuggestions(
        listed.map((student) => student.instrument),
        language,
      ),
    };
  }, [allStudents, initialIds, language]);

  const options = useMemo(() => {
    const instrumentKey = instrument && normalizeSearchText(instrument);
    return students
      .filter(
        (student) => !instrumentKey || normalizeSearchText(student.instrument) === instrumentKey,
      )
      .map((student) => ({
        value: student.id,
        label: getFullName(student),
        description: joinDetails(
          student.instrument,
          student.level,
          student.withdrawnAt && t("students.withdrawn"),
        ),
        leading: <StudentAvatar student={student} />,
      }));
  }, [students, instrument, t]);

  const [listedIds, unlistedIds] = partition(selectedIds, (id) => studentIds.has(id));
  return (
    <MultiSelectSheet
      title={title}
      options={options}
      values={listedIds}
      onChange={(ids) => onChange([...unlistedIds, ...ids])}
      onClose={onClose}
      toolbar={
        instruments.length > 1 && (
          <ChipGroup
            label={t("common.instrument")}
            options={[
              { value: null, label: t("common.all") },
              ...instruments.map((value) => ({ value, label: value })),
            ]}
            value={instrument}
            onChange={setInstrument}
          />
        )
      }
    />
  );
}
