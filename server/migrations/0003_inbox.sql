-- Up Migration

CREATE TABLE share_codes (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  code_hash text NOT NULL UNIQUE,
  is_revoked boolean NOT NULL,
  PRIMARY KEY (account_id, code_hash)
);

CREATE TABLE inbox_items (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  code_hash text NOT NULL,
  sequence bigint NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  ciphertext bytea NOT NULL,
  reply_ciphertext bytea,
  PRIMARY KEY (account_id, id)
);

-- Partial for the same reason as records_by_sequence.
CREATE UNIQUE INDEX inbox_items_by_sequence ON inbox_items (account_id, sequence)
WHERE sequence > 0;

-- Down Migration

DROP TABLE inbox_items, share_codes;
