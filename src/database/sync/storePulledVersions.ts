import type { RecordVersion } from "../../models/recordVersion";
import { resolvePulledVersion } from "../../models/sync/resolvePulledVersion";
import type { Transaction } from "../Notebook";
import {
  buildSyncedEntry,
  deleteQueueEntries,
  selectQueueEntries,
  storeQueueEntries,
} from "../syncQueue";
import { selectVersions, storeVersions } from "../versions";
import { recordArchivedWork } from "./archivedWork";
import { attachDependents } from "./attachDependents";
import { findOrphanedEdits } from "./orphanedEdits";
import { storeConflicts } from "./replacedEdits";
import { confirmRecords, selectUnconfirmedIds } from "./unconfirmedRecords";
import { deleteUnreadableRecords } from "./unreadableRecords";

/** Merges `pulledVersions` with this device's records and lists what the merge discards. */
export async function storePulledVersions(
  transaction: Transaction,
  pulledVersions: RecordVersion[],
): Promise<void> {
  if (pulledVersions.length === 0) return;
  const ids = pulledVersions.map(({ id }) => id);
  const localVersions = await selectVersions(transaction, ids);
  const localIds = [...localVersions.keys()];
  const entries = await selectQueueEntries(transaction, localIds);
  const unconfirmedIds = await selectUnconfirmedIds(transaction, localIds);

  const resolutions = pulledVersions.flatMap((pulled) => {
    const version = localVersions.get(pulled.id) ?? pulled;
    const entry = entries.get(pulled.id);
    const isUnconfirmed = unconfirmedIds.has(pulled.id);
    // An older version of a synced record can only be a replay.
    if (!entry && !isUnconfirmed && pulled.updatedAt < version.updatedAt) return [];
    const baseVersion = entry ? entry.baseVersion : version;
    return [resolvePulledVersion({ version, baseVersion, isUnconfirmed }, pulled)];
  });

  await recordArchivedWork(transaction, pulledVersions);
  const conflicts = [
    ...resolutions.flatMap((resolution) => resolution.conflicts),
    ...(await findOrphanedEdits(transaction, pulledVersions)),
  ];
  await storeConflicts(transaction, await attachDependents(transaction, conflicts));
  await storeVersions(
    transaction,
    resolutions.map(({ version }) => version),
  );
  await deleteQueueEntries(transaction, [...entries.keys()]);
  await storeQueueEntries(
    transaction,
    resolutions.flatMap(({ baseVersion, version }) =>
      baseVersion ? [buildSyncedEntry(baseVersion, version)] : [],
    ),
  );
  await confirmRecords(
    transaction,
    resolutions
      .filter(({ version, isUnconfirmed }) => unconfirmedIds.has(version.id) && !isUnconfirmed)
      .map(({ version }) => version.id),
  );
  await deleteUnreadableRecords(transaction, ids);
}
