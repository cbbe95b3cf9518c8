import { FormLoader } from "../../../components/layout/FormLoader";
import { useCourse } from "../../../hooks/useCourse";
import { useToday } from "../../../hooks/useNow";
import { useGetActivityDetailQuery } from "../../../store/activityApi";
import { ActivityForm } from "./ActivityForm";

export function EditActivityForm({ activityId, date }: { activityId: string; date?: string }) {
  const today = useToday();
  const courseId = useCourse().id;
  const query = useGetActivityDetailQuery({ courseId, activityId, date: date ?? today });
  // Notes typed just before Edit was pressed are still being read back.
  const settledQuery = { ...query, data: query.isFetching ? undefined : query.data };

  return (
    <FormLoader query={settledQuery}>
      {(detail) =>
        detail && (
          <ActivityForm
            original={detail}
            initialValues={detail.item.activity}
            initialTarget={detail.item.target}
          />
        )
      }
    </FormLoader>
  );
}
