import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/feedback/Banner";
import { showSaveError } from "../../components/feedback/showSaveError";
import { SelectSheet } from "../../components/sheets/SelectSheet";
import { useSystemSettingsAction } from "../../hooks/useSystemSettingsAction";
import type {
  SystemCalendarService,
  SystemCalendarStatus,
} from "../../services/calendar/SystemCalendarService";

interface CalendarSyncProblemProps {
  service: SystemCalendarService;
  status: SystemCalendarStatus;
}

/** Says what stops the sync, with the action that resolves it. */
export function CalendarSyncProblem({ service, status }: CalendarSyncProblemProps) {
  const { t } = useTranslation();
  const settingsAction = useSystemSettingsAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const retryAction = { label: t("common.retry"), onPress: () => void service.syncNow() };

  if (status.phase === "denied")
    return <Banner message={t("systemCalendar.denied")} action={settingsAction} />;
  if (status.phase === "failed")
    return <Banner tone="danger" message={t("systemCalendar.failed")} action={retryAction} />;
  if (status.phase === "hidden")
    return <Banner message={t("systemCalendar.hidden", { name: status.calendar.title })} />;
  if (status.phase !== "needsCalendar") return null;

  const { calendars } = status;
  if (calendars.length === 0)
    return <Banner message={t("systemCalendar.noCalendars")} action={retryAction} />;

  function chooseCalendar(calendarId: string) {
    const calendar = calendars.find(({ id }) => id === calendarId);
    if (calendar) service.chooseCalendar(calendar).catch(showSaveError);
  }

  return (
    <>
      <Banner
        message={t("systemCalendar.needsCalendar")}
        action={{ label: t("systemCalendar.chooseCalendar"), onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && (
        <SelectSheet
          title={t("systemCalendar.chooseCalendar")}
          options={calendars.map(({ id, title, accountName }) => ({
            value: id,
            label: title,
            description: accountName,
          }))}
          value={null}
          onSelect={chooseCalendar}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
