import { View } from "react-native";

import { TextButton } from "../buttons/TextButton";
import { AppText } from "../text/AppText";

export interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps) {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-1">
      <AppText
        role="heading"
        variant="sectionTitle"
        maxFontSizeMultiplier={1.8}
        className="shrink py-2"
      >
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" className="py-1.5">
          {caption}
        </AppText>
      ) : null}
      {action && <TextButton size="small" {...action} />}
    </View>
  );
}
