import { Text } from "react-native-svg";

import { FONT_FAMILIES } from "../../theme/fonts";

interface ValueLabelProps {
  color: string;
  fontSize: number;
  /** The distance from the datum up to the baseline of the text. */
  baselineOffset: number;
  /** Victory sets `x`, `y` and `text` for each datum. */
  x?: number;
  y?: number;
  text?: string;
}

/** A `labelComponent` that, unlike VictoryLabel, does not measure its text. */
export function ValueLabel({ color, fontSize, baselineOffset, x, y, text }: ValueLabelProps) {
  return (
    <Text
      x={x}
      y={(y ?? 0) - baselineOffset}
      fill={color}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
