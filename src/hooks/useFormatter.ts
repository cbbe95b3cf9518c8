import { getFormatter, type Formatter } from "../translations/formatter";
import { useLanguage } from "./useLanguage";
import { useServices } from "./useServices";

export function useFormatter(): Formatter {
  return getFormatter(useLanguage(), useServices().appInfo.regionCode);
}
