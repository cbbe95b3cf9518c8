import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "./useServices";

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => connectivity.subscribe(onChange),
    [connectivity],
  );
  return useSyncExternalStore(subscribe, () => connectivity.isOnline());
}
