import { zodResolver } from "@hookform/resolvers/zod";
import { useFieldArray, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { FieldError } from "../../components/fields/FieldError";
import { TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/layout/FormScreen";
import { CardList } from "../../components/lists/CardList";
import { AppText } from "../../components/text/AppText";
import type { SheetAction } from "../../hooks/useActionSheet";
import { createId } from "../../models/ids";
import type { Rubric } from "../../models/rubric";
import { buildCriterion, duplicateCriterion, editedRubricSchema } from "../../models/rubricEditing";
import { useSaveRubricMutation } from "../../store/rubricApi";
import { describeFieldError } from "../../translations/describeError";
import { CriterionFields } from "./CriterionFields";
import { buildDefaultLevels } from "./starterRubrics";

export function RubricForm({ original }: { original: Rubric | null }) {
  const { t } = useTranslation();
  const [saveRubric] = useSaveRubricMutation();
  const form = useForm<Rubric>({
    resolver: zodResolver(editedRubricSchema),
    defaultValues: original ?? {
      id: createId(),
      name: "",
      criteria: [buildCriterion("", buildDefaultLevels(t))],
    },
  });
  const { control, getValues } = form;
  const { errors } = useFormState({ control });
  const criteria = useFieldArray({ control, name: "criteria", keyName: "key" });
  const totalError =
    errors.criteria?.root ?? (errors.criteria?.message ? errors.criteria : undefined);

  function addCriterion() {
    const levels = getValues("criteria").at(-1)?.levels ?? buildDefaultLevels(t);
    criteria.append(buildCriterion("", levels), {
      focusName: `criteria.${criteria.fields.length}.label`,
    });
  }

  function listActions(index: number): SheetAction[] {
    const lastIndex = criteria.fields.length - 1;
    const actions: (SheetAction | false)[] = [
      index > 0 && {
        icon: "arrow-upward",
        label: t("rubrics.moveUp"),
        onPress: () => criteria.swap(index, index - 1),
      },
      index < lastIndex && {
        icon: "arrow-downward",
        label: t("rubrics.moveDown"),
        onPress: () => criteria.swap(index, index + 1),
      },
      {
        icon: "content-copy",
        label: t("rubrics.duplicate"),
        onPress: () =>
          criteria.insert(index + 1, duplicateCriterion(getValues(`criteria.${index}`)), {
            shouldFocus: false,
          }),
      },
      lastIndex > 0 && {
        icon: "delete-outline",
        label: t("common.remove"),
        isDestructive: true,
        onPress: () => criteria.remove(index),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  return (
    <FormScreen
      title={t(original ? "rubrics.edit" : "rubrics.new")}
      form={form}
      onSubmit={(edited) => saveRubric({ original, edited }).unwrap()}
    >
      <CardList>
        <TextField
          control={control}
          name="name"
          label={t("rubrics.name")}
          placeholder={t("rubrics.starters.weeklyClass")}
        />
      </CardList>
      <FieldError message={describeFieldError(totalError)} />
      {criteria.fields.map(({ key }, index) => (
        <CriterionFields key={key} index={index} actions={listActions(index)} />
      ))}
      <Button variant="tonal" icon="add" label={t("rubrics.addCriterion")} onPress={addCriterion} />
      <AppText variant="caption" className="px-1">
        {t("rubrics.formulaHint")}
      </AppText>
    </FormScreen>
  );
}
