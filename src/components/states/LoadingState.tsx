import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useThemeColors } from "../../hooks/useThemeColors";

export function LoadingState() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={t("common.loading")} color={colors.textMuted} />
    </View>
  );
}
