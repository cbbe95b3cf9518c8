import { useTranslation } from "react-i18next";

import { DetailHeading } from "../../components/layout/DetailHeading";
import { CardList } from "../../components/lists/CardList";
import { DeleteAction } from "../../components/lists/DeleteAction";
import { Section } from "../../components/lists/Section";
import { StatTiles } from "../../components/lists/StatTiles";
import { useCourseDate } from "../../hooks/useCourseDate";
import { useFormatter } from "../../hooks/useFormatter";
import { getFullName } from "../../models/studentName";
import type { SubjectRecord } from "../../models/subjectRecord";
import { summarizeAssessments } from "../../models/subjectSummary";
import { buildTimetable } from "../../models/timetable";
import { useGetStudentQuery } from "../../store/rosterApi";
import { useDeleteSubjectRecordMutation } from "../../store/subjectsApi";
import { ContactRow } from "../contacts/ContactRow";
import { ScheduleSection } from "../students/slots/ScheduleSection";
import { AssessmentsSection } from "./AssessmentsSection";
import { useTeacher } from "./useTeacher";

export function SubjectOverview({ record, onEdit }: { record: SubjectRecord; onEdit: () => void }) {
  const { t } = useTranslation();
  const { formatGrade, formatNumber } = useFormatter();
  const courseDate = useCourseDate();
  const teacher = useTeacher(record);
  const { data: student } = useGetStudentQuery(record.studentId);
  const [deleteSubjectRecord] = useDeleteSubjectRecordMutation();
  const { averageGrade, absenceCount } = summarizeAssessments(record.assessments, courseDate);
  const count = record.assessments.length;

  return (
    <>
      <DetailHeading title={record.subject} subtitle={student ? getFullName(student) : undefined} />
      <StatTiles
        stats={[
          { label: t("common.average"), value: formatGrade(averageGrade) },
          { label: t("subjects.absences"), value: formatNumber(absenceCount) },
        ]}
      />
      <AssessmentsSection record={record} />
      {teacher && (
        <Section title={t("subjects.teacher")}>
          <CardList>
            <ContactRow contact={teacher} subtitle={teacher.phone || teacher.email} />
          </CardList>
        </Section>
      )}
      <ScheduleSection
        title={t("common.schedule")}
        timetable={buildTimetable({ subjectRecords: [record] }, courseDate)}
        onAddSlot={onEdit}
      />
      <DeleteAction
        label={t("subjects.delete")}
        confirmationTitle={t("students.deleteTitle", { count: 1, name: record.subject })}
        describeConsequences={() =>
          count === 0 ? t("students.deletePermanent") : t("subjects.deleteMessage", { count })
        }
        onDelete={() => deleteSubjectRecord(record.id).unwrap()}
      />
    </>
  );
}
