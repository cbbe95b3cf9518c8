import Svg, { G, Line } from "react-native-svg";
import { VictoryLine, VictoryScatter } from "victory-native";

import { useThemeColors } from "../../hooks/useThemeColors";
import type { PlotProps } from "./chartData";
import { useSeriesLayout } from "./useSeriesLayout";
import { ValueLabel } from "./ValueLabel";

// Keeps the lowest point off the baseline and small changes small.
const DOMAIN_MARGIN = 0.2;

/** Plots ratios from 0 to 1. */
export function LinePlot(props: PlotProps) {
  const { data, width, height } = props;
  const colors = useThemeColors();
  const minValue = Math.min(...data.map(({ value }) => value));
  const layout = useSeriesLayout(props, [minValue - DOMAIN_MARGIN, 1]);

  return (
    <Svg width={width} height={height}>
      <Line x1={0} x2={width} y1={height - 0.5} y2={height - 0.5} stroke={colors.border} />
      {data.length > 1 && (
        <VictoryLine
          {...layout.seriesProps}
          groupComponent={<G />}
          interpolation="monotoneX"
          style={{ data: { stroke: layout.color, strokeWidth: 2.5 } }}
        />
      )}
      <VictoryScatter
        {...layout.seriesProps}
        labels={layout.labels}
        labelComponent={<ValueLabel {...layout.labelProps} baselineOffset={12} />}
        size={5}
        style={{ data: { fill: layout.color, stroke: colors.surface, strokeWidth: 2 } }}
      />
    </Svg>
  );
}
