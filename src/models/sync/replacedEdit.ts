import type { RecordData } from "../recordChange";
import type { LinkingType } from "../recordLinks";

/** An element of a list that merges by item: a slot, a guardian, an assessment. */
export type ListItem = RecordData & { id: string };

/** What a merge discarded, with enough data to restore it. */
export type LostValue =
  | { kind: "fields"; values: RecordData }
  /** `fields` names the discarded values of `item`; the rest restores it if it is removed. */
  | { kind: "item"; listField: string; item: ListItem; fields: string[] }
  /** The record was deleted on one device while another edited it or added to it. */
  | { kind: "record" };

export interface Conflict {
  recordId: string;
  type: string;
  /** The version of the record that held the discarded value. */
  data: RecordData;
  lostValue: LostValue;
  /** For a deleted student, group, activity or piece: the records that were deleted with it. */
  dependents?: { id: string; type: string; data: RecordData }[];
  /** For a deleted student or piece: the records that listed it. */
  links?: { id: string; type: LinkingType }[];
}

export interface ReplacedEdit extends Conflict {
  id: string;
  replacedAt: number;
}

export function isItemList(value: unknown): value is ListItem[] {
  return (
    Array.isArray(value) &&
    value.every((item: Partial<ListItem> | null) => typeof item?.id === "string")
  );
}
