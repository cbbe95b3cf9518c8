import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "./useServices";

/** The action of a message about a denied permission. Undefined in a browser. */
export function useSystemSettingsAction(): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const { device } = useServices();
  return useMemo(() => {
    if (!device.openSystemSettings) return undefined;
    return {
      label: t("common.openSystemSettings"),
      onPress: () => void device.openSystemSettings?.(),
    };
  }, [device, t]);
}
