import { useTranslation } from "react-i18next";

import { Banner } from "../../components/feedback/Banner";
import { showSaveError } from "../../components/feedback/showSaveError";
import { IconTile } from "../../components/icons/IconTile";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { CardList } from "../../components/lists/CardList";
import { SwitchRow } from "../../components/lists/SwitchRow";
import { EmptyState } from "../../components/states/EmptyState";
import { useBackgroundServices } from "../../hooks/useBackgroundServices";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useObservable } from "../../hooks/useObservable";
import { toDateTimeString } from "../../models/dates";
import { useDeviceSettings } from "../../store/settingsApi";
import { ReminderOptions } from "./ReminderOptions";
import { ReminderProblem } from "./ReminderProblem";

export function RemindersScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isDesktop = useServices().appInfo.formFactor === "desktop";
  const { reminders } = useBackgroundServices();
  const { areRemindersEnabled, isPasscodeSet } = useDeviceSettings();
  const nextFireAt = useObservable(reminders?.status)?.nextFireAt;

  if (!reminders) {
    return (
      <DetailScreen title={t("settings.reminders")}>
        <EmptyState
          icon="notifications-off"
          title={t("reminders.unavailable")}
          message={t("reminders.unavailableHint")}
        />
      </DetailScreen>
    );
  }

  const subtitle = nextFireAt
    ? t("reminders.next", {
        time: formatter.formatRelativeDateTime(toDateTimeString(nextFireAt), today),
      })
    : t("reminders.enableHint");

  return (
    <DetailScreen isNarrow title={t("settings.reminders")}>
      <ReminderProblem />
      <CardList>
        <SwitchRow
          leading={<IconTile icon="notifications" tone="exam" />}
          title={t("reminders.enable")}
          subtitle={subtitle}
          value={areRemindersEnabled}
          onValueChange={(isEnabled) => reminders.setEnabled(isEnabled).catch(showSaveError)}
        />
      </CardList>
      {areRemindersEnabled && <ReminderOptions />}
      {isPasscodeSet && <Banner tone="neutral" icon="lock" message={t("reminders.namesHidden")} />}
      {isDesktop && <Banner tone="neutral" message={t("reminders.whileOpen")} />}
    </DetailScreen>
  );
}
