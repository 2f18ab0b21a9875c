-- A space's row is also its lock: bookings and edits take it before they look at the sessions.
CREATE TABLE spaces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint GENERATED ALWAYS AS IDENTITY,
  host_id uuid NOT NULL REFERENCES users,
  -- The location and its offer are the copy of this row that the map reads.
  location_id uuid NOT NULL REFERENCES locations,
  title text NOT NULL,
  address text NOT NULL DEFAULT '',
  lat double precision NOT NULL DEFAULT 0,
  lng double precision NOT NULL DEFAULT 0,
  country_code text NOT NULL DEFAULT '',
  timezone text NOT NULL DEFAULT 'UTC',
  type text NOT NULL CHECK (type IN ('permanent', 'event')),
  event_start timestamptz,
  event_end timestamptz,
  event_over boolean NOT NULL DEFAULT false,
  capacity int NOT NULL CHECK (capacity > 0),
  currency text NOT NULL,
  rate_per_hour_minor int NOT NULL,
  min_charge_minor int NOT NULL DEFAULT 0,
  daily_cap_minor int,
  has_ev_charging boolean NOT NULL DEFAULT false,
  ev_extra_per_hour_minor int,
  availability jsonb NOT NULL,
  blocked_dates jsonb NOT NULL DEFAULT '[]',
  -- Ids of photos, in the order shown.
  photos jsonb NOT NULL DEFAULT '[]',
  rules text NOT NULL DEFAULT '',
  access_notes text NOT NULL DEFAULT '',
  is_green boolean NOT NULL DEFAULT false,
  status text NOT NULL CHECK (status IN ('draft', 'review', 'live', 'paused', 'rejected')),
  -- A paused space that an edit sent to review is paused again once approved.
  stays_paused boolean NOT NULL DEFAULT false,
  rejection_reason text,
  -- Counts the edits that need review, so that an operator approves only what they saw.
  revision int NOT NULL DEFAULT 1,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  submitted_at timestamptz,
  deleted_at timestamptz
);
CREATE INDEX ON spaces (host_id);
CREATE INDEX ON spaces (status, submitted_at, number) WHERE deleted_at IS NULL;
CREATE INDEX ON spaces (event_over, event_end) WHERE event_end IS NOT NULL AND deleted_at IS NULL;

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users,
  -- Null until a space is saved with the photo.
  space_id uuid REFERENCES spaces,
  large bytea NOT NULL,
  small bytea NOT NULL,
  created_at timestamptz NOT NULL
);
-- JPEG does not compress further.
ALTER TABLE photos ALTER large SET STORAGE EXTERNAL, ALTER small SET STORAGE EXTERNAL;
CREATE INDEX ON photos (owner_id);
CREATE INDEX ON photos (space_id, created_at);

-- What a host has not seen yet.
CREATE TABLE host_news (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  host_id uuid NOT NULL REFERENCES users,
  space_id uuid NOT NULL REFERENCES spaces,
  session_id uuid,
  kind text NOT NULL CHECK (kind IN ('booked', 'cancelled', 'approved', 'rejected')),
  created_at timestamptz NOT NULL,
  UNIQUE (session_id, kind)
);
CREATE INDEX ON host_news (host_id, id);
CREATE INDEX ON host_news (created_at);

CREATE TABLE problem_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint GENERATED ALWAYS AS IDENTITY,
  session_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE INDEX ON problem_reports (user_id, session_id);
CREATE INDEX ON problem_reports ((resolved_at IS NOT NULL), number);
