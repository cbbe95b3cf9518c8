import type { TransferRequest, TransferResponse } from "../../interfaces/FileTransfer";

export const UPLOAD_HEADERS = { "Content-Type": "application/octet-stream" };

type ReportProgress = NonNullable<TransferRequest["onProgress"]>;

/** Runs `transfer` with a signal that aborts on `request.signal` and on the idle timeout. */
export async function runTransfer(
  request: TransferRequest,
  transfer: (signal: AbortSignal, reportProgress: ReportProgress) => Promise<TransferResponse>,
): Promise<TransferResponse> {
  if (request.signal?.aborted) throw new Error(`Transfer of ${request.path} was aborted`);

  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let idleTimer = setTimeout(abortTransfer, request.idleTimeoutMs);
  request.signal?.addEventListener("abort", abortTransfer);

  try {
    return await transfer(controller.signal, (transferredByteCount, totalByteCount) => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortTransfer, request.idleTimeoutMs);
      request.onProgress?.(transferredByteCount, totalByteCount);
    });
  } catch (error) {
    if (!controller.signal.aborted || request.signal?.aborted) throw error;
    throw new Error(`Transfer of ${request.path} was idle for ${request.idleTimeoutMs} ms`, {
      cause: error,
    });
  } finally {
    clearTimeout(idleTimer);
    request.signal?.removeEventListener("abort", abortTransfer);
  }
}
