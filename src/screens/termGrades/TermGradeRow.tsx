import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StudentAvatar } from "../../components/icons/StudentAvatar";
import { ListRow } from "../../components/lists/ListRow";
import { AppText } from "../../components/text/AppText";
import { useFormatter } from "../../hooks/useFormatter";
import { calculateAttendanceRate } from "../../models/results";
import { getFullName } from "../../models/studentName";
import { roundAverageGrade, type TermGradeEntry } from "../../models/termGradeList";
import { joinDetails } from "../../translations/joinDetails";

export function TermGradeRow({ entry, onPress }: { entry: TermGradeEntry; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatGrade, formatPercent } = useFormatter();
  const { student, summary, termGrade } = entry;
  const name = getFullName(student);
  const averageGrade = roundAverageGrade(summary);

  const subtitle = summary
    ? joinDetails(
        t("reports.termGrades.attended", { rate: formatPercent(calculateAttendanceRate(summary)) }),
        averageGrade !== null && t("statistics.average", { grade: formatGrade(averageGrade) }),
      )
    : t("reports.termGrades.noActivities");
  const gradeLabel = termGrade.grade === null ? t("common.notSet") : formatGrade(termGrade.grade);

  return (
    <ListRow
      title={name}
      subtitle={compact([subtitle, termGrade.comment]).join("\n")}
      aria-label={`${name}, ${subtitle}, ${t("reports.finalGrade")}: ${gradeLabel}`}
      leading={<StudentAvatar student={student} size="small" />}
      trailing={
        <View className="min-h-10 min-w-14 items-center justify-center rounded-control bg-background px-2">
          <AppText variant="name" color={termGrade.grade === null ? "textMuted" : "text"}>
            {formatGrade(termGrade.grade)}
          </AppText>
        </View>
      }
      onPress={onPress}
    />
  );
}
