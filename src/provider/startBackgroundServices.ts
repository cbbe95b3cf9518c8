import { AppState } from "react-native";

import type { Services } from "../interfaces/Services";
import { startSyncScheduler } from "../services/sync/startSyncScheduler";
import type { AppRuntime } from "./startApp";

/** Starts the work that runs without a screen. Returns the function that stops it. */
export function startBackgroundServices(runtime: AppRuntime, services: Services): () => void {
  const stopFunctions = [startSync(runtime, services)];
  return () => stopFunctions.forEach((stop) => stop());
}

function startSync({ notebook, sync }: AppRuntime, { connectivity }: Services): () => void {
  const scheduler = startSyncScheduler({ engine: sync.engine, notebook, connectivity });
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "inactive") scheduler.setForeground(state === "active");
  });
  sync.media
    .deleteExpiredScores()
    .catch((error: unknown) => console.warn("Deleting expired scores failed", error));

  return () => {
    subscription.remove();
    scheduler.stop();
  };
}
