CREATE TABLE locations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  name text NOT NULL,
  address text NOT NULL DEFAULT '',
  country_code text NOT NULL,
  timezone text NOT NULL,
  source text NOT NULL CHECK (source IN ('partner', 'osm', 'official', 'host')),
  space_id uuid,
  has_ev_charging boolean NOT NULL DEFAULT false,
  -- What else is known: openingHoursText, openingHours, capacity, maxHeightCm, customersOnly,
  -- paid, priceText, credits.
  details jsonb NOT NULL DEFAULT '{}',
  demo boolean NOT NULL DEFAULT false,
  -- False keeps the row for its old sessions, but off the map.
  listed boolean NOT NULL DEFAULT true
);
