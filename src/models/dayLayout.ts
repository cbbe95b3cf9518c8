import { groupBy, sortBy } from "es-toolkit";

export const MINUTES_PER_HOUR = 60;
/** A shorter block has no room for a name or a touch. */
export const MIN_BLOCK_MINUTES = 20;

/** Minutes since midnight. `endMinute` is not included. */
export interface TimeSpan {
  startMinute: number;
  endMinute: number;
}

/** A rectangle in a day's column: one item, or several that did not fit side by side. */
export interface DayBlock<Item> extends TimeSpan {
  items: Item[];
  isOverflow: boolean;
  laneIndex: number;
  laneCount: number;
}

interface Cluster<Item> extends TimeSpan {
  lanes: Item[][];
}

/**
 * Puts overlapping items side by side. Past `maxLaneCount`, the last lane sums them up by hour.
 * With a `maxLaneCount` of 1, one block covers all items that overlap.
 */
export function layOutDay<Item extends TimeSpan>(
  items: Item[],
  maxLaneCount: number,
): DayBlock<Item>[] {
  return buildClusters(items).flatMap((cluster) => {
    if (maxLaneCount === 1) return [mergeCluster(cluster)];
    const laneCount = Math.min(cluster.lanes.length, maxLaneCount);
    const shownLaneCount = cluster.lanes.length > maxLaneCount ? laneCount - 1 : laneCount;
    const itemBlocks = cluster.lanes.slice(0, shownLaneCount).flatMap((lane, laneIndex) =>
      lane.map((item) => {
        const { startMinute, endMinute } = item;
        return { items: [item], isOverflow: false, startMinute, endMinute, laneIndex, laneCount };
      }),
    );
    // A cluster that starts late in an hour shares its first block with the next hour.
    const firstHour = Math.floor((cluster.startMinute + MIN_BLOCK_MINUTES) / MINUTES_PER_HOUR);
    const overflowByHour = groupBy(cluster.lanes.slice(shownLaneCount).flat(), (item) =>
      Math.max(firstHour, Math.floor(item.startMinute / MINUTES_PER_HOUR)),
    );
    const overflowBlocks = Object.entries(overflowByHour).map(([hour, hourItems]) => ({
      items: hourItems,
      isOverflow: true,
      startMinute:
        Number(hour) === firstHour ? cluster.startMinute : Number(hour) * MINUTES_PER_HOUR,
      endMinute: Math.min((Number(hour) + 1) * MINUTES_PER_HOUR, cluster.endMinute),
      laneIndex: laneCount - 1,
      laneCount,
    }));
    return [...itemBlocks, ...overflowBlocks];
  });
}

function mergeCluster<Item extends TimeSpan>({
  startMinute,
  endMinute,
  lanes,
}: Cluster<Item>): DayBlock<Item> {
  const items = sortBy(lanes.flat(), ["startMinute"]);
  const isOverflow = items.length > 1;
  return { items, isOverflow, startMinute, endMinute, laneIndex: 0, laneCount: 1 };
}

/** A cluster is a run of items that overlap directly or through one another. */
function buildClusters<Item extends TimeSpan>(items: Item[]): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of sortBy(items, ["startMinute", (span) => -span.endMinute])) {
    const { startMinute, endMinute } = item;
    const cluster = clusters.at(-1);
    if (!cluster || cluster.endMinute <= startMinute) {
      clusters.push({ startMinute, endMinute, lanes: [[item]] });
      continue;
    }
    cluster.endMinute = Math.max(cluster.endMinute, endMinute);
    const freeLane = cluster.lanes.find((lane) => (lane.at(-1)?.endMinute ?? 0) <= startMinute);
    if (freeLane) freeLane.push(item);
    else cluster.lanes.push([item]);
  }
  return clusters;
}

/** Returns "HH:mm". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}
