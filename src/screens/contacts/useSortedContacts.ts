import { useMemo } from "react";

import { useLanguage } from "../../hooks/useLanguage";
import { getTextComparator } from "../../models/collation";
import { useGetContactsQuery } from "../../store/contactsApi";

/** `contacts` is in name order, and empty until `data` has loaded. */
export function useSortedContacts() {
  const compareText = getTextComparator(useLanguage());
  const { data, isLoading, isError, refetch } = useGetContactsQuery();
  const contacts = useMemo(
    () => [...(data ?? [])].sort((left, right) => compareText(left.name, right.name)),
    [data, compareText],
  );
  return { data, isLoading, isError, refetch, contacts };
}
