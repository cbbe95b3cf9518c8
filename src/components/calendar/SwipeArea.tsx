import type { ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 60;
// A fast flick counts as the distance that it would travel in this time.
const PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.5;
const ENTRY_OFFSET = 48;
const SETTLE_DURATION_MS = 200;

interface SwipeAreaProps {
  /** 1 for the next period and -1 for the previous one. */
  onSwipe: (direction: number) => void;
  isEnabled: boolean;
  children: ReactNode;
}

/** Follows a sideways drag, and leaves vertical drags to the list inside. */
export function SwipeArea({ onSwipe, isEnabled, children }: SwipeAreaProps) {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ flex: 1, transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .withTestId("period-swipe")
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= COMMIT_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        offset.set(direction * ENTRY_OFFSET);
        scheduleOnRN(onSwipe, direction);
      }
      offset.set(withTiming(0, { duration: SETTLE_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
