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
import type { EncryptedRecord } from "../../models/sync/encryptedRecord";
import { isValidVersion } from "../../models/sync/mergeVersions";
import { DecryptionError } from "../crypto/ciphertextFormat";
import { decryptRecord } from "../crypto/recordEncryption";
import type { SyncContext } from "./SyncStep";

/** A page is merged in one transaction, so its size bounds how long a save or a screen waits. */
const PAGE_RECORD_COUNT = 500;

export interface DownloadProgress {
  recordCount: number;
  totalCount: number;
}

interface DecryptedPage {
  versions: RecordVersion[];
  unreadableRecords: UnreadableRecord[];
}

/** Pulls and merges every page after the stored cursor. Returns the new cursor. */
export async function pullRecords(
  { notebook, api, cipher }: SyncContext,
  onPage: (progress: DownloadProgress) => void,
): Promise<string> {
  let cursor = await notebook.read(selectCursor);
  let recordCount = 0;

  while (true) {
    const page = await api.pullRecords(cursor, PAGE_RECORD_COUNT);
    if (page.cursor === cursor) return cursor;
    const isResumedDownload = recordCount === 0 && cursor !== null && page.hasMore;
    if (isResumedDownload) recordCount = await notebook.read(countSyncedRecords);
    const decryptedPage = await decryptPage(cipher, page.records);
    await notebook.write(async (transaction) => {
      await storePage(transaction, decryptedPage);
      await storeCursor(transaction, page.cursor);
      if (!page.hasMore) await queueUnconfirmedRecords(transaction);
    });
    recordCount += page.records.length;
    onPage({ recordCount, totalCount: Math.max(recordCount, page.totalCount) });
    if (!page.hasMore) return page.cursor;
    cursor = page.cursor;
  }
}

/** Merges the records that were set aside, if an update has made them readable. */
export async function retryUnreadableRecords({ notebook, cipher }: SyncContext): Promise<void> {
  const records = await notebook.read(selectUnreadableRecords);
  if (records.length === 0) return;
  const page = await decryptPage(cipher, records);
  await notebook.write((transaction) => storePage(transaction, page));
}

async function decryptPage(cipher: Cipher, records: EncryptedRecord[]): Promise<DecryptedPage> {
  const results = await Promise.all(records.map((record) => readRecord(cipher, record)));
  return {
    versions: results.filter((result) => "data" in result),
    unreadableRecords: results.filter((result) => "ciphertext" in result),
  };
}

async function readRecord(
  cipher: Cipher,
  record: EncryptedRecord,
): Promise<RecordVersion | UnreadableRecord> {
  try {
    const version = await decryptRecord(cipher, record);
    return isValidVersion(version) ? version : { ...record, isCorrupt: false };
  } catch (error) {
    return { ...record, isCorrupt: error instanceof DecryptionError };
  }
}

async function storePage(transaction: Transaction, page: DecryptedPage): Promise<void> {
  await storePulledVersions(transaction, page.versions);
  await storeUnreadableRecords(transaction, page.unreadableRecords);
}
