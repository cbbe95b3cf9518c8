import { useLayoutEffect, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "../text/AppText";
import { BarChart } from "./BarChart";
import { type ChartProps, describeChart } from "./chartData";
import { usePlots } from "./usePlots";

const PLOT_HEIGHT = 140;
const MIN_COLUMN_WIDTH = 29;
const MAX_FONT_SCALE = 1.3;
const MAX_CAPTION_COLUMN_COUNT = 7;
const MAX_CAPTION_LENGTH = 6;

interface SeriesChartProps extends ChartProps {
  plot: "ColumnPlot" | "LinePlot";
}

/** Ordered values from left to right. Becomes a BarChart when the labels would not fit. */
export function SeriesChart({ plot, ...chartProps }: SeriesChartProps) {
  const { data, tone } = chartProps;
  const plots = usePlots();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const containerRef = useRef<View>(null);

  // `onLayout` arrives only after a frame without the plot has been painted.
  useLayoutEffect(() => setWidth(containerRef.current?.clientWidth ?? 0), []);

  const isTooNarrow = width > 0 && width / data.length < MIN_COLUMN_WIDTH * fontScale;
  const usesBars = isTooNarrow || fontScale > MAX_FONT_SCALE || plots === "failed";
  const hasLongLabel = data.some(({ label }) => label.length > MAX_CAPTION_LENGTH);
  const labelVariant = hasLongLabel || data.length > MAX_CAPTION_COLUMN_COUNT ? "tiny" : "caption";
  const Plot = typeof plots === "object" && width > 0 ? plots[plot] : null;

  return (
    // A hidden screen reports a width of 0.
    <View
      ref={containerRef}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {usesBars ? (
        <BarChart {...chartProps} />
      ) : (
        <View accessible role="img" aria-label={describeChart(chartProps)} className="gap-1.5">
          <View aria-hidden style={{ height: PLOT_HEIGHT }}>
            {Plot && <Plot data={data} tone={tone} width={width} height={PLOT_HEIGHT} />}
          </View>
          <View className="flex-row">
            {data.map(({ label }, index) => (
              <AppText
                key={index}
                variant={labelVariant}
                color="textMuted"
                maxFontSizeMultiplier={1}
                className="flex-1 text-center"
              >
                {label}
              </AppText>
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
