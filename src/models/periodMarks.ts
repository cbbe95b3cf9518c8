import { type Course, findHoliday, type Period } from "./course";

/** A holiday that covers a date, or a term that starts or ends on it. */
export interface PeriodMark {
  kind: "holiday" | "termStart" | "termEnd";
  id: string;
  period: Period;
}

export function listPeriodMarks(course: Course, date: string): PeriodMark[] {
  const holiday = findHoliday(course, date);
  const toMark = (kind: PeriodMark["kind"]) => (period: Period) => ({
    kind,
    id: `${kind}/${period.id}`,
    period,
  });
  return [
    ...course.terms.filter((term) => term.endDate === date).map(toMark("termEnd")),
    ...course.terms.filter((term) => term.startDate === date).map(toMark("termStart")),
    ...(holiday ? [holiday] : []).map(toMark("holiday")),
  ];
}
