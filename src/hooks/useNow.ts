import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getToday, toDateTimeString } from "../models/dates";

function subscribeToClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    timer = setTimeout(
      () => {
        onTick();
        scheduleTick();
      },
      millisecondsInMinute - (Date.now() % millisecondsInMinute),
    );
  }
  scheduleTick();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener("change", onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The wall-clock time as `YYYY-MM-DDTHH:mm`. Renders again every minute. */
export function useNow(): string {
  return useSyncExternalStore(subscribeToClock, () => toDateTimeString(new Date()));
}

/** The date as `YYYY-MM-DD`. Renders again only when the day changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
