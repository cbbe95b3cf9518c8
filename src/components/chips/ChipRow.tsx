import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

interface ChipRowProps {
  children: ReactNode;
  role?: "tablist" | "radiogroup";
  "aria-label"?: string;
}

/** Scrolls sideways and extends through the screen's 16-point padding to the edge. */
export function ChipRow({ children, ...groupProps }: ChipRowProps) {
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-4" {...groupProps}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
