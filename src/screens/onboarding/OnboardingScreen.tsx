import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useHardwareBack } from "../../hooks/useHardwareBack";
import { courseSchema, type Course } from "../../models/course";
import { getToday } from "../../models/dates";
import { createId } from "../../models/ids";
import { suggestSchoolYear } from "../../models/schoolYear";
import { useCreateCourseMutation } from "../../store/courseApi";
import { CoursePage } from "./CoursePage";
import { GradeScalePage } from "./GradeScalePage";
import { LanguagePage } from "./LanguagePage";

const PAGES = ["language", "course", "gradeScale"] as const;

function buildFirstCourse(): Course {
  return {
    id: createId(),
    ...suggestSchoolYear(getToday()),
    archived: false,
    gradeScale: 10,
    terms: [],
    holidays: [],
  };
}

/** Creating the course replaces this screen with the tabs. */
export function OnboardingScreen() {
  const [pageIndex, setPageIndex] = useState(0);
  const [defaultValues] = useState(buildFirstCourse);
  const { control, handleSubmit } = useForm<Course>({
    resolver: zodResolver(courseSchema),
    defaultValues,
  });
  const [createCourse, creation] = useCreateCourseMutation();

  const showNextPage = () => setPageIndex(pageIndex + 1);
  const showPreviousPage = () => setPageIndex(pageIndex - 1);
  useHardwareBack(pageIndex > 0 ? showPreviousPage : null);

  const position = { pageIndex, pageCount: PAGES.length, onBack: showPreviousPage };
  switch (PAGES[pageIndex]) {
    case "language":
      return <LanguagePage {...position} onContinue={showNextPage} />;
    case "course":
      return <CoursePage {...position} control={control} onContinue={handleSubmit(showNextPage)} />;
    default:
      return (
        <GradeScalePage
          {...position}
          control={control}
          isSaving={creation.isLoading || creation.isSuccess}
          saveError={creation.error}
          onStart={handleSubmit((course) => createCourse(course))}
        />
      );
  }
}
