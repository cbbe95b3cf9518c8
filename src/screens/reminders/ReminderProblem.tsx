import { useTranslation } from "react-i18next";

import { Banner } from "../../components/feedback/Banner";
import { useBackgroundServices } from "../../hooks/useBackgroundServices";
import { useObservable } from "../../hooks/useObservable";
import { useSystemSettingsAction } from "../../hooks/useSystemSettingsAction";

/** Says why reminders that are turned on cannot arrive. */
export function ReminderProblem() {
  const { t } = useTranslation();
  const status = useObservable(useBackgroundServices().reminders?.status);
  const settingsAction = useSystemSettingsAction();

  if (status?.hasFailed) return <Banner tone="danger" message={t("reminders.failed")} />;
  if (!status?.isBlocked) return null;
  return (
    <Banner
      icon="notifications-off"
      message={settingsAction ? t("reminders.blocked") : t("reminders.blockedInBrowser")}
      action={settingsAction}
    />
  );
}
