import { useTranslation } from "react-i18next";

import { Badge } from "../../components/chips/Badge";
import { ListRow } from "../../components/lists/ListRow";
import { AppText } from "../../components/text/AppText";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import type { Assessment } from "../../models/subjectRecord";
import { joinDetails } from "../../translations/joinDetails";

interface AssessmentRowProps {
  assessment: Assessment;
  onPress?: () => void;
}

export function AssessmentRow({ assessment, onPress }: AssessmentRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatGrade } = useFormatter();
  const today = useToday();
  const { date, grade, absences, comment } = assessment;
  const isPlanned = grade === null && date !== null && date >= today;
  return (
    <ListRow
      title={date ? formatDate(date, "long") : t("subjects.noDate")}
      subtitle={joinDetails(
        absences > 0 && t("subjects.absenceCount", { count: absences }),
        comment,
      )}
      trailing={
        isPlanned ? (
          <Badge tone="exam" label={t("common.activityStatus.planned")} />
        ) : (
          <AppText variant="name">{formatGrade(grade)}</AppText>
        )
      }
      onPress={onPress}
    />
  );
}
