import { getFormatter } from "./formatter";

const british = getFormatter("en", "GB");
const american = getFormatter("en", "US");
const german = getFormatter("de", "DE");

test("the region decides the order of day and month", () => {
  expect(british.formatDate("2012-03-01", "long")).toBe("1 March 2012");
  expect(american.formatDate("2012-03-01", "long")).toBe("March 1, 2012");
});

test("the region decides between the 12-hour and the 24-hour clock", () => {
  expect(british.formatTime("17:00")).toBe("17:00");
  expect(american.formatTime("17:00")).toMatch(/^5:00\sPM$/);
});

test("the region decides the first day of the week", () => {
  expect(german.weekdays).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(american.weekdays).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

test("a time that a clock change skips is shown as written", () => {
  expect(british.formatTime("2027-03-28T02:30")).toBe("02:30");
});

test("a time range can end after midnight", () => {
  expect(british.formatTimeRange("23:30", 45)).toBe("23:30–00:15");
});

test.each([
  ["2026-12-30", "Gestern"],
  ["2026-12-31T17:00", "Heute"],
  ["2027-01-01", "Morgen"],
])("on 31 December, %s is named %s", (date, expectedName) => {
  expect(german.formatRelativeDay(date, "2026-12-31")).toBe(expectedName);
});

test("a weekday name starts with a capital in every language", () => {
  expect(getFormatter("es", "ES").formatWeekday(7)).toBe("Domingo");
});

test("a grade has a decimal in the language's notation", () => {
  expect(british.formatGrade(8)).toBe("8.0");
  expect(german.formatGrade(7.25)).toBe("7,25");
});

test("a blank grade is a dash and a zero is not", () => {
  expect([null, 0].map(british.formatGrade)).toEqual(["–", "0.0"]);
});

test("a duration is split into hours and minutes", () => {
  expect([45, 60, 95].map(british.formatDuration)).toEqual(["45 min", "1 h", "1 h 35 min"]);
});
