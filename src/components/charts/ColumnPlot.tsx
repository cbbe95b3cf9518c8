import Svg from "react-native-svg";
import { VictoryBar } from "victory-native";

import { getMaxValue, type PlotProps } from "./chartData";
import { useSeriesLayout } from "./useSeriesLayout";
import { ValueLabel } from "./ValueLabel";

const MAX_BAR_WIDTH = 56;
const BAR_WIDTH_RATIO = 0.78;

export function ColumnPlot(props: PlotProps) {
  const layout = useSeriesLayout(props, [0, getMaxValue(props.data)]);

  return (
    <Svg width={props.width} height={props.height}>
      <VictoryBar
        {...layout.seriesProps}
        labels={layout.labels}
        labelComponent={<ValueLabel {...layout.labelProps} baselineOffset={7} />}
        barWidth={Math.min(layout.columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH)}
        cornerRadius={{ top: 6 }}
        style={{ data: { fill: layout.color } }}
      />
    </Svg>
  );
}
