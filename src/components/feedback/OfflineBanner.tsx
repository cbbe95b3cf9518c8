import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import { Icon } from "../icons/Icon";
import { AppText } from "../text/AppText";

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      className="mx-4 mt-1 flex-row items-center justify-center gap-1.5 rounded-control bg-warning-muted px-3 py-1.5"
    >
      <Icon name="cloud-off" size={18} color="warning" />
      <AppText
        variant="caption"
        weight="semibold"
        color="warning"
        maxFontSizeMultiplier={1.5}
        className="shrink"
      >
        {t("common.offline")}
      </AppText>
    </View>
  );
}
