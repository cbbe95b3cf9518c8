import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../components/feedback/showToast";
import { TextField } from "../../../components/fields/TextField";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import type { Activity } from "../../../models/activity";
import { PiecesField } from "../../repertoire/activities/PiecesField";
import { useLastClass } from "../useLastClass";

const PLAN_FIELDS = ["content", "pieceIds", "exercises", "tasks"] as const;
const EVALUATION_FIELDS = ["evalMethod", "rubricId"] as const;

export function PlanFields() {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<Activity>();
  const [studentId, groupId, start] = useWatch({
    control,
    name: ["studentId", "groupId", "start"],
  });
  const lastClass = useLastClass({ studentId, groupId, start });

  function copyLastClass(source: Activity) {
    const previousValues = { ...getValues() };
    // Only a planned activity without a method takes the last one's: any other may have grades.
    const hasOwnMethod =
      previousValues.evalMethod !== "none" || previousValues.status !== "planned";
    const fields = hasOwnMethod ? PLAN_FIELDS : [...PLAN_FIELDS, ...EVALUATION_FIELDS];
    const setFields = (values: Activity) =>
      fields.forEach((field) => setValue(field, values[field], { shouldDirty: true }));

    setFields(source);
    showToast(t("activities.lastClassCopied"), {
      label: t("common.undo"),
      onPress: () => setFields(previousValues),
    });
  }

  return (
    <Section
      title={t("activities.planSection")}
      action={
        lastClass
          ? { label: t("activities.copyLastClass"), onPress: () => copyLastClass(lastClass) }
          : undefined
      }
    >
      <CardList>
        <TextField
          control={control}
          name="content"
          kind="multiline"
          label={t("activities.content")}
          placeholder={t("activities.contentPlaceholder")}
        />
        <PiecesField />
        <TextField
          control={control}
          name="exercises"
          kind="multiline"
          label={t("activities.exercises")}
          placeholder={t("activities.exercisesPlaceholder")}
        />
        <TextField
          control={control}
          name="tasks"
          kind="multiline"
          label={t("activities.tasks")}
          placeholder={t("activities.tasksPlaceholder")}
        />
      </CardList>
    </Section>
  );
}
