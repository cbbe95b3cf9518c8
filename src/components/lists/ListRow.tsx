import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { Icon } from "../icons/Icon";
import { addAddressBreaks } from "../text/addAddressBreaks";
import { AppText, type TextColor } from "../text/AppText";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Static content at the end of the row, part of its touch target. */
  trailing?: ReactNode;
  /** Controls at the end of the row, outside its touch target. */
  actions?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
  role?: "button" | "link" | "radio" | "checkbox" | "switch";
  "aria-checked"?: boolean;
  "aria-label"?: string;
}

// Above this, a long German word is wider than the space between the icon and a control.
const MAX_FONT_SCALE = 1.75;
const ROW_CLASS_NAME = "min-h-[53px] flex-row items-center gap-3 px-3.5 py-2.5";
// With large text, trailing content and actions wrap to a second line below these widths.
const MIN_TEXT_WIDTH_CLASS_NAME = "min-w-[160px]";
const MIN_ROW_WIDTH_CLASS_NAME = "min-w-[250px]";

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  value,
  trailing,
  actions,
  onPress,
  onLongPress,
  hasChevron = false,
  isDisabled = false,
  role = "button",
  ...accessibilityProps
}: ListRowProps) {
  const isTextLarge = useIsTextLarge();
  const isValueBesideText = Boolean(subtitle) && !isTextLarge;
  const textClassName = clsx("flex-1", isTextLarge && MIN_TEXT_WIDTH_CLASS_NAME);
  const text = (
    <View className={clsx("gap-px", value ? "shrink grow" : textClassName)}>
      <AppText variant="rowTitle" color={titleColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {isTextLarge ? addAddressBreaks(title) : title}
      </AppText>
      {subtitle ? (
        <AppText
          variant="caption"
          numberOfLines={isTextLarge ? 6 : 3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {isTextLarge ? addAddressBreaks(subtitle) : subtitle}
        </AppText>
      ) : null}
    </View>
  );
  const content = (
    <>
      {leading}
      {value ? (
        // With large text the value moves under the title instead of breaking its words.
        <View
          className={clsx(
            "flex-row items-center gap-x-3",
            textClassName,
            !isValueBesideText && "flex-wrap",
          )}
        >
          {text}
          <AppText
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={isValueBesideText ? "max-w-[50%] shrink-0 text-right" : undefined}
          >
            {value}
          </AppText>
        </View>
      ) : (
        text
      )}
      {trailing}
      {hasChevron && !isTextLarge && <Icon name="chevron-right" />}
    </>
  );
  const className = clsx(
    ROW_CLASS_NAME,
    actions && "flex-1",
    isTextLarge && ["flex-wrap gap-y-1", actions && MIN_ROW_WIDTH_CLASS_NAME],
    isDisabled && "opacity-40",
  );
  const row = onPress ? (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={clsx(className, "active:bg-surface-muted web:-outline-offset-2")}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  ) : (
    <View className={className}>{content}</View>
  );

  if (!actions) return row;
  return (
    <View className={clsx("flex-row items-center", isTextLarge && "flex-wrap justify-end")}>
      {row}
      <View className="flex-row items-center gap-3 py-2.5 pr-3.5">{actions}</View>
    </View>
  );
}
