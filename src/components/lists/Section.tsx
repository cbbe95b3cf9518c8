import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../text/AppText";
import { SectionHeader, type SectionHeaderProps } from "./SectionHeader";

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
  /** An explanation under the content. */
  footnote?: string;
}

export function Section({ children, footnote, ...headerProps }: SectionProps) {
  return (
    <View className="-mt-0.5">
      <SectionHeader {...headerProps} />
      <View className="-mt-0.5 gap-2.5">
        {children}
        {footnote ? (
          <AppText variant="caption" className="px-1">
            {footnote}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
