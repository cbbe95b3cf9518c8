import clsx from "clsx";
import { uniq } from "es-toolkit";
import { Pressable, View } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import type { CalendarItemType } from "../../models/calendarItem";
import type { PeriodMark } from "../../models/periodMarks";
import { TONES } from "../../theme/tones";
import { getItemTypeLabel } from "../../translations/describeCalendarItem";
import { joinDetails } from "../../translations/joinDetails";
import { Icon } from "../icons/Icon";
import { getItemTone, PERIOD_MARK_ICONS } from "./calendarStyles";
import { DayNumber } from "./DayNumber";
import { describePeriodMark } from "./describeGridItem";

interface MonthCellProps {
  date: string;
  types: CalendarItemType[];
  marks: PeriodMark[];
  isToday: boolean;
  isSelected: boolean;
  isInMonth: boolean;
  onPress: () => void;
}

export function MonthCell({
  date,
  types,
  marks,
  isToday,
  isSelected,
  isInMonth,
  onPress,
}: MonthCellProps) {
  const formatter = useFormatter();
  const holiday = marks.find((mark) => mark.kind === "holiday")?.period;
  const termMark = marks.find((mark) => mark.kind !== "holiday");
  const accessibleName = joinDetails(
    formatter.formatDateHeading(date),
    ...marks.map(describePeriodMark),
    ...types.map(getItemTypeLabel),
  );

  return (
    <Pressable
      role="radio"
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        "h-11 flex-1 items-center gap-[3px] pt-[3px] active:opacity-60",
        holiday && "bg-success-muted",
        holiday?.startDate === date && "rounded-l-control",
        holiday?.endDate === date && "rounded-r-control",
      )}
    >
      <DayNumber date={date} isToday={isToday} isSelected={isSelected} isMuted={!isInMonth} />
      <View className="flex-row gap-0.5">
        {uniq(types.map(getItemTone)).map((tone) => (
          <View
            key={tone}
            className={clsx("h-[5px] w-[5px] rounded-full", TONES[tone].solidClassName)}
          />
        ))}
      </View>
      {termMark && (
        <View className="absolute right-0 top-0">
          <Icon name={PERIOD_MARK_ICONS[termMark.kind]} size={12} />
        </View>
      )}
    </Pressable>
  );
}
