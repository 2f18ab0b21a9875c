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

-- What each source or partner says about a car park. A location is the merger of its records.
CREATE TABLE location_records (
  ref text COLLATE "C" NOT NULL,
  source_id text COLLATE "C" NOT NULL,
  location_id uuid NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- The strip of latitude in which neighbours look for it, and scraps of its name and zone code
  -- that a match must share. Both null if it has nothing to be matched by.
  strip integer,
  clues text[],
  -- name, address, zoneCode, hasEvCharging, source, demo, details
  facts jsonb NOT NULL,
  -- Of the position and the facts, to tell quickly that nothing has changed.
  digest text NOT NULL,
  -- False once the source has withdrawn it or closed it to the public.
  listed boolean NOT NULL DEFAULT true,
  PRIMARY KEY (ref, source_id)
);
CREATE INDEX ON location_records (location_id);
CREATE INDEX ON location_records (strip, lng, source_id) WHERE strip IS NOT NULL;

CREATE TABLE import_sources (
  id text PRIMARY KEY,
  name text NOT NULL,
  url text,
  licence text,
  car_parks integer NOT NULL DEFAULT 0,
  prices integer NOT NULL DEFAULT 0
);

-- The latest import of each file.
CREATE TABLE import_files (
  source_id text NOT NULL REFERENCES import_sources,
  path text NOT NULL,
  data_date date,
  imported_at timestamptz NOT NULL,
  -- Its car parks, and the id of its rows in the geocoder.
  refs text[] NOT NULL,
  places_id text,
  report jsonb NOT NULL,
  PRIMARY KEY (source_id, path)
);
