import { getActivityEnd } from "./activity";
import type { AgendaItem } from "./occurrences";

/**
 * Returns the planned activity that is under way or comes next. One in `retainedIds` qualifies
 * although completed, so that completing it does not put another under the teacher's finger.
 */
export function findCurrentItem<Item extends AgendaItem>(
  todayItems: Item[],
  now: string,
  retainedIds: ReadonlySet<string> = new Set(),
): Item | undefined {
  return todayItems.find(
    ({ activity }) =>
      getActivityEnd(activity) > now &&
      (activity.status === "planned" ||
        (activity.status === "completed" && retainedIds.has(activity.id))),
  );
}

/** Cancelled activities count in neither figure. */
export function countCompletedItems(items: AgendaItem[]) {
  const statuses = items.map((item) => item.activity.status);
  return {
    completedCount: statuses.filter((status) => status === "completed").length,
    totalCount: statuses.filter((status) => status !== "cancelled").length,
  };
}
