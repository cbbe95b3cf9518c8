import { COURSE, TODAY } from "../../test/support/recordBuilders";
import { suggestNextCourse, suggestNextLevel } from "./courseChange";

test("the next course has the same dates a year later", () => {
  expect(suggestNextCourse(COURSE, TODAY)).toMatchObject({
    name: "2027–28",
    startDate: "2027-09-01",
    endDate: "2028-06-30",
  });
});

test.each([
  ["2026/2027", "2027/2028"],
  ["Room 4, 2026-27", "Room 4, 2027-28"],
  ["Strings", "2027–28"],
])("the course after %s is named %s", (name, expectedName) => {
  expect(suggestNextCourse({ ...COURSE, name }, TODAY).name).toBe(expectedName);
});

test("after a break of some years the current school year is suggested", () => {
  expect(suggestNextCourse(COURSE, "2030-10-01").name).toBe("2030–31");
});

test.each([
  ["Grade 9", "Grade 10"],
  ["2º Profesional", "3º Profesional"],
  ["Cycle 1, year 2", "Cycle 1, year 2"],
  ["Beginner", "Beginner"],
])("the level after %s is %s", (level, expectedLevel) => {
  expect(suggestNextLevel(level)).toBe(expectedLevel);
});
