import { chunk, difference, sortBy } from "es-toolkit";

import { deleteEventLinks, type EventLink, storeEventLinks } from "../../database/calendarEvents";
import type { Notebook } from "../../database/Notebook";
import type { CalendarSync, SystemCalendar } from "../../interfaces/CalendarSync";
import { formatMarker, type MarkedEvent } from "./eventMarker";
import type { ExpectedEvent } from "./expectedEvents";
import { type EventChanges, getFingerprint } from "./planEventChanges";

const BATCH_SIZE = 25;

export interface Progress {
  doneCount: number;
  totalCount: number;
}

export interface ReconciliationContext {
  notebook: Notebook;
  calendarSync: CalendarSync;
  calendar: SystemCalendar;
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

interface EventWrite {
  expected: ExpectedEvent;
  event: MarkedEvent | null;
}

/**
 * Removes events, then writes them nearest first, and stores its links after each batch so that an
 * interrupted run resumes. One failed event does not stop the others; the run throws at the end.
 */
export async function applyEventChanges(
  context: ReconciliationContext,
  changes: EventChanges,
): Promise<void> {
  const { notebook, calendarSync, calendar, signal } = context;
  const now = Date.now();
  // A hidden calendar lists no events, so a new one could duplicate an existing one.
  const creates = calendar.isVisible ? changes.creates : [];
  const writes = sortBy<EventWrite>(
    [...changes.updates, ...creates.map((expected) => ({ expected, event: null }))],
    [({ expected }) => Math.abs(expected.startTime - now)],
  );
  const totalCount = changes.removes.length + writes.length;
  const errors: unknown[] = [];
  let doneCount = 0;

  /** Returns the results of the calls of `operation` that succeeded. */
  async function runBatch<Input, Result>(
    batch: Input[],
    operation: (input: Input) => Promise<Result>,
  ): Promise<Result[]> {
    context.onProgress({ doneCount, totalCount });
    const results: Result[] = [];
    for (const input of batch) {
      try {
        results.push(await operation(input));
      } catch (error) {
        errors.push(error);
      }
    }
    doneCount += batch.length;
    // A whole batch of failures means that the calendar itself is unavailable.
    if (results.length === 0 && batch.length === BATCH_SIZE) throw errors[0];
    return results;
  }

  const removedEvents: MarkedEvent[] = [];
  for (const batch of chunk(changes.removes, BATCH_SIZE)) {
    if (signal.aborted) return;
    const results = await runBatch(batch, async (event) => {
      await calendarSync.remove(calendar.id, event.id);
      return event;
    });
    removedEvents.push(...results);
  }

  if (signal.aborted) return;
  const remainingIds = difference(changes.removes, removedEvents).map(
    ({ marker }) => marker.itemId,
  );
  await notebook.write((transaction) =>
    deleteEventLinks(transaction, difference(changes.unlinkedIds, remainingIds)),
  );

  // One commit stores the links of a batch together with the pending links of the next.
  const storeLinks = (links: EventLink[]) =>
    notebook.write((transaction) => storeEventLinks(transaction, links));
  let completedLinks = changes.adoptions.map(({ expected, event }) => toLink(expected, event.id));
  for (const batch of chunk(writes, BATCH_SIZE)) {
    if (signal.aborted) break;
    await storeLinks([...completedLinks, ...batch.map(toPendingLink)]);
    completedLinks = await runBatch(batch, (write) => writeEvent(context, write));
  }
  await storeLinks(completedLinks);
  if (errors.length > 0) throw errors[0];
}

async function writeEvent(
  { calendarSync, calendar }: ReconciliationContext,
  { expected, event }: EventWrite,
): Promise<EventLink> {
  const { itemId, slotId, ownerId, ...content } = expected;
  // An update keeps the marker, and any text that the user wrote beside it.
  const notes = event?.notes ?? formatMarker({ itemId, slotId, createdAt: Date.now() });
  const eventId = await calendarSync.upsert(calendar.id, event?.id ?? null, { ...content, notes });
  return toLink(expected, eventId);
}

function toLink(expected: ExpectedEvent, calendarEventId: string | null): EventLink {
  const { itemId, endTime, ownerId } = expected;
  return { itemId, calendarEventId, fingerprint: getFingerprint(expected), endTime, ownerId };
}

function toPendingLink({ expected, event }: EventWrite): EventLink {
  return { ...toLink(expected, event?.id ?? null), fingerprint: null };
}
