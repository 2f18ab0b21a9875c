CREATE TABLE providers (
  id text PRIMARY KEY,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('partner', 'private', 'published')),
  active boolean NOT NULL DEFAULT true,
  demo boolean NOT NULL DEFAULT false
);
INSERT INTO providers (id, name, kind) VALUES ('private', 'Private host', 'private');

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  location_id uuid NOT NULL REFERENCES locations,
  provider_id text NOT NULL REFERENCES providers,
  -- The provider's own name for the offer. For a host's space, the space's id.
  ref text NOT NULL,
  zone_code text,
  currency text NOT NULL,
  -- As `tariffSchema` in the rules gives it.
  tariff jsonb NOT NULL,
  is_green boolean NOT NULL DEFAULT false,
  -- For a published price, the date of its source.
  fetched_at timestamptz NOT NULL,
  -- Null for published and hosts' offers, which stand until they are replaced.
  valid_until timestamptz,
  UNIQUE (provider_id, ref)
);
CREATE INDEX ON offers (location_id);
