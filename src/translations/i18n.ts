import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { it } from "./it";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Outside React, use `i18n.t` for the current language and `i18n.getFixedT` for a given one. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    fr: { translation: fr },
    de: { translation: de },
    it: { translation: it },
  },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React renders strings as text. Code that builds HTML escapes the whole translated string.
  interpolation: { escapeValue: false },
});
