import { useMemo } from "react";

import type { Option } from "../../components/inputs/option";
import { useCourse } from "../../hooks/useCourse";
import { useLanguage } from "../../hooks/useLanguage";
import { getTextComparator } from "../../models/collation";
import { useGetGroupsQuery } from "../../store/rosterApi";

/** The course's groups in name order, with their ids as values. */
export function useGroupOptions(): Option<string>[] {
  const compareText = getTextComparator(useLanguage());
  const { data: groups } = useGetGroupsQuery(useCourse().id);

  return useMemo(
    () =>
      (groups ?? [])
        .map(({ id, name, subject }) => ({ value: id, label: name, description: subject }))
        .sort((left, right) => compareText(left.label, right.label)),
    [groups, compareText],
  );
}
