import { createSystemDialogs } from "../common/createSystemDialogs";
import { createNativeNotifier } from "./createNativeNotifier";

interface NativeRequest {
  identifier: string;
  trigger: { type?: string; date: Date; channelId?: string };
}

function createDevice(platform: "ios" | "android") {
  return {
    platform,
    isAllowed: false,
    channelIds: new Set<string>(),
    pendingRequests: new Map<string, NativeRequest>(),
    launchResponse: null as object | null,
    handler: null as { handleNotification: () => Promise<object> } | null,
  };
}

let mockDevice = createDevice("ios");

jest.mock("react-native", () => ({
  Platform: {
    get OS() {
      return mockDevice.platform;
    },
  },
}));

jest.mock("expo-notifications", () => {
  const getPermissionsAsync = async () => {
    const statusBeforeRequest = mockDevice.platform === "android" ? "denied" : "undetermined";
    const granted = mockDevice.isAllowed;
    return { granted, status: granted ? "granted" : statusBeforeRequest, canAskAgain: true };
  };
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    getPermissionsAsync,
    async requestPermissionsAsync() {
      mockDevice.isAllowed = mockDevice.platform === "ios" || mockDevice.channelIds.size > 0;
      return getPermissionsAsync();
    },
    setNotificationChannelAsync: async (id: string) => mockDevice.channelIds.add(id),
    setNotificationHandler: (handler: typeof mockDevice.handler) => (mockDevice.handler = handler),
    async scheduleNotificationAsync(request: NativeRequest) {
      const isPast = request.trigger.date.getTime() <= Date.now();
      if (isPast && mockDevice.platform === "ios")
        throw new Error("ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE");
      // A trigger without a type fires at once, so it never becomes pending.
      if (!isPast && request.trigger.type)
        mockDevice.pendingRequests.set(request.identifier, request);
    },
    cancelScheduledNotificationAsync: async (id: string) => mockDevice.pendingRequests.delete(id),
    getAllScheduledNotificationsAsync: async () => [...mockDevice.pendingRequests.values()],
    getLastNotificationResponse: () => mockDevice.launchResponse,
    clearLastNotificationResponse: () => (mockDevice.launchResponse = null),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  };
});

const createNotifier = () => createNativeNotifier(createSystemDialogs());
const getDateInOneHour = () => new Date(Date.now() + 3_600_000);

describe.each(["ios", "android"] as const)("on %s", (platform) => {
  beforeEach(() => {
    mockDevice = createDevice(platform);
  });

  test("the permission is undetermined until it is requested", async () => {
    const notifier = createNotifier();
    expect(await notifier.permission()).toBe("undetermined");
    expect(await notifier.requestPermission("Reminders")).toBe("granted");
  });

  test("a notification is pending under its own id until it is cancelled", async () => {
    const notifier = createNotifier();
    await notifier.schedule("first", getDateInOneHour(), "Class", "");
    await notifier.schedule("second", getDateInOneHour(), "Exam", "");
    await notifier.cancel("first");
    expect(await notifier.listScheduledIds()).toEqual(["second"]);
  });

  test("a date in the past is ignored", async () => {
    const notifier = createNotifier();
    await notifier.schedule("past", new Date(Date.now() - 1), "Class", "");
    expect(await notifier.listScheduledIds()).toEqual([]);
  });

  test("a notification is shown while the app is in the foreground", async () => {
    createNotifier();
    expect(await mockDevice.handler?.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  test("the tap that launched the app is reported once", () => {
    mockDevice.launchResponse = { notification: { request: { identifier: "first" } } };
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);
    createNotifier().subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([["first"]]);
  });
});

test("on Android a notification uses the channel that was created for it", async () => {
  mockDevice = createDevice("android");
  const notifier = createNotifier();
  await notifier.requestPermission("Reminders");
  await notifier.schedule("first", getDateInOneHour(), "Class", "");
  expect(mockDevice.channelIds).toContain(
    mockDevice.pendingRequests.get("first")?.trigger.channelId,
  );
});
