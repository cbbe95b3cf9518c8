import { useCourse } from "../../hooks/useCourse";
import { useGetUnreadItemCountQuery } from "../../store/inboxApi";

export function useUnreadCount(): number {
  return useGetUnreadItemCountQuery(useCourse().id).data ?? 0;
}
