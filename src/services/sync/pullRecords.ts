import { chunk, sumBy, zip } from "es-toolkit";

import { selectActiveCourse } from "../../database/courses";
import type { Transaction } from "../../database/Notebook";
import { storePulledVersions } from "../../database/sync/storePulledVersions";
import { selectCursor, storeCursor } from "../../database/sync/syncState";
import { queueUnconfirmedRecords } from "../../database/sync/unconfirmedRecords";
import {
  selectUnreadableRecords,
  storeUnreadableRecords,
  type UnreadableRecord,
} from "../../database/sync/unreadableRecords";
import { countSyncedRecords } from "../../database/syncQueue";
import type { Cipher } from "../../interfaces/Cipher";
import type { RecordVersion } from "../../models/recordVersion";
import {
  type BinaryRecord,
  toBinaryRecord,
  toEncryptedRecord,
} from "../../models/sync/encryptedRecord";
import { isValidVersion } from "../../models/sync/mergeVersions";
import type { PullPosition } from "../api/parseBinaryPage";
import { DecryptionError } from "../crypto/ciphertextFormat";
import { decryptRecords } from "../crypto/recordEncryption";
import type { SyncContext } from "./SyncStep";

/** Records that are decrypted at once. Screens update between two such groups. */
const DECRYPTION_GROUP_SIZE = 250;
const BATCH_GROWTH_RECORD_COUNT = 6_000;
const MAX_BATCH_PAGE_COUNT = 5;

export interface DownloadProgress {
  recordCount: number;
  totalCount: number;
}

interface DecryptedRecords {
  versions: RecordVersion[];
  unreadableRecords: UnreadableRecord[];
}

/** Consecutive pages, which are stored in one transaction, and the position after the last. */
interface PulledBatch extends PullPosition {
  pages: DecryptedRecords[];
}

/** Pulls and merges every page after the stored cursor. Returns the new cursor. */
export async function pullRecords(
  context: SyncContext,
  onProgress: (progress: DownloadProgress) => void,
): Promise<string> {
  const { notebook } = context;
  const startCursor = await notebook.read(selectCursor);
  let batch = await fetchBatch(context, startCursor, 1);
  if (batch.cursor === startCursor) return startCursor;
  const isNewDevice = batch.hasMore && (await notebook.read(selectActiveCourse)) === null;
  const isResumed = batch.hasMore && startCursor !== null;
  let recordCount = isResumed ? await notebook.read(countSyncedRecords) : 0;

  while (true) {
    // On a device in use, one page a transaction bounds how long a save waits.
    const pageCount = isNewDevice ? calculateBatchPageCount(recordCount) : 1;
    // The next batch is fetched and decrypted while SQLite stores this one.
    const nextBatch = batch.hasMore ? fetchBatch(context, batch.cursor, pageCount) : null;
    // Its rejection is handled where it is awaited, or is irrelevant after a failed write.
    nextBatch?.catch(() => undefined);
    await notebook.write((transaction) => storeBatch(transaction, batch));

    recordCount += sumBy(
      batch.pages,
      (page) => page.versions.length + page.unreadableRecords.length,
    );
    onProgress({ recordCount, totalCount: Math.max(recordCount, batch.totalCount) });
    if (!nextBatch) return batch.cursor;
    batch = await nextBatch;
  }
}

/** With random ids a commit rewrites much of each index, so batches grow with the table. */
function calculateBatchPageCount(storedRecordCount: number): number {
  return Math.min(
    MAX_BATCH_PAGE_COUNT,
    1 + Math.floor(storedRecordCount / BATCH_GROWTH_RECORD_COUNT),
  );
}

async function fetchBatch(
  context: SyncContext,
  since: string | null,
  pageCount: number,
): Promise<PulledBatch> {
  const { records, ...position } = await context.api.pullRecords(since);
  const [page, remainder] = await Promise.all([
    readRecords(context.cipher, records),
    position.hasMore && pageCount > 1
      ? fetchBatch(context, position.cursor, pageCount - 1)
      : { ...position, pages: [] },
  ]);
  return { ...remainder, pages: [page, ...remainder.pages] };
}

async function storeBatch(transaction: Transaction, batch: PulledBatch): Promise<void> {
  for (const page of batch.pages) await storeRecords(transaction, page);
  await storeCursor(transaction, batch.cursor);
  if (!batch.hasMore) await queueUnconfirmedRecords(transaction);
}

/** Merges the records that were set aside, if an update has made them readable. */
export async function retryUnreadableRecords({ notebook, cipher }: SyncContext): Promise<void> {
  const records = await notebook.read(selectUnreadableRecords);
  if (records.length === 0) return;
  const decrypted = await readRecords(cipher, records.map(toBinaryRecord));
  await notebook.write((transaction) => storeRecords(transaction, decrypted));
}

async function readRecords(cipher: Cipher, records: BinaryRecord[]): Promise<DecryptedRecords> {
  const page: DecryptedRecords = { versions: [], unreadableRecords: [] };
  for (const group of chunk(records, DECRYPTION_GROUP_SIZE)) {
    for (const [record, result] of zip(group, await decryptRecords(cipher, group))) {
      if ("data" in result && isValidVersion(result)) {
        page.versions.push(result);
      } else {
        const isCorrupt = result instanceof DecryptionError;
        page.unreadableRecords.push({ ...toEncryptedRecord(record), isCorrupt });
      }
    }
  }
  return page;
}

async function storeRecords(
  transaction: Transaction,
  { versions, unreadableRecords }: DecryptedRecords,
): Promise<void> {
  await storePulledVersions(transaction, versions);
  await storeUnreadableRecords(transaction, unreadableRecords);
}
