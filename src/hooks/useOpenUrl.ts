import { useTranslation } from "react-i18next";

import { showToast } from "../components/feedback/showToast";
import { useServices } from "./useServices";

/** Opens a web, mailto or tel URL, and says so when nothing can open it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { device } = useServices();
  return async (url) => {
    if (!(await device.openUrl(url))) showToast(t("common.linkFailed"));
  };
}
