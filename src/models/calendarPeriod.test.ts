import { addPeriods, getVisibleRange } from "./calendarPeriod";

test.each([
  [1, "2027-01-11", "2027-01-17"],
  [7, "2027-01-17", "2027-01-23"],
])(
  "with first weekday %i, Sunday 17 January is in the week from %s to %s",
  (firstWeekday, startDate, endDate) => {
    expect(getVisibleRange("week", "2027-01-17", firstWeekday)).toEqual({ startDate, endDate });
  },
);

test("a month is shown in whole weeks", () => {
  expect(getVisibleRange("month", "2027-03-15", 1)).toEqual({
    startDate: "2027-03-01",
    endDate: "2027-04-04",
  });
});

test("the month after 31 January is February", () => {
  expect(addPeriods("month", "2027-01-31", 1)).toBe("2027-02-28");
});
