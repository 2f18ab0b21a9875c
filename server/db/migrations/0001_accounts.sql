CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject text NOT NULL UNIQUE,
  display_name text NOT NULL,
  email text NOT NULL,
  password_hash text,
  operator boolean NOT NULL DEFAULT false,
  notify_prefs jsonb NOT NULL DEFAULT '{"reminders": true, "hostNews": true}',
  language text,
  created_at timestamptz NOT NULL,
  -- A deleted account keeps an empty row, so that receipts and ledgers still add up.
  deleted_at timestamptz
);
CREATE INDEX ON users (lower(email));

-- Bearer tokens, one-time codes and mailed links, stored as their SHA-256.
CREATE TABLE secrets (
  hash bytea PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('token', 'code', 'link')),
  user_id uuid REFERENCES users,
  details jsonb NOT NULL DEFAULT '{}',
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON secrets (user_id);
CREATE INDEX ON secrets (expires_at);
CREATE INDEX ON secrets ((details ->> 'email')) WHERE purpose = 'link';

CREATE TABLE operator_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  operator_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  path text NOT NULL,
  status int,
  created_at timestamptz NOT NULL
);

CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points int NOT NULL DEFAULT 0,
  expire bigint
);
CREATE INDEX ON rate_limits (expire);
