import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { MenuRow } from "../../components/lists/MenuRow";
import { AppText } from "../../components/text/AppText";
import { useFormatter } from "../../hooks/useFormatter";
import { useCourseDate } from "../../hooks/useCourseDate";
import type { SubjectRecord } from "../../models/subjectRecord";
import { summarizeAssessments } from "../../models/subjectSummary";
import { listCurrentSlots } from "../../models/timetable";
import { joinDetails } from "../../translations/joinDetails";
import { describeSlots } from "../students/slots/describeSlots";
import { useTeacher } from "./useTeacher";

export function SubjectRow({ record }: { record: SubjectRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const courseDate = useCourseDate();
  const teacher = useTeacher(record);
  const { averageGrade, absenceCount, nextAssessmentDate } = summarizeAssessments(
    record.assessments,
    courseDate,
  );
  const subtitleLines = [
    joinDetails(
      teacher?.name,
      describeSlots(listCurrentSlots(record.slots, courseDate), formatter),
    ),
    joinDetails(
      nextAssessmentDate &&
        t("subjects.nextAssessment", { date: formatter.formatDate(nextAssessmentDate, "short") }),
      absenceCount > 0 && t("subjects.absenceCount", { count: absenceCount }),
    ),
  ];

  return (
    <MenuRow
      icon="menu-book"
      tone="concert"
      title={record.subject}
      subtitle={subtitleLines.filter(Boolean).join("\n")}
      trailing={
        averageGrade !== null && (
          <AppText variant="rowTitle" isTabular>
            {formatter.formatGrade(averageGrade)}
          </AppText>
        )
      }
      onPress={() => navigation.navigate("SubjectDetail", { subjectRecordId: record.id })}
    />
  );
}
