import { useFonts } from "expo-font";
import { View } from "react-native";

import { EmptyState } from "../../components/states/EmptyState";
import type { Language } from "../../models/deviceSettings";
import { ThemeProvider } from "../../provider/ThemeProvider";
import { FONT_SOURCES } from "../../theme/fonts";
import { i18n } from "../../translations/i18n";

export function OtherTabScreen({ language }: { language: Language }) {
  useFonts(FONT_SOURCES);
  const t = i18n.getFixedT(language);
  return (
    <ThemeProvider theme="system">
      <View role="main" className="flex-1 bg-background">
        <EmptyState
          icon="tab"
          title={t("desktop.otherTabTitle")}
          message={t("desktop.otherTabMessage")}
        />
      </View>
    </ThemeProvider>
  );
}
