import { compact, difference, range, union, uniqBy } from "es-toolkit";

import {
  type EventLink,
  selectEventLinks,
  selectKnownIds,
  selectRetractedIds,
} from "../../database/calendarEvents";
import type { Notebook } from "../../database/Notebook";
import type { Course } from "../../models/course";
import { toInstant } from "../../models/dates";
import { applyEventChanges, type ReconciliationContext } from "./applyEventChanges";
import { type MarkedEvent, toMarkedEvent } from "./eventMarker";
import { type ExpectedEvent, readActivityEvents, readExpectedEvents } from "./expectedEvents";
import {
  type EventChanges,
  type LocalState,
  omitUnchangedItems,
  planEventChanges,
} from "./planEventChanges";

// Above this, listing the calendar is cheaper than fetching each changed event.
const MAX_INDIVIDUAL_LOOKUPS = 50;

/** Compares the whole calendar, which also finds deleted and duplicated events. */
export async function reconcileAllEvents(
  context: ReconciliationContext,
  course: Course | null,
): Promise<void> {
  const { notebook, signal } = context;
  const expectedEvents = course ? await readExpectedEvents(notebook, course, signal) : [];
  const state = await readLocalState(notebook, expectedEvents, Date.now());
  await applyEventChanges(context, await planFromListing(context, state, course));
}

/** Looks only at changed items. With `activityIds`, no other item has changed. */
export async function reconcileChangedEvents(
  context: ReconciliationContext,
  course: Course,
  activityIds?: string[],
): Promise<void> {
  const { notebook, signal } = context;
  const expectedEvents = activityIds
    ? await readActivityEvents(notebook, activityIds)
    : await readExpectedEvents(notebook, course, signal);
  const state = await readLocalState(notebook, expectedEvents, Date.now(), activityIds);
  const changes =
    (await planFromLinks(context, state)) ??
    (await planFromListing(context, state, course, activityIds));
  await applyEventChanges(context, changes);
}

/** Removes every event that this device recognizes, past ones too. */
export async function removeAllEvents(
  context: ReconciliationContext,
  course: Course | null,
): Promise<void> {
  const state = await readLocalState(context.notebook, [], -Infinity);
  await applyEventChanges(context, await planFromListing(context, state, course));
}

function readLocalState(
  notebook: Notebook,
  expectedEvents: ExpectedEvent[],
  cutoffTime: number,
  itemIds?: string[],
): Promise<LocalState> {
  return notebook.read(async (reader) => {
    const links = await selectEventLinks(reader, itemIds);
    const unexpectedIds = difference(listItemIds(links), listItemIds(expectedEvents));
    const retractedIds = await selectRetractedIds(reader, unexpectedIds);
    return { expectedEvents, links, cutoffTime, retractedIds };
  });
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

/** With `itemIds`, `state` covers only those items, and the events of all others are ignored. */
async function planFromListing(
  context: ReconciliationContext,
  state: LocalState,
  course: Course | null,
  itemIds?: string[],
): Promise<EventChanges> {
  const { notebook } = context;
  const expectedIds = new Set(listItemIds(state.expectedEvents));
  const relevantLinks = state.links.filter(
    ({ itemId, endTime }) =>
      expectedIds.has(itemId) || endTime > state.cutoffTime || state.retractedIds.has(itemId),
  );
  const years = listYears([...state.expectedEvents, ...relevantLinks], course);
  const listedEvents = (await listMarkedEvents(context, years)).filter(
    ({ marker }) => itemIds?.includes(marker.itemId) ?? true,
  );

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
  { calendarSync, calendar, signal }: ReconciliationContext,
  years: number[],
): Promise<MarkedEvent[]> {
  if (signal.aborted) return [];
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
