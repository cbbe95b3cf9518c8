import { isSubset, union } from "es-toolkit";

import type { RecordData } from "../models/recordChange";
import { isLinkingType, LINK_FIELDS } from "../models/recordLinks";
import type { RecordVersion } from "../models/recordVersion";
import type { Transaction } from "./Notebook";
import {
  buildSyncedEntry,
  type QueueEntry,
  selectQueueEntries,
  storeQueueEntries,
} from "./syncQueue";
import { selectVersions, storeVersions } from "./versions";

/**
 * Stores and queues those of the validated `versions` that are missing or deleted here, in archived
 * courses too. `recordCount` excludes tombstones.
 */
export async function restoreVersions(
  transaction: Transaction,
  versions: RecordVersion[],
): Promise<{ recordCount: number; undeletedIds: string[] }> {
  const localVersions = await selectVersions(
    transaction,
    versions.map(({ id }) => id),
  );
  const missingVersions = versions.filter(({ id }) => !localVersions.has(id));
  const undeletions = versions.flatMap((version) => {
    const local = localVersions.get(version.id);
    return local?.isDeleted && !version.isDeleted ? { local, data: version.data } : [];
  });

  await storeVersions(transaction, missingVersions);
  // Without a base version, whatever the account holds for an id prevails at the next sync.
  await storeQueueEntries(
    transaction,
    missingVersions.map(({ id }) => ({ recordId: id, baseVersion: null, changedFields: [] })),
  );
  await storeEdits(transaction, undeletions);
  return {
    recordCount: missingVersions.filter(({ isDeleted }) => !isDeleted).length + undeletions.length,
    undeletedIds: undeletions.map(({ local }) => local.id),
  };
}

/** Adds each of `undeletedIds` back to the records that list it in the backup's `versions`. */
export async function restoreLinks(
  transaction: Transaction,
  versions: RecordVersion[],
  undeletedIds: ReadonlySet<string>,
): Promise<void> {
  const links = versions.flatMap(({ id, type, data, isDeleted }) => {
    if (!isLinkingType(type) || isDeleted) return [];
    const field = LINK_FIELDS[type];
    const linkedIds = (data[field] as string[]).filter((linkedId) => undeletedIds.has(linkedId));
    return linkedIds.length > 0 ? { id, field, linkedIds } : [];
  });
  const localVersions = await selectVersions(
    transaction,
    links.map(({ id }) => id),
  );
  const edits = links.flatMap(({ id, field, linkedIds }) => {
    const local = localVersions.get(id);
    if (!local) return [];
    const localIds = local.data[field] as string[];
    if (isSubset(localIds, linkedIds)) return [];
    return { local, data: { ...local.data, [field]: union(localIds, linkedIds) } };
  });
  await storeEdits(transaction, edits);
}

/** Bypasses `writeChanges`, which refuses archived courses and strips a newer app's fields. */
async function storeEdits(
  transaction: Transaction,
  edits: { local: RecordVersion; data: RecordData }[],
): Promise<void> {
  const localEntries = await selectQueueEntries(
    transaction,
    edits.map(({ local }) => local.id),
  );
  const versions: RecordVersion[] = [];
  const entries: QueueEntry[] = [];
  for (const { local, data } of edits) {
    const updatedAt = Math.max(Date.now(), local.updatedAt + 1);
    const version = { ...local, data, isDeleted: false, updatedAt };
    versions.push(version);
    entries.push(buildSyncedEntry(localEntries.get(local.id)?.baseVersion ?? local, version));
  }
  await storeVersions(transaction, versions);
  await storeQueueEntries(transaction, entries);
}
