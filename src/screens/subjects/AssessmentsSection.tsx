import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CardList } from "../../components/lists/CardList";
import { Section } from "../../components/lists/Section";
import { HintCard } from "../../components/states/HintCard";
import { useCourse } from "../../hooks/useCourse";
import type { SubjectRecord } from "../../models/subjectRecord";
import { sortAssessments } from "../../models/subjectSummary";
import { AssessmentRow } from "./AssessmentRow";

export function AssessmentsSection({ record }: { record: SubjectRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const openForm = (assessmentId?: string) =>
    navigation.navigate("AssessmentForm", { subjectRecordId: record.id, assessmentId });
  const addAction = { label: t("subjects.addAssessment"), onPress: () => openForm() };

  return (
    <Section title={t("subjects.assessments")} action={course.archived ? undefined : addAction}>
      {record.assessments.length === 0 ? (
        <HintCard message={t("subjects.noAssessments")} />
      ) : (
        <CardList>
          {sortAssessments(record.assessments).map((assessment) => (
            <AssessmentRow
              key={assessment.id}
              assessment={assessment}
              onPress={course.archived ? undefined : () => openForm(assessment.id)}
            />
          ))}
        </CardList>
      )}
    </Section>
  );
}
