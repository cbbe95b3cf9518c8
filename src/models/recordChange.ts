import { isEqual, pickBy } from "es-toolkit";

import type { Entity, EntityType } from "./entities";

export type RecordData = Record<string, unknown>;

export type RecordChange =
  | { operation: "create"; type: EntityType; id: string; data: RecordData }
  /** `original` holds the values that the teacher edited, which sync may have changed since. */
  | { operation: "update"; type: EntityType; id: string; data: RecordData; original?: RecordData }
  | { operation: "delete"; type: EntityType; id: string };

/**
 * Stores `record` unless its id already exists. Sync treats its values as defaults, which never
 * overwrite another device's edits. For a record with a derived id, create it with neutral values
 * and follow with `updateRecord` for what the teacher entered.
 */
export function createRecord<Type extends EntityType>(
  type: Type,
  record: Entity<Type>,
): RecordChange {
  return { operation: "create", type, id: record.id, data: record };
}

/** With `original`, a value that has changed since is listed in Replaced edits when overwritten. */
export function updateRecord<Type extends EntityType>(
  type: Type,
  id: string,
  fields: Partial<Entity<Type>>,
  original?: Partial<Entity<Type>>,
): RecordChange {
  return { operation: "update", type, id, data: fields, original };
}

export function deleteRecord(type: EntityType, id: string): RecordChange {
  return { operation: "delete", type, id };
}

export function pickChangedFields<Fields extends RecordData>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  return pickBy(edited, (value, field) => !isEqual(value, original[field]));
}

/** What a form submits. `original` is the record as the form loaded it, or null for a new one. */
export interface RecordEdit<Type extends EntityType> {
  original: Entity<Type> | null;
  edited: Entity<Type>;
}

/** Saves only what the form changed, so that changes synced while it was open are kept. */
export function saveRecord<Type extends EntityType>(
  type: Type,
  { original, edited }: RecordEdit<Type>,
): RecordChange {
  return original === null
    ? createRecord(type, edited)
    : updateRecord(type, edited.id, pickChangedFields(original, edited), original);
}
