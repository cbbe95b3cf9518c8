import { buildTestGroup, buildTestSlot, TODAY } from "../../test/support/recordBuilders";
import type { Slot } from "./slot";
import { buildTimetable, findOverlaps } from "./timetable";

function hasOverlap(fields: Partial<Slot>, otherFields: Partial<Slot> = {}): boolean {
  const groups = [buildTestGroup({ slots: [buildTestSlot(otherFields)] })];
  return findOverlaps(buildTestSlot(fields), buildTimetable({ groups }, TODAY)).length > 0;
}

test.each(["16:01", "17:00", "17:59"])(
  "an hour from %s overlaps an hour from 17:00",
  (startTime) => {
    expect(hasOverlap({ startTime })).toBe(true);
  },
);

test.each(["16:00", "18:00"])("an hour from %s only touches an hour from 17:00", (startTime) => {
  expect(hasOverlap({ startTime })).toBe(false);
});

test("slots on different weekdays do not overlap", () => {
  expect(hasOverlap({ weekday: 2 })).toBe(false);
});

test("a Sunday slot that runs past midnight overlaps Monday's first", () => {
  expect(hasOverlap({ weekday: 7, startTime: "23:30" }, { startTime: "00:00" })).toBe(true);
});

test("a slot does not overlap one that ends before it begins", () => {
  expect(hasOverlap({ validFrom: "2027-03-01" }, { validUntil: "2027-02-28" })).toBe(false);
});

test("a slot does not overlap its own saved version", () => {
  const { id } = buildTestSlot();
  expect(hasOverlap({ id }, { id })).toBe(false);
});
