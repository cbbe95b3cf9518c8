import type { Notebook } from "../../database/Notebook";
import type { Connectivity } from "../../interfaces/Connectivity";
import type { SyncEngine, SyncState } from "./SyncEngine";

export const SAVE_DELAY_MS = 1_000;
export const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

interface SchedulerDependencies {
  engine: Pick<SyncEngine, "state" | "sync">;
  notebook: Pick<Notebook, "subscribe">;
  connectivity: Connectivity;
}

export interface SyncScheduler {
  /** Polling pauses in the background. Each change syncs, so work leaves before a suspension. */
  setForeground(isForeground: boolean): void;
  stop(): void;
}

/** Syncs now, shortly after a save, on reconnect, periodically, and with backoff after a failure. */
export function startSyncScheduler({
  engine,
  notebook,
  connectivity,
}: SchedulerDependencies): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isForeground = true;
  let hasUnsyncedSave = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    const retryAfterMs = engine.state.getValue().retryAt - Date.now();
    if (retryAfterMs > 0) {
      // A timer can fire slightly early, so the remaining time is checked again.
      timer = setTimeout(() => scheduleSync(0), Math.max(delayMs, retryAfterMs));
    } else {
      timer = setTimeout(() => connectivity.isOnline() && void engine.sync(), delayMs);
    }
  }

  function handleEngineState(): void {
    const state = engine.state.getValue();
    if (state.isSyncing) return clearTimeout(timer);
    if (state.failureCount === 0 && hasUnsyncedSave) scheduleSync(SAVE_DELAY_MS);
    else if (isForeground) scheduleSync(calculateNextDelay(state));
    hasUnsyncedSave = false;
  }

  function handleSave(): void {
    const { isSyncing, failureCount } = engine.state.getValue();
    if (isSyncing) hasUnsyncedSave = true;
    else if (failureCount === 0) scheduleSync(SAVE_DELAY_MS);
  }

  const subscriptions = [
    engine.state.subscribe(handleEngineState),
    notebook.subscribe((topics) => topics.has("syncQueue") && handleSave()),
    connectivity.subscribe((isOnline) => isOnline && scheduleSync(0)),
  ];
  scheduleSync(0);

  return {
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      scheduleSync(0);
    },
    stop() {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

function calculateNextDelay({ failureCount }: SyncState): number {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  // Jitter keeps all devices from returning at once after an outage.
  return delayMs * (0.5 + Math.random() / 2);
}
