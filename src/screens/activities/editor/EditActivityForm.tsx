import { useState } from "react";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryContent } from "../../../components/states/QueryContent";
import type { ActivityDetail } from "../../../database/activityDetail";
import { useCourse } from "../../../hooks/useCourse";
import { useToday } from "../../../hooks/useNow";
import { useGetActivityDetailQuery } from "../../../store/activityApi";
import { ActivityForm } from "./ActivityForm";

export function EditActivityForm({ activityId, date }: { activityId: string; date?: string }) {
  const today = useToday();
  const courseId = useCourse().id;
  const query = useGetActivityDetailQuery({ courseId, activityId, date: date ?? today });
  // The form saves its differences from the activity as it was loaded, whatever syncs meanwhile.
  const [detail, setDetail] = useState<ActivityDetail>();
  if (!detail && query.data && !query.isFetching) setDetail(query.data);

  if (!detail) {
    return (
      <DetailScreen>
        <QueryContent query={query}>{() => null}</QueryContent>
      </DetailScreen>
    );
  }
  return (
    <ActivityForm
      original={detail}
      initialValues={detail.item.activity}
      initialTarget={detail.item.target}
    />
  );
}
