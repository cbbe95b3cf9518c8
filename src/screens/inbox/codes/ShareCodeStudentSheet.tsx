import { useTranslation } from "react-i18next";

import { StudentAvatar } from "../../../components/icons/StudentAvatar";
import { SelectSheet } from "../../../components/sheets/SelectSheet";
import { getFullName } from "../../../models/studentName";
import { joinDetails } from "../../../translations/joinDetails";
import { useSortedStudents } from "../../students/useSortedStudents";

interface ShareCodeStudentSheetProps {
  onSelect: (personId: string) => void;
  onClose: () => void;
}

export function ShareCodeStudentSheet({ onSelect, onClose }: ShareCodeStudentSheetProps) {
  const { t } = useTranslation();
  const options = useSortedStudents()
    .filter(({ withdrawnAt }) => withdrawnAt === null)
    .map((student) => ({
      value: student.personId,
      label: getFullName(student),
      description: joinDetails(student.instrument, student.level),
      leading: <StudentAvatar student={student} />,
    }));
  return (
    <SelectSheet
      title={t("inbox.codes.chooseStudent")}
      options={options}
      value={null}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
