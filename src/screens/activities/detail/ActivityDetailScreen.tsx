import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { ActivityDetailView } from "./ActivityDetailView";

export function ActivityDetailScreen({ route, navigation }: ScreenProps<"ActivityDetail">) {
  const { activityId, date } = route.params;
  return <ActivityDetailView activityId={activityId} date={date} onDeleted={navigation.goBack} />;
}
