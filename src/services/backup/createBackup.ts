import { countRows } from "../../database/countRows";
import { selectReferencedMediaIds } from "../../database/sync/media";
import { selectVersionBatch } from "../../database/versionBatches";
import type { FilePath, StoredFile } from "../../interfaces/FileStore";
import type { SqlReader } from "../../interfaces/SqlConnection";
import { createId } from "../../models/ids";
import { EncryptedFileWriter } from "../crypto/EncryptedFileWriter";
import type { MediaService } from "../media/MediaService";
import { getScorePath } from "../media/scoreFiles";
import type { BackupContext } from "./BackupContext";
import { appendRecordsFrame, appendScoreFrame } from "./backupFrames";
import { buildHeader } from "./backupHeader";
import { runConcurrently } from "./runConcurrently";

/** Of the reported progress; the scores take the rest. */
const RECORDS_SHARE = 0.5;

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
  const path: FilePath = `temporary/${createId()}`;

  try {
    const header = await buildHeader(cipher, fileId);
    const writer = await EncryptedFileWriter.create({ files, cipher, path, fileId, header });
    // One read, so that no sync changes the notebook between two batches.
    const mediaIds = await notebook.read(async (reader) => {
      await appendRecords(context, reader, writer);
      return [...(await selectReferencedMediaIds(reader))];
    });
    const scoreCount = await appendScores(context, media, mediaIds, writer);
    await writer.close();
    const byteCount = (await files.getByteCount(path)) ?? 0;
    return { path, byteCount, scoreCount, missingScoreCount: mediaIds.length - scoreCount };
  } catch (error) {
    await files.delete(path);
    throw error;
  }
}

async function appendRecords(
  context: BackupContext,
  reader: SqlReader,
  writer: EncryptedFileWriter,
) {
  const totalCount = await countRows(reader, "records");
  let writtenCount = 0;
  let batch = await selectVersionBatch(reader, 0);
  while (batch) {
    const { versionsJson, versionCount, lastRowId } = batch;
    [batch] = await runConcurrently(
      selectVersionBatch(reader, lastRowId),
      appendRecordsFrame(writer, versionsJson),
    );
    writtenCount += versionCount;
    context.onProgress?.((RECORDS_SHARE * writtenCount) / totalCount);
  }
}

/** Returns the number of appended scores. */
async function appendScores(
  context: BackupContext,
  media: ScoreSource,
  mediaIds: string[],
  writer: EncryptedFileWriter,
): Promise<number> {
  const { files, onProgress } = context;
  let scoreCount = 0;
  let isServerReachable = true;
  for (const [index, mediaId] of mediaIds.entries()) {
    // Each further download would wait for its own timeout.
    if (isServerReachable) isServerReachable = (await media.ensureScore(mediaId)) !== "offline";
    const scorePath = getScorePath(mediaId);
    const byteCount = await files.getByteCount(scorePath);
    if (byteCount !== null) {
      await appendScoreFrame(writer, mediaId, { path: scorePath, byteCount });
      scoreCount++;
    }
    onProgress?.(RECORDS_SHARE + ((1 - RECORDS_SHARE) * (index + 1)) / mediaIds.length);
  }
  return scoreCount;
}
