import { difference, isEqual, pick, union, uniqBy } from "es-toolkit";

import type { RecordData } from "../recordChange";
import { listChangedFields } from "../recordVersion";
import { isItemList, type ListItem, type LostValue } from "./replacedEdit";

/** Fields that are one value: a mix of two devices' parts would be invalid or never intended. */
const FIELD_GROUPS = [
  ["grade", "rubricScores"],
  ["groupGrade", "groupRubricScores"],
  ["studentId", "groupId"],
  ["evalMethod", "rubricId"],
  ["startDate", "endDate"],
  ["weekday", "startTime"],
];

/** Two edits of `base`. `winner` prevails where both changed the same value. */
export interface MergeInput<Value> {
  base: Value;
  winner: Value;
  loser: Value;
}

export interface MergeResult<Value> {
  merged: Value;
  lostValues: LostValue[];
}

/** Three-way merge: id lists as sets, lists of items by item, everything else by value. */
export function mergeData({
  base,
  winner,
  loser,
}: MergeInput<RecordData>): MergeResult<RecordData> {
  const merged = { ...winner };
  const lostValues: LostValue[] = [];

  for (const fields of groupFields(listChangedFields(base, loser))) {
    const winnerValues = pick(winner, fields);
    const loserValues = pick(loser, fields);
    if (isEqual(winnerValues, loserValues)) continue;
    if (isEqual(winnerValues, pick(base, fields))) {
      Object.assign(merged, loserValues);
      continue;
    }

    const [field] = fields;
    const list = mergeList(field, {
      base: base[field],
      winner: winner[field],
      loser: loser[field],
    });
    if (list) merged[field] = list.merged;
    lostValues.push(...(list?.lostValues ?? [{ kind: "fields", values: loserValues } as const]));
  }
  return { merged, lostValues };
}

/** Every value of `loser` that differs from `winner`, for versions without a known common base. */
export function listDifferingValues(winner: RecordData, loser: RecordData): LostValue[] {
  const fields = listChangedFields(winner, loser).filter((field) => field in loser);
  return groupFields(fields).map((group) => ({ kind: "fields", values: pick(loser, group) }));
}

function groupFields(fields: string[]): [string, ...string[]][] {
  const groups = fields.map((field): [string, ...string[]] => {
    const group = FIELD_GROUPS.find((candidate) => candidate.includes(field)) ?? [];
    return [field, ...difference(group, [field])];
  });
  return uniqBy(groups, (group) => [...group].sort().join());
}

/** Null if the values are not lists that can be merged. */
function mergeList(
  listField: string,
  { base = [], winner, loser }: MergeInput<unknown>,
): MergeResult<unknown[]> | null {
  if (isStringList(base) && isStringList(winner) && isStringList(loser)) {
    const merged = difference(union(winner, difference(loser, base)), difference(base, loser));
    return { merged, lostValues: [] };
  }
  if (isItemList(base) && isItemList(winner) && isItemList(loser)) {
    return mergeItems(listField, { base, winner, loser });
  }
  return null;
}

function mergeItems(listField: string, lists: MergeInput<ListItem[]>): MergeResult<ListItem[]> {
  const merged: ListItem[] = [];
  const lostValues: LostValue[] = [];

  for (const item of uniqBy([...lists.winner, ...lists.loser], ({ id }) => id)) {
    const findItem = (list: ListItem[]) => list.find(({ id }) => id === item.id);
    const [base, winner, loser] = [lists.base, lists.winner, lists.loser].map(findItem);

    if (winner && loser) {
      const result = mergeData({ base: base ?? {}, winner, loser });
      merged.push({ ...result.merged, id: item.id });
      const fields = result.lostValues.flatMap(listLostFields);
      if (fields.length > 0) lostValues.push({ kind: "item", listField, item: loser, fields });
    } else if (!base) {
      merged.push(item);
    } else if (!isEqual(item, base)) {
      // One device removed the item, which wins over the other's edit.
      lostValues.push({ kind: "item", listField, item, fields: listChangedFields(base, item) });
    }
  }
  return { merged, lostValues };
}

function listLostFields(lostValue: LostValue): string[] {
  if (lostValue.kind === "fields") return Object.keys(lostValue.values);
  return lostValue.kind === "item" ? [lostValue.listField] : [];
}

function isStringList(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((element) => typeof element === "string");
}
