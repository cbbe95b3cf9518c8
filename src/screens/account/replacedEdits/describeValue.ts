import { isPlainObject } from "es-toolkit";

import { toDateString } from "../../../models/dates";
import { dateSchema, dateTimeSchema } from "../../../models/fields";
import type { RecordData } from "../../../models/recordChange";
import { getRecordName } from "../../../models/sync/recordName";
import type { Formatter } from "../../../translations/formatter";
import { i18n } from "../../../translations/i18n";

export interface DescriptionContext {
  formatter: Formatter;
  referencedData: Record<string, RecordData>;
}

/** Fields that hold one of a few codes, whose names are under `sync.values`. */
const ENUM_FIELDS = ["type", "status", "attendance", "evalMethod", "role", "nameOrder"];
/** Bookkeeping that means nothing to the teacher. */
export const HIDDEN_FIELDS = [
  "id",
  "courseId",
  "personId",
  "slotId",
  "isoWeek",
  "createdAt",
  "activityId",
  "termId",
  "kind",
  "receivedAt",
  "shareCodeId",
  "validFrom",
];

/** A newer app version can sync fields that have no translation here. */
export function describeField(field: string): string {
  return i18n.t(`sync.fields.${field}`, { defaultValue: field });
}

/** The value of any field as text; empty for a blank. */
export function describeValue(field: string, value: unknown, context: DescriptionContext): string {
  const { formatter } = context;
  if (typeof value === "string") return describeText(field, value, context);
  if (typeof value === "boolean") return value ? i18n.t("sync.yes") : i18n.t("sync.no");
  if (typeof value === "number") {
    if (field === "revokedAt") return formatter.formatDate(toDateString(new Date(value)), "medium");
    if (field === "weekday") return formatter.formatWeekday(value);
    return field === "durationMin"
      ? formatter.formatMinutes(value)
      : formatter.formatNumber(value, 2);
  }
  if (Array.isArray(value)) {
    return value.map((element) => describeValue(field, element, context)).join("\n");
  }
  if (!isPlainObject(value)) return "";
  return Object.entries(value)
    .filter(([key]) => !HIDDEN_FIELDS.includes(key))
    .map(([key, part]) => describeValue(key, part, context))
    .filter((text) => text !== "")
    .join(" · ");
}

function describeText(field: string, text: string, context: DescriptionContext): string {
  const { formatter, referencedData } = context;
  if (field === "pdfRef") return i18n.t("sync.attachedScore");
  if (/Ids?$/.test(field)) {
    return getRecordName(referencedData[text] ?? {}) || i18n.t("sync.replaced.deleted");
  }
  if (ENUM_FIELDS.includes(field)) return i18n.t(`sync.values.${text}`, { defaultValue: text });
  if (dateSchema.safeParse(text).success) return formatter.formatDate(text, "medium");
  return dateTimeSchema.safeParse(text).success ? formatter.formatDateTime(text) : text;
}
