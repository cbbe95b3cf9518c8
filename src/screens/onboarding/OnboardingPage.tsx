import { clsx } from "clsx";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BackButton } from "../../components/buttons/BackButton";
import { HeaderBar } from "../../components/layout/HeaderBar";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { AppText } from "../../components/text/AppText";

export interface PagePosition {
  pageIndex: number;
  pageCount: number;
  onBack: () => void;
}

interface OnboardingPageProps extends PagePosition {
  illustration: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
  actions: ReactNode;
}

export function OnboardingPage({
  pageIndex,
  pageCount,
  onBack,
  illustration,
  title,
  message,
  children,
  actions,
}: OnboardingPageProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <HeaderBar leading={pageIndex > 0 && <BackButton onPress={onBack} />} />
      <ScrollContent isNarrow>
        <View className="items-center gap-2 px-4 pb-3">
          {illustration}
          <AppText role="heading" variant="title" className="mt-3 text-center">
            {title}
          </AppText>
          <AppText color="textMuted" className="text-center">
            {message}
          </AppText>
        </View>
        {children}
      </ScrollContent>
      <View className="w-full max-w-form gap-1 self-center px-4 pb-4">
        <View
          accessible
          role="img"
          aria-label={t("onboarding.step", { step: pageIndex + 1, total: pageCount })}
          className="flex-row justify-center gap-1.5 py-3"
        >
          {range(pageCount).map((index) => (
            <View
              key={index}
              className={clsx(
                "h-2 rounded-full",
                index === pageIndex ? "w-5 bg-action" : "w-2 bg-text-muted opacity-40",
              )}
            />
          ))}
        </View>
        {actions}
      </View>
    </Screen>
  );
}
