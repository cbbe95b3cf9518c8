import { pickChangedFields, type RecordChange } from "../recordChange";
import type { RecordVersion } from "../recordVersion";
import { mergeData } from "./mergeData";
import { buildConflict } from "./mergeVersions";
import type { Conflict } from "./replacedEdit";

/**
 * Merges a form's edit with the changes that reached `current` while the form was open, as sync
 * would. Where both changed one value the form wins, and the other value is in `conflicts`.
 */
export function rebaseChange(
  change: RecordChange,
  current: RecordVersion | undefined,
): { change: RecordChange; conflicts: Conflict[] } {
  if (change.operation !== "update" || !change.original || !current || current.isDeleted) {
    return { change, conflicts: [] };
  }
  const base = { ...current.data, ...change.original };
  const { merged, lostValues } = mergeData({
    base,
    winner: { ...base, ...change.data },
    loser: current.data,
  });
  return {
    change: { ...change, data: pickChangedFields(current.data, merged) },
    conflicts: lostValues.map((lostValue) => buildConflict(current, lostValue)),
  };
}
