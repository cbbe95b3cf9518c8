import type { CalendarVersions } from "../../database/calendarItems";

const MAX_ACTIVITY_COUNT = 200;

/** Undefined when other records changed too, or so many that the whole course is as quick to read. */
export function listChangedActivities(
  previous: CalendarVersions,
  current: CalendarVersions,
): string[] | undefined {
  const changedIds = [...current.keys()].filter(
    (id) => current.get(id)?.updatedAt !== previous.get(id)?.updatedAt,
  );
  const hasOtherChanges =
    changedIds.some((id) => current.get(id)?.type !== "activity") ||
    [...previous.keys()].some((id) => !current.has(id));
  return hasOtherChanges || changedIds.length > MAX_ACTIVITY_COUNT ? undefined : changedIds;
}
