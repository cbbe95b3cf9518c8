import type { Activity } from "./activity";
import type { Participation } from "./participation";

/** Totals over the participations in completed activities. */
export interface ResultSummary {
  participationCount: number;
  /** Present or late. */
  attendedCount: number;
  /** Null without a grade; blanks do not count. */
  averageGrade: number | null;
}

/** Returns a fraction from 0 to 1, or null before the first completed activity. */
export function calculateAttendanceRate(
  summary: Pick<ResultSummary, "participationCount" | "attendedCount">,
): number | null {
  return summary.participationCount === 0
    ? null
    : summary.attendedCount / summary.participationCount;
}

/** The `results` view applies the same rule in SQL. */
export function getStudentGrade(
  activity: Pick<Activity, "groupGrade">,
  participation: Pick<Participation, "grade" | "attendance">,
): number | null {
  return (
    participation.grade ?? (participation.attendance === "absent" ? null : activity.groupGrade)
  );
}
