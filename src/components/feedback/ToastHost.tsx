import { useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { restoreToast, type ToastActions } from "./showToast";
import { ToastMessage } from "./ToastMessage";

const EDGE_GAP = 12;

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
      position={position}
      topOffset={insets.top + EDGE_GAP}
      bottomOffset={insets.bottom + EDGE_GAP}
    />
  );
}
