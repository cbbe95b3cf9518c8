import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { StudentAvatar } from "../../components/icons/StudentAvatar";
import { getFullName } from "../../models/studentName";
import { joinDetails } from "../../translations/joinDetails";
import { useSortedStudents } from "../students/useSortedStudents";
import { SelectionList } from "./SelectionList";
import type { StepProps } from "./stepProps";
import { StepScreen } from "./StepScreen";

export function StudentsStep({ frame, plan, onChange }: StepProps) {
  const { t } = useTranslation();
  const students = useSortedStudents();
  const options = useMemo(
    () =>
      students.map((student) => ({
        value: student.id,
        label: getFullName(student),
        description: joinDetails(
          student.withdrawnAt !== null && t("students.withdrawn"),
          student.instrument,
          student.level,
        ),
        leading: <StudentAvatar student={student} />,
      })),
    [students, t],
  );
  const withdrawnStudents = students.filter(({ withdrawnAt }) => withdrawnAt !== null);

  return (
    <StepScreen
      {...frame}
      hasList
      title={t("archive.change.studentsTitle")}
      message={t("archive.change.studentsMessage")}
    >
      {(heading) => (
        <SelectionList
          heading={heading}
          options={options}
          unlikelyIds={new Set(withdrawnStudents.map(({ id }) => id))}
          selectedIds={plan.studentIds}
          onChange={(studentIds) => onChange({ studentIds })}
        />
      )}
    </StepScreen>
  );
}
