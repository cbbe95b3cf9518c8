import type { Device, HapticType } from "../../src/interfaces/Device";

export class FakeDevice implements Device {
  readonly haptics: HapticType[] = [];
  readonly openedUrls: string[] = [];
  canOpenUrls = true;
  clipboardText: string | null = null;
  wakeLockCount = 0;
  settingsOpenCount = 0;
  hasPrivacyCover = false;
  private readonly idleListeners: (() => void)[] = [];

  playHaptic = (type: HapticType) => {
    this.haptics.push(type);
  };

  copyText = async (text: string) => {
    this.clipboardText = text;
  };

  keepScreenAwake = () => {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  };

  /** Resolves only at `becomeIdle`. */
  waitForIdle = () => new Promise<void>((resolve) => this.idleListeners.push(resolve));

  becomeIdle() {
    this.idleListeners.splice(0).forEach((listener) => listener());
  }

  openUrl = async (url: string) => {
    if (this.canOpenUrls) this.openedUrls.push(url);
    return this.canOpenUrls;
  };

  openSystemSettings = async () => {
    this.settingsOpenCount += 1;
  };

  setPrivacyCover = async (isEnabled: boolean) => {
    this.hasPrivacyCover = isEnabled;
  };
}
