import { useMemo } from "react";

import { useCourse } from "../../hooks/useCourse";
import type { Group } from "../../models/group";
import type { Student } from "../../models/student";
import { useGetGroupsQuery, useGetStudentsQuery } from "../../store/rosterApi";

export interface Roster {
  students: Student[];
  groups: Group[];
}

const EMPTY_ROSTER: Roster = { students: [], groups: [] };

/** The students and groups of the course on screen. `roster` is empty until `data` has loaded. */
export function useRoster() {
  const course = useCourse();
  const studentsQuery = useGetStudentsQuery(course.id);
  const groupsQuery = useGetGroupsQuery(course.id);
  const students = studentsQuery.currentData;
  const groups = groupsQuery.currentData;
  const data = useMemo(() => students && groups && { students, groups }, [students, groups]);
  return {
    data,
    roster: data ?? EMPTY_ROSTER,
    isError: studentsQuery.isError || groupsQuery.isError,
    refetch: () => Promise.all([studentsQuery.refetch(), groupsQuery.refetch()]),
  };
}
