import { sumBy } from "es-toolkit";

import { selectActiveCourse } from "../../database/courses";
import type { Notebook, Transaction } from "../../database/Notebook";
import { storePulledVersions } from "../../database/sync/storePulledVersions";
import { selectCursor, storeCursor } from "../../database/sync/syncState";
import { queueUnconfirmedRecords } from "../../database/sync/unconfirmedRecords";
import {
  selectUnreadableRecords,
  storeUnreadableRecords,
} from "../../database/sync/unreadableRecords";
import { countSyncedRecords } from "../../database/syncQueue";
import { toBinaryRecord } from "../../models/sync/encryptedRecord";
import { type DecryptedRecords, PageReader, readRecords } from "./PageReader";
import type { SyncContext } from "./SyncStep";

const BATCH_GROWTH_RECORD_COUNT = 4_000;
const MAX_BATCH_PAGE_COUNT = 5;

export interface DownloadProgress {
  recordCount: number;
  totalCount: number;
}

/** Pulls and merges every page after the stored cursor. Returns the new cursor. */
export async function pullRecords(
  context: SyncContext,
  onProgress: (progress: DownloadProgress) => void,
): Promise<string> {
  const startCursor = await context.notebook.read(selectCursor);
  const reader = new PageReader(context, startCursor, MAX_BATCH_PAGE_COUNT);
  try {
    return await storePages(context.notebook, reader, startCursor, onProgress);
  } finally {
    reader.close();
  }
}

async function storePages(
  notebook: Notebook,
  reader: PageReader,
  startCursor: string | null,
  onProgress: (progress: DownloadProgress) => void,
): Promise<string> {
  let batch = await reader.readBatch(1);
  if (batch.position.cursor === startCursor) return startCursor;
  const isNewDevice = batch.position.hasMore && (await notebook.read(selectActiveCourse)) === null;
  const isResumed = batch.position.hasMore && startCursor !== null;
  let recordCount = isResumed ? await notebook.read(countSyncedRecords) : 0;

  while (true) {
    const { pages, position } = batch;
    const { cursor, hasMore, totalCount } = position;
    await notebook.write(async (transaction) => {
      for (const page of pages) await storeRecords(transaction, page);
      await storeCursor(transaction, cursor);
      if (!hasMore) await queueUnconfirmedRecords(transaction);
    });

    recordCount += sumBy(pages, (page) => page.versions.length + page.unreadableRecords.length);
    onProgress({ recordCount, totalCount: Math.max(recordCount, totalCount) });
    if (!hasMore) return cursor;
    // On a device in use, one page a transaction bounds how long a save waits.
    batch = await reader.readBatch(isNewDevice ? calculateBatchPageCount(recordCount) : 1);
  }
}

/** With random ids a commit rewrites much of each index, so batches grow with the table. */
function calculateBatchPageCount(storedRecordCount: number): number {
  return Math.min(
    MAX_BATCH_PAGE_COUNT,
    1 + Math.floor(storedRecordCount / BATCH_GROWTH_RECORD_COUNT),
  );
}

/** Merges the records that were set aside, if an update has made them readable. */
export async function retryUnreadableRecords({ notebook, cipher }: SyncContext): Promise<void> {
  const records = await notebook.read(selectUnreadableRecords);
  if (records.length === 0) return;
  const decrypted = await readRecords(cipher, records.map(toBinaryRecord));
  await notebook.write((transaction) => storeRecords(transaction, decrypted));
}

async function storeRecords(
  transaction: Transaction,
  { versions, unreadableRecords }: DecryptedRecords,
): Promise<void> {
  await storePulledVersions(transaction, versions);
  await storeUnreadableRecords(transaction, unreadableRecords);
}
