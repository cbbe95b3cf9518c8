import { useNavigation } from "@react-navigation/native";

import type { Activity } from "../../models/activity";
import { getDatePart } from "../../models/dates";

/** Opens a stored activity or an occurrence of the timetable. */
export function useOpenActivity(): (activity: Pick<Activity, "id" | "start">) => void {
  const navigation = useNavigation();
  return ({ id, start }) =>
    navigation.navigate("ActivityDetail", { activityId: id, date: getDatePart(start) });
}
