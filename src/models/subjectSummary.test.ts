import { TODAY } from "../../test/support/recordBuilders";
import { createId } from "./ids";
import type { Assessment } from "./subjectRecord";
import { summarizeAssessments } from "./subjectSummary";

function summarize(...assessments: Partial<Assessment>[]) {
  const defaults = { date: null, grade: null, absences: 0, comment: "" };
  return summarizeAssessments(
    assessments.map((fields) => ({ id: createId(), ...defaults, ...fields })),
    TODAY,
  );
}

test("a blank grade does not enter a subject's average, and a zero does", () => {
  expect(summarize({ grade: 8 }, {}, { grade: 0 }).averageGrade).toBe(4);
});

test("a subject without grades has no average", () => {
  expect(summarize({}).averageGrade).toBeNull();
});

test("absences add up over the assessments", () => {
  expect(summarize({ absences: 2 }, { absences: 1 }).absenceCount).toBe(3);
});

test("the next assessment is the earliest ungraded one from today on", () => {
  const summary = summarize(
    { date: "2027-03-01" },
    { date: "2026-12-01" },
    { date: TODAY, grade: 7 },
    { date: "2027-02-01" },
  );
  expect(summary.nextAssessmentDate).toBe("2027-02-01");
});
