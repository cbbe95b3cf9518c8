import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryContent } from "../../../components/states/QueryContent";
import { useCourse } from "../../../hooks/useCourse";
import { useGetActivityDetailQuery } from "../../../store/activityApi";
import { ActivityContent } from "./ActivityContent";

interface ActivityDetailViewProps {
  activityId: string;
  /** Locates an occurrence, which is not stored. */
  date: string;
  onDeleted: () => void;
}

export function ActivityDetailView({ activityId, date, onDeleted }: ActivityDetailViewProps) {
  const query = useGetActivityDetailQuery({ courseId: useCourse().id, activityId, date });
  const detail = query.currentData;
  if (detail) return <ActivityContent key={activityId} detail={detail} onDeleted={onDeleted} />;
  return (
    <DetailScreen>
      <QueryContent query={{ ...query, data: detail }}>{() => null}</QueryContent>
    </DetailScreen>
  );
}
