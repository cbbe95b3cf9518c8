import type { Tone } from "../../theme/tones";

export interface ChartDatum {
  label: string;
  value: number;
  /** `value` with its unit, in the teacher's language. */
  valueLabel: string;
  /** Overrides the chart's tone. */
  tone?: Tone;
}

export interface ChartProps {
  /** The accessible name. */
  title: string;
  data: ChartDatum[];
  tone: Tone;
}

export interface PlotProps extends Omit<ChartProps, "title"> {
  width: number;
  height: number;
}

export function getMaxValue(data: ChartDatum[]): number {
  return Math.max(...data.map(({ value }) => value));
}

/** The text alternative of a drawing: "Grades. 7: 58; 8: 74". */
export function describeChart({ title, data }: Omit<ChartProps, "tone">): string {
  return `${title}. ${data.map(({ label, valueLabel }) => `${label}: ${valueLabel}`).join("; ")}`;
}
