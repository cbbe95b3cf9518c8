import { compact } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "../../components/icons/IconTile";
import { StudentAvatar } from "../../components/icons/StudentAvatar";
import type { Option } from "../../components/inputs/option";
import { ListRow } from "../../components/lists/ListRow";
import { SelectSheet } from "../../components/sheets/SelectSheet";
import { getFullName } from "../../models/studentName";
import { joinDetails } from "../../translations/joinDetails";
import { useGroupOptions } from "../statistics/useGroupOptions";
import { useSortedStudents } from "../students/useSortedStudents";
import { INDIVIDUAL_TARGET_ID, type ReportKind } from "./useReportTargetIds";

interface ReportTargetRowProps {
  kind: ReportKind;
  targetId: string | undefined;
  onChange: (targetId: string | undefined) => void;
}

/** Withdrawn students are listed too, since their history stays. */
export function ReportTargetRow({ kind, targetId, onChange }: ReportTargetRowProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The closed row needs only the selected student, and sorting all would delay the screen.
  const students = useSortedStudents(isPickerOpen ? undefined : compact([targetId]));
  const groupOptions = useGroupOptions();

  function listOptions(): Option<string | undefined>[] {
    if (kind === "group") return groupOptions;
    if (kind === "everyStudent") {
      return [
        { value: undefined, label: t("statistics.allStudents") },
        { value: INDIVIDUAL_TARGET_ID, label: t("reports.individual") },
        ...groupOptions,
      ];
    }
    return students.map((student) => ({
      value: student.id,
      label: getFullName(student),
      description: joinDetails(student.instrument, student.level),
      leading: <StudentAvatar student={student} size="small" />,
    }));
  }

  const options = listOptions();
  const selectedOption = options.find(({ value }) => value === targetId);
  const prompt = t(kind === "student" ? "reports.chooseStudent" : "reports.chooseGroup");

  return (
    <>
      <ListRow
        hasChevron
        title={selectedOption?.label ?? prompt}
        titleColor={selectedOption ? "text" : "action"}
        subtitle={kind === "everyStudent" ? t("reports.fileEach") : selectedOption?.description}
        leading={
          selectedOption?.leading ?? (
            <IconTile icon={kind === "student" ? "person" : "groups"} tone="class" />
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <SelectSheet
          title={prompt}
          options={options}
          value={targetId}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
