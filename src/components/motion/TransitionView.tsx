import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

const ENTER_DURATION_MS = 220;
export const EXIT_DURATION_MS = 150;

const ENTER_KEYFRAMES_BY_EFFECT = {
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

// Separate keyframes, because only a new animation name restarts a CSS animation.
const EXIT_KEYFRAMES_BY_EFFECT = {
  fade: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0 } }),
  slide: css.keyframes({
    from: { transform: [{ translateY: "0%" }] },
    to: { transform: [{ translateY: "100%" }] },
  }),
  grow: css.keyframes({
    from: { transform: [{ scale: 1 }] },
    to: { transform: [{ scale: 0 }] },
  }),
};

interface TransitionViewProps {
  /** Null shows the view without an animation. */
  effect: keyof typeof ENTER_KEYFRAMES_BY_EFFECT | null;
  isExiting?: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

/** Animates in on mount and out on `isExiting`, on the UI thread, unless Reduce Motion is on. */
export function TransitionView({
  effect,
  isExiting = false,
  style,
  children,
}: TransitionViewProps) {
  const isMotionReduced = useReducedMotion();
  if (effect === null || isMotionReduced) {
    return <Animated.View style={style}>{children}</Animated.View>;
  }
  return (
    <Animated.View
      style={[
        style,
        isExiting
          ? {
              animationName: EXIT_KEYFRAMES_BY_EFFECT[effect],
              animationDuration: EXIT_DURATION_MS,
              animationTimingFunction: "ease-in",
              animationFillMode: "forwards",
            }
          : {
              animationName: ENTER_KEYFRAMES_BY_EFFECT[effect],
              animationDuration: ENTER_DURATION_MS,
              animationTimingFunction: "ease-out",
            },
      ]}
    >
      {children}
    </Animated.View>
  );
}
