import type { SqlReader } from "../interfaces/SqlConnection";
import { type ActivityEntry, getCompletionWindow } from "../models/activityEntry";
import { addDaysToDate, joinDateTime } from "../models/dates";
import type { AgendaItem } from "../models/occurrences";
import { selectActivityEntries } from "./activityEntries";
import { attachTargets, selectAgenda } from "./agenda";
import { selectSubjectAssessments, type SubjectAssessment } from "./assessments";
import { selectRecordsWhere } from "./selectRecords";

const ASSESSMENT_WINDOW_DAYS = 7;
// Most searches end in the first window, which spares computing a year of occurrences.
const NEXT_ACTIVITY_WINDOW_DAYS = [7, 35, 366];

export interface HomeQuery {
  courseId: string;
  today: string;
}

export interface UpcomingAssessments {
  /** From tomorrow: today's exams are in the day's schedule. */
  exams: AgendaItem[];
  subjectAssessments: SubjectAssessment[];
}

export function selectTodayEntries(
  reader: SqlReader,
  { courseId, today }: HomeQuery,
): Promise<ActivityEntry[]> {
  return selectActivityEntries(reader, { courseId, startDate: today, endDate: today });
}

/** Returns the recent activities that were neither completed nor cancelled, by start. */
export async function selectUncompletedItems(
  reader: SqlReader,
  { courseId, today }: HomeQuery,
): Promise<AgendaItem[]> {
  return selectAgenda(reader, { courseId, status: "planned", ...getCompletionWindow(today) });
}

export async function selectUpcomingAssessments(
  reader: SqlReader,
  { courseId, today }: HomeQuery,
): Promise<UpcomingAssessments> {
  const endDate = addDaysToDate(today, ASSESSMENT_WINDOW_DAYS);
  const exams = await selectRecordsWhere(
    reader,
    "activity",
    `course_id = ? AND start > ? AND start <= ?
     AND status = 'planned' AND data ->> 'type' = 'exam' ORDER BY start`,
    [courseId, joinDateTime(today, "23:59"), joinDateTime(endDate, "23:59")],
  );
  return {
    exams: await attachTargets(reader, exams),
    subjectAssessments: await selectSubjectAssessments(reader, {
      courseId,
      startDate: today,
      endDate,
    }),
  };
}

/** Returns the first planned activity after `today`. */
export async function selectNextItem(
  reader: SqlReader,
  { courseId, today }: HomeQuery,
): Promise<AgendaItem | null> {
  for (const dayCount of NEXT_ACTIVITY_WINDOW_DAYS) {
    const [item] = await selectAgenda(reader, {
      courseId,
      status: "planned",
      startDate: addDaysToDate(today, 1),
      endDate: addDaysToDate(today, dayCount),
    });
    if (item) return item;
  }
  return null;
}
