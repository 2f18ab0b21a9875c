-- Imported places, a row for each row of a source. The built-in towns are not stored.
CREATE TABLE places (
  source_id text NOT NULL,
  ref text COLLATE "C" NOT NULL,
  kind text NOT NULL CHECK (kind IN ('town', 'street', 'address', 'poi')),
  -- For an address, its street.
  name text NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  other_names text[] NOT NULL,
  category text,
  house_number text,
  number_key text COLLATE "C",
  postcode text,
  town text,
  country_code text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  population int NOT NULL,
  capital boolean NOT NULL,
  major boolean NOT NULL,
  line jsonb,
  bounds box,
  street_cell int NOT NULL,
  pin_cell bigint NOT NULL,
  PRIMARY KEY (source_id, ref)
);
CREATE INDEX ON places (street_cell, name_key, number_key) WHERE kind = 'address';
CREATE INDEX ON places (pin_cell) WHERE kind = 'address';
CREATE INDEX ON places USING gist (bounds) WHERE kind = 'street';
CREATE INDEX ON places USING gist (bounds) WHERE kind = 'town';

-- What a search finds, made from `places` at the end of an import: a row for each key of each
-- street, named place, town and postcode.
CREATE TABLE place_keys (
  source_id text NOT NULL,
  key text COLLATE "C" NOT NULL,
  -- False where the key is only a part of the name.
  whole boolean NOT NULL,
  kind text NOT NULL CHECK (kind IN ('town', 'street', 'postcode', 'poi')),
  name text NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  category text,
  town text,
  -- False where the source named no town, and the nearest was taken.
  town_stated boolean NOT NULL,
  country_code text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- Of the town, or of the town that it lies in.
  population int NOT NULL,
  capital boolean NOT NULL,
  street_cell int NOT NULL,
  search_cell int NOT NULL
);
CREATE INDEX ON place_keys (source_id);
CREATE INDEX ON place_keys (key, population DESC);
CREATE INDEX ON place_keys (search_cell, key);
CREATE INDEX ON place_keys (key, population DESC) WHERE kind IN ('town', 'postcode');
CREATE INDEX ON place_keys (key) WHERE category IN ('airport', 'station', 'stadium');
