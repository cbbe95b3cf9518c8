import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useThemeColors } from "../../hooks/useThemeColors";

// Most queries return sooner, and a spinner would only flash.
const SPINNER_DELAY_MS = 400;

export function LoadingState() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [hasSpinner, setHasSpinner] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasSpinner(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      className="min-h-[84px] grow items-center justify-center"
    >
      {hasSpinner && <ActivityIndicator aria-hidden color={colors.textMuted} />}
    </View>
  );
}
