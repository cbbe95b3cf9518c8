import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useWindowLayout } from "../../hooks/useWindowLayout";
import { OfflineBanner } from "../feedback/OfflineBanner";
import { AppText } from "../text/AppText";
import { PullToSync } from "./PullToSync";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

interface TabScreenProps {
  title: string;
  eyebrow?: string;
  /** Usually an AddButton. */
  action?: ReactNode;
  /** Search, sort and filter controls that stay above the scrolling content. */
  toolbar?: ReactNode;
  /** False when the content scrolls and pads itself, as SectionedCardList does. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  eyebrow,
  action,
  toolbar,
  isScrollable = true,
  children,
}: TabScreenProps) {
  const { isWide } = useWindowLayout();

  return (
    <Screen isInTabs>
      <OfflineBanner />
      <View className={clsx("flex-row items-center gap-2 px-5 pb-2", isWide ? "pt-5" : "pt-2")}>
        <View className="flex-1">
          {eyebrow ? (
            <AppText variant="caption" maxFontSizeMultiplier={1.4}>
              {eyebrow}
            </AppText>
          ) : null}
          <AppText
            role="heading"
            variant="screenTitle"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        </View>
        {action}
      </View>
      {toolbar && <View className="gap-2.5 px-4 pb-2 pt-0.5">{toolbar}</View>}
      <PullToSync>
        {isScrollable ? (
          <ScrollContent>{children}</ScrollContent>
        ) : (
          <View className="flex-1">{children}</View>
        )}
      </PullToSync>
    </Screen>
  );
}
