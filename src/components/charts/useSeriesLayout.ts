import { useThemeColors } from "../../hooks/useThemeColors";
import { TONES } from "../../theme/tones";
import type { PlotProps } from "./chartData";

const VALUE_LABEL_HEIGHT = 26;
const NARROW_COLUMN_WIDTH = 40;

/** The Victory props that centre each datum in one of `data.length` equal columns. */
export function useSeriesLayout(
  { data, tone, width, height }: PlotProps,
  yDomain: [number, number],
) {
  const colors = useThemeColors();
  const columnWidth = width / data.length;
  const xDomain: [number, number] = [-0.5, data.length - 0.5];

  return {
    columnWidth,
    color: colors[TONES[tone].foreground],
    labelProps: { color: colors.textMuted, fontSize: columnWidth < NARROW_COLUMN_WIDTH ? 11 : 13 },
    seriesProps: {
      standalone: false,
      width,
      height,
      padding: { top: VALUE_LABEL_HEIGHT, right: 0, bottom: 0, left: 0 },
      domain: { x: xDomain, y: yDomain },
      data: data.map(({ value }, index) => ({ x: index, y: value })),
    },
    labels: data.map(({ valueLabel }) => valueLabel),
  };
}
