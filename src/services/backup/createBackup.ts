import { countRows } from "../../database/countRows";
import { selectReferencedMediaIds } from "../../database/sync/media";
import { selectVersionBatch } from "../../database/versionBatches";
import type { FilePath, StoredFile } from "../../interfaces/FileStore";
import type { SqlReader } from "../../interfaces/SqlConnection";
import { createId } from "../../models/ids";
import { encryptFile } from "../crypto/fileEncryption";
import type { MediaService } from "../media/MediaService";
import { getScorePath } from "../media/scoreFiles";
import { type BackupContext, createPhaseReporter } from "./BackupContext";
import { appendRecordsFrame, appendScoreFrame } from "./backupFrames";
import { buildHeader } from "./backupHeader";

const PHASE_COUNT = 3;

export interface CreatedBackup extends StoredFile {
  scoreCount: number;
  /** Scores that are not on this device and could not be downloaded. */
  missingScoreCount: number;
}

type ScoreSource = Pick<MediaService, "ensureScore">;

/** Writes every record and score into one encrypted temporary file, which the caller deletes. */
export async function createBackup(
  context: BackupContext,
  media: ScoreSource,
): Promise<CreatedBackup> {
  const { notebook, files, cipher } = context;
  const fileId = createId();
  const plaintextPath: FilePath = `temporary/${createId()}`;
  const path: FilePath = `temporary/${createId()}`;

  try {
    await files.write(plaintextPath, new Uint8Array());
    // One read, so that no sync changes the notebook between two batches.
    const mediaIds = await notebook.read(async (reader) => {
      await appendRecords(context, reader, plaintextPath);
      return [...(await selectReferencedMediaIds(reader))];
    });
    const scoreCount = await appendScores(context, media, mediaIds, plaintextPath);
    await encryptFile({
      files,
      cipher,
      fileId,
      source: plaintextPath,
      destination: path,
      header: await buildHeader(cipher, fileId),
      onProgress: createPhaseReporter(context, 2, PHASE_COUNT),
    });
    const byteCount = (await files.getByteCount(path)) ?? 0;
    return { path, byteCount, scoreCount, missingScoreCount: mediaIds.length - scoreCount };
  } finally {
    await files.delete(plaintextPath);
  }
}

async function appendRecords(context: BackupContext, reader: SqlReader, path: FilePath) {
  const reportProgress = createPhaseReporter(context, 0, PHASE_COUNT);
  const totalCount = await countRows(reader, "records");
  let writtenCount = 0;
  let batch = await selectVersionBatch(reader, 0);
  while (batch) {
    const { versionsJson, versionCount, lastRowId } = batch;
    [batch] = await Promise.all([
      selectVersionBatch(reader, lastRowId),
      appendRecordsFrame(context.files, path, versionsJson),
    ]);
    writtenCount += versionCount;
    reportProgress(writtenCount / totalCount);
  }
}

/** Returns the number of appended scores. */
async function appendScores(
  context: BackupContext,
  media: ScoreSource,
  mediaIds: string[],
  path: FilePath,
): Promise<number> {
  const { files } = context;
  const reportProgress = createPhaseReporter(context, 1, PHASE_COUNT);
  let scoreCount = 0;
  let isServerReachable = true;
  for (const [index, mediaId] of mediaIds.entries()) {
    // Each further download would wait for its own timeout.
    if (isServerReachable) isServerReachable = (await media.ensureScore(mediaId)) !== "offline";
    const scorePath = getScorePath(mediaId);
    const byteCount = await files.getByteCount(scorePath);
    if (byteCount !== null) {
      await appendScoreFrame(files, path, mediaId, { path: scorePath, offset: 0, byteCount });
      scoreCount++;
    }
    reportProgress((index + 1) / mediaIds.length);
  }
  return scoreCount;
}
