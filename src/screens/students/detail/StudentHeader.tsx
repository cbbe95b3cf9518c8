import { useTranslation } from "react-i18next";

import { StudentAvatar } from "../../../components/icons/StudentAvatar";
import { DetailHeading } from "../../../components/layout/DetailHeading";
import { StatTiles } from "../../../components/lists/StatTiles";
import { useCourseDate } from "../../../hooks/useCourseDate";
import { calculateAge } from "../../../models/dates";
import type { Student } from "../../../models/student";
import { getFullName } from "../../../models/studentName";
import { useGetResultSummariesQuery } from "../../../store/rosterApi";
import { joinDetails } from "../../../translations/joinDetails";
import { usePieceStat } from "../../repertoire/assignments/useRepertoire";
import { useResultStats } from "./useResultStats";
import { WithdrawalBanner } from "./WithdrawalBanner";

export function StudentHeader({ student }: { student: Student }) {
  const { t } = useTranslation();
  const courseDate = useCourseDate();
  const { data: summaries } = useGetResultSummariesQuery({ studentIds: [student.id] });
  const resultStats = useResultStats(summaries?.[student.id]);
  const pieceStat = usePieceStat({ studentId: student.id, groupId: null });
  const { instrument, level, birthDate, withdrawnAt } = student;
  const age = birthDate && t("students.age", { count: calculateAge(birthDate, courseDate) });

  return (
    <>
      <DetailHeading
        title={getFullName(student)}
        subtitle={joinDetails(instrument, level, age)}
        leading={<StudentAvatar student={student} size="header" />}
      />
      {withdrawnAt && <WithdrawalBanner student={student} withdrawnAt={withdrawnAt} />}
      <StatTiles stats={[...resultStats, pieceStat]} />
    </>
  );
}
