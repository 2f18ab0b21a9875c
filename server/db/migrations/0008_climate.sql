-- Credits that the operator bought and retired.
CREATE TABLE climate_batches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  reference text NOT NULL,
  project text NOT NULL,
  registry text NOT NULL,
  registry_url text,
  serial_range text NOT NULL,
  vintage int NOT NULL,
  retired_on date NOT NULL,
  grams bigint NOT NULL CHECK (grams > 0),
  cost_minor bigint NOT NULL,
  currency text NOT NULL,
  -- What is not yet allocated to sessions.
  free_grams bigint NOT NULL CHECK (free_grams BETWEEN 0 AND grams),
  free_cost_minor bigint NOT NULL CHECK (free_cost_minor BETWEEN 0 AND cost_minor),
  demo boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON climate_batches (lower(reference));

-- One for each ended Green session. It holds ids and amounts only, so it outlives an account.
CREATE TABLE green_compensations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions,
  user_id uuid NOT NULL,
  space_id uuid,
  ended_at timestamptz NOT NULL,
  -- The date of the end where the car stood, which decides its month and year.
  ended_on date NOT NULL,
  grams int NOT NULL,
  retired_grams int NOT NULL DEFAULT 0 CHECK (retired_grams BETWEEN 0 AND grams)
);
CREATE INDEX ON green_compensations (user_id, ended_at, id);
CREATE INDEX ON green_compensations (space_id) WHERE space_id IS NOT NULL;
CREATE INDEX ON green_compensations (ended_at, id) WHERE retired_grams < grams;

CREATE TABLE climate_allocations (
  compensation_id bigint NOT NULL REFERENCES green_compensations,
  batch_id uuid NOT NULL REFERENCES climate_batches,
  grams int NOT NULL CHECK (grams > 0),
  cost_minor bigint NOT NULL CHECK (cost_minor >= 0),
  PRIMARY KEY (compensation_id, batch_id)
);
