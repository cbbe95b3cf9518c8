import { createWebNotifier } from "./createWebNotifier";

const MINUTE_MS = 60_000;

class FakeNotification {
  static shown: FakeNotification[] = [];
  onclick?: () => void;
  close = jest.fn();

  constructor(readonly title: string) {
    FakeNotification.shown.push(this);
  }
}

async function scheduleInTenMinutes() {
  const notifier = createWebNotifier()!;
  await notifier.schedule("first", new Date(Date.now() + 10 * MINUTE_MS), "Class", "");
  return notifier;
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeNotification.shown = [];
  Object.assign(globalThis, { Notification: FakeNotification, focus: jest.fn() });
});

afterEach(() => jest.useRealTimers());

test("a notification is shown once, at its time", async () => {
  await scheduleInTenMinutes();
  jest.advanceTimersByTime(9 * MINUTE_MS);
  expect(FakeNotification.shown).toEqual([]);
  jest.advanceTimersByTime(5 * MINUTE_MS);
  expect(FakeNotification.shown).toMatchObject([{ title: "Class" }]);
});

test("a notification that was missed during an hour of sleep is dropped", async () => {
  await scheduleInTenMinutes();
  jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(FakeNotification.shown).toEqual([]);
});

test("a click reports the notification's id", async () => {
  const listener = jest.fn();
  (await scheduleInTenMinutes()).subscribeToTaps(listener);
  jest.advanceTimersByTime(10 * MINUTE_MS);
  FakeNotification.shown[0]?.onclick?.();
  expect(listener).toHaveBeenCalledWith("first");
});

test("a browser without notifications has no notifier", () => {
  Reflect.deleteProperty(globalThis, "Notification");
  expect(createWebNotifier()).toBeNull();
});
