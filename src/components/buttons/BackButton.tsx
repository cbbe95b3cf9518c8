import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./IconButton";

export function BackButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="-ml-3">
      <IconButton
        icon="arrow-back-ios-new"
        iconSize={20}
        label={t("common.back")}
        onPress={onPress}
      />
    </View>
  );
}
