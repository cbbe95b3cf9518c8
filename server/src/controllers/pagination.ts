import { assertSameHistory, formatCursor, parseCursor, type Cursor } from "../models/cursor";
import type { Page } from "../models/types";

/** Reads the entries after `since`. A cursor at `head` costs no query and has no `entries`. */
export async function readPage<Entries>(
  since: string | undefined,
  head: Cursor,
  listEntries: (afterSequence: number) => Promise<Page<Entries>>,
) {
  const start = since === undefined ? { ...head, sequence: 0 } : parseCursor(since);
  assertSameHistory(start, head);
  const page = start.sequence < head.sequence ? await listEntries(start.sequence) : undefined;
  const sequence = page?.lastSequence ?? head.sequence;
  return {
    entries: page?.entries,
    cursor: formatCursor({ epoch: head.epoch, sequence }),
    hasMore: sequence < head.sequence,
  };
}
