import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../text/AppText";

interface DetailHeadingProps {
  title: string;
  subtitle?: string;
  /** Usually a header-size Avatar. */
  leading?: ReactNode;
  badges?: ReactNode;
}

/** Keeps a number on the line of its word in details such as "Grade 3 · 15 years". */
function bindNumbers(details: string): string {
  return details.replace(/ (\d+)(?= ·|$)/g, "\u00a0$1").replace(/(^|· )(\d+) /g, "$1$2\u00a0");
}

export function DetailHeading({ title, subtitle, leading, badges }: DetailHeadingProps) {
  return (
    <View className="flex-row items-center gap-3 px-1 pb-0.5">
      {leading}
      <View className="flex-1">
        {badges && <View className="mb-1.5 flex-row flex-wrap gap-1.5">{badges}</View>}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle ? <AppText variant="subtitle">{bindNumbers(subtitle)}</AppText> : null}
      </View>
    </View>
  );
}
