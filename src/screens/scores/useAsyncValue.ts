import { useEffect, useState } from "react";

/** Runs `load` whenever its identity changes. Undefined until it first resolves, and on failure. */
export function useAsyncValue<Value>(load: (() => Promise<Value>) | undefined): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    let isCurrent = true;
    void load?.()
      .catch(() => undefined)
      .then((result) => isCurrent && setValue(result));
    return () => {
      isCurrent = false;
    };
  }, [load]);
  return value;
}
