export const createCalendarEventTable = `
  -- What this device wrote to the system calendar. The table is never synced.
  CREATE TABLE calendar_events (
    item_id TEXT NOT NULL PRIMARY KEY,
    event_id TEXT,
    fingerprint TEXT,
    end_time INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE INDEX deleted_activities ON records (course_id) WHERE is_deleted = 1 AND type = 'activity';
`;
