import { millisecondsInWeek } from "date-fns/constants";
import { compact, maxBy, minBy, range, union, uniqBy } from "es-toolkit";

import type { EventLink } from "../../database/calendarEvents";
import type { TimeRange } from "../../interfaces/CalendarSync";
import type { Course } from "../../models/course";
import { toInstant } from "../../models/dates";
import type { ReconciliationContext } from "./applyEventChanges";
import { type MarkedEvent, toMarkedEvent } from "./eventMarker";

export function listItemIds(entries: { itemId: string }[]): string[] {
  return entries.map((entry) => entry.itemId);
}

/** Returns the years of `course`, of `events` and the current one. */
export function listYearRanges(events: { endTime: number }[], course: Course | null): TimeRange[] {
  const eventYears = events.map((event) => new Date(event.endTime).getFullYear());
  const courseYears = course
    ? range(toInstant(course.startDate).getFullYear(), toInstant(course.endDate).getFullYear() + 1)
    : [];
  return union([new Date().getFullYear(), ...courseYears], eventYears).map(getYearRange);
}

/** Returns the time from a week before the first of `events` to a week after the last, by year. */
export function listNearbyRanges(events: { endTime: number }[]): TimeRange[] {
  const firstEvent = minBy(events, (event) => event.endTime);
  const lastEvent = maxBy(events, (event) => event.endTime);
  if (!firstEvent || !lastEvent) return [];
  const startTime = firstEvent.endTime - millisecondsInWeek;
  const endTime = lastEvent.endTime + millisecondsInWeek;
  return range(new Date(startTime).getFullYear(), new Date(endTime).getFullYear() + 1)
    .map(getYearRange)
    .map((year) => ({
      startTime: Math.max(year.startTime, startTime),
      endTime: Math.min(year.endTime, endTime),
    }));
}

export function getYearRange(year: number): TimeRange {
  return { startTime: new Date(year, 0).getTime(), endTime: new Date(year + 1, 0).getTime() };
}

export async function listMarkedEvents(
  { calendarSync, calendar, signal }: ReconciliationContext,
  ranges: TimeRange[],
): Promise<MarkedEvent[]> {
  if (signal.aborted) return [];
  const listings = await Promise.all(
    ranges.map((timeRange) => calendarSync.listEvents(calendar.id, timeRange)),
  );
  return compact(uniqBy(listings.flat(), (event) => event.id).map(toMarkedEvent));
}

/** An event's absence from a listing does not prove that it was deleted. */
export async function addUnlistedEvents(
  context: ReconciliationContext,
  listedEvents: MarkedEvent[],
  links: EventLink[],
): Promise<MarkedEvent[]> {
  const listedIds = new Set(listedEvents.map((event) => event.id));
  const unlistedLinks = links.filter((link) => !listedIds.has(link.calendarEventId ?? ""));
  return [...listedEvents, ...(await fetchLinkedEvents(context, unlistedLinks))];
}

/** Skips an event that was deleted, or whose id now belongs to an unrelated event. */
export async function fetchLinkedEvents(
  { calendarSync, calendar, signal }: ReconciliationContext,
  links: EventLink[],
): Promise<MarkedEvent[]> {
  const events: MarkedEvent[] = [];
  for (const { itemId, calendarEventId } of links) {
    if (calendarEventId === null || signal.aborted) continue;
    const event = await calendarSync.getEvent(calendar.id, calendarEventId);
    const markedEvent = event && toMarkedEvent(event);
    if (markedEvent?.marker.itemId === itemId) events.push(markedEvent);
  }
  return events;
}
