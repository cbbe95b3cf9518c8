import { useMemo } from "react";

import { useCourse } from "../../hooks/useCourse";
import { isEnrolledOn, isTaughtIndividually } from "../../models/student";
import { useRoster } from "../students/useRoster";
import { useSortedStudents } from "../students/useSortedStudents";

export type ReportKind = "student" | "group" | "everyStudent";

/** The `targetId` that limits "everyStudent" to those with individual classes. */
export const INDIVIDUAL_TARGET_ID = "individual";

export interface ReportSelection {
  kind: ReportKind;
  /** For "everyStudent", the group whose members get a report; omitted, the whole course's do. */
  targetId?: string;
  /** Omitted for the whole course. */
  termId?: string;
}

/** The students or the group that get a report. Skips students who left before the period. */
export function useReportTargetIds({ kind, targetId, termId }: ReportSelection): string[] {
  const course = useCourse();
  const { groups } = useRoster().roster;
  const group = groups.find(({ id }) => id === targetId);
  const students = useSortedStudents(kind === "everyStudent" ? group?.studentIds : []);
  const { startDate } = course.terms.find(({ id }) => id === termId) ?? course;

  return useMemo(() => {
    if (kind !== "everyStudent") return targetId ? [targetId] : [];
    const memberIds = new Set(groups.flatMap((group) => group.studentIds));
    return students
      .filter((student) => isEnrolledOn(student, startDate))
      .filter(
        (student) => targetId !== INDIVIDUAL_TARGET_ID || isTaughtIndividually(student, memberIds),
      )
      .map(({ id }) => id);
  }, [kind, targetId, students, groups, startDate]);
}
