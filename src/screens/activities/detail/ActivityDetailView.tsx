import { PendingScreen } from "../../../components/layout/PendingScreen";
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
  return <PendingScreen query={{ ...query, data: detail }} />;
}
