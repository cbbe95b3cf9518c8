import type { RecordVersion } from "../../models/recordVersion";
import type { Transaction } from "../Notebook";
import { buildSyncedEntry, deleteQueueEntries, storeQueueEntries } from "../syncQueue";
import { selectVersions } from "../versions";
import { confirmRecords } from "./unconfirmedRecords";
import { deleteUnreadableRecords } from "./unreadableRecords";

/** A record that was edited while its push was under way stays queued, based on the sent version. */
export async function acceptPushedVersions(
  transaction: Transaction,
  sentVersions: RecordVersion[],
): Promise<void> {
  const ids = sentVersions.map(({ id }) => id);
  const currentVersions = await selectVersions(transaction, ids);
  const remainingEntries = sentVersions.flatMap((sent) => {
    const current = currentVersions.get(sent.id);
    return current && current.updatedAt !== sent.updatedAt ? [buildSyncedEntry(sent, current)] : [];
  });
  await deleteQueueEntries(transaction, ids);
  await storeQueueEntries(transaction, remainingEntries);
  await confirmRecords(transaction, ids);
  await deleteUnreadableRecords(transaction, ids);
}
