import { useEffect } from "react";

import { showToast } from "../../components/feedback/showToast";
import { useBackgroundServices } from "../../hooks/useBackgroundServices";
import { useSystemSettingsAction } from "../../hooks/useSystemSettingsAction";
import { i18n } from "../../translations/i18n";

/** Reports a revoked calendar permission on whichever screen is open. */
export function useRevokedCalendarToast(): void {
  const { systemCalendar } = useBackgroundServices();
  const settingsAction = useSystemSettingsAction();
  useEffect(
    () =>
      systemCalendar?.status.subscribe(() => {
        const status = systemCalendar.status.getValue();
        if (status.phase === "denied" && status.wasRevoked)
          showToast(i18n.t("systemCalendar.denied"), settingsAction);
      }),
    [systemCalendar, settingsAction],
  );
}
