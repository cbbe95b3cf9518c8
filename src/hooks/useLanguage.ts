import { useTranslation } from "react-i18next";

import type { Language } from "../models/deviceSettings";
import { resolveLanguage } from "../translations/languages";

export function useLanguage(): Language {
  return resolveLanguage([useTranslation().i18n.language]);
}
