import { getDatePart } from "./dates";
import type { ReminderType } from "./deviceSettings";
import type { AgendaItem } from "./occurrences";
import { isEnrolledOn } from "./student";
import { getFullName } from "./studentName";
import type { SubjectAssessment } from "./subjectAssessment";
import { getTargetName } from "./target";

export type CalendarItemType = ReminderType;

export interface ActivityItem extends AgendaItem {
  kind: "activity";
  id: string;
  date: string;
}

export interface AssessmentItem extends SubjectAssessment {
  kind: "assessment";
}

/** What the calendar, the system calendar and reminders show. */
export type CalendarItem = ActivityItem | AssessmentItem;

export function toActivityItem(agendaItem: AgendaItem): ActivityItem {
  const { id, start } = agendaItem.activity;
  return { ...agendaItem, kind: "activity", id, date: getDatePart(start) };
}

export function toAssessmentItem(assessment: SubjectAssessment): AssessmentItem {
  return { ...assessment, kind: "assessment" };
}

export function getItemType(item: CalendarItem): CalendarItemType {
  return item.kind === "activity" ? item.activity.type : "assessment";
}

export function getItemTargetName(item: CalendarItem): string {
  return item.kind === "activity" ? getTargetName(item.target) : getFullName(item.student);
}

/** False for a cancelled activity, and for one that was planned past its student's withdrawal. */
export function isTakingPlace(item: CalendarItem): boolean {
  if (item.kind === "assessment" || item.activity.status === "completed") return true;
  if (item.activity.status === "cancelled") return false;
  return item.target.kind === "group" || isEnrolledOn(item.target.student, item.date);
}
