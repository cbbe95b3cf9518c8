import { uniqBy } from "es-toolkit";

import type { SqlReader } from "../../interfaces/SqlConnection";
import { isLinkingType, LINK_FIELDS } from "../../models/recordLinks";
import type { RecordVersion } from "../../models/recordVersion";
import type { Conflict } from "../../models/sync/replacedEdit";
import { selectActiveCourse } from "../courses";
import { isOwnerKind, type OwnerKind, selectDependentRecords } from "../dependentRecords";
import { selectActivitiesWithPiece } from "../pieces";
import { selectLinkedRecords } from "../studentLinks";
import { selectBaseVersions } from "../syncQueue";
import { selectVersions } from "../versions";

type Links = NonNullable<Conflict["links"]>;

/**
 * Adds to each conflict over a deleted student, group, activity or piece what was deleted with it,
 * because tombstones keep no data. Call this before the pulled versions are stored: what another
 * device deleted is then still live here, and what this device deleted is still in the queue.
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
      links: await listLinks(reader, type, recordId, baseVersions),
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

async function listLinks(
  reader: SqlReader,
  ownerKind: OwnerKind,
  ownerId: string,
  baseVersions: RecordVersion[],
): Promise<Links> {
  const removedLinks = baseVersions.flatMap(({ id, type, data }) =>
    isLinkingType(type) && (data[LINK_FIELDS[type]] as string[]).includes(ownerId)
      ? { id, type }
      : [],
  );
  const liveLinks = await selectLiveLinks(reader, ownerKind, ownerId);
  return uniqBy([...liveLinks, ...removedLinks], ({ id }) => id);
}

async function selectLiveLinks(
  reader: SqlReader,
  ownerKind: OwnerKind,
  ownerId: string,
): Promise<Links> {
  if (ownerKind === "piece") {
    const course = await selectActiveCourse(reader);
    if (!course) return [];
    const activities = await selectActivitiesWithPiece(reader, {
      courseId: course.id,
      pieceId: ownerId,
    });
    return activities.map(({ id }) => ({ id, type: "activity" }));
  }
  if (ownerKind !== "student") return [];
  const links: Links = [];
  for (const type of ["group", "contact"] as const) {
    const records = await selectLinkedRecords(reader, type, [ownerId]);
    links.push(...records.map(({ id }) => ({ id, type })));
  }
  return links;
}
