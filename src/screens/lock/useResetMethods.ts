import { useEffect, useState } from "react";

import { useServices } from "../../hooks/useServices";
import { useSyncServices } from "../../hooks/useSync";

/** How a forgotten passcode can be reset on this device. Null while loading. */
export function useResetMethods() {
  const { biometrics } = useServices();
  const { recoveryKeys } = useSyncServices();
  const [methods, setMethods] = useState<{
    hasDeviceLock: boolean;
    hasRecoveryKey: boolean;
  } | null>(null);

  useEffect(() => {
    void Promise.all([biometrics?.hasDeviceLock(), recoveryKeys.getSavedKey()]).then(
      ([hasDeviceLock = false, key]) => setMethods({ hasDeviceLock, hasRecoveryKey: key !== null }),
    );
  }, [biometrics, recoveryKeys]);

  return methods;
}
