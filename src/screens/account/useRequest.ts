import { useRef, useState } from "react";

import { describeRequestError } from "./describeRequestError";

/** Runs one asynchronous action at a time, and keeps its progress and its failure message. */
export function useRequest() {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string>();
  // A ref, because a second tap can precede the next render.
  const isRunningRef = useRef(false);

  async function runRequest(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(undefined);
    try {
      await action();
    } catch (cause) {
      setError(describeRequestError(cause));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runRequest, isRunning, error, setError };
}
