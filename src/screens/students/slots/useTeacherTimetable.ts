import { useMemo } from "react";

import { useToday } from "../../../hooks/useNow";
import { buildTimetable, type TimetableEntry } from "../../../models/timetable";
import { useRoster } from "../useRoster";

/** The teacher's weekly classes, without those of the student or group being edited. */
export function useTeacherTimetable(editedOwnerId: string | undefined): TimetableEntry[] {
  const today = useToday();
  const { students, groups } = useRoster().roster;
  return useMemo(() => {
    const enrolledStudents = students.filter((student) => student.withdrawnAt === null);
    return buildTimetable({ students: enrolledStudents, groups }, today).filter(
      (entry) => entry.ownerId !== editedOwnerId,
    );
  }, [students, groups, today, editedOwnerId]);
}
