import { flattenObject, isString, pickBy, uniq } from "es-toolkit";

import { LANGUAGES, type Language } from "../models/deviceSettings";
import { ValidationMessage } from "../models/validationMessage";
import { i18n } from "./i18n";
import { resolveLanguage } from "./languages";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function readStrings(language: Language): Record<string, string> {
  const values = flattenObject(i18n.getResourceBundle(language, "translation") as object);
  return pickBy(values, isString) as Record<string, string>;
}

function listVariables(text: string): string[] {
  return uniq(Array.from(text.matchAll(/{{\s*(\w+)/g), ([, name]) => name ?? "")).sort();
}

const englishStrings = readStrings("en");

describe.each(LANGUAGES)("%s", (language) => {
  const strings = readStrings(language);
  const keys = Object.keys(strings);

  test("no English key is missing or blank", () => {
    expect(Object.keys(englishStrings).filter((key) => !strings[key]?.trim())).toEqual([]);
  });

  test("no key is unknown in English", () => {
    expect(keys.filter((key) => !(key.replace(/_many$/, "_other") in englishStrings))).toEqual([]);
  });

  test("each plural has a form for every count below a million", () => {
    const pluralRules = new Intl.PluralRules(language);
    const forms = uniq([0, 1, 2, 5, 11, 100, 999_999].map((count) => pluralRules.select(count)));
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));
    expect(expectedKeys.filter((key) => !(key in strings))).toEqual([]);
  });

  test("each string has the variables of its English string", () => {
    const mismatchedKeys = Object.entries(englishStrings)
      .filter(([key, englishText]) => {
        // A singular may spell its number out.
        const isRequired = (name: string) => name !== "count" || !key.endsWith("_one");
        const getSignature = (text: string) => listVariables(text).filter(isRequired).join();
        return getSignature(strings[key] ?? "") !== getSignature(englishText);
      })
      .map(([key]) => key);
    expect(mismatchedKeys).toEqual([]);
  });
});

test("every schema message has a translation", () => {
  expect(Object.values(ValidationMessage).filter((key) => !(key in englishStrings))).toEqual([]);
});

test("the first supported device language is chosen", () => {
  expect(resolveLanguage(["ca-ES", "es-ES", "en-US"])).toBe("es");
});

test("a device without a supported language gets English", () => {
  expect(resolveLanguage(["ja-JP"])).toBe("en");
});

test("a count is grouped as its language writes numbers", () => {
  expect(i18n.t("common.studentCount", { count: 1200, lng: "de" })).toMatch(/^1\.200 /);
});
