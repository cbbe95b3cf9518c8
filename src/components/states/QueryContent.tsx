import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

interface QueryContentProps<Data> {
  query: { data?: Data; isError: boolean; refetch: () => unknown };
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Renders an RTK Query result. `null` data means that the record does not exist. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.data === undefined) return <LoadingState />;
  if (query.data === null)
    return (
      <EmptyState
        icon="search-off"
        title={t("common.notFound")}
        message={t("common.notFoundHint")}
      />
    );
  return children(query.data);
}
