import type { FilePath } from "./FileStore";

export interface TransferRequest {
  url: string;
  path: FilePath;
  headers?: Record<string, string>;
  /** The transfer fails after this long without progress. Its total time has no limit. */
  idleTimeoutMs: number;
  /** `totalByteCount` is null when the server sends no length. */
  onProgress?: (transferredByteCount: number, totalByteCount: number | null) => void;
  signal?: AbortSignal;
}

export interface TransferResponse {
  status: number;
  /** The body of an upload's response; empty for a download. */
  body: string;
}

/** Resolves for every HTTP status. Rejects on a network failure, the idle timeout or an abort. */
export interface FileTransfer {
  /** Sends the file as the `application/octet-stream` body of a PUT. */
  upload(request: TransferRequest): Promise<TransferResponse>;
  /** Writes `path` only when a 2xx response has arrived completely. */
  download(request: TransferRequest): Promise<TransferResponse>;
}
