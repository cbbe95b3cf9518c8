import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWindowLayout } from "../../hooks/useWindowLayout";

interface ScreenProps {
  children: ReactNode;
  /** Except on a wide window, the tab bar already covers the bottom inset. */
  isInTabs?: boolean;
}

/** The background and safe area under every screen scaffold. */
export function Screen({ children, isInTabs = false }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: isInTabs && !isWide ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="w-full max-w-page flex-1 self-center">{children}</View>
    </View>
  );
}
