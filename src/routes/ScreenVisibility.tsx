import { useNavigationState } from "@react-navigation/native";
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
  const isCovered = useNavigationState(({ routes, index }) =>
    routes.some(({ key }, routeIndex) => key === routeKey && routeIndex !== index),
  );
  return (
    <View className={clsx("flex-1", isCovered && "web:[content-visibility:hidden]")}>
      {children}
    </View>
  );
}
