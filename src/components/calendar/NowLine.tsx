import { View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { getMinuteOfDay, getTimePart } from "../../models/dates";
import { POINTS_PER_MINUTE } from "./calendarStyles";

export function NowLine() {
  const top = getMinuteOfDay(getTimePart(useNow())) * POINTS_PER_MINUTE;
  return (
    <View
      className="pointer-events-none absolute inset-x-0 -mt-px h-0.5 bg-action"
      style={{ top }}
    />
  );
}
