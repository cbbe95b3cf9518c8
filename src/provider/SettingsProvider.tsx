import { useEffect, type ReactNode } from "react";

import { useServices } from "../hooks/useServices";
import { useDeviceSettings } from "../store/settingsApi";
import { i18n } from "../translations/i18n";
import { resolveLanguage } from "../translations/languages";
import { ThemeProvider } from "./ThemeProvider";

/** Applies the language and theme that are stored on this device. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const { appInfo } = useServices();
  const settings = useDeviceSettings();
  const language = settings.language ?? resolveLanguage(appInfo.languageTags);

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  return <ThemeProvider theme={settings.theme}>{children}</ThemeProvider>;
}
