import { buildTestSharedItem } from "../../test/support/buildTestSharedItem";
import { createId } from "./ids";
import { listSessions, sumMinutesByPiece, sumMinutesByWeek } from "./practiceTime";

const studentId = createId();
const sessions = [
  buildTestSharedItem(studentId, { date: "2027-01-11", minutes: 20, pieceTitle: "Étude" }),
  buildTestSharedItem(studentId, { date: "2027-01-10", minutes: 30, pieceTitle: "etude" }),
  buildTestSharedItem(studentId, { date: "2026-12-21", minutes: 60, kind: "rehearsal" }),
];

function listWeeklyMinutes(firstWeekday: number) {
  const weeks = sumMinutesByWeek(sessions, { lastDate: "2027-01-13", weekCount: 4, firstWeekday });
  return weeks.map(({ minutes }) => minutes);
}

test("a week without sessions has zero minutes", () => {
  expect(listWeeklyMinutes(1)).toEqual([60, 0, 30, 20]);
});

test("weeks start on the region's first weekday", () => {
  expect(listWeeklyMinutes(7)).toEqual([60, 0, 0, 50]);
});

test("titles that differ in case or accents are one piece", () => {
  expect(sumMinutesByPiece(sessions)).toEqual([
    { pieceTitle: "", minutes: 60 },
    { pieceTitle: "Étude", minutes: 50 },
  ]);
});

test("a question is not practice", () => {
  expect(listSessions([buildTestSharedItem(studentId, { kind: "question" })])).toEqual([]);
});
