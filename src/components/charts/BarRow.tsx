import { clsx } from "clsx";
import { View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { type Tone, TONES } from "../../theme/tones";
import { AppText } from "../text/AppText";
import type { ChartDatum } from "./chartData";

// Leaves room for the value after the longest bar.
const MAX_BAR_PERCENT = 62;

interface BarRowProps {
  datum: ChartDatum;
  maxValue: number;
  tone: Tone;
}

/** Built from views, because SVG text neither wraps a long name nor follows the font size. */
export function BarRow({ datum, maxValue, tone }: BarRowProps) {
  const { label, value, valueLabel } = datum;
  const isTextLarge = useIsTextLarge();

  return (
    <View accessible className="min-h-[34px] flex-row flex-wrap items-center gap-x-3 py-1">
      <AppText className={isTextLarge ? "w-full" : "w-[40%]"}>{label}</AppText>
      <View className="min-w-[50%] flex-1 flex-row items-center gap-2">
        {value > 0 && (
          <View
            className={clsx(
              "h-3.5 min-w-1 shrink rounded",
              TONES[datum.tone ?? tone].solidClassName,
            )}
            style={{ width: `${(value / maxValue) * MAX_BAR_PERCENT}%` }}
          />
        )}
        <AppText variant="caption" isTabular className="shrink-0">
          {valueLabel}
        </AppText>
      </View>
    </View>
  );
}
