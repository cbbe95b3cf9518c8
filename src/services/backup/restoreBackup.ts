import { restoreLinks, restoreVersions } from "../../database/backupRecords";
import type { Transaction } from "../../database/Notebook";
import { selectReferencedMediaIds } from "../../database/sync/media";
import type { FilePath, FileStore } from "../../interfaces/FileStore";
import { createId } from "../../models/ids";
import { DecryptionError, UnsupportedFormatError } from "../crypto/ciphertextFormat";
import { decryptFile } from "../crypto/fileEncryption";
import { getScorePath } from "../media/scoreFiles";
import { type BackupContext, createPhaseReporter } from "./BackupContext";
import { BackupError } from "./BackupError";
import {
  appendRange,
  type FileRange,
  type Frame,
  FrameKind,
  listFrames,
  readRecordsFrame,
  readScoreFrame,
} from "./backupFrames";
import { decryptFileId, readHeader } from "./backupHeader";

const PHASE_COUNT = 3;

export interface RestoreResult {
  recordCount: number;
  scoreCount: number;
}

/** Adds the missing and deleted records and their scores. A rejection has changed nothing. */
export async function restoreBackup(
  context: BackupContext,
  path: FilePath,
): Promise<RestoreResult> {
  const { files } = context;
  const plaintextPath: FilePath = `temporary/${createId()}`;
  try {
    await decryptBackup(context, path, plaintextPath);
    return await restoreFrames(context, await listFrames(files, plaintextPath));
  } finally {
    await files.delete(plaintextPath);
  }
}

async function decryptBackup(context: BackupContext, source: FilePath, destination: FilePath) {
  const { files, cipher } = context;
  const header = await readHeader(files, source);
  const fileId = await decryptFileId(cipher, header);
  if (fileId === null) throw new BackupError("wrongKey");
  const onProgress = createPhaseReporter(context, 0, PHASE_COUNT);
  try {
    await decryptFile({ files, cipher, fileId, source, destination, header, onProgress });
  } catch (cause) {
    // The header's version fixes the body's, so an unknown one is damage too.
    const isDamaged = cause instanceof DecryptionError || cause instanceof UnsupportedFormatError;
    throw isDamaged ? new BackupError("damaged", { cause }) : cause;
  }
}

async function restoreFrames(context: BackupContext, frames: Frame[]): Promise<RestoreResult> {
  const { notebook, files } = context;
  const recordFrames = frames.filter(({ kind }) => kind === FrameKind.records);
  const scoreFrames = frames.filter(({ kind }) => kind === FrameKind.score);
  const reportScoreProgress = createPhaseReporter(context, 2, PHASE_COUNT);
  const addedPaths: FilePath[] = [];

  try {
    return await notebook.write(async (transaction) => {
      const recordCount = await restoreRecords(context, transaction, recordFrames);
      const referencedIds = await selectReferencedMediaIds(transaction);
      for (const [index, frame] of scoreFrames.entries()) {
        const { mediaId, score } = await readScoreFrame(files, frame);
        const scorePath = getScorePath(mediaId);
        if (referencedIds.has(mediaId) && (await files.getByteCount(scorePath)) === null) {
          await extractScore(files, score, scorePath);
          addedPaths.push(scorePath);
        }
        reportScoreProgress((index + 1) / scoreFrames.length);
      }
      return { recordCount, scoreCount: addedPaths.length };
    });
  } catch (error) {
    for (const path of addedPaths) await files.delete(path);
    throw error;
  }
}

/** Returns the number of restored records. */
async function restoreRecords(context: BackupContext, transaction: Transaction, frames: Frame[]) {
  const { files } = context;
  const reportProgress = createPhaseReporter(context, 1, PHASE_COUNT);
  const undeletedIds = new Set<string>();
  let recordCount = 0;
  for (const [index, frame] of frames.entries()) {
    const result = await restoreVersions(transaction, await readRecordsFrame(files, frame));
    recordCount += result.recordCount;
    result.undeletedIds.forEach((id) => undeletedIds.add(id));
    reportProgress((index + 1) / frames.length);
  }
  // A second pass, because a group's frame can precede its member's.
  if (undeletedIds.size > 0) {
    for (const frame of frames) {
      await restoreLinks(transaction, await readRecordsFrame(files, frame), undeletedIds);
    }
  }
  return recordCount;
}

/** Goes through a temporary file, so that an interruption leaves no partial score. */
async function extractScore(files: FileStore, score: FileRange, destination: FilePath) {
  const temporaryPath: FilePath = `temporary/${createId()}`;
  try {
    await files.write(temporaryPath, new Uint8Array());
    await appendRange(files, temporaryPath, score);
    await files.move(temporaryPath, destination);
  } finally {
    await files.delete(temporaryPath);
  }
}
