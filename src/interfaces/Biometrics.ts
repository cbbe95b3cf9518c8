export type BiometricType = "face" | "fingerprint";

export type AuthenticationResult = "success" | "cancelled" | "failed" | "unavailable";

export interface Biometrics {
  /** Null when the device has no sensor or nothing is enrolled. */
  getEnrolledType(): Promise<BiometricType | null>;
  /** Accepts biometrics only. */
  authenticate(promptMessage: string, cancelLabel: string): Promise<AuthenticationResult>;
  /** Whether the device has a passcode, a pattern or biometrics. */
  hasDeviceLock(): Promise<boolean>;
  /** Accepts biometrics or the device's own passcode. */
  authenticateDeviceOwner(promptMessage: string): Promise<AuthenticationResult>;
}
