import { useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
  type ToastAnimationConfig,
  type ToastConfig,
  type ToastConfigParams,
} from "react-native-toast-message";

import { restoreToast, type ToastActions } from "./showToast";
import { ToastMessage } from "./ToastMessage";

const EDGE_GAP = 12;
// Except on iOS the library animates in JavaScript, and each frame delays the write that the toast
// announces. ToastMessage animates on the UI thread instead.
const NO_ANIMATION: ToastAnimationConfig = { type: "timing", duration: 0 };

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where its action could still take focus.
  message: ({ isVisible, position, text1, props }: ToastConfigParams<ToastActions>) =>
    isVisible ? (
      <ToastMessage message={text1} isAtBottom={position === "bottom"} {...props} />
    ) : null,
};

/** Toasts show in the host that was mounted last. A Modal needs its own, since it covers the root. */
export function ToastHost({ position = "bottom" }: { position?: "top" | "bottom" }) {
  const insets = useSafeAreaInsets();
  useEffect(() => () => restoreToast(), []);
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={NO_ANIMATION}
      position={position}
      topOffset={insets.top + EDGE_GAP}
      bottomOffset={insets.bottom + EDGE_GAP}
    />
  );
}
