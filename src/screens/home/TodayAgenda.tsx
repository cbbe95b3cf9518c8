import { QueryContent } from "../../components/states/QueryContent";
import { useFocusedQuery } from "../../hooks/useFocusedQuery";
import { homeApi } from "../../store/homeApi";
import { HomeAgenda } from "./HomeAgenda";

/** Keeps its last data while it reloads, so mount it again for another `courseId` or `today`. */
export function TodayAgenda({ courseId, today }: { courseId: string; today: string }) {
  const query = useFocusedQuery(homeApi.endpoints.getTodayEntries, { courseId, today });

  return (
    <QueryContent query={query}>
      {(todayEntries) => <HomeAgenda today={today} todayEntries={todayEntries} />}
    </QueryContent>
  );
}
