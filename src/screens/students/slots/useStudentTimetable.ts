import { useCourseDate } from "../../../hooks/useCourseDate";
import type { Student } from "../../../models/student";
import { buildTimetable, type TimetableEntry } from "../../../models/timetable";
import { useGetSubjectRecordsQuery } from "../../../store/subjectsApi";
import { useStudentGroups } from "../useStudentGroups";

/** A student's week: own classes, groups and other subjects. */
export function useStudentTimetable(student: Student): TimetableEntry[] {
  const groups = useStudentGroups(student);
  const { data: subjectRecords } = useGetSubjectRecordsQuery(student.id);
  return buildTimetable({ students: [student], groups, subjectRecords }, useCourseDate());
}
