import { useMemo } from "react";

import { useLanguage } from "../../hooks/useLanguage";
import { getTextComparator } from "../../models/collation";
import type { Group } from "../../models/group";
import type { Student } from "../../models/student";
import { useGetGroupsQuery } from "../../store/rosterApi";

/** The groups that `student` is a member of, by name. */
export function useStudentGroups({ id, courseId }: Student): Group[] {
  const compareText = getTextComparator(useLanguage());
  const { data: groups } = useGetGroupsQuery(courseId);
  return useMemo(
    () =>
      (groups ?? [])
        .filter((group) => group.studentIds.includes(id))
        .sort((left, right) => compareText(left.name, right.name)),
    [groups, id, compareText],
  );
}
