import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { isEqual } from "es-toolkit";
import { startTransition, useCallback, useMemo, useState } from "react";

interface QueryEndpoint<Argument, Data> {
  useQuery(argument: NoInfer<Argument>, options: { skip: boolean }): QueryResult<NoInfer<Data>>;
  Types: { QueryArg: Argument; ResultType: Data };
}

interface QueryResult<Data> {
  currentData?: Data;
  isError: boolean;
  refetch: () => unknown;
}

/** Like `useIsFocused`, but the navigation does not wait for the render that it causes. */
function useDeferredIsFocused(): boolean {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(navigation.isFocused);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setIsFocused(true));
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );
  return isFocused;
}

/**
 * For a costly query of a screen that stays mounted. While another screen covers it, the query
 * keeps its last result and writes do not run it again. `data` can belong to an earlier
 * `argument`; `currentData` cannot.
 */
export function useFocusedQuery<Argument, Data>(
  endpoint: QueryEndpoint<Argument, Data>,
  argument: NoInfer<Argument>,
) {
  const isFocused = useDeferredIsFocused();
  const [latest, setLatest] = useState<{ argument: Argument; result: Data; data: Data }>();
  const isCurrent = isEqual(latest?.argument, argument);
  const query = endpoint.useQuery(argument, { skip: !isFocused && isCurrent });
  const { currentData: result, isError, refetch } = query;

  if (result !== undefined && (result !== latest?.result || !isCurrent)) {
    // The cache drops a skipped query, so only this comparison keeps unchanged rows from rendering.
    const sharedData = isCurrent ? copyWithStructuralSharing(latest?.data, result) : result;
    setLatest({ argument, result, data: sharedData });
  }
  const data = latest?.data;
  // React Compiler skips this hook, because it receives the hook that it calls.
  return useMemo(
    () => ({ data, currentData: isCurrent ? data : undefined, isError, refetch }),
    [data, isCurrent, isError, refetch],
  );
}
