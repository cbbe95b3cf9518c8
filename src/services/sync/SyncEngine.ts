import { Mutex } from "async-mutex";

import type { Notebook } from "../../database/Notebook";
import { selectLastSyncedAt, storeLastSyncedAt } from "../../database/sync/syncState";
import type { Account } from "../account/Account";
import { ApiError, hasErrorStatus } from "../api/ApiError";
import { Observable } from "../Observable";
import { type DownloadProgress, retryUnreadableRecords } from "./pullRecords";
import { runSyncCycle } from "./runSyncCycle";
import { classifySyncFailure, type SyncFailure } from "./syncFailure";
import type { SyncSession, SyncStep } from "./SyncStep";

export interface SyncState {
  isSyncing: boolean;
  /** Null until a cycle has completed with this account. */
  lastSyncedAt: number | null;
  /** Set while the whole notebook is being downloaded. */
  download: DownloadProgress | null;
  /** Why the last cycle failed. */
  failure: SyncFailure | null;
  /** Consecutive failed cycles. */
  failureCount: number;
  /** The time before which the server asked not to be called. */
  retryAt: number;
  oversizedCount: number;
}

export const INITIAL_SYNC_STATE: SyncState = {
  isSyncing: false,
  lastSyncedAt: null,
  download: null,
  failure: null,
  failureCount: 0,
  retryAt: 0,
  oversizedCount: 0,
};

/** Runs one sync cycle at a time and publishes its state. `SyncScheduler` decides when. */
export class SyncEngine {
  readonly state = new Observable(INITIAL_SYNC_STATE);
  private readonly mutex = new Mutex();
  private queuedCycle: Promise<void> | null = null;
  private hasRetriedUnreadableRecords = false;

  constructor(
    private readonly notebook: Notebook,
    private readonly account: Account,
    private readonly steps: SyncStep[],
  ) {}

  /** Discards the state of the previous session. */
  async loadState(): Promise<void> {
    const lastSyncedAt = await this.notebook.read(selectLastSyncedAt);
    this.state.setValue({ ...INITIAL_SYNC_STATE, lastSyncedAt });
  }

  /** Resolves after a cycle that started after this call. Failures are reported in `state`. */
  sync(): Promise<void> {
    this.queuedCycle ??= this.mutex.runExclusive(() => {
      this.queuedCycle = null;
      return this.runCycle();
    });
    return this.queuedCycle;
  }

  /** Runs `operation` while no cycle is running. */
  runExclusive(operation: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(operation);
  }

  private async runCycle(): Promise<void> {
    const session = this.account.getSession();
    if (!session || Date.now() < this.state.getValue().retryAt) return;
    this.updateState({ isSyncing: true });
    const outcome = await this.syncSession(session).catch((error: unknown) =>
      this.handleFailure(session, error),
    );
    this.updateState({ ...outcome, isSyncing: false, download: null });
  }

  private async syncSession(session: SyncSession): Promise<Partial<SyncState>> {
    const context = { ...session, notebook: this.notebook };
    if (!this.hasRetriedUnreadableRecords) await retryUnreadableRecords(context);
    this.hasRetriedUnreadableRecords = true;

    const { oversizedIds } = await runSyncCycle(context, this.steps, (download) => {
      if (this.state.getValue().lastSyncedAt === null) this.updateState({ download });
    });
    const lastSyncedAt = Date.now();
    await this.notebook.write((transaction) => storeLastSyncedAt(transaction, lastSyncedAt));
    return { lastSyncedAt, failure: null, failureCount: 0, oversizedCount: oversizedIds.length };
  }

  private async handleFailure(session: SyncSession, error: unknown): Promise<Partial<SyncState>> {
    if (hasErrorStatus(error, 401)) await this.account.expireSession(session);
    if (this.account.getSession() !== session) return { failure: null, failureCount: 0 };
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
    return {
      failure: classifySyncFailure(error),
      failureCount: this.state.getValue().failureCount + 1,
      retryAt: retryAfterMs === null ? 0 : Date.now() + retryAfterMs,
    };
  }

  private updateState(fields: Partial<SyncState>): void {
    this.state.setValue({ ...this.state.getValue(), ...fields });
  }
}
