import type { ComponentProps } from "react";

import { QueryContent } from "../states/QueryContent";
import { DetailScreen } from "./DetailScreen";

type PendingScreenProps = Pick<ComponentProps<typeof QueryContent>, "query">;

/** Stands in for a screen while its record loads, and when loading fails or finds nothing. */
export function PendingScreen({ query }: PendingScreenProps) {
  const isLoading = query.data === undefined && !query.isError;
  return (
    <DetailScreen isScrollable={!isLoading}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </DetailScreen>
  );
}
