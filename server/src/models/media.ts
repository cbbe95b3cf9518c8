import { randomUUID } from "node:crypto";
import type { Pool } from "pg";
import { MEDIA_CHUNK_BYTES, ROW_OVERHEAD_BYTES } from "../config/limits";
import { getFirstRow } from "../database/rows";
import type { MediaSummary } from "../schemas/media";
import { runWithAccountLock, type Database } from "./accountLock";
import type { MediaModel } from "./types";

/** pg receives bytea as hex text, so reading a part of a row at a time lowers peak memory. */
const READ_BYTES = MEDIA_CHUNK_BYTES / 4;

export interface Upload {
  accountId: string;
  uploadId: string;
}

function startUpload(database: Database, { accountId, uploadId }: Upload, id: string) {
  return runWithAccountLock(database, accountId, async ({ client, chargeStorage }) => {
    await chargeStorage(ROW_OVERHEAD_BYTES);
    await client.query("INSERT INTO media (account_id, upload_id, id) VALUES ($1, $2, $3)", [
      accountId,
      uploadId,
      id,
    ]);
  });
}

/** One short transaction per chunk: no connection is held while the client is sending. */
function appendChunk(database: Database, upload: Upload, chunkIndex: number, content: Buffer) {
  const { accountId, uploadId } = upload;
  return runWithAccountLock(database, accountId, async ({ client, chargeStorage }) => {
    await chargeStorage(content.length);
    await client.query(
      `WITH resized AS (
         UPDATE media SET byte_length = byte_length + octet_length($4::bytea)
         WHERE account_id = $1 AND upload_id = $2
       )
       INSERT INTO media_chunks (account_id, upload_id, chunk_index, content) VALUES ($1, $2, $3, $4)`,
      [accountId, uploadId, chunkIndex, content],
    );
  });
}

/** Returns false if a concurrent upload of `id` completed first. */
function completeUpload(database: Database, { accountId, uploadId }: Upload, id: string) {
  return runWithAccountLock(database, accountId, async ({ client }) => {
    const { rowCount } = await client.query(
      `UPDATE media SET is_complete = true
       WHERE account_id = $1 AND upload_id = $2
         AND NOT EXISTS (SELECT FROM media WHERE account_id = $1 AND id = $3 AND is_complete)`,
      [accountId, uploadId, id],
    );
    return rowCount === 1;
  });
}

export function deleteUpload(database: Database, { accountId, uploadId }: Upload): Promise<void> {
  return runWithAccountLock(database, accountId, async ({ client, chargeStorage }) => {
    const { rows } = await client.query<{ byteLength: number }>(
      `DELETE FROM media WHERE account_id = $1 AND upload_id = $2
       RETURNING byte_length AS "byteLength"`,
      [accountId, uploadId],
    );
    if (rows[0]) await chargeStorage(-(rows[0].byteLength + ROW_OVERHEAD_BYTES));
  });
}

async function findCompleteUpload(pool: Pool, accountId: string, id: string) {
  const { rows } = await pool.query<Upload & { byteLength: number }>(
    `SELECT account_id AS "accountId", upload_id AS "uploadId", byte_length AS "byteLength"
     FROM media WHERE account_id = $1 AND id = $2 AND is_complete`,
    [accountId, id],
  );
  return rows[0];
}

async function* readChunks(pool: Pool, { accountId, uploadId }: Upload, byteLength: number) {
  for (let offset = 0; offset < byteLength; offset += READ_BYTES) {
    const result = await pool.query<{ content: Buffer }>({
      name: "read-media",
      text: `SELECT substring(content FROM $4::int + 1 FOR $5::int) AS content FROM media_chunks
             WHERE account_id = $1 AND upload_id = $2 AND chunk_index = $3`,
      values: [
        accountId,
        uploadId,
        Math.floor(offset / MEDIA_CHUNK_BYTES),
        offset % MEDIA_CHUNK_BYTES,
        READ_BYTES,
      ],
    });
    yield getFirstRow(result).content;
  }
}

export function createMediaModel(database: Database): MediaModel {
  const { pool } = database;
  return {
    async listMedia(accountId) {
      const { rows } = await pool.query<MediaSummary>(
        `SELECT id, byte_length AS "byteLength" FROM media
         WHERE account_id = $1 AND is_complete ORDER BY id`,
        [accountId],
      );
      return rows;
    },

    async storeMedia(accountId, id, chunks) {
      if (await findCompleteUpload(pool, accountId, id)) return;
      const upload = { accountId, uploadId: randomUUID() };
      await startUpload(database, upload, id);
      try {
        let chunkIndex = 0;
        for await (const chunk of chunks) await appendChunk(database, upload, chunkIndex++, chunk);
      } catch (error) {
        await deleteUpload(database, upload);
        throw error;
      }
      if (!(await completeUpload(database, upload, id))) await deleteUpload(database, upload);
    },

    async findMedia(accountId, id) {
      const upload = await findCompleteUpload(pool, accountId, id);
      if (!upload) return undefined;
      return { byteLength: upload.byteLength, chunks: readChunks(pool, upload, upload.byteLength) };
    },

    async deleteMedia(accountId, id) {
      const upload = await findCompleteUpload(pool, accountId, id);
      if (upload) await deleteUpload(database, upload);
    },
  };
}
