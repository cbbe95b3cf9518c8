import { FormLoader } from "../../../components/layout/FormLoader";
import { useCourse } from "../../../hooks/useCourse";
import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { useGetPlanningContextQuery } from "../../../store/activityApi";
import { ScheduleForm } from "./ScheduleForm";

export function ScheduleFormScreen({ route }: ScreenProps<"ScheduleForm">) {
  const { targetId } = route.params;
  const query = useGetPlanningContextQuery({ courseId: useCourse().id, targetId });
  return (
    <FormLoader query={{ ...query, data: query.data?.target }}>
      {(original) => original && <ScheduleForm target={original} />}
    </FormLoader>
  );
}
