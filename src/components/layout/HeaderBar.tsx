import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../text/AppText";

interface HeaderBarProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderBar({ title, leading, trailing }: HeaderBarProps) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 px-4">
      <View className="min-w-[22%] flex-row items-center">{leading}</View>
      <View className="flex-1">
        {title ? (
          <AppText
            role="heading"
            variant="rowTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-[22%] flex-row items-center justify-end gap-2">{trailing}</View>
    </View>
  );
}
