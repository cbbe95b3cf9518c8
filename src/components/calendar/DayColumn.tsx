import { clamp } from "es-toolkit";
import { useWindowDimensions, View } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import type { Activity } from "../../models/activity";
import { type DayBlock, layOutDay } from "../../models/dayLayout";
import { joinDetails } from "../../translations/joinDetails";
import type { IconName } from "../icons/Icon";
import { GRID_FONT_SCALE_LIMIT, ITEM_ICONS, POINTS_PER_MINUTE } from "./calendarStyles";
import { getTileAccessibleName, getTileLabel } from "./describeGridItem";
import { fitLabel } from "./fitLabel";
import { GridTile } from "./GridTile";
import { NowLine } from "./NowLine";
import { OverflowTile } from "./OverflowTile";
import type { TimedItem, WeekDay, WeekHandlers } from "./weekDays";

const MIN_LANE_WIDTH = 44;
const MIN_LANE_COUNT = 2;
const MAX_LANE_COUNT = 4;
/** The smallest touch target that WCAG 2.2 allows. */
const MIN_TILE_WIDTH = 24;
const MIN_DETAIL_WIDTH = 84;
const TILE_GAP = 2;
const TILE_PADDING = 8;
const LINE_HEIGHT = 14;

interface DayColumnProps extends WeekHandlers {
  day: WeekDay;
  width: number;
  isToday: boolean;
}

function getTileIcon({ type, status }: Activity): IconName | undefined {
  if (status === "completed") return "check";
  return type === "class" ? undefined : ITEM_ICONS[type];
}

function getMaxLaneCount(columnWidth: number): number {
  if (columnWidth / MIN_LANE_COUNT - TILE_GAP < MIN_TILE_WIDTH) return 1;
  return clamp(Math.floor(columnWidth / MIN_LANE_WIDTH), MIN_LANE_COUNT, MAX_LANE_COUNT);
}

/** The names that fit in a tile of merged items, leaving a line to count the others. */
function listMergedLabels(items: TimedItem[], tileHeight: number): string[] {
  const lineCount = Math.max(1, Math.floor((tileHeight - TILE_PADDING) / LINE_HEIGHT));
  const namedItems = items.length > lineCount ? items.slice(0, lineCount - 1) : items;
  return namedItems.map(({ item }) => getTileLabel(item));
}

export function DayColumn({ day, width, isToday, onOpenItem, onOpenDay }: DayColumnProps) {
  const formatter = useFormatter();
  const fontScale = Math.min(useWindowDimensions().fontScale, GRID_FONT_SCALE_LIMIT);
  const maxLaneCount = getMaxLaneCount(width);

  function renderBlock(block: DayBlock<TimedItem>, index: number) {
    const laneWidth = width / block.laneCount;
    const style = {
      position: "absolute",
      top: block.startMinute * POINTS_PER_MINUTE + TILE_GAP / 2,
      height: (block.endMinute - block.startMinute) * POINTS_PER_MINUTE - TILE_GAP,
      left: block.laneIndex * laneWidth + TILE_GAP / 2,
      width: laneWidth - TILE_GAP,
    } as const;
    const item = block.items[0]?.item;
    if (block.isOverflow || !item) {
      return (
        <OverflowTile
          key={index}
          labels={maxLaneCount === 1 ? listMergedLabels(block.items, style.height) : undefined}
          date={day.date}
          itemCount={block.items.length}
          style={style}
          onPress={() => onOpenDay(day.date)}
        />
      );
    }

    const { activity } = item;
    const isCancelled = activity.status === "cancelled";
    const lineCount = Math.max(
      1,
      Math.floor((style.height - TILE_PADDING) / (LINE_HEIGHT * fontScale)),
    );
    const hasDetail = laneWidth >= MIN_DETAIL_WIDTH && lineCount > 1;
    const label = fitLabel(
      getTileLabel(item),
      style.width,
      hasDetail ? lineCount - 1 : lineCount,
      fontScale,
    );
    return (
      <GridTile
        key={index}
        label={label.text}
        aria-label={getTileAccessibleName(item, formatter)}
        detail={
          hasDetail ? joinDetails(formatter.formatTime(activity.start), activity.room) : undefined
        }
        icon={lineCount > 1 || laneWidth >= MIN_DETAIL_WIDTH ? getTileIcon(activity) : undefined}
        tone={isCancelled ? "neutral" : activity.type}
        isStruckThrough={isCancelled}
        lineCount={label.lineCount}
        style={style}
        onPress={() => onOpenItem(item)}
      />
    );
  }

  return (
    <View className="flex-1" pointerEvents="box-none">
      {layOutDay(day.timedItems, maxLaneCount).map(renderBlock)}
      {isToday && <NowLine />}
    </View>
  );
}
