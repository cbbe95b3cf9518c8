import { useNavigation } from "@react-navigation/native";

import type { Activity } from "../../models/activity";

/** Opens the editor on a new activity that makes up for `cancelledActivity`. */
export function usePlanMakeUp(): (cancelledActivity: Activity) => void {
  const navigation = useNavigation();
  return ({ id, type, studentId, groupId }) =>
    navigation.navigate("ActivityForm", {
      makeUpForId: id,
      type,
      studentId: studentId ?? undefined,
      groupId: groupId ?? undefined,
    });
}
