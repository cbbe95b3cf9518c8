import type { CalendarItemType } from "../../models/calendarItem";
import { MINUTES_PER_HOUR } from "../../models/dayLayout";
import type { PeriodMark } from "../../models/periodMarks";
import type { Tone } from "../../theme/tones";
import { ACTIVITY_TYPE_ICONS } from "../icons/activityTypeIcons";
import type { IconName } from "../icons/Icon";

export const HOUR_HEIGHT = 80;
export const POINTS_PER_MINUTE = HOUR_HEIGHT / MINUTES_PER_HOUR;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;
export const HOUR_GUTTER_WIDTH = 40;
/** Grid cells cannot grow with the text; the agenda view shows the same items at full size. */
export const GRID_FONT_SCALE_LIMIT = 1.2;

export const ITEM_ICONS: Record<CalendarItemType, IconName> = {
  ...ACTIVITY_TYPE_ICONS,
  assessment: "assignment",
};

export const PERIOD_MARK_ICONS: Record<PeriodMark["kind"], IconName> = {
  holiday: "beach-access",
  termStart: "flag",
  termEnd: "sports-score",
};

export function getItemTone(type: CalendarItemType): Tone {
  return type === "assessment" ? "exam" : type;
}
