import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/text/AppText";
import { joinDetails } from "../../../translations/joinDetails";

const STEP_COUNT = 2;

interface StepHeadingProps {
  stepNumber: number;
  title: string;
  detail?: string;
}

export function StepHeading({ stepNumber, title, detail }: StepHeadingProps) {
  const { t } = useTranslation();
  return (
    <View className="px-1">
      <AppText variant="caption">
        {joinDetails(t("csv.step", { stepNumber, stepCount: STEP_COUNT }), detail)}
      </AppText>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
    </View>
  );
}
