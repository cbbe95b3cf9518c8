import clsx from "clsx";
import { useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { joinDateTime } from "../../models/dates";
import { formatMinuteOfDay, MINUTES_PER_HOUR } from "../../models/dayLayout";
import { CARD_SHADOW } from "../../theme/colors";
import { HOUR_GUTTER_WIDTH, HOUR_HEIGHT, HOURS_PER_DAY, POINTS_PER_MINUTE } from "./calendarStyles";
import { DayColumn } from "./DayColumn";
import { HourLines } from "./HourLines";
import { isHoliday, type WeekDay, type WeekHandlers } from "./weekDays";
import { WeekHeader } from "./WeekHeader";

const PLANNING_STEP_MINUTES = 30;
const MAX_TAP_DISTANCE = 10;
const HOURS_BEFORE_NOW = 1;
const HOUR_LABEL_CLEARANCE = 12;
const HORIZONTAL_MARGINS = 32;
const COLUMNS_STYLE = {
  position: "absolute",
  top: 0,
  bottom: 0,
  left: HOUR_GUTTER_WIDTH,
  right: 4,
} as const;

interface WeekGridProps extends WeekHandlers {
  days: WeekDay[];
  today: string;
  /** Receives the date-time of a tap on an empty part of the grid. */
  onPlan: (start: string) => void;
}

/** Opens shortly before the current time, but inside the hours that have activities. */
function getInitialOffset(days: WeekDay[], viewportHeight: number): number {
  const items = days.flatMap((day) => day.timedItems);
  const hour = new Date().getHours() - HOURS_BEFORE_NOW;
  if (items.length === 0) return hour * HOUR_HEIGHT - HOUR_LABEL_CLEARANCE;

  const firstHour = Math.floor(
    Math.min(...items.map((item) => item.startMinute)) / MINUTES_PER_HOUR,
  );
  const lastHour = Math.ceil(Math.max(...items.map((item) => item.endMinute)) / MINUTES_PER_HOUR);
  const visibleHourCount = Math.floor(viewportHeight / HOUR_HEIGHT);
  const topHour = Math.max(firstHour, Math.min(hour, lastHour - visibleHourCount));
  return topHour * HOUR_HEIGHT - HOUR_LABEL_CLEARANCE;
}

export function WeekGrid({ days, today, onPlan, ...handlers }: WeekGridProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  // Exact on a phone, so the measurement does not lay the tiles out a second time.
  const estimatedWidth = useWindowDimensions().width - HORIZONTAL_MARGINS;
  const columnWidth =
    ((measuredWidth ?? estimatedWidth) - COLUMNS_STYLE.left - COLUMNS_STYLE.right) / days.length;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A browser reports no width while another tab is shown.
    if (layout.width === 0) return;
    if (measuredWidth === null) {
      scrollViewRef.current?.scrollTo({
        y: getInitialOffset(days, layout.height),
        animated: false,
      });
    }
    setMeasuredWidth(layout.width);
  }

  const tap = Gesture.Tap()
    .withTestId("empty-time-tap")
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const day = days[Math.floor(x / columnWidth)];
      const stepIndex = Math.floor(y / POINTS_PER_MINUTE / PLANNING_STEP_MINUTES);
      if (day) onPlan(joinDateTime(day.date, formatMinuteOfDay(stepIndex * PLANNING_STEP_MINUTES)));
    });

  return (
    <View className="mx-4 flex-1 overflow-hidden rounded-card bg-surface" style={CARD_SHADOW}>
      <WeekHeader days={days} today={today} {...handlers} />
      <ScrollView
        ref={scrollViewRef}
        showsVerticalScrollIndicator={false}
        tabIndex={0}
        onLayout={handleLayout}
      >
        <View style={{ height: HOURS_PER_DAY * HOUR_HEIGHT }}>
          <GestureDetector gesture={tap} touchAction="pan-y">
            <View collapsable={false} className="flex-row" style={COLUMNS_STYLE}>
              {days.map((day, index) => (
                <View
                  key={index}
                  className={clsx("flex-1 opacity-40", isHoliday(day) && "bg-success-muted")}
                />
              ))}
            </View>
          </GestureDetector>
          <HourLines />
          <View className="flex-row" style={COLUMNS_STYLE} pointerEvents="box-none">
            {days.map((day, index) => (
              <DayColumn
                key={index}
                day={day}
                width={columnWidth}
                isToday={day.date === today}
                {...handlers}
              />
            ))}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
