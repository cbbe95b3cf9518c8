import { AccessibilityInfo } from "react-native";
import Toast, { type ToastShowParams } from "react-native-toast-message";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastActions {
  action?: ToastAction;
  followUp?: ToastAction;
}

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

let visibleToast: ToastShowParams | null = null;

function presentToast(toast: ToastShowParams): void {
  Toast.show({
    ...toast,
    onShow: () => {
      visibleToast = toast;
    },
    onHide: () => {
      if (visibleToast === toast) visibleToast = null;
    },
  });
}

/** `followUp` offers a next step on a line of its own. */
export function showToast(message: string, action?: ToastAction, followUp?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  presentToast({
    type: "message",
    text1: message,
    props: { action, followUp },
    visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}

/** Call after a host unmounts: moves the visible toast to the next host, if there is one. */
export function restoreToast(): void {
  const toast = visibleToast;
  visibleToast = null;
  if (toast) presentToast(toast);
}

export function hideToast(): void {
  Toast.hide();
}
