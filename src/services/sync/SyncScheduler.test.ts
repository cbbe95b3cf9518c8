import { FakeConnectivity } from "../../../test/fakes/FakeConnectivity";
import type { ChangeListener } from "../../database/Notebook";
import { Observable } from "../Observable";
import { INITIAL_SYNC_STATE, type SyncState } from "./SyncEngine";
import { POLL_INTERVAL_MS, SAVE_DELAY_MS, SyncScheduler } from "./SyncScheduler";

/** `getOutcome` gives the state after each cycle. `syncTimes` excludes the cycle at launch. */
function startScheduler(getOutcome: (cycleCount: number) => Partial<SyncState> = () => ({})) {
  const state = new Observable(INITIAL_SYNC_STATE);
  const connectivity = new FakeConnectivity();
  const syncTimes: number[] = [];
  let cycleCount = 0;
  let notifyChange: ChangeListener = () => undefined;

  async function sync() {
    if (cycleCount++ > 0) syncTimes.push(Date.now());
    state.setValue({ ...INITIAL_SYNC_STATE, isSyncing: true });
    state.setValue({ ...INITIAL_SYNC_STATE, ...getOutcome(cycleCount) });
  }
  function subscribe(listener: ChangeListener) {
    notifyChange = listener;
    return () => undefined;
  }

  const scheduler = new SyncScheduler({ state, sync }, { subscribe }, connectivity);
  scheduler.start();
  return { scheduler, connectivity, syncTimes, save: () => notifyChange(new Set(["syncQueue"])) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("several saves in a row are synced once, shortly after the last", () => {
  const { save, syncTimes } = startScheduler();

  save();
  jest.advanceTimersByTime(300);
  save();
  jest.advanceTimersByTime(10_000);

  expect(syncTimes).toEqual([300 + SAVE_DELAY_MS]);
});

test("the open app polls periodically", () => {
  const { syncTimes } = startScheduler();

  jest.advanceTimersByTime(2 * POLL_INTERVAL_MS);

  expect(syncTimes).toEqual([POLL_INTERVAL_MS, 2 * POLL_INTERVAL_MS]);
});

test("the app syncs on leaving and on returning, and does not poll in between", () => {
  const { scheduler, syncTimes } = startScheduler();

  scheduler.setForeground(false);
  jest.advanceTimersByTime(5 * POLL_INTERVAL_MS);
  scheduler.setForeground(true);

  expect(syncTimes).toEqual([0, 5 * POLL_INTERVAL_MS]);
});

test("a save made offline is synced on reconnecting", () => {
  const { connectivity, save, syncTimes } = startScheduler();
  connectivity.setOnline(false);

  save();
  jest.advanceTimersByTime(10_000);
  connectivity.setOnline(true);

  expect(syncTimes).toEqual([10_000]);
});

test("failed cycles are retried after doubling delays", () => {
  const { syncTimes } = startScheduler((failureCount) => ({ failureCount }));

  jest.advanceTimersByTime(30_000);

  expect(syncTimes).toEqual([2_000, 6_000, 14_000, 30_000]);
});

test("a retry waits for Retry-After", () => {
  const { syncTimes } = startScheduler(() => ({ failureCount: 1, retryAt: 45_000 }));

  jest.advanceTimersByTime(45_000);

  expect(syncTimes).toEqual([45_000]);
});
