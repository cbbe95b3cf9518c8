import { millisecondsInMinute } from "date-fns/constants";
import { memoize } from "es-toolkit";
import ical, { foldLines, ICalEventTransparency } from "ical-generator";

import type { Notebook } from "../../database/Notebook";
import type { Services } from "../../interfaces/Services";
import type { Course } from "../../models/course";
import { toDateString } from "../../models/dates";
import { type ExpectedEvent, readExpectedEvents } from "./expectedEvents";

const FILE_PATH = "temporary/calendar.ics";
const CALENDAR_END = "END:VCALENDAR";
/** ASCII, and within the 74 bytes after which the library folds a line. */
const SHORT_LINE = /^[ -~]{0,74}$/;

/** Shares the course's events as an iCalendar file. Resolves to their number; 0 shares nothing. */
export async function exportCalendarFile(
  notebook: Notebook,
  { files, sharing }: Pick<Services, "files" | "sharing">,
  course: Course,
): Promise<number> {
  const events = await readExpectedEvents(notebook, course);
  if (events.length === 0) return 0;
  const name = `Ledgerline ${course.name}`;
  await files.write(FILE_PATH, new TextEncoder().encode(formatCalendar(name, events)));
  await sharing.shareFiles([
    { path: FILE_PATH, fileName: `${name}.ics`, mimeType: "text/calendar" },
  ]);
  return events.length;
}

function formatCalendar(name: string, events: ExpectedEvent[]): string {
  const calendar = ical({ name, prodId: { company: "Ledgerline", product: "Ledgerline" } });
  const header = calendar.toString().slice(0, -CALENDAR_END.length);
  // Calendar apps replace an imported event only when its sequence number has grown.
  const sequence = Math.floor(Date.now() / millisecondsInMinute);
  for (const { itemId, title, location, startTime, endTime, isAllDay } of events) {
    // The library prints the UTC date of an all-day event.
    const toDate = (time: number) => new Date(isAllDay ? toDateString(new Date(time)) : time);
    calendar.createEvent({
      id: `${itemId}@ledgerline`,
      sequence,
      summary: title,
      location: location || null,
      start: toDate(startTime),
      end: toDate(endTime),
      allDay: isAllDay,
      transparency: isAllDay ? ICalEventTransparency.TRANSPARENT : ICalEventTransparency.OPAQUE,
    });
  }
  return `${header}${foldLongLines(calendar.events().join(""))}${CALENDAR_END}\r\n`;
}

/** The calendar's own `toString` folds every line, with a new TextEncoder for each character. */
function foldLongLines(text: string): string {
  const foldLine = memoize(foldLines);
  return text
    .split("\r\n")
    .map((line) => (SHORT_LINE.test(line) ? line : foldLine(line)))
    .join("\r\n");
}
