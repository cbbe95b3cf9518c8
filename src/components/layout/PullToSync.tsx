import { useState, type ReactNode } from "react";
import { RefreshControl } from "react-native";

import { useIsSignedIn, useSyncServices } from "../../hooks/useSync";
import { useThemeColors } from "../../hooks/useThemeColors";
import { RefreshControlContext } from "./refreshControlContext";

/** Pulling down on the scrolling content inside runs a sync, while the teacher is signed in. */
export function PullToSync({ children }: { children: ReactNode }) {
  const colors = useThemeColors();
  const { engine } = useSyncServices();
  const isSignedIn = useIsSignedIn();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await engine.sync();
    setIsRefreshing(false);
  }

  const refreshControl = isSignedIn ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.action]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
  return <RefreshControlContext value={refreshControl}>{children}</RefreshControlContext>;
}
