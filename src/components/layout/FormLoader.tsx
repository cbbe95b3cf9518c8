import { type ReactNode, useState } from "react";

import { PendingScreen } from "./PendingScreen";

interface FormLoaderProps<Data> {
  /** Skip the query for a new record. */
  query: { data?: Data | null; isUninitialized: boolean; isError: boolean; refetch: () => unknown };
  /** Receives null for a new record. */
  children: (original: Data | null) => ReactNode;
}

/** Loads the record that a form edits, and keeps that version while the form is open. */
export function FormLoader<Data>({ query, children }: FormLoaderProps<Data>) {
  const [original, setOriginal] = useState(query.data ?? null);
  if (original === null && query.data) setOriginal(query.data);
  if (original !== null || query.isUninitialized) return children(original);
  return <PendingScreen query={query} />;
}
