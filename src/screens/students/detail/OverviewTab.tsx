import { useTranslation } from "react-i18next";

import { DeferredContent } from "../../../components/layout/DeferredContent";
import { Card } from "../../../components/lists/Card";
import { Section } from "../../../components/lists/Section";
import { AppText } from "../../../components/text/AppText";
import { useCourse } from "../../../hooks/useCourse";
import type { Student } from "../../../models/student";
import { CopyStudentAction } from "../../archive/CopyStudentAction";
import { EarlierYearsSection } from "../../archive/EarlierYearsSection";
import { TermGradesSection } from "../../archive/TermGradesSection";
import { CurrentRepertoireSection } from "../../repertoire/assignments/CurrentRepertoireSection";
import { useStudentGroups } from "../useStudentGroups";
import { EnrolmentActions } from "./EnrolmentActions";
import { FamilySection } from "./FamilySection";
import { NextClassSection } from "./NextClassSection";
import { PersonalSection } from "./PersonalSection";
import { StudentGroupsSection } from "./StudentGroupsSection";

export function OverviewTab({ student }: { student: Student }) {
  const { t } = useTranslation();
  const course = useCourse();
  const groups = useStudentGroups(student);

  return (
    <>
      {course.archived && <CopyStudentAction student={student} />}
      {course.archived && <TermGradesSection studentId={student.id} />}
      {!course.archived && student.withdrawnAt === null && (
        <NextClassSection
          target={{ kind: "student", student }}
          groupIds={groups.map((group) => group.id)}
        />
      )}
      <CurrentRepertoireSection target={{ kind: "student", student }} />
      <DeferredContent>
        <FamilySection student={student} />
        <PersonalSection student={student} />
        <StudentGroupsSection student={student} groups={groups} />
        <EarlierYearsSection student={student} />
        {student.notes !== "" && (
          <Section title={t("students.privateNotes")}>
            <Card>
              <AppText selectable>{student.notes}</AppText>
            </Card>
          </Section>
        )}
        {!course.archived && <EnrolmentActions student={student} />}
      </DeferredContent>
    </>
  );
}
