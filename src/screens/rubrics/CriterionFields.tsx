import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../components/buttons/IconButton";
import { NumberField } from "../../components/fields/NumberField";
import { TextField } from "../../components/fields/TextField";
import { ActionRow } from "../../components/lists/ActionRow";
import { CardList } from "../../components/lists/CardList";
import { AppText } from "../../components/text/AppText";
import { type SheetAction, useActionSheet } from "../../hooks/useActionSheet";
import type { Rubric } from "../../models/rubric";
import { getMaxPoints } from "../../models/rubricGrade";
import { LevelFields } from "./LevelFields";

interface CriterionFieldsProps {
  index: number;
  actions: SheetAction[];
}

export function CriterionFields({ index, actions }: CriterionFieldsProps) {
  const { t } = useTranslation();
  const showActionSheet = useActionSheet();
  const { control, getValues } = useFormContext<Rubric>();
  const path = `criteria.${index}` as const;
  const levels = useFieldArray({ control, name: `${path}.levels` });
  const title = t("rubrics.criterionNumber", { number: index + 1 });

  function addLevel() {
    const maxPoints = getMaxPoints(getValues(path)) || 0;
    levels.append({ label: "", points: maxPoints + 1 });
  }

  return (
    <View>
      <View className="flex-row items-center justify-between pl-1">
        <AppText role="heading" variant="sectionTitle">
          {title}
        </AppText>
        <IconButton
          icon="more-horiz"
          label={t("rubrics.actionsFor", { name: title })}
          onPress={() => showActionSheet({ title, actions })}
        />
      </View>
      <CardList>
        <TextField
          control={control}
          name={`${path}.label`}
          label={t("rubrics.criterionLabel")}
          placeholder={t("rubrics.starters.technique")}
        />
        <NumberField
          control={control}
          name={`${path}.weight`}
          icon="balance"
          label={t("rubrics.weight")}
        />
        {levels.fields.map(({ id }, levelIndex) => (
          <LevelFields
            key={id}
            path={`${path}.levels.${levelIndex}`}
            levelNumber={levelIndex + 1}
            onRemove={levels.fields.length > 1 ? () => levels.remove(levelIndex) : undefined}
          />
        ))}
        <ActionRow label={t("rubrics.addLevel")} onPress={addLevel} />
      </CardList>
    </View>
  );
}
