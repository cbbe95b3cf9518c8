import type { Notebook } from "../../database/Notebook";
import type { Connectivity } from "../../interfaces/Connectivity";
import type { SyncEngine } from "./SyncEngine";

export const SAVE_DELAY_MS = 1_000;
export const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Syncs at launch, shortly after a save, on reconnect, periodically, and again after a failure. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isForeground = true;
  private hasSavedDuringCycle = false;

  constructor(
    private readonly engine: Pick<SyncEngine, "state" | "sync">,
    private readonly notebook: Pick<Notebook, "subscribe">,
    private readonly connectivity: Connectivity,
  ) {}

  /** Returns the function that stops the scheduler. */
  start(): () => void {
    const unsubscribeFunctions = [
      this.engine.state.subscribe(() => this.handleEngineState()),
      this.notebook.subscribe((topics) => topics.has("syncQueue") && this.handleSave()),
      this.connectivity.subscribe(() => this.syncWhenAllowed()),
    ];
    this.syncWhenAllowed();
    return () => {
      clearTimeout(this.timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** Polling pauses in the background. Both changes sync, so saves leave before a suspension. */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.syncWhenAllowed();
  }

  private syncWhenAllowed(): void {
    clearTimeout(this.timer);
    const retryAfterMs = this.engine.state.getValue().retryAt - Date.now();
    if (retryAfterMs > 0) this.scheduleSync(Math.min(retryAfterMs, MAX_RETRY_DELAY_MS));
    else if (this.connectivity.isOnline()) void this.engine.sync();
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.syncWhenAllowed(), delayMs);
  }

  private handleSave(): void {
    const { isSyncing, failureCount } = this.engine.state.getValue();
    if (isSyncing) this.hasSavedDuringCycle = true;
    // After a failure the save waits for the retry, which keeps the backoff.
    else if (failureCount === 0) this.scheduleSync(SAVE_DELAY_MS);
  }

  private handleEngineState(): void {
    const { isSyncing, failureCount } = this.engine.state.getValue();
    clearTimeout(this.timer);
    if (isSyncing) return;
    if (failureCount > 0) this.scheduleSync(calculateRetryDelay(failureCount));
    else if (this.hasSavedDuringCycle) this.scheduleSync(SAVE_DELAY_MS);
    else if (this.isForeground) this.scheduleSync(POLL_INTERVAL_MS);
    this.hasSavedDuringCycle = false;
  }
}

function calculateRetryDelay(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  // Jitter keeps all devices from returning at once after an outage.
  return delayMs * (0.5 + Math.random() / 2);
}
