import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { AppText } from "../text/AppText";

interface HeaderBarProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderBar({ title, leading, trailing }: HeaderBarProps) {
  const isTextLarge = useIsTextLarge();
  const heading = title ? (
    <AppText
      role="heading"
      variant="rowTitle"
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      className="text-center"
    >
      {title}
    </AppText>
  ) : null;
  return (
    <View className="px-4">
      <View className="min-h-[52px] flex-row items-center gap-2">
        <View className="min-w-[22%] flex-row items-center">{leading}</View>
        <View className="flex-1">{!isTextLarge && heading}</View>
        <View className="min-w-[22%] shrink flex-row items-center justify-end gap-2">
          {trailing}
        </View>
      </View>
      {isTextLarge && heading && <View className="-mt-1 pb-2">{heading}</View>}
    </View>
  );
}
