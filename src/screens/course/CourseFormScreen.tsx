import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "../../components/layout/FormScreen";
import { useConfirm } from "../../hooks/useConfirm";
import { useCourse } from "../../hooks/useCourse";
import { type Course, courseSchema, type Period } from "../../models/course";
import { sortCoursePeriods, suggestTermRange } from "../../models/coursePeriods";
import { getToday } from "../../models/dates";
import { useGetCourseGradeUsageQuery, useSaveCourseMutation } from "../../store/courseEditingApi";
import { CourseFields } from "./CourseFields";
import { GradeScaleField } from "./GradeScaleField";
import { PeriodListFields } from "./PeriodListFields";

export function CourseFormScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [original] = useState(useCourse());
  const { data: gradeUsage } = useGetCourseGradeUsageQuery(original.id);
  const [saveCourse] = useSaveCourseMutation();
  const form = useForm<Course>({ resolver: zodResolver(courseSchema), defaultValues: original });
  const { control } = form;

  function suggestTerm() {
    const course = form.getValues();
    const name = t("course.termNumber", { number: course.terms.length + 1 });
    return { name, ...suggestTermRange(course) };
  }

  async function confirmTermRemoval(term: Period): Promise<boolean> {
    const count = gradeUsage?.termGradeCounts[term.id] ?? 0;
    if (count === 0) return true;
    return confirm({
      title: t("course.removeTermTitle", { name: term.name }),
      message: t("course.removeTermMessage", { count }),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
  }

  return (
    <FormScreen
      title={t("course.title")}
      form={form}
      onSubmit={(edited) => saveCourse({ original, edited: sortCoursePeriods(edited) }).unwrap()}
    >
      <CourseFields control={control} />
      <PeriodListFields name="terms" suggestPeriod={suggestTerm} canRemove={confirmTermRemoval} />
      <PeriodListFields
        name="holidays"
        suggestPeriod={() => ({ name: "", startDate: getToday(), endDate: getToday() })}
      />
      {gradeUsage && <GradeScaleField control={control} isLocked={gradeUsage.hasGrades} />}
    </FormScreen>
  );
}
