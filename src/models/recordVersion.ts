import { isEqual, mapValues, pick, union } from "es-toolkit";
import { z } from "zod";

import { ENTITY_SCHEMAS, type EntityType } from "./entities";
import { InvalidRecordError, RecordNotFoundError } from "./recordErrors";
import type { RecordChange, RecordData } from "./recordChange";

/** One state of a record. `type` is a string because a newer app version can sync unknown types. */
export interface RecordVersion {
  id: string;
  type: string;
  data: RecordData;
  isDeleted: boolean;
  updatedAt: number;
}

// Archived activities still name a deleted piece, so its tombstone keeps the title and composer.
const PIECE_TOMBSTONE_FIELDS = ["id", "title", "composer"];
const TOMBSTONE_FIELDS = ["id", "courseId"];

/** Returns the version after `change`, or `current` itself if the change has no effect. */
export function applyChange(
  current: RecordVersion | undefined,
  change: RecordChange,
  now: number,
): RecordVersion | undefined {
  const { id, type } = change;
  const liveData = current?.isDeleted === false ? current.data : undefined;
  // A clock that runs behind another device's must not make an edit look older than its base.
  const updatedAt = Math.max(now, (current?.updatedAt ?? 0) + 1);

  switch (change.operation) {
    case "create": {
      if (liveData) return current;
      return { id, type, data: validateData(type, id, change.data), isDeleted: false, updatedAt };
    }
    case "update": {
      if (!liveData) throw new RecordNotFoundError(type, id);
      const validData = validateData(type, id, { ...liveData, ...change.data });
      const editedFields = pick(validData, Object.keys(change.data));
      const data = {
        ...liveData,
        ...mapValues(editedFields, (value, field) => keepUnknownItemFields(liveData[field], value)),
      };
      return isEqual(data, liveData) ? current : { id, type, data, isDeleted: false, updatedAt };
    }
    case "delete": {
      if (!liveData) return current;
      const data = pick(liveData, type === "piece" ? PIECE_TOMBSTONE_FIELDS : TOMBSTONE_FIELDS);
      return { id, type, data, isDeleted: true, updatedAt };
    }
  }
}

export function listChangedFields(before: RecordData, after: RecordData): string[] {
  const fields = union(Object.keys(before), Object.keys(after));
  return fields.filter((field) => !isEqual(before[field], after[field]));
}

function validateData(type: EntityType, id: string, data: RecordData): RecordData {
  const result = ENTITY_SCHEMAS[type].safeParse(data);
  if (!result.success) throw new InvalidRecordError(type, id, z.prettifyError(result.error));
  return result.data;
}

const itemListSchema = z.array(z.looseObject({ id: z.string() }));

/** Validation strips the fields that a newer app version added to slots, guardians and the like. */
function keepUnknownItemFields(storedValue: unknown, editedValue: unknown): unknown {
  if (!Array.isArray(editedValue)) return editedValue;
  const storedItems = itemListSchema.safeParse(storedValue).data;
  const editedItems = storedItems && itemListSchema.safeParse(editedValue).data;
  if (!storedItems || !editedItems) return editedValue;
  return editedItems.map((item) => ({ ...storedItems.find(({ id }) => id === item.id), ...item }));
}
