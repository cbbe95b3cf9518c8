import { useIsFocused } from "@react-navigation/native";

import { QueryContent } from "../../components/states/QueryContent";
import { useGetActivityEntriesQuery } from "../../store/activityApi";
import { HomeAgenda } from "./HomeAgenda";
import { useLatestData } from "./useLatestData";

/** Keeps its last data while it reloads, so mount it again for another `courseId` or `today`. */
export function TodayAgenda({ courseId, today }: { courseId: string; today: string }) {
  const query = useGetActivityEntriesQuery(
    { courseId, startDate: today, endDate: today },
    { skip: !useIsFocused() },
  );
  const data = useLatestData(query);

  return (
    <QueryContent query={{ ...query, data }}>
      {(todayEntries) => <HomeAgenda today={today} todayEntries={todayEntries} />}
    </QueryContent>
  );
}
