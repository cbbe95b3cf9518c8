import { clsx } from "clsx";
import { Pressable, View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { RAISED_SHADOW } from "../../theme/colors";
import { AppText } from "../text/AppText";
import type { Option } from "./option";

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

// With more segments, an equal share of a small phone is narrower than a long word.
const MAX_EQUAL_SEGMENT_COUNT = 3;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isTextLarge = useIsTextLarge();
  const hasEqualWidths = !isTextLarge && options.length <= MAX_EQUAL_SEGMENT_COUNT;
  return (
    <View role="radiogroup" aria-label={label} className="-my-[3px] flex-row px-[3px]">
      {/* The track is 38 points high; the touch targets above it are 44. */}
      <View className="absolute inset-x-0 inset-y-[3px] rounded-control bg-surface-muted" />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              "min-h-11 py-1.5 active:opacity-70",
              hasEqualWidths ? "flex-1" : "shrink grow",
            )}
          >
            <View
              className={clsx(
                "grow items-center justify-center rounded-[9px] px-1",
                isSelected && "bg-surface-raised",
              )}
              style={isSelected ? RAISED_SHADOW : undefined}
            >
              <AppText
                variant="label"
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "text" : "textMuted"}
                maxFontSizeMultiplier={1.4}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
