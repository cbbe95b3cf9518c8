import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";

/** Two short lines for a `ListRow`'s `trailing`. With large text they form one line under the row. */
export function RowSummary({ children }: { children: ReactNode }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View
      className={
        isTextLarge
          ? "w-full flex-row flex-wrap items-center gap-x-3"
          : "max-w-[36%] items-end gap-px"
      }
    >
      {children}
    </View>
  );
}
