import { restoreLinks, restoreVersions } from "../../database/backupRecords";
import type { Transaction } from "../../database/Notebook";
import { selectReferencedMediaIds } from "../../database/sync/media";
import type { FilePath, FileStore } from "../../interfaces/FileStore";
import { createId } from "../../models/ids";
import { DecryptionError, UnsupportedFormatError } from "../crypto/ciphertextFormat";
import type { EncryptedFile } from "../crypto/encryptedFile";
import { EncryptedFileReader } from "../crypto/EncryptedFileReader";
import { getScorePath } from "../media/scoreFiles";
import type { BackupContext } from "./BackupContext";
import { BackupError } from "./BackupError";
import { readFrames, type ScoreFrame } from "./backupFrames";
import { decryptFileId, readHeader } from "./backupHeader";
import { runConcurrently } from "./runConcurrently";

export interface RestoreResult {
  recordCount: number;
  scoreCount: number;
}

/** Adds the missing and deleted records and their scores. A rejection has changed nothing. */
export async function restoreBackup(
  { notebook, files, cipher, onProgress }: BackupContext,
  path: FilePath,
): Promise<RestoreResult> {
  const header = await readHeader(files, path);
  const fileId = await decryptFileId(cipher, header);
  if (fileId === null) throw new BackupError("wrongKey");
  const file = { files, cipher, path, fileId, header };
  const addedPaths: FilePath[] = [];

  try {
    const recordCount = await notebook.write((transaction) =>
      restoreFrames(transaction, file, addedPaths, onProgress),
    );
    return { recordCount, scoreCount: addedPaths.length };
  } catch (cause) {
    for (const addedPath of addedPaths) await files.delete(addedPath);
    // The header's version fixes the body's, so an unknown one is damage too.
    const isDamaged = cause instanceof DecryptionError || cause instanceof UnsupportedFormatError;
    throw isDamaged ? new BackupError("damaged", { cause }) : cause;
  }
}

/** Returns the number of restored records, and appends each stored score to `addedPaths`. */
async function restoreFrames(
  transaction: Transaction,
  file: EncryptedFile,
  addedPaths: FilePath[],
  onProgress: BackupContext["onProgress"],
): Promise<number> {
  const reader = await EncryptedFileReader.open(file);
  const frames = readFrames(reader);
  const undeletedIds = new Set<string>();
  let referencedIds: Set<string> | undefined;
  let recordCount = 0;

  let { value: frame } = await frames.next();
  while (frame) {
    if (frame.kind === "records") {
      // The next frame is decrypted and validated while SQLite stores this one.
      const storing = restoreVersions(transaction, frame.versions);
      const [result, next] = await runConcurrently(storing, frames.next());
      recordCount += result.recordCount;
      result.undeletedIds.forEach((id) => undeletedIds.add(id));
      frame = next.value;
    } else {
      referencedIds ??= await selectReferencedMediaIds(transaction);
      const scorePath = getScorePath(frame.mediaId);
      if (referencedIds.has(frame.mediaId) && (await file.files.getByteCount(scorePath)) === null) {
        await extractScore(file.files, frame, scorePath);
        addedPaths.push(scorePath);
      }
      frame = (await frames.next()).value;
    }
    onProgress?.(reader.progress);
  }

  if (undeletedIds.size > 0) await restoreFileLinks(transaction, file, undeletedIds);
  return recordCount;
}

/** A second pass, because a group's frame can precede its member's. */
async function restoreFileLinks(
  transaction: Transaction,
  file: EncryptedFile,
  undeletedIds: ReadonlySet<string>,
): Promise<void> {
  for await (const frame of readFrames(await EncryptedFileReader.open(file))) {
    if (frame.kind !== "records") return;
    await restoreLinks(transaction, frame.versions, undeletedIds);
  }
}

/** Goes through a temporary file, so that an interruption leaves no partial score. */
async function extractScore(files: FileStore, score: ScoreFrame, destination: FilePath) {
  const temporaryPath: FilePath = `temporary/${createId()}`;
  try {
    await files.write(temporaryPath, new Uint8Array());
    await score.appendTo(files, temporaryPath);
    await files.move(temporaryPath, destination);
  } finally {
    await files.delete(temporaryPath);
  }
}
