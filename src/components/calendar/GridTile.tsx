import clsx from "clsx";
import { Pressable, View, type ViewStyle } from "react-native";

import { type Tone, TONES } from "../../theme/tones";
import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../text/AppText";
import { GRID_FONT_SCALE_LIMIT } from "./calendarStyles";

export interface GridTileProps {
  label: string;
  "aria-label": string;
  tone: Tone;
  onPress: () => void;
  icon?: IconName;
  /** A second line, for wide columns. */
  detail?: string;
  lineCount?: number;
  isStruckThrough?: boolean;
  style?: ViewStyle;
}

/** A tinted tile of the week grid. */
export function GridTile({
  label,
  "aria-label": accessibleName,
  tone,
  onPress,
  icon,
  detail,
  lineCount = 1,
  isStruckThrough = false,
  style,
}: GridTileProps) {
  const { foreground, mutedClassName, solidClassName } = TONES[tone];
  const textProps = {
    variant: "tiny",
    color: foreground,
    maxFontSizeMultiplier: GRID_FONT_SCALE_LIMIT,
  } as const;
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={onPress}
      style={style}
      className={clsx(
        "min-h-6 overflow-hidden rounded-md py-1 pl-[5px] active:opacity-60",
        mutedClassName,
      )}
    >
      <View className={clsx("absolute inset-y-0 left-0 w-[3px]", solidClassName)} />
      <AppText
        {...textProps}
        weight="semibold"
        numberOfLines={lineCount}
        className={clsx(isStruckThrough && "line-through")}
      >
        {label}
      </AppText>
      {detail ? (
        <AppText {...textProps} numberOfLines={1}>
          {detail}
        </AppText>
      ) : null}
      {icon && (
        <View className="absolute bottom-[3px] right-[3px]">
          <Icon name={icon} size={11} color={foreground} />
        </View>
      )}
    </Pressable>
  );
}
