import type { Slot } from "../../../models/slot";
import type { Formatter } from "../../../translations/formatter";

/** "Mon 17:00, Thu 18:30" */
export function describeSlots(slots: Slot[], { formatWeekday, formatTime }: Formatter): string {
  return slots
    .map((slot) => `${formatWeekday(slot.weekday, "short")} ${formatTime(slot.startTime)}`)
    .join(", ");
}
