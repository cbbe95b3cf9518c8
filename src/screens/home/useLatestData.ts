import { useState } from "react";

/**
 * Keeps a query's last data while it is skipped or loads again. Home skips its queries while
 * another screen covers it, so that writes there do not pay for recomputing the agenda.
 */
export function useLatestData<Query extends { data?: unknown }>(query: Query): Query["data"] {
  const data: Query["data"] = query.data;
  const [latestData, setLatestData] = useState(data);
  if (data !== undefined && data !== latestData) setLatestData(data);
  return data === undefined ? latestData : data;
}
