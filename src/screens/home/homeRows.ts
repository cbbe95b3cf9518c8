import { sortBy, uniqBy } from "es-toolkit";

import type { SubjectAssessment } from "../../database/assessments";
import type { UpcomingAssessments } from "../../database/homeAgenda";
import type { InboxEntry } from "../../database/inbox/sharedItems";
import { type ActivityEntry, getCompletionWindow } from "../../models/activityEntry";
import { getDatePart, isDateInRange } from "../../models/dates";
import type { AgendaItem } from "../../models/occurrences";

export type HomeRowData = { key: string } & (
  | { kind: "activity"; entry: ActivityEntry; layout: "time" | "date" }
  | { kind: "subjectAssessment"; assessment: SubjectAssessment }
  | { kind: "inboxEntry"; entry: InboxEntry }
  | { kind: "openInbox" }
  | { kind: "showAll"; totalCount: number; onPress: () => void }
);

export function buildActivityRow(entry: ActivityEntry, layout: "time" | "date"): HomeRowData {
  return { kind: "activity", key: entry.activity.id, entry, layout };
}

/** Lists the most recent first. */
export function listUncompletedRows(
  uncompletedItems: AgendaItem[],
  retainedItems: AgendaItem[],
  today: string,
): HomeRowData[] {
  const completionWindow = getCompletionWindow(today);
  const items = uniqBy([...uncompletedItems, ...retainedItems], (item) => item.activity.id).filter(
    (item) => isDateInRange(getDatePart(item.activity.start), completionWindow),
  );
  return sortBy(items, [(item) => item.activity.start, (item) => item.activity.id])
    .reverse()
    .map((item) => buildActivityRow(item, "date"));
}

export function listAssessmentRows({
  exams,
  subjectAssessments,
}: UpcomingAssessments): HomeRowData[] {
  const datedRows = [
    ...exams.map((exam) => ({ date: exam.activity.start, row: buildActivityRow(exam, "date") })),
    ...subjectAssessments.map((assessment) => ({
      date: assessment.date,
      row: { kind: "subjectAssessment" as const, key: assessment.id, assessment },
    })),
  ];
  return sortBy(datedRows, ["date"]).map(({ row }) => row);
}
