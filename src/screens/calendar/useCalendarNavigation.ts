import { useNavigation } from "@react-navigation/native";

import type { CalendarItem } from "../../models/calendarItem";
import { getToday, joinDateTime } from "../../models/dates";
import { formatMinuteOfDay, MINUTES_PER_HOUR } from "../../models/dayLayout";
import { useOpenActivity } from "../activities/useOpenActivity";

export function useCalendarNavigation() {
  const navigation = useNavigation();
  const openActivity = useOpenActivity();
  return {
    openItem: (item: CalendarItem) =>
      item.kind === "activity"
        ? openActivity(item.activity)
        : navigation.navigate("SubjectDetail", { subjectRecordId: item.subjectRecordId }),
    planActivity: (start: string) => navigation.navigate("ActivityForm", { start }),
    /** Suggests the current hour on `date`. For today, the form has its own default. */
    planActivityOn: (date: string) => {
      const time = formatMinuteOfDay(new Date().getHours() * MINUTES_PER_HOUR);
      navigation.navigate(
        "ActivityForm",
        date === getToday() ? undefined : { start: joinDateTime(date, time) },
      );
    },
  };
}
