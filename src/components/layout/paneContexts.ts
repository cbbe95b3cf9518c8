import { createContext } from "react";

interface ListPaneState {
  /** The id of the record in the detail pane. */
  selectedId: string | undefined;
  /** Closes the list together with its detail. */
  closeList: () => void;
}

/** Null outside the list pane of a wide window. */
export const ListPaneContext = createContext<ListPaneState | null>(null);

/** The values of `useRetainedState`, by key. */
export const RetainedStateContext = createContext<Map<string, unknown> | null>(null);

/** True for a screen that is shown beside its list. */
export const IsDetailPaneContext = createContext(false);
