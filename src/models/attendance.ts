import { isEqual } from "es-toolkit";

import type { Activity } from "./activity";
import { type Attendance, buildParticipation, type Participation } from "./participation";
import type { Student } from "./student";

export type AttendanceCounts = Record<Attendance, number>;

export interface Participant {
  student: Student;
  /** Null before completion, unless something was entered in advance. */
  participation: Participation | null;
}

export function countAttendance(participants: Participant[]): AttendanceCounts {
  const counts = { present: 0, late: 0, absent: 0 };
  for (const { participation } of participants) {
    if (participation) counts[participation.attendance] += 1;
  }
  return counts;
}

/** True while `participation` holds only the values that completion gave it. */
export function isParticipationUntouched(participation: Participation): boolean {
  const { activityId: id, courseId, studentId } = participation;
  return isEqual(participation, buildParticipation({ id, courseId }, studentId));
}

/** A partly scored rubric counts as graded. */
export function isActivityGraded(
  activity: Pick<Activity, "groupGrade" | "groupRubricScores">,
  participations: Participation[],
): boolean {
  const groupResult = { grade: activity.groupGrade, rubricScores: activity.groupRubricScores };
  return [groupResult, ...participations].some(
    ({ grade, rubricScores }) => grade !== null || Object.keys(rubricScores).length > 0,
  );
}
