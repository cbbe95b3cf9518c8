import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import { HintCard } from "../../../components/states/HintCard";
import { QueryContent } from "../../../components/states/QueryContent";
import { useCourse } from "../../../hooks/useCourse";
import { useLanguage } from "../../../hooks/useLanguage";
import { getTextComparator } from "../../../models/collation";
import type { Student } from "../../../models/student";
import { useGetSubjectRecordsQuery } from "../../../store/subjectsApi";
import { SubjectRow } from "../../subjects/SubjectRow";

export function SubjectsTab({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const compareText = getTextComparator(useLanguage());
  const query = useGetSubjectRecordsQuery(student.id);
  const addAction = {
    label: t("subjects.add"),
    onPress: () => navigation.navigate("SubjectForm", { studentId: student.id }),
  };

  return (
    <Section title={t("subjects.title")} action={course.archived ? undefined : addAction}>
      <QueryContent query={query}>
        {(subjectRecords) =>
          subjectRecords.length === 0 ? (
            <HintCard message={t("subjects.empty")} />
          ) : (
            <CardList>
              {[...subjectRecords]
                .sort((left, right) => compareText(left.subject, right.subject))
                .map((record) => (
                  <SubjectRow key={record.id} record={record} />
                ))}
            </CardList>
          )
        }
      </QueryContent>
    </Section>
  );
}
