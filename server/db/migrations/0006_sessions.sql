CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  plate text NOT NULL,
  country text NOT NULL,
  nickname text,
  is_ev boolean NOT NULL
);
CREATE INDEX ON vehicles (user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The order of creation, which no two sessions share even when they share a moment.
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  -- No foreign keys to the car or the catalogue: a session keeps its own copy of what it was sold.
  vehicle_id uuid,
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
  amount_minor bigint NOT NULL CHECK (amount_minor >= 0),
  -- What the gateway has confirmed.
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
  cancelled_at timestamptz,

  vehicle_country text,
  charge boolean NOT NULL DEFAULT false,
  lines jsonb NOT NULL DEFAULT '[]',
  estimated_co2_grams int NOT NULL DEFAULT 0,
  idempotency_key text,
  request_hash text,
  -- False while the gateway and the partner are being asked whether it may start.
  confirmed boolean NOT NULL DEFAULT true,
  failure text,
  -- How much of an open-ended session the hold covers.
  covered_until timestamptz,
  -- The end that stands while an Extend is under way; `leave_by` then reserves the new one.
  extending_from timestamptz,
  extended_at timestamptz,
  ended_by text CHECK (ended_by IN ('driver', 'automatic', 'host')),
  cancelled_by text CHECK (cancelled_by IN ('driver', 'host')),
  stop_received_at timestamptz,
  stop_late boolean NOT NULL DEFAULT false,
  receipt_number bigint,
  -- The end that the partner has yet to be told.
  untold_end timestamptz,
  payment_id uuid,
  -- Whether the card's last answer was no. On an ended session that makes the amount unpaid.
  payment_refused boolean NOT NULL DEFAULT false,
  -- Operators' refunds: amountMinor, reason, createdAt, key
  refunds jsonb NOT NULL DEFAULT '[]',

  -- Counts changes, so that one made from an outdated copy of the row is noticed and made again.
  revision int NOT NULL DEFAULT 0,
  -- When there is next work to do, by the business clock.
  due_at timestamptz,
  -- Real time until which sweeps leave it alone: `worker` is at it, or a retry is waiting.
  wait_until timestamptz,
  worker uuid,
  attempts int NOT NULL DEFAULT 0
);
CREATE INDEX ON sessions (space_id, start) WHERE space_id IS NOT NULL;
CREATE INDEX ON sessions (space_id, leave_by)
  WHERE space_id IS NOT NULL AND state IN ('pending', 'active');
CREATE INDEX ON sessions (host_id) WHERE host_id IS NOT NULL;
CREATE INDEX ON sessions (user_id, seq);
CREATE UNIQUE INDEX sessions_key ON sessions (user_id, idempotency_key);
CREATE INDEX ON sessions (user_id) WHERE state IN ('pending', 'active');
CREATE INDEX ON sessions (user_id) WHERE payment_refused AND state = 'ended';
CREATE INDEX ON sessions (due_at, wait_until) WHERE due_at IS NOT NULL;
CREATE INDEX ON sessions (seq);
CREATE INDEX ON sessions (seq) WHERE stop_late;
CREATE INDEX ON sessions (replace(plate, '-', ''), seq);
CREATE UNIQUE INDEX ON sessions (receipt_number) WHERE receipt_number IS NOT NULL;

CREATE SEQUENCE receipt_numbers;

-- One hold at the gateway, whose reference there is this id. A session gets another only once the
-- gateway has confirmed that the last one is closed and took nothing.
CREATE TABLE payments (
  id uuid PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions,
  gateway_ref text,
  state text NOT NULL
    CHECK (state IN ('created', 'authorised', 'captured', 'failed', 'refunded', 'released')),
  amount_minor bigint NOT NULL,
  currency text NOT NULL,
  expires_at timestamptz,
  -- Numbers the changes of amount. `in_doubt` is set from asking for one until its answer.
  version int NOT NULL,
  in_doubt boolean NOT NULL
);
CREATE INDEX ON payments (session_id);
