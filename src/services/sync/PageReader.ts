import { chunk, compact, zip } from "es-toolkit";

import type { UnreadableRecord } from "../../database/sync/unreadableRecords";
import type { Cipher } from "../../interfaces/Cipher";
import type { RecordVersion } from "../../models/recordVersion";
import { type BinaryRecord, toBase64Record } from "../../models/sync/encryptedRecord";
import { isValidVersion } from "../../models/sync/mergeVersions";
import type { PulledPage, PullPosition } from "../api/parseBinaryPage";
import { DecryptionError } from "../crypto/ciphertextFormat";
import { decryptRecords } from "../crypto/recordEncryption";
import type { SyncSession } from "./SyncStep";

/** Records that are decrypted at once. Screens update between two such groups. */
const DECRYPTION_GROUP_SIZE = 500;

export interface DecryptedRecords {
  versions: RecordVersion[];
  unreadableRecords: UnreadableRecord[];
}

type DecryptedPage = DecryptedRecords & PullPosition;

/** Consecutive pages, and the position after the last. */
interface PageBatch {
  pages: DecryptedRecords[];
  position: PullPosition;
}

/** Fetches and decrypts the pages after `since`, up to `prefetchCount` ahead of the caller. */
export class PageReader {
  private readonly pages: AsyncGenerator<DecryptedPage, undefined>;
  private readonly pendingPages: Promise<DecryptedPage | undefined>[] = [];
  private readonly abortController = new AbortController();

  constructor(session: SyncSession, since: string | null, prefetchCount: number) {
    this.pages = generatePages(session, since, this.abortController.signal);
    while (this.pendingPages.length < prefetchCount) this.requestPage();
  }

  /** The last batch can have fewer than `pageCount` pages. */
  async readBatch(pageCount: number): Promise<PageBatch> {
    for (let index = 0; index < pageCount; index++) this.requestPage();
    const pages = compact(await Promise.all(this.pendingPages.splice(0, pageCount)));
    const lastPage = pages.at(-1);
    if (!lastPage) throw new Error("readBatch was called after a page with hasMore=false");
    return { pages, position: lastPage };
  }

  /** Starts no further request. */
  close(): void {
    this.abortController.abort();
  }

  private requestPage(): void {
    // A generator queues calls of `next`, so the pages are produced one at a time.
    this.pendingPages.push(markHandled(this.pages.next().then(({ value }) => value)));
  }
}

async function* generatePages(
  { api, cipher }: SyncSession,
  since: string | null,
  signal: AbortSignal,
): AsyncGenerator<DecryptedPage, undefined> {
  let response: Promise<PulledPage> | null = api.pullRecords(since);
  while (response) {
    const { records, ...position }: PulledPage = await response;
    if (signal.aborted) return;
    response = position.hasMore ? markHandled(api.pullRecords(position.cursor)) : null;
    yield { ...position, ...(await readRecords(cipher, records)) };
  }
}

/** A prefetch's rejection surfaces where it is awaited, and is irrelevant if it never is. */
function markHandled<Value>(promise: Promise<Value>): Promise<Value> {
  promise.catch(() => undefined);
  return promise;
}

export async function readRecords(
  cipher: Cipher,
  records: BinaryRecord[],
): Promise<DecryptedRecords> {
  const page: DecryptedRecords = { versions: [], unreadableRecords: [] };
  for (const group of chunk(records, DECRYPTION_GROUP_SIZE)) {
    for (const [record, result] of zip(group, await decryptRecords(cipher, group))) {
      if ("data" in result && isValidVersion(result)) {
        page.versions.push(result);
      } else {
        const isCorrupt = result instanceof DecryptionError;
        page.unreadableRecords.push({ ...toBase64Record(record), isCorrupt });
      }
    }
  }
  return page;
}
