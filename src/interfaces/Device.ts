export type HapticType = "selection" | "success" | "warning" | "error";

export interface Device {
  playHaptic(type: HapticType): void;
  copyText(text: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Resolves when work that nobody waits for can start. */
  waitForIdle(): Promise<void>;
  /** Opens an http, https, mailto, tel or sms URL. Resolves to false when nothing can open it. */
  openUrl(url: string): Promise<boolean>;
  /** Opens the app's page in the system settings. Null in a browser. */
  openSystemSettings: (() => Promise<void>) | null;
  /** Hides the app's content in the app switcher. Null in a browser. */
  setPrivacyCover: ((isEnabled: boolean) => Promise<void>) | null;
}
