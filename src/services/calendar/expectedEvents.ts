import { chunk, memoize } from "es-toolkit";

import { selectAgenda } from "../../database/agenda";
import { selectSubjectAssessments } from "../../database/assessments";
import { selectActivityIds, selectActivityItems } from "../../database/calendarItems";
import type { Notebook } from "../../database/Notebook";
import type { EventContent } from "../../interfaces/CalendarSync";
import {
  type CalendarItem,
  getItemType,
  isTakingPlace,
  toActivityItem,
  toAssessmentItem,
} from "../../models/calendarItem";
import { splitIntoWeeks } from "../../models/calendarPeriod";
import type { Course } from "../../models/course";
import { addDaysToDate, getToday, toInstant } from "../../models/dates";
import { getItemTitle, getItemTypeLabel } from "../../translations/describeCalendarItem";

const ACTIVITY_PAGE_SIZE = 500;
const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_DATE = "9999-12-31";

export interface ExpectedEvent extends EventContent {
  itemId: string;
  slotId: string | null;
}

/**
 * Returns an event for each activity of `course` and for its occurrences and assessments from today
 * on. It reads in pages so that screens can query in between. Incomplete once `signal` is aborted.
 */
export async function readExpectedEvents(
  notebook: Notebook,
  course: Course,
  signal?: AbortSignal,
): Promise<ExpectedEvent[]> {
  const events = new Map<string, ExpectedEvent>();
  const getTypeLabel = memoize(getItemTypeLabel);
  for await (const items of readItemPages(notebook, course)) {
    if (signal?.aborted) break;
    for (const item of items.filter(isTakingPlace)) {
      events.set(item.id, toExpectedEvent(item, getTypeLabel(getItemType(item))));
    }
  }
  return [...events.values()];
}

async function* readItemPages(notebook: Notebook, course: Course): AsyncGenerator<CalendarItem[]> {
  const upcoming = { courseId: course.id, startDate: getToday(), endDate: MAX_DATE };
  const assessments = await notebook.read((reader) => selectSubjectAssessments(reader, upcoming));
  yield assessments.map(toAssessmentItem);

  for (const week of splitIntoWeeks({ ...upcoming, endDate: course.endDate })) {
    const agenda = await notebook.read((reader) => selectAgenda(reader, { ...upcoming, ...week }));
    yield agenda.filter((item) => !item.isStored).map(toActivityItem);
  }

  const activityIds = await notebook.read((reader) => selectActivityIds(reader, course.id));
  for (const pageIds of chunk(activityIds, ACTIVITY_PAGE_SIZE)) {
    yield await notebook.read((reader) => selectActivityItems(reader, pageIds));
  }
}

function toExpectedEvent(item: CalendarItem, typeLabel: string): ExpectedEvent {
  const identity = { itemId: item.id, title: getItemTitle(item, typeLabel) };
  if (item.kind === "assessment") {
    const startTime = toInstant(item.date).getTime();
    const endTime = toInstant(addDaysToDate(item.date, 1)).getTime();
    return { ...identity, slotId: null, location: "", startTime, endTime, isAllDay: true };
  }
  const { slotId, room, start, durationMin } = item.activity;
  const startTime = toInstant(start).getTime();
  const endTime = startTime + durationMin * MILLISECONDS_PER_MINUTE;
  return { ...identity, slotId, location: room, startTime, endTime, isAllDay: false };
}
