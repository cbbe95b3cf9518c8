import { xor } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { getItemTone, ITEM_ICONS } from "../../components/calendar/calendarStyles";
import { showSaveError } from "../../components/feedback/showSaveError";
import { IconTile } from "../../components/icons/IconTile";
import { CardList } from "../../components/lists/CardList";
import { Section } from "../../components/lists/Section";
import { SelectRow } from "../../components/lists/SelectRow";
import { SwitchRow } from "../../components/lists/SwitchRow";
import { useFormatter } from "../../hooks/useFormatter";
import { type DeviceSettings, REMINDER_TYPES } from "../../models/deviceSettings";
import { ASSESSMENT_TIME } from "../../services/reminders/upcomingReminders";
import { useDeviceSettings, useUpdateDeviceSettingsMutation } from "../../store/settingsApi";
import { getItemTypeLabel } from "../../translations/describeCalendarItem";

const ONE_DAY_MINUTES = 1440;
const LEAD_MINUTES = [0, 5, 10, 15, 30, 60, 120, ONE_DAY_MINUTES];

/** The lead time, and a switch for each type. */
export function ReminderOptions() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { notifyLeadMin, reminderTypes } = useDeviceSettings();
  const [updateSettings] = useUpdateDeviceSettingsMutation();
  const saveSettings = (fields: Partial<DeviceSettings>) =>
    void updateSettings(fields).unwrap().catch(showSaveError);

  function describeLead(minuteCount: number): string {
    if (minuteCount === 0) return t("reminders.atStart");
    if (minuteCount === ONE_DAY_MINUTES) return t("reminders.dayBefore");
    return t("reminders.before", { duration: formatter.formatDuration(minuteCount) });
  }

  return (
    <>
      <CardList>
        <SelectRow
          icon="schedule"
          tone="tutoring"
          title={t("reminders.leadTime")}
          options={LEAD_MINUTES.map((value) => ({ value, label: describeLead(value) }))}
          value={notifyLeadMin}
          onChange={(value) => saveSettings({ notifyLeadMin: value })}
        />
      </CardList>
      <Section
        title={t("reminders.types")}
        footnote={t("reminders.assessmentHint", { time: formatter.formatTime(ASSESSMENT_TIME) })}
      >
        <CardList>
          {REMINDER_TYPES.map((type) => (
            <SwitchRow
              key={type}
              leading={<IconTile icon={ITEM_ICONS[type]} tone={getItemTone(type)} />}
              title={getItemTypeLabel(type)}
              value={reminderTypes.includes(type)}
              onValueChange={() => saveSettings({ reminderTypes: xor(reminderTypes, [type]) })}
            />
          ))}
        </CardList>
      </Section>
    </>
  );
}
