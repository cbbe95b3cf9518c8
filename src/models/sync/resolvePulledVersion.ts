import type { RecordVersion } from "../recordVersion";
import { hasSameContent, mergeVersions, pickLaterVersion } from "./mergeVersions";
import type { Conflict } from "./replacedEdit";

/** What this device knows about a record. */
export interface LocalState {
  version: RecordVersion;
  /** The last synced version: `version` itself without edits, null if only created here. */
  baseVersion: RecordVersion | null;
  /** The server was restored or changed, so the pulled version may not descend from the base. */
  isUnconfirmed: boolean;
}

export interface Resolution {
  version: RecordVersion;
  /** Null if the server already holds `version`; otherwise the base of its queue entry. */
  baseVersion: RecordVersion | null;
  isUnconfirmed: boolean;
  conflicts: Conflict[];
}

export function resolvePulledVersion(local: LocalState, pulled: RecordVersion): Resolution {
  const accepted = { version: pulled, baseVersion: null, isUnconfirmed: false };
  if (hasSameContent(local.version, pulled)) return { ...accepted, conflicts: [] };

  const synced =
    local.isUnconfirmed && local.baseVersion
      ? pickLaterVersion(local.baseVersion, pulled)
      : { version: pulled, conflicts: [] };
  const merge =
    local.baseVersion === local.version
      ? { version: synced.version, conflicts: [] }
      : mergeVersions(local.baseVersion, local.version, synced.version);
  const conflicts = [...synced.conflicts, ...merge.conflicts];
  if (hasSameContent(merge.version, pulled)) return { ...accepted, conflicts };

  const updatedAt = Math.max(local.version.updatedAt, pulled.updatedAt + 1);
  return {
    version: { ...merge.version, updatedAt },
    baseVersion: synced.version,
    isUnconfirmed: synced.version !== pulled,
    conflicts,
  };
}
