import "intl-pluralrules";

import { memoize } from "es-toolkit";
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
  // There is one namespace, so no lookup needs to search its key for another.
  nsSeparator: false,
  // React renders strings as text. Code that builds HTML escapes the whole translated string.
  interpolation: { escapeValue: false },
});

// The built-in format constructs and keeps an Intl.NumberFormat for each distinct set of values.
const getNumberFormat = memoize((language: string) => new Intl.NumberFormat(language));
i18n.services.formatter?.add("number", (value: number, language = i18n.language) =>
  getNumberFormat(language).format(value),
);
