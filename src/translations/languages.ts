import { LANGUAGES, type Language } from "../models/deviceSettings";

const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
};

/** Each language is named in itself. */
export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const primaryTags = languageTags.map((tag) => tag.split("-")[0]);
  return (
    primaryTags.find((tag): tag is Language => LANGUAGES.some((language) => language === tag)) ??
    "en"
  );
}
