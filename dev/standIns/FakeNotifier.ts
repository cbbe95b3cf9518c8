import type { Notifier } from "../../src/interfaces/Notifier";
import type { PermissionState } from "../../src/interfaces/Permission";

export interface ScheduledNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

/** Records notifications in memory and delivers none. */
export class FakeNotifier implements Notifier {
  permissionState: PermissionState = "granted";
  readonly scheduled = new Map<string, ScheduledNotification>();
  readonly calls: { method: "schedule" | "cancel"; id: string }[] = [];
  private readonly tapListeners = new Set<(id: string) => void>();
  private launchTapId: string | null = null;

  async permission() {
    return this.permissionState;
  }

  async requestPermission() {
    if (this.permissionState === "undetermined") this.permissionState = "granted";
    return this.permissionState;
  }

  async schedule(id: string, fireAt: Date, title: string, body: string) {
    this.calls.push({ method: "schedule", id });
    this.scheduled.set(id, { id, fireAt, title, body });
  }

  async cancel(id: string) {
    this.calls.push({ method: "cancel", id });
    this.scheduled.delete(id);
  }

  async listScheduledIds() {
    return [...this.scheduled.keys()];
  }

  subscribeToTaps(listener: (id: string) => void) {
    if (this.launchTapId !== null) listener(this.launchTapId);
    this.launchTapId = null;
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  tapNotification(id: string) {
    if (this.tapListeners.size === 0) this.launchTapId = id;
    this.tapListeners.forEach((listener) => listener(id));
  }
}
