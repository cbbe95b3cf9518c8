import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import type { ToastActions } from "./showToast";
import { ToastMessage } from "./ToastMessage";

const TAB_BAR_CLEARANCE = 68;

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where its action could still take focus.
  message: ({ isVisible, text1, props }: ToastConfigParams<ToastActions>) =>
    isVisible ? <ToastMessage message={text1} {...props} /> : null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}
