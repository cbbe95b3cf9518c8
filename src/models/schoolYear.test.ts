import { isDateInRange, listDates } from "./dates";
import { suggestSchoolYear } from "./schoolYear";

test("in January the course runs from last September to June", () => {
  expect(suggestSchoolYear("2027-01-10")).toEqual({
    name: "2026–27",
    startDate: "2026-09-01",
    endDate: "2027-06-30",
  });
});

test("on every day of the year the suggested course contains that day", () => {
  const dates = listDates({ startDate: "2028-01-01", endDate: "2028-12-31" });
  expect(dates.filter((date) => !isDateInRange(date, suggestSchoolYear(date)))).toEqual([]);
});
