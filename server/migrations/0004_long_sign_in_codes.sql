-- Up Migration

-- period numbers the intervals since the Unix epoch in each of which an email gets at most one code.
CREATE TABLE long_sign_in_codes (
  email_hash bytea NOT NULL,
  period integer NOT NULL,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email_hash, period)
);

-- Down Migration

DROP TABLE long_sign_in_codes;
