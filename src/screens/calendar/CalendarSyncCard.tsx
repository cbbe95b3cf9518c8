import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "../../components/feedback/ProgressBar";
import { showSaveError } from "../../components/feedback/showSaveError";
import { Icon } from "../../components/icons/Icon";
import { CardList } from "../../components/lists/CardList";
import { SwitchRow } from "../../components/lists/SwitchRow";
import { useActionSheet } from "../../hooks/useActionSheet";
import { useFormatter } from "../../hooks/useFormatter";
import { useObservable } from "../../hooks/useObservable";
import type {
  SystemCalendarService,
  SystemCalendarStatus,
} from "../../services/calendar/SystemCalendarService";
import { useDeviceSettings } from "../../store/settingsApi";
import type { Formatter } from "../../translations/formatter";
import { i18n } from "../../translations/i18n";
import { CalendarSyncProblem } from "./CalendarSyncProblem";

function describeStatus(status: SystemCalendarStatus, formatter: Formatter): string | undefined {
  switch (status.phase) {
    case "checking":
    case "waitingForSync":
      return i18n.t(`systemCalendar.${status.phase}`);
    case "writing":
    case "removing":
      return i18n.t(`systemCalendar.${status.phase}`, {
        doneCount: status.doneCount,
        totalCount: status.totalCount,
      });
    case "upToDate":
      return i18n.t("systemCalendar.upToDate", {
        count: status.eventCount,
        time: formatter.formatTime(status.updatedAt),
      });
    default:
      return undefined;
  }
}

export function CalendarSyncCard({ service }: { service: SystemCalendarService }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showActionSheet = useActionSheet();
  const { calendarSync: isEnabled } = useDeviceSettings();
  const status = useObservable(service.status);

  const turnOn = () => void service.turnOn().catch(showSaveError);
  const turnOff = (shouldRemoveEvents: boolean) =>
    void service.turnOff({ shouldRemoveEvents }).catch(showSaveError);

  function confirmTurnOff() {
    showActionSheet({
      title: t("systemCalendar.turnOffTitle"),
      actions: [
        {
          label: t("systemCalendar.removeEvents"),
          description: t("systemCalendar.removeEventsHint"),
          icon: "event-busy",
          isDestructive: true,
          onPress: () => turnOff(true),
        },
        {
          label: t("systemCalendar.keepEvents"),
          description: t("systemCalendar.keepEventsHint"),
          icon: "event-available",
          onPress: () => turnOff(false),
        },
      ],
    });
  }

  return (
    <View className="gap-2">
      <CalendarSyncProblem service={service} status={status} />
      <CardList>
        <View>
          <SwitchRow
            leading={<Icon name="sync" color={isEnabled ? "success" : "textMuted"} />}
            title={t("systemCalendar.title")}
            subtitle={describeStatus(status, formatter)}
            value={isEnabled}
            onValueChange={isEnabled ? confirmTurnOff : turnOn}
          />
          {"totalCount" in status && status.doneCount > 0 && (
            <View className="absolute inset-x-0 bottom-0">
              <ProgressBar
                label={t("systemCalendar.title")}
                progress={status.doneCount / status.totalCount}
              />
            </View>
          )}
        </View>
      </CardList>
    </View>
  );
}
