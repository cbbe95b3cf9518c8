import type { Device } from "../../interfaces/Device";
import { copyText, keepScreenAwake, openAllowedUrl } from "../common/deviceActions";

export const webDevice: Device = {
  playHaptic: () => undefined,
  copyText,
  keepScreenAwake,
  // expo-linking would navigate this tab away from the notebook.
  openUrl: (url) => openAllowedUrl(url, () => window.open(url, "_blank", "noopener,noreferrer")),
  openSystemSettings: null,
  setPrivacyCover: null,
};
