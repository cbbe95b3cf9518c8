import { clsx } from "clsx";
import { sumBy } from "es-toolkit";
import { View } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import { TONES } from "../../theme/tones";
import { AppText } from "../text/AppText";
import type { ChartProps } from "./chartData";
import { usePlots } from "./usePlots";

const DIAMETER = 120;

/** Parts of a whole. The legend holds every value, so it is the text alternative. */
export function DonutChart({ data, tone }: ChartProps) {
  const plots = usePlots();
  const { formatNumber } = useFormatter();

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-3">
      <View aria-hidden style={{ width: DIAMETER, height: DIAMETER }}>
        {typeof plots === "object" && (
          <plots.DonutPlot data={data} tone={tone} width={DIAMETER} height={DIAMETER} />
        )}
        <View className="absolute inset-0 items-center justify-center">
          <AppText variant="name" maxFontSizeMultiplier={1}>
            {formatNumber(sumBy(data, ({ value }) => value))}
          </AppText>
        </View>
      </View>
      <View className="max-w-full grow gap-1.5">
        {data.map((datum) => (
          <View key={datum.label} accessible className="flex-row items-center gap-2">
            <View
              className={clsx("h-2.5 w-2.5 rounded-full", TONES[datum.tone ?? tone].solidClassName)}
            />
            <AppText className="shrink grow">{datum.label}</AppText>
            <AppText variant="caption" isTabular>
              {datum.valueLabel}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
