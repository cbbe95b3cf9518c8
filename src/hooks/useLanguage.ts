import { useSyncExternalStore } from "react";

import type { Language } from "../models/deviceSettings";
import { i18n } from "../translations/i18n";
import { resolveLanguage } from "../translations/languages";

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on("languageChanged", onChange);
  return () => i18n.off("languageChanged", onChange);
}

/** Most list rows call this, and `useTranslation` copies the i18next instance at each mount. */
export function useLanguage(): Language {
  return resolveLanguage([useSyncExternalStore(subscribeToLanguage, () => i18n.language)]);
}
