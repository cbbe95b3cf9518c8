import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { RowSummary } from "../../components/lists/RowSummary";
import { AppText } from "../../components/text/AppText";
import { useFormatter } from "../../hooks/useFormatter";
import { calculateAttendanceRate, type ResultSummary } from "../../models/results";
import type { Student } from "../../models/student";
import { StudentRow } from "../students/StudentRow";

interface MemberRowProps {
  student: Student;
  /** The student's totals in this group. */
  summary: ResultSummary | undefined;
}

export const MemberRow = memo(function MemberRow({ student, summary }: MemberRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatter();

  const attendance = summary && (
    <RowSummary>
      <AppText weight="semibold" isTabular>
        {formatPercent(calculateAttendanceRate(summary))}
      </AppText>
      <AppText variant="caption" isTabular>
        {t("groups.attended", {
          attendedCount: summary.attendedCount,
          participationCount: summary.participationCount,
        })}
      </AppText>
    </RowSummary>
  );

  return (
    <StudentRow
      student={student}
      trailing={attendance}
      onPress={() => navigation.navigate("StudentDetail", { studentId: student.id })}
    />
  );
});
