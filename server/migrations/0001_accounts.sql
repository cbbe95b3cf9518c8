-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  key_verifier_hash bytea,
  -- Random, so that a cursor of another or a re-created account never matches.
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  record_sequence bigint NOT NULL DEFAULT 0,
  inbox_sequence bigint NOT NULL DEFAULT 0,
  record_count integer NOT NULL DEFAULT 0,
  used_bytes bigint NOT NULL DEFAULT 0,
  deletion_scheduled_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  device_name text,
  has_key boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_seen_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (account_id, id)
);

-- Keyed by email, because the account does not exist before the first code is verified.
CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The layout is rate-limiter-flexible's. UNLOGGED saves a WAL flush on every request; the
-- counters survive a clean restart and are reset by a PostgreSQL crash.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, sign_in_codes, sessions, accounts;
