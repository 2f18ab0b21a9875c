CREATE TABLE spaces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users,
  location_id uuid NOT NULL REFERENCES locations,
  title text NOT NULL,
  type text NOT NULL CHECK (type IN ('permanent', 'event')),
  event_start timestamptz,
  event_end timestamptz,
  capacity int NOT NULL CHECK (capacity > 0),
  currency text NOT NULL,
  rate_per_hour_minor int NOT NULL,
  min_charge_minor int NOT NULL DEFAULT 0,
  daily_cap_minor int,
  ev_extra_per_hour_minor int,
  availability jsonb NOT NULL,
  rules text NOT NULL DEFAULT '',
  access_notes text NOT NULL DEFAULT '',
  is_green boolean NOT NULL DEFAULT false,
  status text NOT NULL CHECK (status IN ('draft', 'review', 'live', 'paused', 'rejected')),
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON spaces (host_id);
