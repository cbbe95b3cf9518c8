import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

const DURATION_MS = 220;

const KEYFRAMES_BY_EFFECT = {
  fade: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
  slide: css.keyframes({
    from: { transform: [{ translateY: "100%" }] },
    to: { transform: [{ translateY: "0%" }] },
  }),
  grow: css.keyframes({
    from: { transform: [{ scale: 0.3 }] },
    to: { transform: [{ scale: 1 }] },
  }),
};

interface EnteringViewProps {
  /** Null shows the view without an animation. */
  effect: keyof typeof KEYFRAMES_BY_EFFECT | null;
  style?: ViewStyle;
  children: ReactNode;
}

/** Animates once, on mount and on the UI thread, unless Reduce Motion is on. */
export function EnteringView({ effect, style, children }: EnteringViewProps) {
  const isMotionReduced = useReducedMotion();
  if (effect === null || isMotionReduced) {
    return <Animated.View style={style}>{children}</Animated.View>;
  }
  return (
    <Animated.View
      style={[
        style,
        {
          animationName: KEYFRAMES_BY_EFFECT[effect],
          animationDuration: DURATION_MS,
          animationTimingFunction: "ease-out",
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
