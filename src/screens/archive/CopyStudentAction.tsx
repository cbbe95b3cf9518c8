import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { showSaveError } from "../../components/feedback/showSaveError";
import { showToast } from "../../components/feedback/showToast";
import { useConfirm } from "../../hooks/useConfirm";
import type { Course } from "../../models/course";
import type { Student } from "../../models/student";
import { getFullName } from "../../models/studentName";
import { useCopyArchivedStudentMutation, useGetOtherYearsQuery } from "../../store/archiveApi";
import { useGetActiveCourseQuery } from "../../store/courseApi";

/** Offered for an archived student who has no record in the current course. */
export function CopyStudentAction({ student }: { student: Student }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { personId, courseId } = student;
  const { data: activeCourse } = useGetActiveCourseQuery();
  const { currentData: years } = useGetOtherYearsQuery({ personId, courseId });
  const [copyArchivedStudent] = useCopyArchivedStudentMutation();

  async function copyStudent(course: Course) {
    const names = { name: course.name, studentName: getFullName(student) };
    const isConfirmed = await confirm({
      title: t("archive.copy.title", names),
      message: t("archive.copy.message"),
      confirmLabel: t("common.copy"),
    });
    if (!isConfirmed) return;
    await copyArchivedStudent({ studentId: student.id, courseId: course.id }).unwrap();
    showToast(t("archive.copy.done", names));
  }

  if (!activeCourse || !years || years.some(({ course }) => course.id === activeCourse.id)) {
    return null;
  }
  return (
    <Button
      variant="tonal"
      icon="person-add"
      label={t("archive.copy.action", { name: activeCourse.name })}
      onPress={() => copyStudent(activeCourse).catch(showSaveError)}
    />
  );
}
