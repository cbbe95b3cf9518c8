import { sumBy } from "es-toolkit";

import type { Activity, ActivityType } from "./activity";
import type { Assignment } from "./assignment";
import type { Contact } from "./contact";
import type { Course, Period } from "./course";
import type { Group } from "./group";
import type { Participation } from "./participation";
import type { PieceSummary } from "./pieceSummary";
import type { ResultSummary } from "./results";
import type { Student } from "./student";
import type { SubjectRecord } from "./subjectRecord";
import type { Target } from "./target";
import type { TermGrade } from "./termGrade";

export const REPORT_SECTIONS = [
  "termGrades",
  "attendance",
  "grades",
  "repertoire",
  "recitals",
  "subjects",
  "tutoring",
  "practice",
] as const;
export type ReportSectionName = (typeof REPORT_SECTIONS)[number];

/** The activities of the "recitals" section, the only ones whose pieces a report lists. */
export const PERFORMANCE_TYPES: ActivityType[] = ["recital", "concert"];

export interface ReportRequest {
  /** A student's or a group's id. */
  targetId: string;
  /** Null covers the whole course. */
  termId: string | null;
}

/** One student's totals in one group, or in individual activities if `groupId` is null. */
export interface ResultTotals {
  studentId: string;
  groupId: string | null;
  presentCount: number;
  lateCount: number;
  /** Includes `excusedCount`. */
  absentCount: number;
  excusedCount: number;
  gradeCount: number;
  gradeSum: number;
}

export interface PracticeTotals {
  studentId: string;
  kind: "study" | "rehearsal";
  pieceTitle: string;
  sessionCount: number;
  minuteCount: number;
}

/** A completed activity. `participation` is null in a group's report. */
export interface ReportEntry {
  activity: Activity;
  participation: Participation | null;
}

/** A student's report holds no record of another student. */
export interface ReportData {
  course: Course;
  term: Period | null;
  target: Target;
  /** The student, or the group's members and everyone with a result or a term grade in it. */
  students: Student[];
  groups: Group[];
  totals: ResultTotals[];
  /** In chronological order. */
  entries: ReportEntry[];
  termGrades: TermGrade[];
  assignments: Assignment[];
  pieces: PieceSummary[];
  subjectRecords: SubjectRecord[];
  teachers: Contact[];
  practice: PracticeTotals[];
}

export type CombinedTotals = ResultSummary &
  Omit<ResultTotals, "studentId" | "groupId" | "gradeSum">;

/** The average weighs each grade equally, not each student or group. */
export function combineTotals(totals: ResultTotals[]): CombinedTotals {
  const sumField = (field: Exclude<keyof ResultTotals, "studentId" | "groupId">) =>
    sumBy(totals, (row) => row[field]);
  const presentCount = sumField("presentCount");
  const lateCount = sumField("lateCount");
  const absentCount = sumField("absentCount");
  const gradeCount = sumField("gradeCount");
  return {
    presentCount,
    lateCount,
    absentCount,
    gradeCount,
    excusedCount: sumField("excusedCount"),
    attendedCount: presentCount + lateCount,
    participationCount: presentCount + lateCount + absentCount,
    averageGrade: gradeCount === 0 ? null : sumField("gradeSum") / gradeCount,
  };
}
