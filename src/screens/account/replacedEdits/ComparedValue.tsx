import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/text/AppText";
import type { ValueComparison } from "./describeReplacedEdit";

export function ComparedValue({ label, replacedText, currentText }: ValueComparison) {
  const { t } = useTranslation();
  if (currentText === null) {
    return (
      <View>
        <AppText variant="caption">{label}</AppText>
        <AppText selectable>{replacedText}</AppText>
      </View>
    );
  }
  return (
    <View className="gap-1.5">
      <AppText variant="label" weight="semibold">
        {label}
      </AppText>
      <View className="rounded-control bg-warning-muted px-3 py-2">
        <AppText variant="caption" color="warning">
          {t("sync.replaced.replacedValue")}
        </AppText>
        <AppText selectable>{replacedText || t("common.notSet")}</AppText>
      </View>
      <View className="rounded-control bg-background px-3 py-2">
        <AppText variant="caption">{t("sync.replaced.currentValue")}</AppText>
        <AppText selectable>{currentText || t("common.notSet")}</AppText>
      </View>
    </View>
  );
}
