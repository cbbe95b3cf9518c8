import clsx from "clsx";
import { View } from "react-native";

import { getDayOfMonth } from "../../models/calendarPeriod";
import { AppText, type TextColor } from "../text/AppText";
import { GRID_FONT_SCALE_LIMIT } from "./calendarStyles";

interface DayNumberProps {
  date: string;
  isToday: boolean;
  isSelected?: boolean;
  isMuted?: boolean;
}

export function DayNumber({ date, isToday, isSelected = false, isMuted = false }: DayNumberProps) {
  const plainColor = isMuted ? "textMuted" : "text";
  const color: TextColor = isToday ? "onAction" : isSelected ? "surface" : plainColor;
  return (
    <View
      className={clsx(
        "h-7 w-7 items-center justify-center rounded-full",
        isToday ? "bg-action" : isSelected && "bg-text",
      )}
    >
      <AppText
        isTabular
        variant="label"
        weight={isMuted ? "regular" : "semibold"}
        color={color}
        maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
      >
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}
