import { restoreVersions } from "../../database/backupRecords";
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
  const reportRecordProgress = createPhaseReporter(context, 1, PHASE_COUNT);
  const reportScoreProgress = createPhaseReporter(context, 2, PHASE_COUNT);
  const addedPaths: FilePath[] = [];

  try {
    return await notebook.write(async (transaction) => {
      let recordCount = 0;
      for (const [index, frame] of recordFrames.entries()) {
        recordCount += await restoreVersions(transaction, await readRecordsFrame(files, frame));
        reportRecordProgress((index + 1) / recordFrames.length);
      }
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
