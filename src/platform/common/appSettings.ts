import Constants from "expo-constants";
import { getLocales } from "expo-localization";

import type { AppInfo } from "../../interfaces/AppInfo";

/** Expo inlines `EXPO_PUBLIC_API_URL` when it bundles the app. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || String(Constants.expoConfig?.extra?.apiUrl);
  return apiUrl.replace(/\/+$/, "");
}

export function getAppInfo(deviceName: string, formFactor: AppInfo["formFactor"]): AppInfo {
  const locales = getLocales();
  return {
    version: Constants.expoConfig?.version ?? "",
    deviceName,
    formFactor,
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: locales[0].regionCode,
  };
}
