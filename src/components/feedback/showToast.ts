import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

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

/** `followUp` offers a next step on a line of its own. */
export function showToast(message: string, action?: ToastAction, followUp?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: "message",
    text1: message,
    props: { action, followUp },
    visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
