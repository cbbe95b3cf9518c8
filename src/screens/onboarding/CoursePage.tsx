import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { IconTile } from "../../components/icons/IconTile";
import type { Course } from "../../models/course";
import { CourseFields } from "../course/CourseFields";
import { OnboardingPage, type PagePosition } from "./OnboardingPage";

interface CoursePageProps extends PagePosition {
  control: Control<Course>;
  onContinue: () => void;
}

export function CoursePage({ control, onContinue, ...position }: CoursePageProps) {
  const { t } = useTranslation();
  return (
    <OnboardingPage
      {...position}
      illustration={<IconTile icon="date-range" tone="class" size="large" />}
      title={t("onboarding.courseTitle")}
      message={t("onboarding.courseMessage")}
      actions={<Button label={t("common.continue")} onPress={onContinue} />}
    >
      <CourseFields control={control} />
    </OnboardingPage>
  );
}
