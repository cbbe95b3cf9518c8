import { useIsFocused, useNavigationState } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

interface ScreenVisibilityProps {
  routeKey: string;
  children: ReactNode;
}

/** Takes a covered screen out of a browser's painting and tab order, and keeps its layout. */
export function ScreenVisibility({ routeKey, children }: ScreenVisibilityProps) {
  // A closing screen has left `routes`, so it stays visible during its transition.
  const isInRoutes = useNavigationState(({ routes }) => routes.some(({ key }) => key === routeKey));
  // The state's `index` is stale when a tab is selected through the parent route's parameters.
  const isFocused = useIsFocused();
  const isCovered = isInRoutes && !isFocused;
  return (
    <View className={clsx("flex-1", isCovered && "web:[content-visibility:hidden]")}>
      {children}
    </View>
  );
}
