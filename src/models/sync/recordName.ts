import type { RecordData } from "../recordChange";

/** What the teacher calls a record or list item of any type; empty if it has no name of its own. */
export function getRecordName(data: RecordData): string {
  const { firstName, lastName, name, title, label, subject } = data;
  const parts = firstName ? [firstName, lastName] : [name ?? title ?? label ?? subject];
  return parts.filter((part) => typeof part === "string" && part !== "").join(" ");
}
