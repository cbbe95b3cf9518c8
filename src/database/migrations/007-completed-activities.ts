export const indexCompletedActivities = `
  -- With id and grade, statistics read this index and no activity's row.
  CREATE INDEX completed_activities ON records (type, course_id, status, start, id, grade)
    WHERE is_deleted = 0 AND type = 'activity' AND status = 'completed';
`;
