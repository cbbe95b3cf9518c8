import { clsx } from "clsx";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

const VARIANTS = {
  screenTitle: { size: "text-[32px] leading-[38px]", weight: "display" },
  title: { size: "text-[28px] leading-[34px]", weight: "display" },
  figure: { size: "text-[24px] leading-[30px]", weight: "display" },
  name: { size: "text-[21px] leading-[26px]", weight: "display" },
  sectionTitle: { size: "text-[17px] leading-[22px]", weight: "semibold" },
  rowTitle: { size: "text-[16px] leading-[21px]", weight: "semibold" },
  input: { size: "text-[16px] leading-[21px]", weight: "regular" },
  body: { size: "text-[15px] leading-[21px]", weight: "regular" },
  label: { size: "text-[14px] leading-[19px]", weight: "medium" },
  subtitle: { size: "text-[14px] leading-[19px]", weight: "regular" },
  caption: { size: "text-[13px] leading-[18px]", weight: "regular" },
  badge: { size: "text-[12px] leading-[16px]", weight: "semibold" },
  tiny: { size: "text-[11px] leading-[14px]", weight: "medium" },
} as const;

const WEIGHT_CLASS_NAMES = {
  regular: "font-regular",
  medium: "font-medium",
  semibold: "font-semibold",
  display: "font-display",
};

const COLOR_CLASS_NAMES = {
  text: "text-text",
  textMuted: "text-text-muted",
  surface: "text-surface",
  action: "text-action",
  onAction: "text-on-action",
  class: "text-class",
  recital: "text-recital",
  exam: "text-exam",
  concert: "text-concert",
  tutoring: "text-tutoring",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
};

const TABULAR_STYLE: TextStyle = { fontVariant: ["tabular-nums"] };

export type TextVariant = keyof typeof VARIANTS;
export type TextColor = keyof typeof COLOR_CLASS_NAMES;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textMuted` for `caption` and `subtitle`, otherwise to `text`. */
  color?: TextColor;
  weight?: keyof typeof WEIGHT_CLASS_NAMES;
  /** Equal-width digits, for times and grades. */
  isTabular?: boolean;
}

/** Use `className` for layout only; size, weight and colour have their own props. */
export function AppText({
  variant = "body",
  color,
  weight,
  isTabular = false,
  className,
  style,
  ...textProps
}: AppTextProps) {
  // React Compiler skips a component whose default parameters are computed.
  const textColor =
    color ?? (variant === "caption" || variant === "subtitle" ? "textMuted" : "text");
  const textWeight = weight ?? VARIANTS[variant].weight;
  return (
    <Text
      // Display type is already large; at 200% one German word would exceed the screen width.
      maxFontSizeMultiplier={textWeight === "display" ? 1.4 : 2}
      className={clsx(
        VARIANTS[variant].size,
        WEIGHT_CLASS_NAMES[textWeight],
        COLOR_CLASS_NAMES[textColor],
        className,
      )}
      // Not an array: NativeWind appends the classes to it, and a memoized one would keep them all.
      style={isTabular ? StyleSheet.flatten([TABULAR_STYLE, style]) : style}
      {...textProps}
    />
  );
}
