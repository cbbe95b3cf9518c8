import { compact, difference, range, union, uniqBy } from "es-toolkit";

import {
  type EventLink,
  selectEventLinks,
  selectKnownIds,
  selectRetractedIds,
} from "../../database/calendarEvents";
import { selectActiveCourse } from "../../database/courses";
import type { Course } from "../../models/course";
import { toInstant } from "../../models/dates";
import { applyEventChanges, type ReconciliationContext } from "./applyEventChanges";
import { type MarkedEvent, toMarkedEvent } from "./eventMarker";
import { readExpectedEvents } from "./expectedEvents";
import {
  type EventChanges,
  type LocalState,
  omitUnchangedItems,
  planEventChanges,
} from "./planEventChanges";

// Above this, listing the calendar is cheaper than fetching each changed event.
const MAX_INDIVIDUAL_LOOKUPS = 50;

/**
 * "changes" looks only at what changed in the notebook. "full" also finds deleted and duplicated
 * events. "removal" removes every event that this device recognizes.
 */
export type ReconciliationMode = "changes" | "full" | "removal";

/** Resolves to the number of expected events. */
export async function reconcileCalendar(
  context: ReconciliationContext,
  mode: ReconciliationMode,
): Promise<number> {
  const { notebook, signal } = context;
  const course = await notebook.read(selectActiveCourse);
  const expectedEvents =
    course && mode !== "removal" ? await readExpectedEvents(notebook, course, signal) : [];
  if (signal.aborted) return 0;

  const links = await notebook.read(selectEventLinks);
  const unexpectedIds = difference(listItemIds(links), listItemIds(expectedEvents));
  const state: LocalState = {
    expectedEvents,
    links,
    cutoffTime: mode === "removal" ? -Infinity : Date.now(),
    retractedIds: await notebook.read((reader) => selectRetractedIds(reader, unexpectedIds)),
  };
  const changes =
    (mode === "changes" ? await planFromLinks(context, state) : null) ??
    (await planFromListing(context, state, course));

  // A hidden calendar lists no events, so a new one could duplicate an existing one.
  const creates = context.calendar.isVisible ? changes.creates : [];
  await applyEventChanges(context, { ...changes, creates });
  return expectedEvents.length;
}

/** Null when a changed item has no linked event: the calendar must then be searched for one. */
async function planFromLinks(
  context: ReconciliationContext,
  state: LocalState,
): Promise<EventChanges | null> {
  const changedState = omitUnchangedItems(state);
  const { links, expectedEvents } = changedState;
  const changedCount = union(listItemIds(links), listItemIds(expectedEvents)).length;
  if (changedCount > MAX_INDIVIDUAL_LOOKUPS) return null;

  const observedEvents = await fetchLinkedEvents(context, links);
  if (observedEvents.length < changedCount) return null;
  return planEventChanges({ ...changedState, observedEvents, knownIds: new Set() });
}

async function planFromListing(
  context: ReconciliationContext,
  state: LocalState,
  course: Course | null,
): Promise<EventChanges> {
  const { notebook } = context;
  const expectedIds = new Set(listItemIds(state.expectedEvents));
  const relevantLinks = state.links.filter(
    ({ itemId, endTime }) =>
      expectedIds.has(itemId) || endTime > state.cutoffTime || state.retractedIds.has(itemId),
  );
  const years = listYears([...state.expectedEvents, ...relevantLinks], course);
  const listedEvents = await listMarkedEvents(context, years);

  // An event's absence from the listing does not prove that it was deleted.
  const listedIds = new Set(listedEvents.map((event) => event.id));
  const unlistedLinks = relevantLinks.filter((link) => !listedIds.has(link.calendarEventId ?? ""));
  const observedEvents = [...listedEvents, ...(await fetchLinkedEvents(context, unlistedLinks))];

  const markers = observedEvents
    .map((event) => event.marker)
    .filter((marker) => !expectedIds.has(marker.itemId));
  const unexpectedIds = listItemIds(markers);
  const markerIds = union(unexpectedIds, compact(markers.map((marker) => marker.slotId)));
  const { knownIds, retractedIds } = await notebook.read(async (reader) => ({
    knownIds: await selectKnownIds(reader, markerIds),
    retractedIds: await selectRetractedIds(reader, [...unexpectedIds, ...state.retractedIds]),
  }));
  return planEventChanges({ ...state, observedEvents, knownIds, retractedIds });
}

function listItemIds(entries: { itemId: string }[]): string[] {
  return entries.map((entry) => entry.itemId);
}

/** Returns the years of `course`, of `events` and the current one. */
function listYears(events: { endTime: number }[], course: Course | null): number[] {
  const eventYears = events.map((event) => new Date(event.endTime).getFullYear());
  const courseYears = course
    ? range(toInstant(course.startDate).getFullYear(), toInstant(course.endDate).getFullYear() + 1)
    : [];
  return union([new Date().getFullYear(), ...courseYears], eventYears);
}

async function listMarkedEvents(
  { calendarSync, calendar }: ReconciliationContext,
  years: number[],
): Promise<MarkedEvent[]> {
  const listings = await Promise.all(
    years.map((year) => calendarSync.listEvents(calendar.id, year)),
  );
  return compact(uniqBy(listings.flat(), (event) => event.id).map(toMarkedEvent));
}

/** Skips an event that was deleted, or whose id now belongs to an unrelated event. */
async function fetchLinkedEvents(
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
