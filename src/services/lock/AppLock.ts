import { millisecondsInMinute } from "date-fns/constants";

import type { Notebook } from "../../database/Notebook";
import { selectDeviceSettings, updateDeviceSettings } from "../../database/settings";
import type { Services } from "../../interfaces/Services";
import type { DeviceSettings } from "../../models/deviceSettings";
import type { BackgroundService } from "../backgroundServices";
import { Observable } from "../Observable";
import { Passcode } from "./Passcode";

/** A picker or share sheet moves the app to the background without the teacher leaving it. */
const SYSTEM_DIALOG_TIMEOUT_MINUTES = 5;

type LockServices = Pick<Services, "secrets" | "systemDialogs" | "device">;

interface BackgroundPeriod {
  wallClockTime: number;
  monotonicTime: number;
  timeoutMs: number;
}

/** Decides when the lock screen covers the app. */
export class AppLock implements BackgroundService {
  readonly isLocked: Observable<boolean>;
  private backgroundPeriod: BackgroundPeriod | null = null;

  private constructor(
    private readonly notebook: Notebook,
    private readonly services: LockServices,
    readonly passcode: Passcode,
    private settings: DeviceSettings,
  ) {
    this.isLocked = new Observable(settings.isPasscodeSet);
  }

  /** The setting decides, because on iOS a stored hash can outlive a reinstall. */
  static async load(notebook: Notebook, services: LockServices): Promise<AppLock> {
    const settings = await notebook.read(selectDeviceSettings);
    const lock = new AppLock(notebook, services, new Passcode(services.secrets), settings);
    // A database restored to another device has no hash, so no passcode could ever open it.
    if (settings.isPasscodeSet && !(await lock.passcode.load())) await lock.removePasscode();
    return lock;
  }

  start(): () => void {
    if (this.settings.isPasscodeSet) void this.services.device.setPrivacyCover?.(true);
    return this.notebook.subscribe((topics) => {
      if (topics.has("deviceSettings")) void this.reloadSettings();
    });
  }

  handleBackground(): void {
    if (!this.settings.isPasscodeSet) return;
    const timeoutMinutes = Math.max(
      this.settings.lockTimeoutMin,
      this.services.systemDialogs.isOpen() ? SYSTEM_DIALOG_TIMEOUT_MINUTES : 0,
    );
    if (timeoutMinutes === 0) this.isLocked.setValue(true);
    this.backgroundPeriod = {
      wallClockTime: Date.now(),
      monotonicTime: performance.now(),
      timeoutMs: timeoutMinutes * millisecondsInMinute,
    };
  }

  handleForeground(): void {
    if (this.backgroundPeriod && hasTimedOut(this.backgroundPeriod)) this.isLocked.setValue(true);
    this.backgroundPeriod = null;
  }

  /** Call only after the passcode, biometrics or the recovery key were verified. */
  async unlock(): Promise<void> {
    this.backgroundPeriod = null;
    this.isLocked.setValue(false);
    await this.passcode.resetFailures();
  }

  async setPasscode(passcode: string): Promise<void> {
    await this.passcode.set(passcode);
    await this.storeSettings({ isPasscodeSet: true });
    await this.services.device.setPrivacyCover?.(true);
  }

  async removePasscode(): Promise<void> {
    await this.storeSettings({ isPasscodeSet: false, biometric: false });
    await this.passcode.remove();
    await this.unlock();
    await this.services.device.setPrivacyCover?.(false);
  }

  private async storeSettings(fields: Partial<DeviceSettings>): Promise<void> {
    await this.notebook.write((transaction) => updateDeviceSettings(transaction, fields));
    await this.reloadSettings();
  }

  private async reloadSettings(): Promise<void> {
    this.settings = await this.notebook.read(selectDeviceSettings);
  }
}

/** The monotonic clock stops while the device sleeps, and the wall clock can be set back. */
function hasTimedOut({ wallClockTime, monotonicTime, timeoutMs }: BackgroundPeriod): boolean {
  const wallClockDuration = Date.now() - wallClockTime;
  const monotonicDuration = performance.now() - monotonicTime;
  return wallClockDuration < 0 || Math.max(wallClockDuration, monotonicDuration) >= timeoutMs;
}
