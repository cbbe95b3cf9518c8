import { getLastTaughtDate } from "../models/courseChange";
import { useCourse } from "./useCourse";
import { useToday } from "./useNow";

/** The date for which ages and schedules are shown: today, or an archived course's last day. */
export function useCourseDate(): string {
  const course = useCourse();
  const today = useToday();
  return course.archived ? getLastTaughtDate(course, today) : today;
}
