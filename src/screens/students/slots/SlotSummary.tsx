import { RowSummary } from "../../../components/lists/RowSummary";
import { AppText } from "../../../components/text/AppText";
import { useFormatter } from "../../../hooks/useFormatter";
import type { Slot } from "../../../models/slot";

interface SlotSummaryProps {
  /** By weekday and time. */
  slots: Slot[];
  /** The section header already names the first slot's weekday. */
  isUnderWeekday: boolean;
}

/** The first slot at the end of a list row, above its room or the other slots' weekdays. */
export function SlotSummary({ slots: [slot, ...otherSlots], isUnderWeekday }: SlotSummaryProps) {
  const { formatTime, formatWeekday } = useFormatter();
  if (!slot) return null;
  const time = formatTime(slot.startTime);
  const weekdays = otherSlots.map(({ weekday }) => formatWeekday(weekday, "short")).join(", ");
  const detail = weekdays ? `+ ${weekdays}` : slot.room;
  return (
    <RowSummary>
      <AppText variant={isUnderWeekday ? "body" : "label"} weight="semibold" isTabular>
        {isUnderWeekday ? time : `${formatWeekday(slot.weekday, "short")} ${time}`}
      </AppText>
      {detail ? (
        <AppText variant="caption" numberOfLines={1}>
          {detail}
        </AppText>
      ) : null}
    </RowSummary>
  );
}
