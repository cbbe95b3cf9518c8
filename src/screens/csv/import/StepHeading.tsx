import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/text/AppText";

const STEP_COUNT = 2;

export function StepHeading({ stepNumber, title }: { stepNumber: number; title: string }) {
  const { t } = useTranslation();
  return (
    <View className="px-1">
      <AppText variant="caption">{t("csv.step", { stepNumber, stepCount: STEP_COUNT })}</AppText>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
    </View>
  );
}
