import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { EXIT_DURATION_MS } from "../motion/TransitionView";

/** `dismiss` sets `isExiting` for the length of the exit animation, then calls `onClose`. */
export function useDismissal(onClose: () => void) {
  const isMotionReduced = useReducedMotion();
  const [isExiting, setIsExiting] = useState(false);
  const finishExit = useEffectEvent(() => {
    setIsExiting(false);
    onClose();
  });

  useEffect(() => {
    if (!isExiting) return;
    const timeoutId = setTimeout(() => finishExit(), EXIT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isExiting]);

  return { isExiting, dismiss: isMotionReduced ? onClose : () => setIsExiting(true) };
}
