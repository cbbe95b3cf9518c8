import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Notifier } from "../../interfaces/Notifier";
import type { SystemDialogs } from "../../interfaces/SystemDialogs";
import { toPermissionState } from "./toPermissionState";

const CHANNEL_ID = "reminders";

export function createNativeNotifier(systemDialogs: SystemDialogs): Notifier {
  // Without a handler, a notification that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android 13 shows its prompt only once the app has a channel.
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const response = await systemDialogs.track(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
      return toPermissionState(response);
    },

    async schedule(id, fireAt, title, body) {
      // iOS rejects a date in the past.
      if (fireAt.getTime() <= Date.now()) return;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    subscribeToTaps(listener) {
      function reportTap(response: Notifications.NotificationResponse) {
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
