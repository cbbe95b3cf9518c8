import { sortBy } from "es-toolkit";

import type { EventLink } from "../../database/calendarEvents";
import type { EventContent } from "../../interfaces/CalendarSync";
import type { MarkedEvent } from "./eventMarker";
import type { ExpectedEvent } from "./expectedEvents";

/** What this device expects in the calendar, and what it last wrote there. */
export interface LocalState {
  expectedEvents: ExpectedEvent[];
  links: EventLink[];
  /** An event that is no longer expected stays if it ended by this time, unless it is retracted. */
  cutoffTime: number;
  /** Deleted and cancelled activities. */
  retractedIds: ReadonlySet<string>;
}

export interface ReconciliationInput extends LocalState {
  observedEvents: MarkedEvent[];
  /** The item and slot ids of markers that the notebook recognizes. */
  knownIds: ReadonlySet<string>;
}

export interface EventUpdate {
  expected: ExpectedEvent;
  event: MarkedEvent;
}

export interface EventChanges {
  creates: ExpectedEvent[];
  updates: EventUpdate[];
  removes: MarkedEvent[];
  /** Events that already have the expected content and only need a link. */
  adoptions: EventUpdate[];
  /** Items whose links are deleted once their events are removed. */
  unlinkedIds: string[];
}

export function getFingerprint(content: EventContent): string {
  const { title, location, startTime, endTime, isAllDay } = content;
  return JSON.stringify([title, location, startTime, endTime, isAllDay]);
}

/** Compares what should exist with what was written. With nothing changed, every list is empty. */
export function planEventChanges(input: ReconciliationInput): EventChanges {
  const linksByItemId = new Map(input.links.map((link) => [link.itemId, link]));
  const expectedIds = new Set(input.expectedEvents.map((expected) => expected.itemId));
  const unlinkedIds = listObsoleteLinks(input).map((link) => link.itemId);
  const changes: EventChanges = {
    creates: [],
    updates: [],
    removes: [],
    adoptions: [],
    unlinkedIds,
  };

  // Every device keeps the earliest created of any duplicates, so none removes another's choice.
  const eventsByItemId = new Map<string, MarkedEvent>();
  for (const event of sortBy(input.observedEvents, [({ marker }) => marker.createdAt, "id"])) {
    const { itemId } = event.marker;
    const isSurplus = expectedIds.has(itemId)
      ? eventsByItemId.has(itemId)
      : isObsoleteEvent(event, linksByItemId.get(itemId), input);
    if (isSurplus) changes.removes.push(event);
    else eventsByItemId.set(itemId, event);
  }

  for (const expected of input.expectedEvents) {
    const event = eventsByItemId.get(expected.itemId);
    const link = linksByItemId.get(expected.itemId);
    const fingerprint = getFingerprint(expected);
    if (!event) changes.creates.push(expected);
    // Content that differs here was written by a device whose edit has not been synced yet.
    else if (link?.calendarEventId === event.id && link.fingerprint === fingerprint) continue;
    else if (getFingerprint(event) === fingerprint) changes.adoptions.push({ expected, event });
    else changes.updates.push({ expected, event });
  }
  return changes;
}

/**
 * Omits the changes that would undo another device's work if this notebook were behind: restoring
 * a linked event that is gone, removing an unexpected event that this device did not write, and
 * updating an event whose link lost its fingerprint in migration 006.
 */
export function omitReversals(changes: EventChanges, state: LocalState): EventChanges {
  const linkedIds = new Set(state.links.map((link) => link.itemId));
  const writtenIds = new Set(
    state.links.filter((link) => link.calendarEventId !== null).map((link) => link.itemId),
  );
  const migratedIds = new Set(
    state.links.filter((link) => link.ownerId === null).map((link) => link.itemId),
  );
  const expectedIds = new Set(state.expectedEvents.map((expected) => expected.itemId));
  return {
    ...changes,
    updates: changes.updates.filter(({ expected }) => !migratedIds.has(expected.itemId)),
    creates: changes.creates.filter(({ itemId }) => !writtenIds.has(itemId)),
    removes: changes.removes.filter(
      ({ marker }) => linkedIds.has(marker.itemId) || expectedIds.has(marker.itemId),
    ),
  };
}

/** Returns `state` without the items that have not changed since this device last wrote them. */
export function omitUnchangedItems(state: LocalState): LocalState {
  const fingerprints = new Map(state.links.map((link) => [link.itemId, link.fingerprint]));
  const expectedEvents = state.expectedEvents.filter(
    (expected) => fingerprints.get(expected.itemId) !== getFingerprint(expected),
  );
  const changedIds = new Set(expectedEvents.map((expected) => expected.itemId));
  const changedLinks = state.links.filter((link) => changedIds.has(link.itemId));
  return { ...state, expectedEvents, links: [...changedLinks, ...listObsoleteLinks(state)] };
}

function listObsoleteLinks(state: LocalState): EventLink[] {
  const expectedIds = new Set(state.expectedEvents.map((expected) => expected.itemId));
  return state.links.filter(
    (link) => !expectedIds.has(link.itemId) && isRemovable(link.itemId, link.endTime, state),
  );
}

function isObsoleteEvent(
  { marker, endTime }: MarkedEvent,
  link: EventLink | undefined,
  input: ReconciliationInput,
): boolean {
  // The link's time decides: another device may have moved a past occurrence into the future.
  if (link) return isRemovable(marker.itemId, link.endTime, input);
  const isKnown = input.knownIds.has(marker.itemId) || input.knownIds.has(marker.slotId ?? "");
  return isKnown && isRemovable(marker.itemId, endTime, input);
}

function isRemovable(itemId: string, endTime: number, state: LocalState): boolean {
  return endTime > state.cutoffTime || state.retractedIds.has(itemId);
}
