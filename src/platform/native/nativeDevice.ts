import { delay } from "es-toolkit";
import * as Haptics from "expo-haptics";
import { openSettings, openURL } from "expo-linking";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import type { Device, HapticType } from "../../interfaces/Device";
import { copyText, IDLE_DELAY_MS, keepScreenAwake, openAllowedUrl } from "../common/deviceActions";

const MAX_BLUR_INTENSITY = 1;

const PLAY_BY_HAPTIC_TYPE: Record<HapticType, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function setPrivacyCover(isEnabled: boolean): Promise<void> {
  if (Platform.OS === "ios") {
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // Android hides the preview through FLAG_SECURE, which blocks screenshots as well.
  return isEnabled
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

async function waitForIdle(): Promise<void> {
  await delay(IDLE_DELAY_MS);
  await new Promise((resolve) => requestIdleCallback(resolve));
}

export const nativeDevice: Device = {
  // A device without a vibration motor may reject.
  playHaptic: (type) => void PLAY_BY_HAPTIC_TYPE[type]().catch(() => undefined),
  copyText,
  keepScreenAwake,
  waitForIdle,
  openUrl: (url) => openAllowedUrl(url, openURL),
  openSystemSettings: openSettings,
  setPrivacyCover,
};
