import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/fields/DateTimeField";
import { TextField } from "../../components/fields/TextField";
import { CardList } from "../../components/lists/CardList";
import type { Course } from "../../models/course";

/** The name and dates of a course. */
export function CourseFields({ control }: { control: Control<Course> }) {
  const { t } = useTranslation();
  return (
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
        icon="event"
        label={t("common.startDate")}
      />
      <DateTimeField
        control={control}
        name="endDate"
        mode="date"
        icon="event-available"
        label={t("common.endDate")}
      />
    </CardList>
  );
}
