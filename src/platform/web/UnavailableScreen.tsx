import { useFonts } from "expo-font";
import { View } from "react-native";

import { EmptyState } from "../../components/states/EmptyState";
import type { Language } from "../../models/deviceSettings";
import { ThemeProvider } from "../../provider/ThemeProvider";
import { FONT_SOURCES } from "../../theme/fonts";
import { i18n } from "../../translations/i18n";

interface UnavailableScreenProps {
  reason: "otherTab" | "insecureOrigin";
  language: Language;
}

export function UnavailableScreen({ reason, language }: UnavailableScreenProps) {
  useFonts(FONT_SOURCES);
  const t = i18n.getFixedT(language);
  return (
    <ThemeProvider theme="system">
      <View role="main" className="flex-1 bg-background">
        <EmptyState
          icon={reason === "otherTab" ? "tab" : "lock-open"}
          title={t(`desktop.${reason}Title`)}
          message={t(`desktop.${reason}Message`)}
        />
      </View>
    </ThemeProvider>
  );
}
