import { noop } from "es-toolkit";
import { useSyncExternalStore } from "react";

import type { StatusStore } from "../services/StatusStore";

const subscribeToNothing = () => noop;

/** Null where the platform does not have the service. */
export function useServiceStatus<Status>(
  service: { status: StatusStore<Status> } | null,
): Status | null {
  return useSyncExternalStore(
    service?.status.subscribe ?? subscribeToNothing,
    () => service?.status.get() ?? null,
  );
}
