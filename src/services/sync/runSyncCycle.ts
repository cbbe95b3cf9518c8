import type { Transaction } from "../../database/Notebook";
import { resetSyncState } from "../../database/sync/syncState";
import { hasErrorCode, hasErrorStatus } from "../api/ApiError";
import { type DownloadProgress, pullRecords } from "./pullRecords";
import { type PushOutcome, pushRecords, resendPendingPush } from "./pushRecords";
import type { SyncContext, SyncStep } from "./SyncStep";

/** Bounds a cycle that keeps losing the race against another device's pushes. */
const MAX_ATTEMPT_COUNT = 10;

export async function resetSync(transaction: Transaction, steps: SyncStep[]): Promise<void> {
  await resetSyncState(transaction);
  for (const step of steps) await step.reset(transaction);
}

/** Pulls, merges and pushes the records, then runs `steps` in order. */
export async function runSyncCycle(
  context: SyncContext,
  steps: SyncStep[],
  onPage: (progress: DownloadProgress) => void,
): Promise<PushOutcome> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    try {
      await resendPendingPush(context);
      const cursor = await pullRecords(context, onPage);
      const outcome = await pushRecords(context, cursor).catch(async (error: unknown) => {
        // A full account needs the steps too: they delete the unused scores that fill it.
        if (hasErrorCode(error, "quota_exceeded")) await runSteps(context, steps);
        throw error;
      });
      if (outcome.isBehind) continue;
      await runSteps(context, steps);
      return outcome;
    } catch (error) {
      if (!hasErrorStatus(error, 410)) throw error;
      await context.notebook.write((transaction) => resetSync(transaction, steps));
    }
  }
  throw new Error(`Sync is still behind the server after attemptCount=${MAX_ATTEMPT_COUNT}`);
}

async function runSteps(context: SyncContext, steps: SyncStep[]): Promise<void> {
  for (const step of steps) await step.run(context);
}
