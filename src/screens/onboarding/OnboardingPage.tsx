import { clsx } from "clsx";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BackButton } from "../../components/buttons/BackButton";
import { IntroPage } from "../../components/layout/IntroPage";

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
  actions,
  ...content
}: OnboardingPageProps) {
  const { t } = useTranslation();
  return (
    <IntroPage
      {...content}
      leading={pageIndex > 0 && <BackButton onPress={onBack} />}
      titleVariant="title"
      footer={
        <>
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
        </>
      }
    />
  );
}
