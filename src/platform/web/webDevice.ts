import { delay } from "es-toolkit";

import type { Device } from "../../interfaces/Device";
import { copyText, IDLE_DELAY_MS, keepScreenAwake, openAllowedUrl } from "../common/deviceActions";

export const webDevice: Device = {
  playHaptic: () => undefined,
  copyText,
  keepScreenAwake,
  // Safari has no `requestIdleCallback`.
  waitForIdle: () => delay(IDLE_DELAY_MS),
  // expo-linking would navigate this tab away from the notebook.
  openUrl: (url) => openAllowedUrl(url, () => window.open(url, "_blank", "noopener,noreferrer")),
  openSystemSettings: null,
  setPrivacyCover: null,
};
