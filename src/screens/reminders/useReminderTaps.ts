import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "../../hooks/useServices";
import { parseReminderId } from "../../services/reminders/reminderId";

/** Opens the item of a tapped reminder. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();
  useEffect(
    () =>
      notifier?.subscribeToTaps((reminderId) => {
        const target = parseReminderId(reminderId);
        if (target?.kind === "activity") {
          navigation.navigate("ActivityDetail", {
            activityId: target.activityId,
            date: target.date,
          });
        } else if (target) {
          navigation.navigate("SubjectDetail", { subjectRecordId: target.subjectRecordId });
        }
      }),
    [navigation, notifier],
  );
}
