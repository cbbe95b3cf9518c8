import { memoize } from "es-toolkit";
import type { ParseKeys, TFunction, TOptions } from "i18next";

import type { Language } from "../../models/deviceSettings";
import { i18n } from "../../translations/i18n";

/** `getFixedT` with a cache for calls without options: every row repeats the same few labels. */
export const getReportTranslator = memoize((language: Language) => {
  const t = i18n.getFixedT(language);
  const getLabel = memoize((key: ParseKeys) => t(key));
  return ((key: ParseKeys, options?: TOptions) =>
    options ? t(key, options) : getLabel(key)) as TFunction;
});
