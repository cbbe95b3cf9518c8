import { useSyncExternalStore } from "react";

import type { Observable } from "../services/Observable";

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
