import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { useWindowLayout } from "../../hooks/useWindowLayout";

/** Stacks its children, or sets them side by side on a split window. */
export function Columns({ children }: { children: ReactNode }) {
  const { isSplit } = useWindowLayout();

  if (!isSplit) return children;
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-3">
      {Children.map(children, (child) => (
        <View className="grow basis-[280px]">{child}</View>
      ))}
    </View>
  );
}
