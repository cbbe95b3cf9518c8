import type {
  AuthenticationResult,
  Biometrics,
  BiometricType,
} from "../../src/interfaces/Biometrics";

/** Answers every prompt at once with `result`. */
export class FakeBiometrics implements Biometrics {
  enrolledType: BiometricType | null = "face";
  isDeviceLockSet = true;
  result: AuthenticationResult = "success";
  readonly promptMessages: string[] = [];

  async getEnrolledType() {
    return this.enrolledType;
  }

  async authenticate(promptMessage: string) {
    return this.answerPrompt(promptMessage, this.enrolledType !== null);
  }

  async hasDeviceLock() {
    return this.isDeviceLockSet;
  }

  async authenticateDeviceOwner(promptMessage: string) {
    return this.answerPrompt(promptMessage, this.isDeviceLockSet);
  }

  private answerPrompt(promptMessage: string, isAvailable: boolean): AuthenticationResult {
    this.promptMessages.push(promptMessage);
    return isAvailable ? this.result : "unavailable";
  }
}
