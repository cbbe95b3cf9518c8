import { useTranslation } from "react-i18next";

import {
  getItemTone,
  ITEM_ICONS,
  PERIOD_MARK_ICONS,
} from "../../components/calendar/calendarStyles";
import { IconTile } from "../../components/icons/IconTile";
import { ListRow } from "../../components/lists/ListRow";
import { MenuRow } from "../../components/lists/MenuRow";
import { useFormatter } from "../../hooks/useFormatter";
import { getFullName } from "../../models/studentName";
import { joinDetails } from "../../translations/joinDetails";
import { ActivityRow } from "../activities/ActivityRow";
import type { DayEntry } from "./daySections";
import { useCalendarNavigation } from "./useCalendarNavigation";

export function DayEntryRow({ entry }: { entry: DayEntry }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openItem } = useCalendarNavigation();

  if (entry.kind === "activity") return <ActivityRow entry={entry} />;
  if (entry.kind === "assessment") {
    return (
      <MenuRow
        icon={ITEM_ICONS.assessment}
        tone={getItemTone("assessment")}
        title={getFullName(entry.student)}
        subtitle={joinDetails(t("common.assessment"), entry.subject)}
        onPress={() => openItem(entry)}
      />
    );
  }
  return (
    <ListRow
      leading={
        <IconTile
          icon={PERIOD_MARK_ICONS[entry.kind]}
          tone={entry.kind === "holiday" ? "success" : "neutral"}
        />
      }
      title={entry.period.name}
      subtitle={joinDetails(
        t(`calendar.${entry.kind}`),
        formatter.formatDateRange(entry.period, "short"),
      )}
    />
  );
}
