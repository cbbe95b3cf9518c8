import { StudentAvatar } from "../../components/icons/StudentAvatar";
import { ListRow, type ListRowProps } from "../../components/lists/ListRow";
import type { Student } from "../../models/student";
import { getFullName } from "../../models/studentName";
import { joinDetails } from "../../translations/joinDetails";

export function StudentRow({ student, ...rowProps }: { student: Student } & Partial<ListRowProps>) {
  return (
    <ListRow
      title={getFullName(student)}
      subtitle={joinDetails(student.instrument, student.level)}
      leading={<StudentAvatar student={student} />}
      {...rowProps}
    />
  );
}
