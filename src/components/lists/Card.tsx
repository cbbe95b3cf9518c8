import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CARD_SHADOW } from "../../theme/colors";

/** A padded surface for free content. For rows use CardList. */
export function Card({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <View className={clsx("rounded-card bg-surface p-3.5", className)} style={CARD_SHADOW}>
      {children}
    </View>
  );
}
