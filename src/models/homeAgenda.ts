import { getActivityEnd } from "./activity";
import type { AgendaItem } from "./occurrences";

/**
 * Returns the planned activity that is under way or comes next. One in `retainedIds` qualifies
 * although completed, so that completing it does not put another under the teacher's finger.
 */
export function findCurrentItem<Item extends AgendaItem>(
  todayItems: Item[],
  now: string,
  retainedIds: ReadonlySet<string>,
): Item | undefined {
  return todayItems.find(
    ({ activity }) =>
      getActivityEnd(activity) > now &&
      (activity.status === "planned" ||
        (activity.status === "completed" && retainedIds.has(activity.id))),
  );
}

/** Shortens a day of more than `maxCount` items to the first of those that still need the teacher. */
export function listOpenItems<Item extends AgendaItem>(
  items: Item[],
  maxCount: number,
  now: string,
  retainedIds: ReadonlySet<string>,
): Item[] {
  if (items.length <= maxCount) return items;
  return items
    .filter(
      ({ activity }) =>
        activity.status === "planned" ||
        retainedIds.has(activity.id) ||
        getActivityEnd(activity) > now,
    )
    .slice(0, maxCount);
}

/** Cancelled activities count in neither figure. */
export function countCompletedItems(items: AgendaItem[]) {
  const statuses = items.map((item) => item.activity.status);
  return {
    completedCount: statuses.filter((status) => status === "completed").length,
    totalCount: statuses.filter((status) => status !== "cancelled").length,
  };
}
