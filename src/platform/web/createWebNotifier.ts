import type { Notifier } from "../../interfaces/Notifier";
import type { PermissionState } from "../../interfaces/Permission";

// Polling reads the wall clock. One timeout per notification would pause while the computer sleeps.
const POLL_INTERVAL_MS = 10_000;
const MAX_DELAY_MS = 10 * 60_000;

const PERMISSION_STATES: Record<NotificationPermission, PermissionState> = {
  granted: "granted",
  denied: "denied",
  default: "undetermined",
};

interface PendingNotification {
  fireAt: Date;
  title: string;
  body: string;
}

/** Shows notifications while the app is open. Null in a browser without the Notification API. */
export function createWebNotifier(): Notifier | null {
  if (!("Notification" in globalThis)) return null;
  const pendingNotifications = new Map<string, PendingNotification>();
  const tapListeners = new Set<(id: string) => void>();

  function showNotification(id: string, { title, body }: PendingNotification) {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      globalThis.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(id));
    };
  }

  setInterval(() => {
    for (const [id, notification] of pendingNotifications) {
      const delay = Date.now() - notification.fireAt.getTime();
      if (delay < 0) continue;
      pendingNotifications.delete(id);
      if (delay <= MAX_DELAY_MS) showNotification(id, notification);
    }
  }, POLL_INTERVAL_MS);

  return {
    permission: async () => PERMISSION_STATES[Notification.permission],
    requestPermission: async () => PERMISSION_STATES[await Notification.requestPermission()],
    async schedule(id, fireAt, title, body) {
      if (fireAt.getTime() > Date.now()) pendingNotifications.set(id, { fireAt, title, body });
    },
    async cancel(id) {
      pendingNotifications.delete(id);
    },
    listScheduledIds: async () => [...pendingNotifications.keys()],
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
