import { useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getToday, toDateTimeString, toInstant } from "../models/dates";

const MINUTE_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    timer = setTimeout(
      () => {
        onTick();
        scheduleTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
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

/** `useNow` as a Date, stable within a minute. */
export function useNowDate(): Date {
  const now = useNow();
  return useMemo(() => toInstant(now), [now]);
}

/** The date as `YYYY-MM-DD`. Renders again only when the day changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
