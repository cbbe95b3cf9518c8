import Svg from "react-native-svg";
import { VictoryPie } from "victory-native";

import { useThemeColors } from "../../hooks/useThemeColors";
import { TONES } from "../../theme/tones";
import type { PlotProps } from "./chartData";

const INNER_RADIUS_RATIO = 0.33;

export function DonutPlot({ data, tone, width, height }: PlotProps) {
  const colors = useThemeColors();

  return (
    <Svg width={width} height={height}>
      <VictoryPie
        standalone={false}
        width={width}
        height={height}
        padding={0}
        innerRadius={width * INNER_RADIUS_RATIO}
        data={data.map(({ label, value }) => ({ x: label, y: value }))}
        colorScale={data.map((datum) => colors[TONES[datum.tone ?? tone].foreground])}
        labels={() => null}
        style={{ data: { stroke: colors.surface, strokeWidth: 2 } }}
      />
    </Svg>
  );
}
