import { useTranslation } from "react-i18next";

import { showSaveError } from "../../components/feedback/showSaveError";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { Section } from "../../components/lists/Section";
import type { OpenCourse } from "../../database/sync/syncNotices";
import { useConfirm } from "../../hooks/useConfirm";
import { useFormatter } from "../../hooks/useFormatter";
import { useContinueCourseMutation } from "../../store/syncApi";

/** Asks which course continues after two devices each started one. */
export function CourseQuestion({ openCourses }: { openCourses: OpenCourse[] }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const confirm = useConfirm();
  const [continueCourse] = useContinueCourseMutation();

  async function chooseCourse({ course, studentCount }: OpenCourse) {
    const isConfirmed = await confirm({
      title: t("sync.courses.confirmTitle", { name: course.name }),
      message: t("sync.courses.confirmMessage", {
        students: t("common.studentCount", { count: studentCount }),
      }),
      confirmLabel: t("common.continue"),
    });
    if (isConfirmed) await continueCourse(course.id).unwrap().catch(showSaveError);
  }

  return (
    <Section title={t("sync.courses.title")} footnote={t("sync.courses.message")}>
      <CardList>
        {openCourses.map((openCourse) => (
          <MenuRow
            key={openCourse.course.id}
            icon="date-range"
            tone="concert"
            title={openCourse.course.name}
            subtitle={[
              t("common.studentCount", { count: openCourse.studentCount }),
              formatDateRange(openCourse.course),
            ].join("\n")}
            onPress={() => chooseCourse(openCourse)}
          />
        ))}
      </CardList>
    </Section>
  );
}
