import { type CalendarItem } from "../../models/calendarItem";
import type { PeriodMark } from "../../models/periodMarks";
import type { Student } from "../../models/student";
import { getItemTitle } from "../../translations/describeCalendarItem";
import type { Formatter } from "../../translations/formatter";
import { i18n } from "../../translations/i18n";
import { joinDetails } from "../../translations/joinDetails";

/** "Lucía F." */
function getShortName({ firstName, lastName }: Student): string {
  const [initial] = lastName;
  return initial ? `${firstName} ${initial}.` : firstName;
}

/** The few words that fit in a column. */
export function getTileLabel(item: CalendarItem): string {
  if (item.kind === "assessment") return getShortName(item.student);
  if (item.activity.title) return item.activity.title;
  return item.target.kind === "student"
    ? getShortName(item.target.student)
    : item.target.group.name;
}

export function getTileAccessibleName(item: CalendarItem, formatter: Formatter): string {
  const title = getItemTitle(item);
  if (item.kind === "assessment")
    return joinDetails(title, formatter.formatDate(item.date, "weekdayLong"));
  const { start, room, status } = item.activity;
  return joinDetails(
    title,
    formatter.formatDateTime(start, "weekdayLong"),
    room,
    status !== "planned" && i18n.t(`common.activityStatus.${status}`),
  );
}

export function describePeriodMark({ kind, period }: PeriodMark): string {
  return joinDetails(i18n.t(`calendar.${kind}`), period.name);
}
