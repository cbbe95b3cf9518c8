import { attempt } from "es-toolkit";

import type { FilePath } from "../../interfaces/FileStore";
import type { TransferRequest, TransferResponse } from "../../interfaces/FileTransfer";
import type { Services } from "../../interfaces/Services";
import { createId } from "../../models/ids";
import { isStorageFullError } from "../../models/storageErrors";
import { ApiError } from "../api/ApiError";
import { decryptFile, encryptFile } from "../crypto/fileEncryption";
import type { SyncSession } from "../sync/SyncStep";
import { getScorePath } from "./scoreFiles";

export type TransferServices = Pick<Services, "files" | "fileTransfer">;

export interface ScoreTransfer {
  session: SyncSession;
  mediaId: string;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export async function uploadScore(
  { files, fileTransfer }: TransferServices,
  transfer: ScoreTransfer,
): Promise<void> {
  const { mediaId, session } = transfer;
  const encryptedPath = createTemporaryPath();
  const paths = { source: getScorePath(mediaId), destination: encryptedPath };
  try {
    await encryptFile({ files, cipher: session.cipher, fileId: mediaId, ...paths });
    await assertSuccess(fileTransfer.upload(buildRequest(transfer, encryptedPath)));
  } finally {
    await files.delete(encryptedPath);
  }
}

/** The score appears at its path only when it is complete and authenticated. */
export async function downloadScore(
  { files, fileTransfer }: TransferServices,
  transfer: ScoreTransfer,
): Promise<void> {
  const { mediaId, session } = transfer;
  const paths = { source: createTemporaryPath(), destination: createTemporaryPath() };
  try {
    await assertSuccess(fileTransfer.download(buildRequest(transfer, paths.source)));
    await decryptFile({ files, cipher: session.cipher, fileId: mediaId, ...paths });
    await files.move(paths.destination, getScorePath(mediaId));
  } finally {
    await files.delete(paths.source);
  }
}

function createTemporaryPath(): FilePath {
  return `temporary/${createId()}`;
}

function buildRequest(
  { session, mediaId, onProgress }: ScoreTransfer,
  path: FilePath,
): TransferRequest {
  return {
    ...session.api.buildMediaRequest(mediaId),
    path,
    onProgress: (byteCount, totalByteCount) =>
      onProgress(totalByteCount ? byteCount / totalByteCount : 0),
  };
}

async function assertSuccess(request: Promise<TransferResponse>): Promise<void> {
  const { status, body } = await request.catch((error: unknown) => {
    throw isStorageFullError(error) ? error : new ApiError(null);
  });
  if (status >= 200 && status < 300) return;
  const [, parsedBody] = attempt((): unknown => JSON.parse(body));
  throw new ApiError(status, parsedBody);
}
