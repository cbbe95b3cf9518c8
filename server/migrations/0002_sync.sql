-- Up Migration

CREATE TABLE records (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  -- Epoch milliseconds, set by the device.
  updated_at bigint NOT NULL,
  sequence bigint NOT NULL,
  ciphertext bytea NOT NULL,
  PRIMARY KEY (account_id, id)
);

-- The predicate is always true. It keeps lookups by id off this index: for an account that is not
-- in the statistics yet, the planner would choose it and scan the whole account for each id.
CREATE UNIQUE INDEX records_by_sequence ON records (account_id, sequence) WHERE sequence > 0;

-- The first response to each push, replayed when its pushId is sent again.
CREATE TABLE push_receipts (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  push_id uuid NOT NULL,
  sequence bigint NOT NULL,
  stale_ids uuid[] NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (account_id, push_id)
);

-- One row per upload attempt, so that concurrent uploads of one id never mix their chunks.
CREATE TABLE media (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  upload_id uuid NOT NULL,
  id uuid NOT NULL,
  byte_length integer NOT NULL DEFAULT 0,
  is_complete boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (account_id, upload_id)
);

CREATE UNIQUE INDEX complete_media_by_id ON media (account_id, id) WHERE is_complete;

CREATE TABLE media_chunks (
  account_id uuid NOT NULL,
  upload_id uuid NOT NULL,
  chunk_index integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (account_id, upload_id, chunk_index),
  FOREIGN KEY (account_id, upload_id) REFERENCES media ON DELETE CASCADE
);

-- Ciphertext does not compress.
ALTER TABLE media_chunks ALTER COLUMN content SET STORAGE EXTERNAL;

-- Down Migration

DROP TABLE media_chunks, media, push_receipts, records;
