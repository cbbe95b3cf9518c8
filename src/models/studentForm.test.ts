import { buildTestStudent } from "../../test/support/recordBuilders";
import { addDaysToDate, getToday } from "./dates";
import { findLikelyDuplicate, studentFormSchema } from "./studentForm";
import { listSuggestions } from "./usedValues";
import { ValidationMessage } from "./validationMessage";

const existingStudent = buildTestStudent({ birthDate: "2012-03-01" });

test("a birth date in the future is refused", () => {
  const student = buildTestStudent({ birthDate: addDaysToDate(getToday(), 2) });
  expect(studentFormSchema.safeParse(student).error?.issues).toMatchObject([
    { path: ["birthDate"], message: ValidationMessage.futureDate },
  ]);
});

test.each(["2012-03-01", null])(
  "the same name without accents and with birth date %s is a likely duplicate",
  (birthDate) => {
    const candidate = buildTestStudent({ firstName: "lucia ", birthDate });
    expect(findLikelyDuplicate(candidate, [existingStudent])).toBe(existingStudent);
  },
);

test("a namesake with another birth date is not a duplicate", () => {
  const candidate = buildTestStudent({ birthDate: "2009-07-15" });
  expect(findLikelyDuplicate(candidate, [existingStudent])).toBeUndefined();
});

test("a student is not a duplicate of their own record", () => {
  expect(findLikelyDuplicate(existingStudent, [existingStudent])).toBeUndefined();
});

test("suggestions list each used value once, the most used first", () => {
  expect(listSuggestions(["Cello", "Violin", "", "violin"], "en")).toEqual(["Violin", "Cello"]);
});
