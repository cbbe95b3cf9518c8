import type { CalendarItem } from "../../models/calendarItem";
import { getDatePart } from "../../models/dates";

/** What a tap on a reminder opens. */
export type ReminderTarget =
  | { kind: "activity"; activityId: string; date: string }
  | { kind: "assessment"; subjectRecordId: string };

/** Includes the start, so that moving an item replaces its reminder. */
export function formatReminderId(item: CalendarItem): string {
  return item.kind === "activity"
    ? `activity/${item.id}/${item.activity.start}`
    : `assessment/${item.subjectRecordId}/${item.date}/${item.id}`;
}

export function parseReminderId(reminderId: string): ReminderTarget | null {
  const [kind, recordId, start] = reminderId.split("/");
  if (!recordId || !start) return null;
  if (kind === "activity") return { kind, activityId: recordId, date: getDatePart(start) };
  return kind === "assessment" ? { kind, subjectRecordId: recordId } : null;
}
