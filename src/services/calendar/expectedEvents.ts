import { millisecondsInMinute } from "date-fns/constants";
import { chunk, memoize } from "es-toolkit";

import { selectAgenda } from "../../database/agenda";
import {
  selectActivityIds,
  selectActivityItems,
  selectAssessmentItems,
} from "../../database/calendarItems";
import type { Notebook } from "../../database/Notebook";
import type { EventContent } from "../../interfaces/CalendarSync";
import {
  type CalendarItem,
  getItemType,
  isTakingPlace,
  toActivityItem,
} from "../../models/calendarItem";
import { splitIntoWeeks } from "../../models/calendarPeriod";
import type { Course } from "../../models/course";
import { addDaysToDate, getToday, MAX_DATE, toInstant } from "../../models/dates";
import { getReferencedId } from "../../models/target";
import { getItemTitle, getItemTypeLabel } from "../../translations/describeCalendarItem";

const ACTIVITY_PAGE_SIZE = 500;

export interface ExpectedEvent extends EventContent {
  itemId: string;
  slotId: string | null;
  ownerId: string;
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
  for await (const items of readItemPages(notebook, course)) {
    if (signal?.aborted) break;
    for (const event of toExpectedEvents(items)) events.set(event.itemId, event);
  }
  return [...events.values()];
}

/** Returns the events of those of `items` that take place. */
export function toExpectedEvents(items: CalendarItem[]): ExpectedEvent[] {
  const getTypeLabel = memoize(getItemTypeLabel);
  const getTime = memoize((dateOrDateTime: string) => toInstant(dateOrDateTime).getTime());
  return items
    .filter(isTakingPlace)
    .map((item) => toExpectedEvent(item, getTypeLabel(getItemType(item)), getTime));
}

async function* readItemPages(notebook: Notebook, course: Course): AsyncGenerator<CalendarItem[]> {
  const upcoming = { courseId: course.id, startDate: getToday(), endDate: MAX_DATE };
  yield await notebook.read((reader) => selectAssessmentItems(reader, upcoming));

  for (const week of splitIntoWeeks({ ...upcoming, endDate: course.endDate })) {
    const agenda = await notebook.read((reader) => selectAgenda(reader, { ...upcoming, ...week }));
    yield agenda.filter((item) => !item.isStored).map(toActivityItem);
  }

  const activityIds = await notebook.read((reader) => selectActivityIds(reader, course.id));
  for (const pageIds of chunk(activityIds, ACTIVITY_PAGE_SIZE)) {
    yield await notebook.read((reader) => selectActivityItems(reader, pageIds));
  }
}

function toExpectedEvent(
  item: CalendarItem,
  typeLabel: string,
  getTime: (dateOrDateTime: string) => number,
): ExpectedEvent {
  const itemId = item.id;
  const title = getItemTitle(item, typeLabel);
  if (item.kind === "assessment") {
    const { date, subjectRecordId: ownerId } = item;
    const [startTime, endTime] = [getTime(date), getTime(addDaysToDate(date, 1))];
    return {
      itemId,
      ownerId,
      title,
      slotId: null,
      location: "",
      startTime,
      endTime,
      isAllDay: true,
    };
  }
  const { slotId, room, start, durationMin } = item.activity;
  const ownerId = getReferencedId(item.activity);
  const startTime = getTime(start);
  const endTime = startTime + durationMin * millisecondsInMinute;
  return { itemId, ownerId, title, slotId, location: room, startTime, endTime, isAllDay: false };
}
