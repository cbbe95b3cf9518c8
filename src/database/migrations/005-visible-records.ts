export const createVisibleRecordViews = `
  CREATE INDEX deleted_owners ON records (id) WHERE is_deleted = 1 AND type IN ('student', 'group');

  -- Omits what another device added to a student or group while this one deleted it. Such records
  -- stay stored, so that restoring the owner shows them again. Every index holds the rowid, so the
  -- comparison reads no row.
  CREATE VIEW visible_records AS
    WITH deleted_owner AS (
      SELECT id FROM records WHERE is_deleted = 1 AND type IN ('student', 'group')
    )
    SELECT * FROM records WHERE is_deleted = 0 AND rowid NOT IN (
      SELECT orphan.rowid FROM deleted_owner CROSS JOIN records AS orphan
      WHERE orphan.student_id = deleted_owner.id AND orphan.is_deleted = 0
      UNION ALL
      SELECT orphan.rowid FROM deleted_owner CROSS JOIN records AS orphan
      WHERE orphan.group_id = deleted_owner.id AND orphan.is_deleted = 0
    );

  DROP VIEW results;

  -- One row for each participation that counts, with the grade that applies to the student.
  CREATE VIEW results AS
    SELECT
      activity.course_id,
      activity.id AS activity_id,
      activity.group_id,
      activity.start,
      participation.id AS participation_id,
      participation.student_id,
      participation.attendance,
      coalesce(participation.grade, iif(participation.attendance = 'absent', NULL, activity.grade)) AS grade
    FROM visible_records AS participation
    JOIN visible_records AS activity ON activity.id = participation.activity_id
    WHERE participation.type = 'participation'
      AND activity.type = 'activity'
      AND activity.status = 'completed';

  CREATE INDEX enrolled_students ON records (id)
    WHERE is_deleted = 0 AND type = 'student' AND data ->> 'withdrawnAt' IS NULL;

  -- A lookup by id reads only the index, and parses no student.
  CREATE VIEW enrolled_student_ids AS
    SELECT id FROM records INDEXED BY enrolled_students
    WHERE is_deleted = 0 AND type = 'student' AND data ->> 'withdrawnAt' IS NULL;

  -- A piece's activities are found by scanning this index instead of the activities.
  CREATE INDEX activity_pieces ON records (course_id, data ->> 'pieceIds')
    WHERE is_deleted = 0 AND type = 'activity';
`;
