import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "../../../components/text/AppText";
import { useCourse } from "../../../hooks/useCourse";
import { useFormatter } from "../../../hooks/useFormatter";
import { useIsTextLarge } from "../../../hooks/useIsTextLarge";
import type { Criterion } from "../../../models/rubric";

interface CriterionLevelsProps {
  criterion: Criterion;
  points: number | undefined;
  /** Receives null when the selected level is tapped again. */
  onChange: (points: number | null) => void;
}

export function CriterionLevels({ criterion, points, onChange }: CriterionLevelsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { archived } = useCourse();
  const isTextLarge = useIsTextLarge();
  return (
    <View className="gap-2 px-3.5 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="rowTitle" className="shrink">
          {criterion.label}
        </AppText>
        {criterion.weight !== 1 && (
          <AppText variant="caption">
            {t("rubrics.weightValue", { weight: formatNumber(criterion.weight, 2) })}
          </AppText>
        )}
      </View>
      <View role="radiogroup" aria-label={criterion.label} className="flex-row flex-wrap gap-1.5">
        {criterion.levels.map((level, index) => {
          const isSelected = level.points === points;
          const pointsText = formatNumber(level.points, 2);
          return (
            <Pressable
              key={index}
              role="radio"
              aria-label={`${criterion.label}: ${level.label}, ${pointsText}`}
              aria-checked={isSelected}
              disabled={archived}
              onPress={() => onChange(isSelected ? null : level.points)}
              className={clsx(
                "min-h-[52px] max-w-full grow items-center justify-center rounded-control px-1.5 py-1.5 active:opacity-70",
                isTextLarge ? "min-w-[40%]" : "min-w-[20%]",
                isSelected ? "bg-text" : "bg-background",
              )}
            >
              <AppText isTabular variant="rowTitle" color={isSelected ? "surface" : "text"}>
                {pointsText}
              </AppText>
              <AppText
                variant="tiny"
                color={isSelected ? "surface" : "textMuted"}
                className="text-center"
              >
                {level.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
