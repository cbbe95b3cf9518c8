import { clamp } from "es-toolkit";
import { View } from "react-native";
import { Bar } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";

import { useThemeColors } from "../../hooks/useThemeColors";

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1; omit while the total is unknown. */
  progress?: number;
  /** The animation runs on the JavaScript thread: turn it off beside work on that thread. */
  isAnimated?: boolean;
}

export function ProgressBar({ label, progress, isAnimated = true }: ProgressBarProps) {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const percent = progress === undefined ? undefined : Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="self-stretch overflow-hidden rounded-full"
    >
      <Bar
        progress={progress}
        indeterminate={progress === undefined}
        animated={isAnimated && !isMotionReduced}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={colors.action}
        unfilledColor={colors.surfaceMuted}
      />
    </View>
  );
}
