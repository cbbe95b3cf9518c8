import { clsx } from "clsx";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { IconButton } from "../../components/buttons/IconButton";
import { NumberField } from "../../components/fields/NumberField";
import { TextField } from "../../components/fields/TextField";
import type { Rubric } from "../../models/rubric";

interface LevelFieldsProps {
  path: `criteria.${number}.levels.${number}`;
  levelNumber: number;
  /** Omit for a criterion's only level. */
  onRemove?: () => void;
}

export function LevelFields({ path, levelNumber, onRemove }: LevelFieldsProps) {
  const isTextLarge = useIsTextLarge();
  const { t } = useTranslation();
  const { control } = useFormContext<Rubric>();
  const label = t("rubrics.levelNumber", { number: levelNumber });
  return (
    <View className={clsx("flex-row", isTextLarge && "flex-wrap")}>
      <View className={isTextLarge ? "w-full" : "flex-[3]"}>
        <TextField control={control} name={`${path}.label`} label={label} />
      </View>
      <View className={isTextLarge ? "grow basis-1/2" : "flex-[2]"}>
        <NumberField
          control={control}
          name={`${path}.points`}
          label={t("rubrics.points")}
          aria-label={`${label}: ${t("rubrics.points")}`}
        />
      </View>
      <View className="w-12 pt-2">
        {onRemove && (
          <IconButton
            icon="remove-circle-outline"
            color="textMuted"
            label={t("common.removeItem", { name: label })}
            onPress={onRemove}
          />
        )}
      </View>
    </View>
  );
}
