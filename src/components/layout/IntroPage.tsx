import type { ReactNode } from "react";
import { View } from "react-native";

import { AddressText } from "../text/AddressText";
import { AppText } from "../text/AppText";
import { HeaderBar } from "./HeaderBar";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

interface IntroPageProps {
  leading: ReactNode;
  illustration: ReactNode;
  title: string;
  titleVariant: "title" | "figure";
  message: string;
  children: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

/** One step of a guided flow, in a narrow column under a centred illustration and title. */
export function IntroPage({
  leading,
  illustration,
  title,
  titleVariant,
  message,
  children,
  footer,
}: IntroPageProps) {
  return (
    <Screen>
      <View className="w-full max-w-form self-center">
        <HeaderBar leading={leading} />
      </View>
      <ScrollContent isNarrow>
        <View className="items-center gap-2 px-2 pb-3">
          {illustration}
          <AppText role="heading" variant={titleVariant} className="mt-3 text-center">
            {title}
          </AppText>
          <AddressText color="textMuted" className="text-center">
            {message}
          </AddressText>
        </View>
        {children}
      </ScrollContent>
      {footer && <View className="w-full max-w-form gap-1 self-center px-4 pb-4">{footer}</View>}
    </Screen>
  );
}
