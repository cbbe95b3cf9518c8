import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { AppText } from "../../components/text/AppText";
import type { StepPosition } from "./stepProps";

interface StepScreenProps extends StepPosition {
  title: string;
  message: string;
  continueLabel?: string;
  /** True when the content is a list that scrolls itself, `heading` included. */
  hasList?: boolean;
  children: (heading: ReactElement) => ReactNode;
}

export function StepScreen({
  stepNumber,
  stepCount,
  onContinue,
  title,
  message,
  continueLabel,
  hasList = false,
  children,
}: StepScreenProps) {
  const { t } = useTranslation();
  const content = children(
    <View className="px-1 pb-1">
      <AppText variant="caption">
        {t("onboarding.step", { step: stepNumber, total: stepCount })}
      </AppText>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted" className="mt-1">
        {message}
      </AppText>
    </View>,
  );
  return (
    <DetailScreen
      isNarrow
      title={t("more.courseChange")}
      isScrollable={!hasList}
      footer={<Button label={continueLabel ?? t("common.continue")} onPress={onContinue} />}
    >
      {hasList ? (
        <View className="w-full max-w-form flex-1 self-center pt-1">{content}</View>
      ) : (
        content
      )}
    </DetailScreen>
  );
}
