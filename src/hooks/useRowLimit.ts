import { startTransition, useEffect, useState } from "react";

const ROWS_PER_RENDER = 9;

/**
 * For a long list inside a scrolling page. The screen opens with the rows that fit on it, and the
 * others follow in background renders that are too short to delay a tap.
 */
export function useRowLimit(rowCount: number): number {
  const [rowLimit, setRowLimit] = useState(ROWS_PER_RENDER);

  useEffect(() => {
    if (rowLimit < rowCount) startTransition(() => setRowLimit(rowLimit + ROWS_PER_RENDER));
  }, [rowLimit, rowCount]);

  return rowLimit;
}
