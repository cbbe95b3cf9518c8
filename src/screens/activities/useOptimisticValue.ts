import { useState } from "react";

import { showSaveError } from "../../components/feedback/showSaveError";

/**
 * Shows a value before its write commits. The override ends when the write fails or `source`, the
 * cached object that `storedValue` comes from, is replaced; a recycled row therefore never keeps it.
 */
export function useOptimisticValue<Value>(source: object, storedValue: Value) {
  const [override, setOverride] = useState<{ source: object; value: Value } | null>(null);

  function applyValue(value: Value, write: Promise<unknown>) {
    setOverride({ source, value });
    write.catch((error: unknown) => {
      setOverride(null);
      showSaveError(error);
    });
  }

  return [override?.source === source ? override.value : storedValue, applyValue] as const;
}
