import { millisecondsInMinute } from "date-fns/constants";
import { memoize } from "es-toolkit";
import ical, { foldLines, ICalEvent, ICalEventTransparency } from "ical-generator";

import type { Notebook } from "../../database/Notebook";
import type { Services } from "../../interfaces/Services";
import type { Course } from "../../models/course";
import { toDateString } from "../../models/dates";
import { type ExpectedEvent, readExpectedEvents } from "./expectedEvents";

const CALENDAR_END = "END:VCALENDAR";
/** The only lines that can exceed the 74 bytes after which the library folds a line. */
const TEXT_LINES = /\r\n(?:SUMMARY|LOCATION):[^\r\n]*/g;

/** Shares the course's events as an iCalendar file. Resolves to their number; 0 shares nothing. */
export async function exportCalendarFile(
  notebook: Notebook,
  { sharing }: Pick<Services, "sharing">,
  course: Course,
): Promise<number> {
  const events = await readExpectedEvents(notebook, course);
  if (events.length === 0) return 0;
  const name = `Ledgerline ${course.name}`;
  const bytes = new TextEncoder().encode(formatCalendar(name, events));
  await sharing.shareFiles([{ bytes, fileName: `${name}.ics`, mimeType: "text/calendar" }]);
  return events.length;
}

function formatCalendar(name: string, events: ExpectedEvent[]): string {
  const calendar = ical({ name, prodId: { company: "Ledgerline", product: "Ledgerline" } });
  const header = calendar.toString().slice(0, -CALENDAR_END.length);
  // Calendar apps replace an imported event only when its sequence number has grown.
  const sequence = Math.floor(Date.now() / millisecondsInMinute);
  // The calendar's own `toString` folds every line, with a new TextEncoder for each character.
  const foldLine = memoize(foldLines);
  const eventTexts = events.map(({ itemId, title, location, startTime, endTime, isAllDay }) => {
    // The library prints the UTC date of an all-day event.
    const toDate = (time: number) => new Date(isAllDay ? toDateString(new Date(time)) : time);
    const data = {
      id: `${itemId}@ledgerline`,
      sequence,
      summary: title,
      location: location || null,
      start: toDate(startTime),
      end: toDate(endTime),
      allDay: isAllDay,
      transparency: isAllDay ? ICalEventTransparency.TRANSPARENT : ICalEventTransparency.OPAQUE,
    };
    return new ICalEvent(data, calendar).toString().replace(TEXT_LINES, foldLine);
  });
  return `${header}${eventTexts.join("")}${CALENDAR_END}\r\n`;
}
