import type { RecordCounts } from "../../database/dependentRecords";
import { i18n } from "../../translations/i18n";

const LISTED_TYPES = [
  "activity",
  "participation",
  "termGrade",
  "assignment",
  "subjectRecord",
  "sharedItem",
  "group",
  "contact",
] as const;

/** The text of a delete confirmation: one line for each kind of record that also goes. */
export function describeDependents(counts: RecordCounts): string {
  const lines = LISTED_TYPES.flatMap((type) => {
    const count = counts[type];
    return count ? [`• ${i18n.t(`students.dependents.${type}`, { count })}`] : [];
  });
  if (lines.length === 0) return i18n.t("students.deletePermanent");
  return [i18n.t("students.deleteDependents"), ...lines].join("\n");
}
