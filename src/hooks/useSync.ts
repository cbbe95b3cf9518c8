import { useSyncExternalStore } from "react";

import type { TransferState } from "../services/media/MediaService";
import type { Observable } from "../services/Observable";
import type { SyncServices } from "../services/sync/createSyncServices";
import { useBackgroundServices } from "./useBackgroundServices";

export function useSyncServices(): SyncServices {
  return useBackgroundServices().sync;
}

/** `select` must return a primitive or a part of the value, so that equal results are identical. */
function useObservable<Value, Result>(
  observable: Observable<Value>,
  select: (value: Value) => Result,
): Result {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getValue()));
}

/** Null if this notebook has never been signed in. */
export function useLinkedAccount() {
  return useObservable(useSyncServices().account.state, (account) => account);
}

export function useIsSignedIn(): boolean {
  return useLinkedAccount()?.status === "signedIn";
}

export function useSyncState() {
  return useObservable(useSyncServices().engine.state, (state) => state);
}

/** True from signing in until the first sync with that account has completed. */
export function useIsFirstSyncPending(): boolean {
  const { engine } = useSyncServices();
  const hasSynced = useObservable(engine.state, ({ lastSyncedAt }) => lastSyncedAt !== null);
  return useIsSignedIn() && !hasSynced;
}

export function useScoreTransfers(): Record<string, TransferState> {
  return useObservable(useSyncServices().media.transfers, (transfers) => transfers);
}
