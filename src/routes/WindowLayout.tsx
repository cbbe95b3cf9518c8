import { type NavigationState, StackActions } from "@react-navigation/native";
import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";

import {
  IsDetailPaneContext,
  ListPaneContext,
  RetainedStateContext,
} from "../components/layout/paneContexts";
import { ErrorFallback } from "../components/states/ErrorFallback";
import { useWindowLayout } from "../hooks/useWindowLayout";
import { findOpenList } from "./listPanes";
import { navigationRef } from "./navigationRef";
import { Sidebar } from "./Sidebar";
import { getSelectedTab } from "./tabs";

interface WindowLayoutProps {
  state: NavigationState;
  /** The root stack. */
  children: ReactNode;
}

/**
 * Puts the sidebar and the open list beside the root stack, which then serves as the detail pane.
 * Navigation state and addresses are the same at every size, and a resize remounts no pushed screen.
 */
export function WindowLayout({ state, children }: WindowLayoutProps) {
  const { isWide, isSplit } = useWindowLayout();
  const [retainedValues] = useState(() => new Map<string, unknown>());
  const tabsRoute = state.routes.find((route) => route.name === "Tabs");
  const isFullScreen = state.routes.at(-1)?.name === "ScoreViewer";
  const list = isWide ? findOpenList(state) : null;
  const isListOnTop = list?.depth === 0;
  const isSideBySide = isSplit && (isListOnTop || list?.selectedId !== undefined);

  return (
    <RetainedStateContext value={retainedValues}>
      <View className="flex-1 flex-row">
        {isWide && tabsRoute && !isFullScreen && (
          <Sidebar
            selectedName={getSelectedTab(tabsRoute)}
            onSelect={(screen) => navigationRef.dispatch(StackActions.popTo("Tabs", { screen }))}
          />
        )}
        <View className="flex-1 flex-row">
          {list && (
            // A covered list stays mounted, to keep its search text and scroll position.
            <View
              key={list.pane.listName}
              aria-hidden={!isSideBySide && !isListOnTop}
              className={clsx(
                isSideBySide && "w-[390px] border-r border-border",
                !isSideBySide && "absolute inset-0",
                // Not `display: none`, under which FlashList mounts every row.
                !isSideBySide &&
                  (isListOnTop ? "z-10" : "opacity-0 web:[content-visibility:hidden]"),
              )}
            >
              <ListPaneContext
                value={{
                  selectedId: list.selectedId,
                  closeList: () => navigationRef.dispatch(StackActions.pop(list.depth + 1)),
                }}
              >
                <ErrorBoundary FallbackComponent={ErrorFallback}>
                  <list.pane.component />
                </ErrorBoundary>
              </ListPaneContext>
            </View>
          )}
          <View className="flex-1">
            <IsDetailPaneContext value={isSideBySide}>{children}</IsDetailPaneContext>
          </View>
        </View>
      </View>
    </RetainedStateContext>
  );
}
