import { createRecordTables } from "./001-records";
import { createCalendarEventTable } from "./002-calendar-events";
import { createSyncTables } from "./003-sync";
import { createInboxTables } from "./004-inbox";
import { createVisibleRecordViews } from "./005-visible-records";
import { addEventOwners } from "./006-event-owners";
import { indexCompletedActivities } from "./007-completed-activities";

/** Migration N moves a database to `user_version` N. A released migration never changes. */
export const MIGRATIONS = [
  createRecordTables,
  createCalendarEventTable,
  createSyncTables,
  createInboxTables,
  createVisibleRecordViews,
  addEventOwners,
  indexCompletedActivities,
];
