import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useHardwareBack } from "../../hooks/useHardwareBack";
import { useIsFirstSyncPending } from "../../hooks/useSync";
import { courseSchema, type Course } from "../../models/course";
import { getToday } from "../../models/dates";
import { createId } from "../../models/ids";
import { suggestSchoolYear } from "../../models/schoolYear";
import { useCreateCourseMutation } from "../../store/courseApi";
import { FirstDownloadScreen } from "../account/FirstDownloadScreen";
import { CoursePage } from "./CoursePage";
import { GradeScalePage } from "./GradeScalePage";
import { LanguagePage } from "./LanguagePage";
import { SyncPage } from "./SyncPage";

const PAGES = ["language", "course", "gradeScale", "sync"] as const;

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
  const isFirstSyncPending = useIsFirstSyncPending();

  const showNextPage = () => setPageIndex(pageIndex + 1);
  const showPreviousPage = () => setPageIndex(pageIndex - 1);
  useHardwareBack(pageIndex > 0 ? showPreviousPage : null);

  if (isFirstSyncPending) return <FirstDownloadScreen />;

  const position = { pageIndex, pageCount: PAGES.length, onBack: showPreviousPage };
  switch (PAGES[pageIndex]) {
    case "language":
      return <LanguagePage {...position} onContinue={showNextPage} />;
    case "course":
      return <CoursePage {...position} control={control} onContinue={handleSubmit(showNextPage)} />;
    case "gradeScale":
      return <GradeScalePage {...position} control={control} onContinue={showNextPage} />;
    default:
      return (
        <SyncPage
          {...position}
          isSaving={creation.isLoading || creation.isSuccess}
          saveError={creation.error}
          onStart={handleSubmit((course) => createCourse(course))}
        />
      );
  }
}
