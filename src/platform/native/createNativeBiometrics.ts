import * as LocalAuthentication from "expo-local-authentication";

import type { AuthenticationResult, Biometrics } from "../../interfaces/Biometrics";
import type { SystemDialogs } from "../../interfaces/SystemDialogs";

const RESULT_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, AuthenticationResult>
> = {
  user_cancel: "cancelled",
  user_fallback: "cancelled",
  app_cancel: "cancelled",
  system_cancel: "cancelled",
  not_enrolled: "unavailable",
  not_available: "unavailable",
  passcode_not_set: "unavailable",
  lockout: "unavailable",
};

export function createNativeBiometrics(systemDialogs: SystemDialogs): Biometrics {
  async function showPrompt(options: LocalAuthentication.LocalAuthenticationOptions) {
    const result = await systemDialogs.track(() => LocalAuthentication.authenticateAsync(options));
    return result.success ? "success" : (RESULT_BY_ERROR[result.error] ?? "failed");
  }

  return {
    async getEnrolledType() {
      const isUsable =
        (await LocalAuthentication.hasHardwareAsync()) &&
        (await LocalAuthentication.isEnrolledAsync());
      if (!isUsable) return null;
      // Android lists every sensor, enrolled or not; with both, the fingerprint is the usual one.
      const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
      return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
        ? "fingerprint"
        : "face";
    },
    // An empty `fallbackLabel` hides the "Enter Password" button on iOS.
    authenticate: (promptMessage, cancelLabel) =>
      showPrompt({ promptMessage, cancelLabel, disableDeviceFallback: true, fallbackLabel: "" }),
    async hasDeviceLock() {
      const level = await LocalAuthentication.getEnrolledLevelAsync();
      return level !== LocalAuthentication.SecurityLevel.NONE;
    },
    authenticateDeviceOwner: (promptMessage) => showPrompt({ promptMessage }),
  };
}
