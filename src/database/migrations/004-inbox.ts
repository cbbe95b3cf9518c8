export const createInboxTables = `
  CREATE INDEX shared_items_by_time ON records (type, course_id, data ->> 'receivedAt')
    WHERE is_deleted = 0 AND type = 'sharedItem';
  CREATE INDEX unread_shared_items ON records (type, course_id, data ->> 'receivedAt', student_id)
    WHERE is_deleted = 0 AND type = 'sharedItem' AND NOT data ->> 'read';
  CREATE INDEX answered_shared_items ON records (type, data ->> 'reply')
    WHERE is_deleted = 0 AND type = 'sharedItem' AND data ->> 'reply' > '';

  -- The last state of each share code that the server confirmed to this device.
  CREATE TABLE share_code_states (
    share_code_id TEXT NOT NULL PRIMARY KEY,
    state TEXT NOT NULL
  );

  -- Downloaded envelopes, until their share code and student exist and they can be decrypted.
  CREATE TABLE inbox_envelopes (
    id TEXT NOT NULL PRIMARY KEY,
    share_code_hash TEXT NOT NULL,
    received_at INTEGER NOT NULL,
    ciphertext TEXT NOT NULL
  );

  -- A reply is pending while it differs from text, the last one that the server answered.
  CREATE TABLE reply_deliveries (
    item_id TEXT NOT NULL PRIMARY KEY,
    text TEXT NOT NULL,
    is_rejected INTEGER NOT NULL DEFAULT 0
  );
`;
