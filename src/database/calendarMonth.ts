import { groupBy, mapValues, uniq, uniqBy } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { CalendarItemType } from "../models/calendarItem";
import { getDatePart, joinDateTime, listDates } from "../models/dates";
import { listOccurrences } from "../models/occurrences";
import { getTargetSlots } from "../models/target";
import { omitReplacedOccurrences } from "./agenda";
import { selectCourse } from "./cachedRecords";
import { type CalendarQuery, selectAssessmentItems } from "./calendarItems";
import { selectTargets, selectTimetableTargets } from "./targets";

interface DatedType {
  date: string;
  type: CalendarItemType;
}

/** Returns the types that take place on each date, without loading the items of a whole month. */
export async function selectTypesByDate(
  reader: SqlReader,
  query: CalendarQuery,
): Promise<Record<string, CalendarItemType[]>> {
  const storedTypes = await selectStoredTypes(reader, query);
  const storedClassDates = storedTypes
    .filter(({ type }) => type === "class")
    .map(({ date }) => date);
  const classDates = await selectClassDates(reader, query, storedClassDates);
  const assessments = await selectAssessmentItems(reader, query);
  const datedTypes: DatedType[] = [
    ...classDates.map((date) => ({ date, type: "class" as const })),
    ...storedTypes,
    ...assessments.map(({ date }) => ({ date, type: "assessment" as const })),
  ];
  const matchingTypes = datedTypes.filter(({ type }) => !query.type || type === query.type);
  return mapValues(
    groupBy(matchingTypes, ({ date }) => date),
    (entries) => uniq(entries.map(({ type }) => type)),
  );
}

function selectStoredTypes(reader: SqlReader, query: CalendarQuery): Promise<DatedType[]> {
  const targetIds = query.targetIds ? JSON.stringify(query.targetIds) : null;
  return reader.query<DatedType>(
    `SELECT DISTINCT substr(activity.start, 1, 10) AS date, activity.data ->> 'type' AS type
     FROM live_records AS activity
     CROSS JOIN live_records AS target ON target.id = coalesce(activity.student_id, activity.group_id)
     WHERE activity.type = 'activity' AND activity.course_id = ? AND activity.start BETWEEN ? AND ?
       AND activity.status <> 'cancelled'
       AND (? IS NULL OR target.id IN (SELECT value FROM json_each(?)))
       AND (activity.status = 'completed' OR activity.data ->> 'type' <> 'class'
         OR coalesce(activity.start < target.data ->> 'withdrawnAt', TRUE))
     ORDER BY 1, 2`,
    [
      query.courseId,
      joinDateTime(query.startDate, "00:00"),
      joinDateTime(query.endDate, "23:59"),
      targetIds,
      targetIds,
    ],
  );
}

/**
 * Returns `knownDates` and the other dates that have a free occurrence. Deriving an occurrence's id
 * is slow, so one target for each weekday is tried before all of them.
 */
async function selectClassDates(
  reader: SqlReader,
  query: CalendarQuery,
  knownDates: string[],
): Promise<string[]> {
  const course = await selectCourse(reader, query.courseId);
  if (!course) return [];
  const targets = query.targetIds
    ? await selectTargets(reader, query.targetIds)
    : await selectTimetableTargets(reader, course.id);
  const sampleTargets = uniqBy(targets, (target) => getTargetSlots(target)[0]?.weekday);

  const foundDates = new Set(knownDates);
  for (const candidates of [sampleTargets, targets]) {
    const occurrences = listDates(query)
      .filter((date) => !foundDates.has(date))
      .flatMap((date) => listOccurrences(course, candidates, { startDate: date, endDate: date }));
    for (const { activity } of await omitReplacedOccurrences(reader, occurrences)) {
      foundDates.add(getDatePart(activity.start));
    }
  }
  return [...foundDates];
}
