export const createRecordTables = `
  -- The generated columns precede data, so SQLite reads them without loading a long record.
  CREATE TABLE records (
    id TEXT NOT NULL PRIMARY KEY,
    type TEXT NOT NULL,
    is_deleted INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    course_id TEXT AS (data ->> 'courseId') STORED,
    student_id TEXT AS (data ->> 'studentId') STORED,
    group_id TEXT AS (data ->> 'groupId') STORED,
    activity_id TEXT AS (data ->> 'activityId') STORED,
    piece_id TEXT AS (data ->> 'pieceId') STORED,
    start TEXT AS (data ->> 'start') STORED,
    status TEXT AS (data ->> 'status') STORED,
    attendance TEXT AS (data ->> 'attendance') STORED,
    grade REAL AS (coalesce(data ->> 'grade', data ->> 'groupGrade')) STORED,
    data TEXT NOT NULL
  );

  CREATE INDEX records_by_course ON records (type, course_id, start) WHERE is_deleted = 0;
  CREATE INDEX records_by_student ON records (student_id, type, start)
    WHERE is_deleted = 0 AND student_id IS NOT NULL;
  CREATE INDEX records_by_group ON records (group_id, type, start)
    WHERE is_deleted = 0 AND group_id IS NOT NULL;
  -- With attendance and grade, statistics read this index and no participation's row.
  CREATE INDEX records_by_activity ON records (activity_id, type, attendance, grade)
    WHERE is_deleted = 0 AND activity_id IS NOT NULL;
  CREATE INDEX records_by_piece ON records (piece_id, type)
    WHERE is_deleted = 0 AND piece_id IS NOT NULL;

  CREATE VIEW live_records AS SELECT * FROM records WHERE is_deleted = 0;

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
    FROM live_records AS participation
    JOIN live_records AS activity ON activity.id = participation.activity_id
    WHERE participation.type = 'participation'
      AND activity.type = 'activity'
      AND activity.status = 'completed';

  -- base_version is the last synced version. For a record that was never synced it is the version
  -- as created, and NULL until the first edit.
  CREATE TABLE sync_queue (
    record_id TEXT NOT NULL PRIMARY KEY,
    base_version TEXT,
    changed_fields TEXT NOT NULL
  );

  CREATE TABLE device_values (
    key TEXT NOT NULL PRIMARY KEY,
    value TEXT NOT NULL
  );
`;
