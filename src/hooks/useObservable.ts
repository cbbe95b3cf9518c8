import { noop } from "es-toolkit";
import { useSyncExternalStore } from "react";

import type { Observable } from "../services/Observable";

const subscribeToNothing = () => noop;

export function useObservable<Value>(observable: Observable<Value>): Value;
/** For a service that the platform may not have. */
export function useObservable<Value>(observable: Observable<Value> | undefined): Value | null;
export function useObservable<Value>(observable: Observable<Value> | undefined): Value | null {
  return useSyncExternalStore(
    observable?.subscribe ?? subscribeToNothing,
    () => observable?.getValue() ?? null,
  );
}
