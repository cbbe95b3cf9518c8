import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { DateTimeField } from "../../components/fields/DateTimeField";
import { TextField } from "../../components/fields/TextField";
import { IconTile } from "../../components/icons/IconTile";
import { CardList } from "../../components/lists/CardList";
import type { Course } from "../../models/course";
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
      <CardList>
        <TextField
          control={control}
          name="name"
          label={t("onboarding.courseName")}
          enterKeyHint="done"
        />
        <DateTimeField
          control={control}
          name="startDate"
          mode="date"
          label={t("common.startDate")}
        />
        <DateTimeField control={control} name="endDate" mode="date" label={t("common.endDate")} />
      </CardList>
    </OnboardingPage>
  );
}
