import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: "message",
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
