// Stores the places of an import. Both steps belong in the import's one transaction.
import { PIN_GRID, STREET_GRID } from './grid.js';
import { rebuildKeys } from './keys.js';
import { locate } from './locate.js';
import { codeKey, nameKey, wordsOf } from './spelling.js';

const MAX_TEXT = 200;
const MAX_OTHER_NAMES = 200;
const COLUMNS = `kind, name, name_key, other_names, category, house_number, number_key, postcode,
  town, country_code, lat, lng, population, capital, major, line, bounds, street_cell, pin_cell`;
const columnsOf = (table) => COLUMNS.replace(/\w+/g, `${table}.$&`).replace('.bounds', '$&::text');

const TRACK_WRITTEN = `CREATE TEMP TABLE IF NOT EXISTS written_places
  (source_id text, ref text COLLATE "C", changed boolean) ON COMMIT DROP`;

const UPSERT = `
  WITH given AS (SELECT * FROM jsonb_populate_recordset(NULL::places, $2)),
  changed AS (
    INSERT INTO places (source_id, ref, ${COLUMNS}) SELECT $1, ref, ${COLUMNS} FROM given
    ON CONFLICT (source_id, ref) DO UPDATE SET (${COLUMNS}) = (${COLUMNS.replace(/\w+/g, 'excluded.$&')})
    WHERE (${columnsOf('places')}) IS DISTINCT FROM (${columnsOf('excluded')})
    RETURNING 1
  )
  INSERT INTO written_places SELECT $1, ref, (SELECT count(*) > 0 FROM changed) FROM given`;

const tidy = (text) =>
  String(text ?? '')
    .slice(0, MAX_TEXT)
    .toWellFormed()
    .replace(/[\s\0]+/g, ' ')
    .trim() || null;

function boundsOf(points) {
  const corner = (pick) => points.reduce((a, b) => [pick(a[0], b[0]), pick(a[1], b[1])]);
  return `(${corner(Math.min)}),(${corner(Math.max)})`;
}

/** The row as the table holds it, or null for one that nobody could find. */
function toRecord(row, keyOf) {
  const { kind, lat, lng } = row;
  const name = tidy(kind === 'address' ? row.street : row.name);
  const houseNumber = tidy(row.houseNumber);
  const countryCode = Number.isFinite(lat + lng) && locate(row)?.countryCode;
  if (!name || !countryCode || !keyOf(name) || (kind === 'address' && !houseNumber)) return null;
  const line = kind === 'street' && row.line?.length > 1 ? row.line : undefined;
  return {
    ref: row.ref,
    kind,
    name,
    name_key: keyOf(name),
    other_names: (row.otherNames ?? []).slice(0, MAX_OTHER_NAMES).map(tidy).filter(Boolean),
    category: row.category,
    house_number: houseNumber,
    number_key: houseNumber && codeKey(houseNumber),
    postcode: tidy(row.postcode),
    town: tidy(row.town),
    country_code: countryCode,
    lat,
    lng,
    population: Math.min(Math.max(Math.trunc(row.population) || 0, 0), 100_000_000),
    capital: Boolean(row.capital),
    major: Boolean(row.major),
    line,
    bounds: kind === 'address' ? undefined : boundsOf(line ?? [[lng, lat]]),
    street_cell: STREET_GRID.cellOf(row),
    pin_cell: PIN_GRID.cellOf(row),
  };
}

/**
 * Adds or updates a batch of `{ref, kind, name, otherNames?, category?, street?, houseNumber?,
 * postcode?, town?, lat, lng, population?, capital?, line?, major?}`, and gives how many it kept.
 */
export async function writePlaces(tx, sourceId, rows) {
  const keys = new Map();
  const keyOf = (name) => keys.get(name) ?? keys.set(name, nameKey(wordsOf(name))).get(name);
  const records = rows.map((row) => toRecord(row, keyOf)).filter(Boolean);
  const distinct = [...new Map(records.map((record) => [record.ref, record])).values()];
  await tx.run(TRACK_WRITTEN);
  await tx.run(UPSERT, [sourceId, JSON.stringify(distinct)]);
  return distinct.length;
}

/** Removes the places of a source that this transaction did not write, and makes the rest findable. */
export async function finishPlaces(tx, sourceId) {
  await tx.run(TRACK_WRITTEN);
  const removed = await tx.run(
    `DELETE FROM places WHERE source_id = $1 AND ref = ANY (ARRAY(
       SELECT ref FROM places WHERE source_id = $1
       EXCEPT SELECT ref FROM written_places WHERE source_id = $1))`,
    [sourceId],
  );
  const changed = await tx.one(
    'SELECT 1 FROM written_places WHERE source_id = $1 AND changed LIMIT 1',
    [sourceId],
  );
  if (removed === 0 && !changed) return;
  await rebuildKeys(tx, sourceId);
  await tx.run('ANALYZE places, place_keys');
}
