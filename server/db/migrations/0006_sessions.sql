CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  plate text NOT NULL,
  country text NOT NULL,
  nickname text,
  is_ev boolean NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
  -- No foreign keys to the catalogue: a session keeps its own copy of what it was sold.
  offer_id uuid NOT NULL,
  location_id uuid NOT NULL,
  provider_id text NOT NULL,
  provider_ref text,
  space_id uuid REFERENCES spaces,
  host_id uuid REFERENCES users,
  state text NOT NULL CHECK (state IN ('pending', 'active', 'ended', 'cancelled', 'failed')),
  start timestamptz NOT NULL,
  planned_end timestamptz,
  -- The planned end, or the moment at which an open-ended session ends by itself.
  leave_by timestamptz NOT NULL,
  actual_end timestamptz,
  currency text NOT NULL,
  -- The price of the stay, net of corrections and refunds.
  amount_minor bigint NOT NULL,
  captured_minor bigint NOT NULL DEFAULT 0,
  refunded_minor bigint NOT NULL DEFAULT 0,
  -- The estimate while open, then the figure for the time parked. Zero after a full refund.
  co2_grams int NOT NULL DEFAULT 0,
  plate text NOT NULL,
  -- name, address, lat, lng, countryCode, timezone, zoneCode, providerName
  place jsonb NOT NULL,
  tariff jsonb NOT NULL,
  is_green boolean NOT NULL,
  co2_grams_per_hour int NOT NULL,
  commission_basis_points int NOT NULL,
  demo boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  cancelled_at timestamptz
);
CREATE INDEX ON sessions (space_id, start) WHERE space_id IS NOT NULL;
