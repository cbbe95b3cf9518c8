import { Mutex } from "async-mutex";

const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/**
 * Runs an idempotent `operation`, one run at a time. A new request aborts the run in progress,
 * whose input is out of date. A run that throws is retried with exponential backoff.
 */
export class BackgroundTask {
  private readonly mutex = new Mutex();
  private controller = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly operation: (signal: AbortSignal) => Promise<void>) {}

  schedule(delayMs: number): void {
    this.cancel();
    this.timer = setTimeout(() => void this.run(), delayMs);
  }

  /** Resolves when the run has finished, failed or been aborted. */
  async run(): Promise<void> {
    this.cancel();
    this.controller = new AbortController();
    const { signal } = this.controller;
    try {
      await this.mutex.runExclusive(() => (signal.aborted ? undefined : this.operation(signal)));
      if (!signal.aborted) this.failureCount = 0;
    } catch {
      if (signal.aborted) return;
      const backoff = FIRST_RETRY_DELAY_MS * 2 ** this.failureCount++;
      this.schedule(Math.min(backoff, MAX_RETRY_DELAY_MS));
    }
  }

  /** Starts a scheduled run at once. */
  flush(): void {
    if (this.timer !== undefined) void this.run();
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.controller.abort();
  }
}
