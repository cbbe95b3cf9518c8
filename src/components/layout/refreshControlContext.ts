import { createContext, type ReactElement } from "react";
import type { RefreshControlProps } from "react-native";

/** The `refreshControl` for a screen's main scroll view; undefined outside `PullToSync`. */
export const RefreshControlContext = createContext<ReactElement<RefreshControlProps> | undefined>(
  undefined,
);
