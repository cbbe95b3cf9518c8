import fc from "fast-check";

import { buildTestSlot, buildTestStudent, COURSE } from "../../test/support/recordBuilders";
import type { Course } from "./course";
import { addDaysToDate, type DateRange, getDatePart, isDateInRange } from "./dates";
import { createId } from "./ids";
import { listOccurrences } from "./occurrences";
import type { Slot } from "./slot";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 100 };
const MILLISECONDS_PER_DAY = 86_400_000;

// Spans many clock changes and the 53-week years 2026 and 2032.
const course: Course = { ...COURSE, startDate: "2026-01-01", endDate: "2033-12-31" };

const dates = fc.nat(2600).map((dayCount) => addDaysToDate(course.startDate, dayCount));
const ranges = fc
  .tuple(dates, fc.nat(200))
  .map(([startDate, dayCount]) => ({ startDate, endDate: addDaysToDate(startDate, dayCount) }));
const weekdays = fc.integer({ min: 1, max: 7 });
// 02:30 does not exist on the day that summer time starts.
const startTimes = fc.constantFrom("00:00", "02:30", "17:00", "23:59");
const slots = fc
  .record({ weekday: weekdays, startTime: startTimes })
  .map((fields) => buildTestSlot({ ...fields, validFrom: course.startDate }));

function listClasses(slot: Slot, range: DateRange, courseFields: Partial<Course> = {}) {
  const student = buildTestStudent({ classSlots: [slot] });
  return listOccurrences({ ...course, ...courseFields }, [{ kind: "student", student }], range).map(
    (item) => item.activity,
  );
}

function listStarts(...parameters: Parameters<typeof listClasses>) {
  return listClasses(...parameters).map((activity) => activity.start);
}

/** An independent calculation, in UTC. */
function listExpectedStarts(slot: Slot, { startDate, endDate }: DateRange) {
  const starts = [];
  for (
    let time = Date.parse(startDate);
    time <= Date.parse(endDate);
    time += MILLISECONDS_PER_DAY
  ) {
    const day = new Date(time);
    if (day.getUTCDay() === slot.weekday % 7) {
      starts.push(`${day.toISOString().slice(0, 10)}T${slot.startTime}`);
    }
  }
  return starts;
}

test("Mondays at 17:00 stay at 17:00 when summer time ends", () => {
  const range = { startDate: "2026-10-19", endDate: "2026-10-26" };

  expect(listStarts(buildTestSlot(), range)).toEqual(["2026-10-19T17:00", "2026-10-26T17:00"]);
});

test("a slot yields its weekday and wall-clock time once a week", () => {
  const property = fc.property(slots, ranges, (slot, range) => {
    expect(listStarts(slot, range)).toEqual(listExpectedStarts(slot, range));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("every week has its own id, across year ends too", () => {
  const property = fc.property(slots, (slot) => {
    const ids = listClasses(slot, course).map((activity) => activity.id);

    expect(new Set(ids).size).toBe(listExpectedStarts(slot, course).length);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 14 });
});

test("a holiday removes exactly the classes inside it", () => {
  const property = fc.property(
    slots,
    ranges,
    fc.nat(60),
    fc.nat(30),
    (slot, range, offset, length) => {
      const startDate = addDaysToDate(range.startDate, offset);
      const holiday = {
        id: createId(),
        name: "Break",
        startDate,
        endDate: addDaysToDate(startDate, length),
      };

      expect(listStarts(slot, range, { holidays: [holiday] })).toEqual(
        listExpectedStarts(slot, range).filter(
          (start) => !isDateInRange(getDatePart(start), holiday),
        ),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test("classes exist only inside the course and the slot's validity", () => {
  const property = fc.property(slots, ranges, fc.nat(60), (slot, courseRange, offset) => {
    const validFrom = addDaysToDate(courseRange.startDate, offset - 30);
    const validUntil = addDaysToDate(validFrom, 100);

    expect(listStarts({ ...slot, validFrom, validUntil }, course, courseRange)).toEqual(
      listExpectedStarts(slot, courseRange).filter((start) =>
        isDateInRange(getDatePart(start), { startDate: validFrom, endDate: validUntil }),
      ),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a slot edited to another day and time keeps each week's id", () => {
  const property = fc.property(
    slots,
    weekdays,
    startTimes,
    fc.nat(350),
    (slot, weekday, startTime, weekOffset) => {
      const monday = addDaysToDate("2026-01-05", weekOffset * 7);
      const weeks = { startDate: monday, endDate: addDaysToDate(monday, 52 * 7 - 1) };
      const listIds = (version: Slot) => listClasses(version, weeks).map((activity) => activity.id);

      expect(listIds({ ...slot, weekday, startTime })).toEqual(listIds(slot));
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
});
