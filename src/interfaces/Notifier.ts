import type { PermissionState } from "./Permission";

/** Local notifications. */
export interface Notifier {
  permission(): Promise<PermissionState>;
  /** Android lists the notifications under `channelName` in the system settings. */
  requestPermission(channelName: string): Promise<PermissionState>;
  /** Replaces a pending notification with the same `id`. Ignores a `fireAt` in the past. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /**
   * Reports the id of each tapped notification, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
