import { QueryContent } from "../../components/states/QueryContent";
import { useFocusedQuery } from "../../hooks/useFocusedQuery";
import { activityApi } from "../../store/activityApi";
import { HomeAgenda } from "./HomeAgenda";

/** Keeps its last data while it reloads, so mount it again for another `courseId` or `today`. */
export function TodayAgenda({ courseId, today }: { courseId: string; today: string }) {
  const query = useFocusedQuery(activityApi.endpoints.getActivityEntries, {
    courseId,
    startDate: today,
    endDate: today,
  });

  return (
    <QueryContent query={query}>
      {(todayEntries) => <HomeAgenda today={today} todayEntries={todayEntries} />}
    </QueryContent>
  );
}
