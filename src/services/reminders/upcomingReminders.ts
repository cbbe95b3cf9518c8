import { subMinutes } from "date-fns/subMinutes";
import { partition, sortBy } from "es-toolkit";

import { selectCalendarItems } from "../../database/calendarItems";
import { selectActiveCourse } from "../../database/courses";
import type { Notebook } from "../../database/Notebook";
import { type CalendarItem, getItemType, isTakingPlace } from "../../models/calendarItem";
import { splitIntoWeeks } from "../../models/calendarPeriod";
import { addDaysToDate, getToday, joinDateTime, toDateString, toInstant } from "../../models/dates";
import type { DeviceSettings } from "../../models/deviceSettings";
import { getItemTitle, getItemTypeLabel } from "../../translations/describeCalendarItem";
import type { Formatter } from "../../translations/formatter";
import { joinDetails } from "../../translations/joinDetails";
import { formatReminderId } from "./reminderId";

/** iOS keeps 64 pending notifications, and not reliably the soonest ones. */
const MAX_SCHEDULED_REMINDERS = 60;
/** The time from which the lead of an assessment is counted. */
export const ASSESSMENT_TIME = "08:00";
const HORIZON_DAYS = 365;

export interface Reminder {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

export interface UpcomingReminders {
  /** The nearest reminders, by `fireAt`. */
  reminders: Reminder[];
  /** Reminders whose time has come while their item has not started. Android can deliver late. */
  dueIds: string[];
}

export async function readUpcomingReminders(
  notebook: Notebook,
  settings: DeviceSettings,
  formatter: Formatter,
): Promise<UpcomingReminders> {
  const course = await notebook.read(selectActiveCourse);
  if (!course) return { reminders: [], dueIds: [] };
  const now = new Date();
  const getFireAt = (item: CalendarItem) => subMinutes(getStart(item), settings.notifyLeadMin);
  const horizon = { startDate: getToday(), endDate: addDaysToDate(getToday(), HORIZON_DAYS) };
  const pendingItems: CalendarItem[] = [];
  const dueItems: CalendarItem[] = [];

  for (const week of splitIntoWeeks(horizon)) {
    if (pendingItems.length >= MAX_SCHEDULED_REMINDERS) break;
    const query = { courseId: course.id, ...week };
    const items = (await notebook.read((reader) => selectCalendarItems(reader, query))).filter(
      (item) => needsReminder(item, settings) && getStart(item) > now,
    );
    const [pending, due] = partition(items, (item) => getFireAt(item) > now);
    pendingItems.push(...pending);
    dueItems.push(...due);
  }

  const reminders = sortBy(pendingItems, [getStartDateTime])
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map((item) => buildReminder(item, getFireAt(item), settings, formatter));
  return { reminders, dueIds: dueItems.map(formatReminderId) };
}

function needsReminder(item: CalendarItem, settings: DeviceSettings): boolean {
  const isCompleted = item.kind === "activity" && item.activity.status === "completed";
  return settings.reminderTypes.includes(getItemType(item)) && isTakingPlace(item) && !isCompleted;
}

function getStartDateTime(item: CalendarItem): string {
  return item.kind === "activity" ? item.activity.start : joinDateTime(item.date, ASSESSMENT_TIME);
}

function getStart(item: CalendarItem): Date {
  return toInstant(getStartDateTime(item));
}

function buildReminder(
  item: CalendarItem,
  fireAt: Date,
  { isPasscodeSet }: DeviceSettings,
  formatter: Formatter,
): Reminder {
  const fireDate = toDateString(fireAt);
  // Free text such as an activity's title or room can name a student too.
  const title = isPasscodeSet ? getItemTypeLabel(getItemType(item)) : getItemTitle(item);
  const body =
    item.kind === "activity"
      ? joinDetails(
          formatter.formatRelativeDateTime(item.activity.start, fireDate),
          !isPasscodeSet && item.activity.room,
        )
      : formatter.formatRelativeDay(item.date, fireDate);
  return { id: formatReminderId(item), fireAt, title, body };
}
