import { uniqBy } from "es-toolkit";

import type { SqlReader } from "../../interfaces/SqlConnection";
import type { RecordVersion } from "../../models/recordVersion";
import type { Conflict } from "../../models/sync/replacedEdit";
import { isOwnerKind, type OwnerKind, selectDependentRecords } from "../dependentRecords";
import { selectLinkedRecords } from "../studentLinks";
import { selectBaseVersions } from "../syncQueue";
import { selectVersions } from "../versions";

/**
 * Adds to each conflict over a deleted student, group or activity what was deleted with it, because
 * tombstones keep no data. Call this before the pulled versions are stored: what another device
 * deleted is then still live here, and what this device deleted is still in the queue.
 */
export async function attachDependents(
  reader: SqlReader,
  conflicts: Conflict[],
): Promise<Conflict[]> {
  const result: Conflict[] = [];
  let baseVersions: RecordVersion[] | undefined;
  for (const conflict of conflicts) {
    const { type, recordId, lostValue } = conflict;
    if (lostValue.kind !== "record" || !isOwnerKind(type)) {
      result.push(conflict);
      continue;
    }
    baseVersions ??= (await selectBaseVersions(reader)).filter(({ isDeleted }) => !isDeleted);
    result.push({
      ...conflict,
      dependents: await listDependents(reader, type, recordId, baseVersions),
      links: type === "student" ? await listLinks(reader, recordId, baseVersions) : [],
    });
  }
  return result;
}

async function listDependents(
  reader: SqlReader,
  ownerKind: OwnerKind,
  ownerId: string,
  baseVersions: RecordVersion[],
) {
  const liveRecords = await selectDependentRecords(reader, ownerKind, [ownerId]);
  const liveVersions = await selectVersions(
    reader,
    liveRecords.map(({ id }) => id),
  );
  const owned = baseVersions.filter(({ data }) => data[`${ownerKind}Id`] === ownerId);
  const ownedIds = new Set<unknown>(owned.map(({ id }) => id));
  const participations = baseVersions.filter(({ data }) => ownedIds.has(data.activityId));
  return uniqBy([...liveVersions.values(), ...owned, ...participations], ({ id }) => id);
}

async function listLinks(reader: SqlReader, studentId: string, baseVersions: RecordVersion[]) {
  const links: NonNullable<Conflict["links"]> = [];
  for (const type of ["group", "contact"] as const) {
    const liveRecords = await selectLinkedRecords(reader, type, [studentId]);
    const unlinkedVersions = baseVersions.filter(
      (version) =>
        version.type === type && (version.data.studentIds as string[]).includes(studentId),
    );
    links.push(...[...liveRecords, ...unlinkedVersions].map(({ id }) => ({ id, type })));
  }
  return uniqBy(links, ({ id }) => id);
}
