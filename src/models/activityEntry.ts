import { addDaysToDate, type DateRange } from "./dates";
import type { AttendanceCounts } from "./attendance";
import type { AgendaItem } from "./occurrences";
import type { Participation } from "./participation";

const COMPLETION_WINDOW_DAYS = 14;

/** An agenda item with its result, as a list shows it. */
export interface ActivityEntry extends AgendaItem {
  /** Set when the entry is about one student. */
  participation?: Participation;
  /** Set for a group's activity. */
  attendanceCounts?: AttendanceCounts;
}

/** The past days whose planned activities are still offered for completion. */
export function getCompletionWindow(today: string): DateRange {
  return {
    startDate: addDaysToDate(today, -COMPLETION_WINDOW_DAYS),
    endDate: addDaysToDate(today, -1),
  };
}
