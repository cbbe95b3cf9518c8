export const createSyncTables = `
  -- Records that the server may lack or hold in a diverged version, after a restore of the server
  -- or a change of account.
  CREATE TABLE unconfirmed_records (id TEXT NOT NULL PRIMARY KEY) WITHOUT ROWID;

  -- Pulled records that this version of the app cannot use. is_corrupt: authentication failed.
  CREATE TABLE unreadable_records (
    id TEXT NOT NULL PRIMARY KEY,
    updated_at INTEGER NOT NULL,
    is_corrupt INTEGER NOT NULL,
    ciphertext TEXT NOT NULL
  );

  CREATE TABLE replaced_edits (
    id TEXT NOT NULL PRIMARY KEY,
    replaced_at INTEGER NOT NULL,
    conflict TEXT NOT NULL
  );

  -- Score files that no piece refers to. location is 'device' or 'server'.
  CREATE TABLE unused_media (
    location TEXT NOT NULL,
    id TEXT NOT NULL,
    expires_at INTEGER NOT NULL,
    PRIMARY KEY (location, id)
  ) WITHOUT ROWID;
`;
