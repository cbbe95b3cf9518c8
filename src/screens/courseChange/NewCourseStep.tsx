import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Course } from "../../models/course";
import { CourseFields } from "../course/CourseFields";
import { GradeScaleField } from "../course/GradeScaleField";
import type { StepPosition } from "./stepProps";
import { StepScreen } from "./StepScreen";

interface NewCourseStepProps {
  frame: StepPosition;
  source: Course;
  control: Control<Course>;
}

export function NewCourseStep({ frame, source, control }: NewCourseStepProps) {
  const { t } = useTranslation();
  return (
    <StepScreen
      {...frame}
      title={t("archive.change.courseTitle")}
      message={t("archive.change.courseMessage", { name: source.name })}
    >
      {(heading) => (
        <>
          {heading}
          <CourseFields control={control} />
          <GradeScaleField control={control} isLocked={false} />
        </>
      )}
    </StepScreen>
  );
}
