import { millisecondsInWeek } from "date-fns/constants";
import { compact, difference, union } from "es-toolkit";

import {
  type EventLink,
  selectEventLinks,
  selectKnownIds,
  selectLinksEndingIn,
  selectRetractedIds,
} from "../../database/calendarEvents";
import { type ChangedRecord, selectAffectedItems } from "../../database/calendarItems";
import type { Notebook } from "../../database/Notebook";
import type { Course } from "../../models/course";
import { applyEventChanges, type ReconciliationContext } from "./applyEventChanges";
import type { MarkedEvent } from "./eventMarker";
import { type ExpectedEvent, readExpectedEvents, toExpectedEvents } from "./expectedEvents";
import {
  addUnlistedEvents,
  fetchLinkedEvents,
  listItemIds,
  listMarkedEvents,
  listNearbyRanges,
  listYearRanges,
} from "./observeEvents";
import {
  type EventChanges,
  type LocalState,
  omitReversals,
  omitUnchangedItems,
  planEventChanges,
} from "./planEventChanges";

// Above this, listing the calendar is cheaper than fetching each changed event.
const MAX_INDIVIDUAL_LOOKUPS = 200;

export interface PassOutcome {
  /** Some changes wait until the notebook is known to be current. */
  hasDeferredChanges: boolean;
}

/** Compares the whole calendar, which also finds deleted and duplicated events. */
export async function reconcileAllEvents(
  context: ReconciliationContext,
  course: Course | null,
  { isNotebookCurrent }: { isNotebookCurrent: boolean },
): Promise<PassOutcome> {
  const { notebook, signal } = context;
  const expectedEvents = course ? await readExpectedEvents(notebook, course, signal) : [];
  const state = await readLocalState(notebook, expectedEvents, Date.now());
  const changes = await planFromListing(context, state, course);
  if (!isNotebookCurrent) return applyWithoutReversals(context, changes, state);
  await applyEventChanges(context, changes);
  return { hasDeferredChanges: false };
}

/** Looks only at changed items. With `records`, no other record has changed. */
export async function reconcileChangedEvents(
  context: ReconciliationContext,
  course: Course,
  records?: ChangedRecord[],
): Promise<PassOutcome> {
  const { notebook, signal } = context;
  const affected =
    records && (await notebook.read((reader) => selectAffectedItems(reader, course.id, records)));
  const expectedEvents = affected
    ? toExpectedEvents(affected.items)
    : await readExpectedEvents(notebook, course, signal);
  const state = await readLocalState(notebook, expectedEvents, Date.now(), affected?.itemIds);
  const changes =
    (await planFromLinks(context, state)) ??
    (await planFromListing(context, state, course, affected && new Set(affected.itemIds)));
  return applyWithoutReversals(context, changes, state);
}

/** Whether an event of the coming week was deleted or duplicated. Reads no record. */
export async function hasUpcomingMismatch(context: ReconciliationContext): Promise<boolean> {
  const week = { startTime: Date.now(), endTime: Date.now() + millisecondsInWeek };
  const links = await context.notebook.read((reader) => selectLinksEndingIn(reader, week));
  return hasLinkMismatch(context, links, await listMarkedEvents(context, [week]));
}

/** Whether any event was deleted, duplicated or left over. Computes no expected event. */
export async function hasCalendarMismatch(
  context: ReconciliationContext,
  course: Course,
): Promise<boolean> {
  const { notebook } = context;
  const startTime = Math.min(...listYearRanges([], course).map((year) => year.startTime));
  const links = await notebook.read((reader) =>
    selectLinksEndingIn(reader, { startTime, endTime: Number.MAX_SAFE_INTEGER }),
  );
  const events = await listMarkedEvents(context, listYearRanges(links, course));
  if (await hasLinkMismatch(context, links, events)) return true;

  const linkedIds = new Set(listItemIds(links));
  const unlinkedEvents = events.filter(({ marker }) => !linkedIds.has(marker.itemId));
  const emptyState = await readLocalState(notebook, [], Date.now(), []);
  return (await planFromEvents(notebook, emptyState, unlinkedEvents)).removes.length > 0;
}

async function hasLinkMismatch(
  context: ReconciliationContext,
  links: EventLink[],
  listedEvents: MarkedEvent[],
): Promise<boolean> {
  const linkedIds = new Set(listItemIds(links));
  const events = await addUnlistedEvents(context, listedEvents, links);
  const observedIds = events.map(({ marker }) => marker.itemId).filter((id) => linkedIds.has(id));
  return observedIds.length > linkedIds.size || new Set(observedIds).size < linkedIds.size;
}

/** Removes every event that this device recognizes, past ones too. */
export async function removeAllEvents(
  context: ReconciliationContext,
  course: Course | null,
): Promise<void> {
  const state = await readLocalState(context.notebook, [], -Infinity);
  await applyEventChanges(context, await planFromListing(context, state, course));
}

async function applyWithoutReversals(
  context: ReconciliationContext,
  changes: EventChanges,
  state: LocalState,
): Promise<PassOutcome> {
  const safeChanges = omitReversals(changes, state);
  await applyEventChanges(context, safeChanges);
  return {
    hasDeferredChanges:
      safeChanges.creates.length < changes.creates.length ||
      safeChanges.updates.length < changes.updates.length ||
      safeChanges.removes.length < changes.removes.length,
  };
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

/** With `itemIds`, `state` covers only those items, and only their events near them are sought. */
async function planFromListing(
  context: ReconciliationContext,
  state: LocalState,
  course: Course | null,
  itemIds?: ReadonlySet<string>,
): Promise<EventChanges> {
  const expectedIds = new Set(listItemIds(state.expectedEvents));
  const relevantLinks = state.links.filter(
    ({ itemId, endTime }) =>
      expectedIds.has(itemId) || endTime > state.cutoffTime || state.retractedIds.has(itemId),
  );
  const soughtEvents = [...state.expectedEvents, ...relevantLinks];
  const ranges = itemIds ? listNearbyRanges(soughtEvents) : listYearRanges(soughtEvents, course);
  const listedEvents = (await listMarkedEvents(context, ranges)).filter(
    ({ marker }) => itemIds?.has(marker.itemId) ?? true,
  );
  const observedEvents = await addUnlistedEvents(context, listedEvents, relevantLinks);
  return planFromEvents(context.notebook, state, observedEvents);
}

async function planFromEvents(
  notebook: Notebook,
  state: LocalState,
  observedEvents: MarkedEvent[],
): Promise<EventChanges> {
  const expectedIds = new Set(listItemIds(state.expectedEvents));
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
