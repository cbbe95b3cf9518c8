import { z } from "zod";

import type { TimeRange } from "../interfaces/CalendarSync";
import type { SqlReader } from "../interfaces/SqlConnection";
import { selectDeviceValue, storeDeviceValue } from "./deviceValues";
import type { Transaction } from "./Notebook";

const CALENDAR_STATE_KEY = "systemCalendar";

/** The event that this device last wrote or adopted for an activity or assessment. */
export interface EventLink {
  itemId: string;
  /** Null until the event has been created. */
  calendarEventId: string | null;
  /** Null while a write is in progress, so that an interrupted write is checked again. */
  fingerprint: string | null;
  /** Milliseconds since the epoch. */
  endTime: number;
  /** The student, group or subject record that yields the item. */
  ownerId: string | null;
}

/** The state of the notebook that the calendar reflects. */
const checkpointSchema = z.object({
  /** What events depend on besides the records: calendar, language and time zone. */
  environment: z.string(),
  /** The highest rowid of `records`. */
  rowId: z.number(),
  /** When the whole calendar was last compared, in milliseconds since the epoch. */
  comparedAt: z.number(),
  /** Events are missing or surplus, and stay so until the notebook has synced. */
  hasDeferredChanges: z.boolean(),
});
export type CalendarCheckpoint = z.infer<typeof checkpointSchema>;

const calendarStateSchema = z.object({
  calendar: z
    .object({ id: z.string(), title: z.string(), accountName: z.string() })
    .nullable()
    .default(null),
  /** Set from turning sync off until its events have been removed. */
  isRemovalPending: z.boolean().default(false),
  checkpoint: checkpointSchema.nullable().default(null),
});
export type CalendarState = z.infer<typeof calendarStateSchema>;

export async function selectCalendarState(reader: SqlReader): Promise<CalendarState> {
  const state = await selectDeviceValue(reader, CALENDAR_STATE_KEY, calendarStateSchema);
  return state ?? calendarStateSchema.parse({});
}

export async function updateCalendarState(
  transaction: Transaction,
  fields: Partial<CalendarState>,
): Promise<void> {
  const state = { ...(await selectCalendarState(transaction)), ...fields };
  await storeDeviceValue(transaction, CALENDAR_STATE_KEY, state);
}

const LINK_COLUMNS =
  "item_id AS itemId, event_id AS calendarEventId, fingerprint, end_time AS endTime, owner_id AS ownerId";

/** Returns every link unless `itemIds` is given. */
export function selectEventLinks(reader: SqlReader, itemIds?: string[]): Promise<EventLink[]> {
  return reader.query<EventLink>(
    `SELECT ${LINK_COLUMNS}
     FROM calendar_events ${itemIds ? "WHERE item_id IN (SELECT value FROM json_each(?))" : ""}`,
    itemIds ? [JSON.stringify(itemIds)] : [],
  );
}

export function selectLinksEndingIn(reader: SqlReader, range: TimeRange): Promise<EventLink[]> {
  return reader.query<EventLink>(
    `SELECT ${LINK_COLUMNS} FROM calendar_events WHERE end_time > ? AND end_time <= ?`,
    [range.startTime, range.endTime],
  );
}

export async function selectLinkedItemIds(
  reader: SqlReader,
  ownerIds: string[],
): Promise<string[]> {
  if (ownerIds.length === 0) return [];
  const rows = await reader.query<{ id: string }>(
    "SELECT item_id AS id FROM calendar_events WHERE owner_id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ownerIds)],
  );
  return rows.map((row) => row.id);
}

export async function countLinkedEvents(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ count: number }>(
    "SELECT count(event_id) AS count FROM calendar_events",
  );
  return row?.count ?? 0;
}

export function storeEventLinks(transaction: Transaction, links: EventLink[]): Promise<void> {
  return transaction.run(
    `INSERT OR REPLACE INTO calendar_events (item_id, event_id, fingerprint, end_time, owner_id)
     SELECT value ->> 'itemId', value ->> 'calendarEventId', value ->> 'fingerprint',
       value ->> 'endTime', value ->> 'ownerId'
     FROM json_each(?)`,
    [JSON.stringify(links)],
  );
}

export function deleteEventLinks(transaction: Transaction, itemIds: string[]): Promise<void> {
  return transaction.run(
    "DELETE FROM calendar_events WHERE item_id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(itemIds)],
  );
}

/** For a change of calendar: every link's event is then searched for, or created. */
export function clearEventIds(transaction: Transaction): Promise<void> {
  return transaction.run("UPDATE calendar_events SET event_id = NULL, fingerprint = NULL");
}

/** Returns those of `itemIds` that are deleted or cancelled activities. */
export async function selectRetractedIds(
  reader: SqlReader,
  itemIds: string[],
): Promise<Set<string>> {
  const rows = await reader.query<{ id: string }>(
    `SELECT record.id FROM json_each(?) AS requested
     CROSS JOIN records AS record ON record.id = requested.value
     WHERE record.is_deleted OR record.status = 'cancelled'`,
    [JSON.stringify(itemIds)],
  );
  return new Set(rows.map((row) => row.id));
}

/** Returns those of `ids` that name a record, deleted or not, a slot or an assessment. */
export async function selectKnownIds(reader: SqlReader, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const rows = await reader.query<{ id: string }>(
    `SELECT value AS id FROM json_each(?)
     WHERE value IN (SELECT id FROM records) OR value IN (
       SELECT child.value ->> 'id'
       FROM live_records, json_each(data, CASE live_records.type
         WHEN 'student' THEN '$.classSlots' WHEN 'group' THEN '$.slots' ELSE '$.assessments'
       END) AS child
       WHERE live_records.type IN ('student', 'group', 'subjectRecord')
     )`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map((row) => row.id));
}
