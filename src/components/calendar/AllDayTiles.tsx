import { View } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import { getItemTone } from "./calendarStyles";
import { describePeriodMark, getTileAccessibleName, getTileLabel } from "./describeGridItem";
import { GridTile } from "./GridTile";
import { OverflowTile } from "./OverflowTile";
import type { WeekDay, WeekHandlers } from "./weekDays";

const MAX_ASSESSMENT_TILES = 2;

/** One day's term boundaries and assessments. */
export function AllDayTiles({ day, onOpenItem, onOpenDay }: WeekHandlers & { day: WeekDay }) {
  const formatter = useFormatter();
  const { date, marks, assessments } = day;
  const hasOverflow = assessments.length > MAX_ASSESSMENT_TILES;
  const shownAssessments = hasOverflow
    ? assessments.slice(0, MAX_ASSESSMENT_TILES - 1)
    : assessments;

  return (
    <View className="flex-1 gap-0.5 px-px">
      {marks
        .filter((mark) => mark.kind !== "holiday")
        .map((mark) => (
          <GridTile
            key={mark.id}
            tone="neutral"
            label={mark.period.name}
            lineCount={2}
            aria-label={describePeriodMark(mark)}
            onPress={() => onOpenDay(date)}
          />
        ))}
      {shownAssessments.map((item) => (
        <GridTile
          key={item.id}
          tone={getItemTone("assessment")}
          label={getTileLabel(item)}
          aria-label={getTileAccessibleName(item, formatter)}
          onPress={() => onOpenItem(item)}
        />
      ))}
      {hasOverflow && (
        <OverflowTile
          date={date}
          itemCount={assessments.length - shownAssessments.length}
          onPress={() => onOpenDay(date)}
        />
      )}
    </View>
  );
}
