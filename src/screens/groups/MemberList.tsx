import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CardList } from "../../components/lists/CardList";
import { AppText } from "../../components/text/AppText";
import { useFormatter } from "../../hooks/useFormatter";
import { calculateAttendanceRate, type ResultSummary } from "../../models/results";
import type { Student } from "../../models/student";
import { joinDetails } from "../../translations/joinDetails";
import { StudentRow } from "../students/StudentRow";

interface MemberListProps {
  title?: string;
  students: readonly Student[];
  /** Totals in this group, by student id. */
  summaries: Record<string, ResultSummary>;
}

export function MemberList({ title, students, summaries }: MemberListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent, formatNumber } = useFormatter();

  function renderAttendance(summary: ResultSummary | undefined) {
    if (!summary) return null;
    const { attendedCount, participationCount } = summary;
    return (
      <View className="items-end gap-px">
        <AppText weight="semibold" isTabular>
          {formatPercent(calculateAttendanceRate(summary))}
        </AppText>
        <AppText variant="caption" isTabular>
          {t("groups.attended", { attendedCount, participationCount })}
        </AppText>
      </View>
    );
  }

  return (
    <>
      {title && (
        <AppText role="heading" variant="label" color="textMuted" className="-mb-1 px-1 pt-1">
          {joinDetails(title, formatNumber(students.length))}
        </AppText>
      )}
      <CardList>
        {students.map((student) => (
          <StudentRow
            key={student.id}
            student={student}
            trailing={renderAttendance(summaries[student.id])}
            onPress={() => navigation.navigate("StudentDetail", { studentId: student.id })}
          />
        ))}
      </CardList>
    </>
  );
}
