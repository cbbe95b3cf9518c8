import { millisecondsInWeek } from "date-fns/constants";
import { isEqual } from "es-toolkit";

import { type CalendarCheckpoint, updateCalendarState } from "../../database/calendarEvents";
import { selectChangedRecords, selectLastRowId } from "../../database/calendarItems";
import { selectActiveCourse } from "../../database/courses";
import { i18n } from "../../translations/i18n";
import type { ReconciliationContext } from "./applyEventChanges";
import {
  hasCalendarMismatch,
  hasUpcomingMismatch,
  type PassOutcome,
  reconcileAllEvents,
  reconcileChangedEvents,
} from "./reconcileCalendar";

// Above this, the whole course is as quick to read.
const MAX_CHANGED_RECORD_COUNT = 200;
const JANUARY = 0;
const JULY = 6;

/** How much of the calendar a pass compares, besides the events of changed records. */
export type PassScope = "changes" | "upcoming" | "all";

interface PassRequest {
  checkpoint: CalendarCheckpoint | null;
  scope: PassScope;
  /** Resolves to whether the notebook now has the other devices' edits. */
  syncNotebook: () => Promise<boolean>;
}

/** Writes what changed since `checkpoint` to the calendar, and stores the new checkpoint. */
export async function advanceCheckpoint(
  context: ReconciliationContext,
  { checkpoint, scope, syncNotebook }: PassRequest,
): Promise<PassOutcome> {
  const isCheckpointUsable =
    scope !== "all" && checkpoint?.environment === describeEnvironment(context);
  const outcome = isCheckpointUsable
    ? await runPartialPass(context, checkpoint, scope)
    : await runFullPass(context, { isNotebookCurrent: false });

  if (context.signal.aborted || !outcome.hasDeferredChanges) return outcome;
  return (await syncNotebook()) ? runFullPass(context, { isNotebookCurrent: true }) : outcome;
}

async function runFullPass(
  context: ReconciliationContext,
  options: { isNotebookCurrent: boolean },
): Promise<CalendarCheckpoint> {
  // Without a checkpoint, an interrupted pass is repeated whole.
  await storeCheckpoint(context, null);
  const environment = describeEnvironment(context);
  const rowId = await context.notebook.read(selectLastRowId);
  const course = await context.notebook.read(selectActiveCourse);
  const outcome = await reconcileAllEvents(context, course, options);
  const checkpoint = { environment, rowId, comparedAt: Date.now(), ...outcome };
  await storeCheckpoint(context, checkpoint);
  return checkpoint;
}

async function runPartialPass(
  context: ReconciliationContext,
  previous: CalendarCheckpoint,
  scope: PassScope,
): Promise<CalendarCheckpoint> {
  const { notebook } = context;
  const rowId = await notebook.read(selectLastRowId);
  const course = await notebook.read(selectActiveCourse);
  if (!course) return runFullPass(context, { isNotebookCurrent: false });

  const query = { courseId: course.id, rowId: previous.rowId, limit: MAX_CHANGED_RECORD_COUNT };
  const records = await notebook.read((reader) => selectChangedRecords(reader, query));
  const isCourseAffected =
    records.length === query.limit || records.some(({ type }) => type === "course");
  const outcome = await reconcileChangedEvents(
    context,
    course,
    isCourseAffected ? undefined : records,
  );

  const isComparisonDue =
    scope === "upcoming" && Math.abs(Date.now() - previous.comparedAt) >= millisecondsInWeek;
  if (isComparisonDue && (await hasCalendarMismatch(context, course))) {
    return runFullPass(context, { isNotebookCurrent: false });
  }

  const hasDeferredChanges =
    previous.hasDeferredChanges ||
    outcome.hasDeferredChanges ||
    (scope === "upcoming" && !isComparisonDue && (await hasUpcomingMismatch(context)));
  const comparedAt = isComparisonDue ? Date.now() : previous.comparedAt;
  const checkpoint = { ...previous, rowId, comparedAt, hasDeferredChanges };
  if (!isEqual(checkpoint, previous)) await storeCheckpoint(context, checkpoint);
  return checkpoint;
}

/** A hidden calendar gets no new events, so it never reaches a checkpoint. */
async function storeCheckpoint(
  { notebook, calendar, signal }: ReconciliationContext,
  checkpoint: CalendarCheckpoint | null,
): Promise<void> {
  if (signal.aborted) return;
  await notebook.write((transaction) =>
    updateCalendarState(transaction, { checkpoint: calendar.isVisible ? checkpoint : null }),
  );
}

function describeEnvironment({ calendar }: ReconciliationContext): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  // A system update can change a zone's rules.
  const year = new Date().getFullYear();
  const offsets = [JANUARY, JULY].map((month) => new Date(year, month).getTimezoneOffset());
  return [calendar.id, calendar.isVisible, i18n.language, timeZone, ...offsets].join();
}
