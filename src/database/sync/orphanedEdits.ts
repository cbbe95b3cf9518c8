import { uniq } from "es-toolkit";

import type { SqlReader } from "../../interfaces/SqlConnection";
import type { RecordData } from "../../models/recordChange";
import type { RecordVersion } from "../../models/recordVersion";
import { buildDeletionConflict } from "../../models/sync/mergeVersions";
import type { Conflict } from "../../models/sync/replacedEdit";
import { selectQueueEntries } from "../syncQueue";
import { selectVersions } from "../versions";

const PARENT_COLUMNS = {
  studentId: "student_id",
  groupId: "group_id",
  activityId: "activity_id",
  pieceId: "piece_id",
};

export function listParentIds(data: RecordData): string[] {
  return Object.keys(PARENT_COLUMNS)
    .map((field) => data[field])
    .filter((id) => typeof id === "string");
}

/**
 * A record is hidden when its student, group, activity or piece is deleted. If one device deleted
 * such a parent while another added to it, the parent is listed in Replaced edits: restoring it
 * shows that work again. Call this before `pulledVersions` are stored.
 */
export async function findOrphanedEdits(
  reader: SqlReader,
  pulledVersions: RecordVersion[],
): Promise<Conflict[]> {
  const localParents = await findParentsDeletedLocally(reader, pulledVersions);
  const parents = [
    ...(await findParentsDeletedRemotely(reader, pulledVersions)),
    ...localParents,
    // The group of a deleted activity that a pulled participation belongs to.
    ...(await findParentsDeletedLocally(reader, localParents)),
  ];
  return parents.filter((parent) => !parent.isDeleted).map(buildDeletionConflict);
}

async function findParentsDeletedRemotely(reader: SqlReader, pulledVersions: RecordVersion[]) {
  const deletedIds = pulledVersions.filter(({ isDeleted }) => isDeleted).map(({ id }) => id);
  if (deletedIds.length === 0) return [];
  const hasQueuedChild = Object.values(PARENT_COLUMNS).map(
    (column) => `EXISTS (
      SELECT 1 FROM live_records AS child CROSS JOIN sync_queue ON record_id = child.id
      WHERE child.${column} = parent.value
    )`,
  );
  const hasQueuedAttendance = `EXISTS (
    SELECT 1 FROM live_records AS activity
    CROSS JOIN live_records AS child ON child.activity_id = activity.id
    CROSS JOIN sync_queue ON record_id = child.id
    WHERE activity.group_id = parent.value
  )`;
  const rows = await reader.query<{ id: string }>(
    `SELECT parent.value AS id FROM json_each(?) AS parent
     WHERE ${[...hasQueuedChild, hasQueuedAttendance].join(" OR ")}`,
    [JSON.stringify(deletedIds)],
  );
  const parentIds = rows.map(({ id }) => id);
  return [...(await selectVersions(reader, parentIds)).values()];
}

async function findParentsDeletedLocally(reader: SqlReader, children: RecordVersion[]) {
  const parentIds = uniq(children.flatMap(({ data }) => listParentIds(data)));
  const entries = await selectQueueEntries(reader, parentIds);
  const versions = await selectVersions(reader, [...entries.keys()]);
  return [...entries.values()].flatMap(({ recordId, baseVersion }) =>
    baseVersion && versions.get(recordId)?.isDeleted ? [baseVersion] : [],
  );
}
