import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { EditActivityForm } from "./EditActivityForm";
import { NewActivityForm } from "./NewActivityForm";

export function ActivityFormScreen({ route }: ScreenProps<"ActivityForm">) {
  const { activityId, date, ...presets } = route.params ?? {};
  return activityId ? (
    <EditActivityForm activityId={activityId} date={date} />
  ) : (
    <NewActivityForm {...presets} />
  );
}
