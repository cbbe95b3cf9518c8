import type { TFunction } from "i18next";

import { selectRecords } from "../../../database/selectRecords";
import type { SqlReader } from "../../../interfaces/SqlConnection";
import { addMinutesToDateTime, getTimePart, getToday, joinDateTime } from "../../../models/dates";
import { compareSlots, type Slot } from "../../../models/slot";
import type { Student } from "../../../models/student";
import { createNameComparator, getFullName } from "../../../models/studentName";
import type { Formatter } from "../../../translations/formatter";
import type { CsvCell } from "../writeCsv";

export interface ExportContext {
  reader: SqlReader;
  courseId: string;
  formatter: Formatter;
  t: TFunction;
}

export type ExportColumn<Item> = [header: string, getCell: (item: Item) => CsvCell | undefined];

export const LIST_SEPARATOR = "; ";

/** Returns the header row and a row for each item. */
export function buildRows<Item>(items: Item[], columns: ExportColumn<Item>[]): CsvCell[][] {
  return [
    columns.map(([header]) => header),
    ...items.map((item) => columns.map(([, getCell]) => getCell(item) ?? null)),
  ];
}

/** Writes the slots that have not ended in the form that `parseSchedule` reads. */
export function formatSchedule(slots: Slot[], formatter: Formatter): string {
  const today = getToday();
  return slots
    .filter(({ validUntil }) => validUntil === null || validUntil >= today)
    .sort(compareSlots)
    .map(({ weekday, startTime, durationMin, room }) => {
      const end = addMinutesToDateTime(joinDateTime(today, startTime), durationMin);
      const time = `${formatter.formatWeekday(weekday)} ${startTime}–${getTimePart(end)}`;
      return room ? `${time} (${room})` : time;
    })
    .join(LIST_SEPARATOR);
}

export function indexById<Item extends { id: string }>(items: Item[]): Map<string | null, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export async function selectSortedStudents({ reader, courseId, formatter }: ExportContext) {
  const students = await selectRecords(reader, "student", { courseId });
  return students.sort(createNameComparator(formatter.language, "lastName"));
}

/** Leaves out the ids that are not in `studentsById`, such as those of other courses. */
export function formatStudentNames(
  studentIds: (string | null)[],
  studentsById: Map<string | null, Student>,
): string {
  return studentIds
    .flatMap((id) => studentsById.get(id) ?? [])
    .map(getFullName)
    .join(LIST_SEPARATOR);
}
