import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "../../../components/text/AppText";
import { useFormatter } from "../../../hooks/useFormatter";

interface WeekdayPickerProps {
  value: number;
  onChange: (weekday: number) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const { t } = useTranslation();
  const { weekdays, formatWeekday } = useFormatter();
  return (
    <View role="radiogroup" aria-label={t("students.slot.weekday")} className="flex-row p-2">
      {weekdays.map((weekday) => (
        <Pressable
          key={weekday}
          role="radio"
          aria-label={formatWeekday(weekday)}
          aria-checked={weekday === value}
          onPress={() => onChange(weekday)}
          className="min-h-11 flex-1 p-0.5 active:opacity-70"
        >
          <View
            className={clsx(
              "grow items-center justify-center rounded-control",
              weekday === value ? "bg-text" : "bg-background",
            )}
          >
            <AppText
              variant="caption"
              weight="medium"
              color={weekday === value ? "surface" : "text"}
              maxFontSizeMultiplier={1.2}
            >
              {formatWeekday(weekday, "short").replace(".", "")}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
