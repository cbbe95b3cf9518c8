import { useEffect, useState } from "react";

const LOCK_NAME = "ledgerline-notebook";
// After a reload, the previous page releases the lock a moment later.
const BLOCKED_DELAY_MS = 400;

export type LockStatus = "pending" | "held" | "otherTab" | "insecureOrigin";

/** Waits for the Web Lock that admits one tab to the database, and holds it while mounted. */
export function useNotebookLock(): LockStatus {
  const [status, setStatus] = useState<LockStatus>(isSecureContext ? "pending" : "insecureOrigin");

  useEffect(() => {
    // Over plain HTTP a browser offers no locks, no file system and no WebCrypto.
    if (!isSecureContext) return;
    const controller = new AbortController();
    const { signal } = controller;
    const blockedTimer = setTimeout(() => setStatus("otherTab"), BLOCKED_DELAY_MS);

    navigator.locks
      .request(LOCK_NAME, { signal }, async () => {
        if (signal.aborted) return;
        clearTimeout(blockedTimer);
        setStatus("held");
        await new Promise((resolve) => signal.addEventListener("abort", resolve));
      })
      .catch((error: unknown) => {
        if (!signal.aborted) throw error;
      });

    return () => {
      clearTimeout(blockedTimer);
      controller.abort();
    };
  }, []);

  return status;
}
