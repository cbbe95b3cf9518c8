import { View } from "react-native";

import { BarRow } from "./BarRow";
import { type ChartProps, getMaxValue } from "./chartData";

export function BarChart({ data, tone }: ChartProps) {
  const maxValue = getMaxValue(data);

  return (
    <View className="-my-1">
      {data.map((datum, index) => (
        <BarRow key={index} datum={datum} maxValue={maxValue} tone={tone} />
      ))}
    </View>
  );
}
