import { useSyncExternalStore } from "react";

import type { TransferState } from "../services/media/MediaService";
import type { SyncServices } from "../services/sync/createSyncServices";
import { useBackgroundServices } from "./useBackgroundServices";
import { useObservable } from "./useObservable";

export function useSyncServices(): SyncServices {
  return useBackgroundServices().sync;
}

/** Null if this notebook has never been signed in. */
export function useLinkedAccount() {
  return useObservable(useSyncServices().account.state);
}

export function useIsSignedIn(): boolean {
  return useLinkedAccount()?.status === "signedIn";
}

export function useSyncState() {
  return useObservable(useSyncServices().engine.state);
}

/** True from signing in until the first sync with that account has completed. */
export function useIsFirstSyncPending(): boolean {
  const { engine } = useSyncServices();
  const hasSynced = useSyncExternalStore(
    engine.state.subscribe,
    () => engine.state.getValue().lastSyncedAt !== null,
  );
  return useIsSignedIn() && !hasSynced;
}

export function useScoreTransfers(): Record<string, TransferState> {
  return useObservable(useSyncServices().media.transfers);
}
