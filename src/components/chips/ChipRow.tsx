import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useWindowLayout } from "../../hooks/useWindowLayout";

interface ChipRowProps {
  children: ReactNode;
  role?: "tablist" | "radiogroup";
  "aria-label"?: string;
}

/** Scrolls sideways and extends through the screen's 16-point padding to the edge. */
export function ChipRow({ children, ...groupProps }: ChipRowProps) {
  const { isWide } = useWindowLayout();

  // A mouse wheel does not scroll sideways, and sub-tabs are few enough to wrap.
  if (isWide && groupProps.role === "tablist") {
    return (
      <View className="-my-1 flex-row flex-wrap gap-x-2" {...groupProps}>
        {children}
      </View>
    );
  }
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={isWide}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-4" {...groupProps}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
