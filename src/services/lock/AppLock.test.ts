import { FakeDevice } from "../../../test/fakes/FakeDevice";
import { FakeSecretStore } from "../../../test/fakes/FakeSecretStore";
import { createTestNotebook } from "../../../test/support/createTestNotebook";
import type { Notebook } from "../../database/Notebook";
import { updateDeviceSettings } from "../../database/settings";
import type { SystemDialogs } from "../../interfaces/SystemDialogs";
import { createSystemDialogs } from "../../platform/common/createSystemDialogs";
import { AppLock } from "./AppLock";

const PASSCODE = "271828";
const MINUTE_MS = 60_000;

let notebook: Notebook;
let services: { secrets: FakeSecretStore; systemDialogs: SystemDialogs; device: FakeDevice };

const launchLock = () => AppLock.load(notebook, services);

async function launchUnlocked(lockTimeoutMin: number) {
  await notebook.write((transaction) => updateDeviceSettings(transaction, { lockTimeoutMin }));
  const lock = await launchLock();
  await lock.unlock();
  return lock;
}

async function enterWrongPasscodes(lock: AppLock, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await lock.passcode.verify("000000");
}

function stayInBackground(lock: AppLock, durationMs: number) {
  lock.handleBackground();
  jest.advanceTimersByTime(durationMs);
  lock.handleForeground();
}

beforeEach(async () => {
  notebook = await createTestNotebook();
  services = {
    secrets: new FakeSecretStore(),
    systemDialogs: createSystemDialogs(),
    device: new FakeDevice(),
  };
  await (await launchLock()).setPasscode(PASSCODE);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test("the app is locked at launch", async () => {
  expect((await launchLock()).isLocked.getValue()).toBe(true);
});

test("the secret store does not hold the passcode", async () => {
  expect(await services.secrets.get("passcode")).not.toContain(PASSCODE);
});

test("a passcode left in the keychain does not lock a new installation", async () => {
  notebook = await createTestNotebook();

  expect((await launchLock()).isLocked.getValue()).toBe(false);
});

test("a database restored without its secret store opens", async () => {
  services.secrets = new FakeSecretStore();

  expect((await launchLock()).isLocked.getValue()).toBe(false);
});

test("the right passcode is accepted after four wrong ones", async () => {
  const lock = await launchLock();
  await enterWrongPasscodes(lock, 4);

  expect(await lock.passcode.verify(PASSCODE)).toBe(true);
});

test("the right passcode is refused for 30 seconds after five wrong ones", async () => {
  const lock = await launchLock();
  await enterWrongPasscodes(lock, 5);
  jest.advanceTimersByTime(29_000);

  expect(await lock.passcode.verify(PASSCODE)).toBe(false);
});

test("the right passcode is accepted when the 30 seconds are over", async () => {
  const lock = await launchLock();
  await enterWrongPasscodes(lock, 5);
  jest.advanceTimersByTime(30_000);

  expect(await lock.passcode.verify(PASSCODE)).toBe(true);
});

test("each further wrong passcode starts another lockout", async () => {
  const lock = await launchLock();
  await enterWrongPasscodes(lock, 5);
  jest.advanceTimersByTime(30_000);
  await enterWrongPasscodes(lock, 1);

  expect(lock.passcode.lockoutSeconds.getValue()).toBe(30);
});

test("failures add up across launches", async () => {
  await enterWrongPasscodes(await launchLock(), 3);
  const lock = await launchLock();
  await enterWrongPasscodes(lock, 2);

  expect(lock.passcode.lockoutSeconds.getValue()).toBe(30);
});

test("relaunching with the clock an hour ahead does not skip the lockout", async () => {
  await enterWrongPasscodes(await launchLock(), 5);
  jest.setSystemTime(Date.now() + 60 * MINUTE_MS);

  expect(await (await launchLock()).passcode.verify(PASSCODE)).toBe(false);
});

test.each([
  { durationMs: MINUTE_MS - 1, isLocked: false },
  { durationMs: MINUTE_MS, isLocked: true },
])(
  "with a one-minute timeout, $durationMs ms in the background gives isLocked=$isLocked",
  async ({ durationMs, isLocked }) => {
    const lock = await launchUnlocked(1);

    stayInBackground(lock, durationMs);

    expect(lock.isLocked.getValue()).toBe(isLocked);
  },
);

test("setting the clock back does not extend the timeout", async () => {
  const lock = await launchUnlocked(1);

  lock.handleBackground();
  jest.setSystemTime(Date.now() - 10 * MINUTE_MS);
  lock.handleForeground();

  expect(lock.isLocked.getValue()).toBe(true);
});

test.each([
  { durationMs: MINUTE_MS, isLocked: false },
  { durationMs: 5 * MINUTE_MS, isLocked: true },
])("$durationMs ms in a file picker gives isLocked=$isLocked", async ({ durationMs, isLocked }) => {
  const lock = await launchUnlocked(0);

  await services.systemDialogs.track(async () => stayInBackground(lock, durationMs));

  expect(lock.isLocked.getValue()).toBe(isLocked);
});

test("the app switcher is covered while a passcode is set", async () => {
  services.device = new FakeDevice();

  (await launchLock()).start();

  expect(services.device.hasPrivacyCover).toBe(true);
});
