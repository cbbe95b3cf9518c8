import { isEqual, memoize } from "es-toolkit";
import { z } from "zod";

import { ENTITY_SCHEMAS, type EntityType, isEntityType } from "../entities";
import type { RecordVersion } from "../recordVersion";
import { listDifferingValues, mergeData } from "./mergeData";
import type { Conflict, LostValue } from "./replacedEdit";

/** The app creates these by itself, so an unedited one holds nothing that the teacher entered. */
const GENERATED_TYPES = ["participation", "sharedItem"];

export interface VersionMerge {
  version: RecordVersion;
  conflicts: Conflict[];
}

// Halves the validation time of a download.
const getCompiledSchema = memoize((type: EntityType) => z.compile(ENTITY_SCHEMAS[type]));

/** Tombstones and the entity types of a newer app version have no schema to fail. */
export function isValidVersion({ id, type, data, isDeleted }: RecordVersion): boolean {
  if (isDeleted || !isEntityType(type)) return true;
  return data.id === id && getCompiledSchema(type).safeParse(data).success;
}

export function hasSameContent(left: RecordVersion, right: RecordVersion): boolean {
  return left.isDeleted === right.isDeleted && (left.isDeleted || isEqual(left.data, right.data));
}

/**
 * Applies the edits that led from `base` to `local` to `remote`. `base` is null for a record that
 * was created on this device and not edited since. The caller sets the result's `updatedAt`.
 */
export function mergeVersions(
  base: RecordVersion | null,
  local: RecordVersion,
  remote: RecordVersion,
): VersionMerge {
  if (hasSameContent(local, remote)) return { version: remote, conflicts: [] };
  if (!base) {
    const isLost = remote.isDeleted && !GENERATED_TYPES.includes(local.type);
    return { version: remote, conflicts: isLost ? [buildDeletionConflict(local)] : [] };
  }
  if (hasSameContent(base, remote)) return { version: local, conflicts: [] };
  if (hasSameContent(base, local) && !local.isDeleted) return { version: remote, conflicts: [] };
  if (remote.isDeleted) return { version: remote, conflicts: [buildDeletionConflict(local)] };
  if (local.isDeleted) return { version: local, conflicts: [buildDeletionConflict(remote)] };

  const [winner, loser] = orderByUpdatedAt(local, remote);
  const { merged, lostValues } = mergeData({
    base: base.data,
    winner: winner.data,
    loser: loser.data,
  });
  const version = { ...winner, data: merged };
  if (!isValidVersion(version)) return pickLaterVersion(local, remote);
  return { version, conflicts: lostValues.map((lostValue) => buildConflict(loser, lostValue)) };
}

/** For versions without a known common base: the later one stays whole. */
export function pickLaterVersion(local: RecordVersion, remote: RecordVersion): VersionMerge {
  if (hasSameContent(local, remote)) return { version: remote, conflicts: [] };
  const [winner, loser] = orderByUpdatedAt(local, remote);
  if (loser.isDeleted) return { version: winner, conflicts: [] };
  if (winner.isDeleted) return { version: winner, conflicts: [buildDeletionConflict(loser)] };
  const lostValues = listDifferingValues(winner.data, loser.data);
  return { version: winner, conflicts: lostValues.map((value) => buildConflict(loser, value)) };
}

export function buildDeletionConflict(liveVersion: RecordVersion): Conflict {
  return buildConflict(liveVersion, { kind: "record" });
}

export function buildConflict({ id, type, data }: RecordVersion, lostValue: LostValue): Conflict {
  return { recordId: id, type, data, lostValue };
}

/** The later version first; `remote` on a tie. */
function orderByUpdatedAt(local: RecordVersion, remote: RecordVersion) {
  return local.updatedAt > remote.updatedAt
    ? ([local, remote] as const)
    : ([remote, local] as const);
}
