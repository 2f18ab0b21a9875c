// The searches of imported places. Every scan is an index range with a limit, so that a common
// name or a short beginning costs no more than a rare one. `{` sorts after every key's characters.
import { SEARCH_GRID } from './grid.js';

const FOUND = `k.key, k.whole AS whole_name, k.kind, k.name, k.name_key, k.category, k.town,
  k.town_stated, k.country_code, k.lat, k.lng, k.population, k.capital, k.street_cell`;
const BEGINS = `key >= probe.key AND key < probe.key || '{'`;
const PROBES = `jsonb_to_recordset($1) AS probe (id int, key text COLLATE "C", lat float8, lng float8,
  cells int[], anywhere boolean)`;

const FIND_NAMES = `
  SELECT probe.id, found.* FROM ${PROBES}, LATERAL (
    (SELECT ${FOUND} FROM unnest(probe.cells) AS cell, LATERAL (
       SELECT * FROM place_keys WHERE search_cell = cell AND ${BEGINS} ORDER BY key LIMIT 80) k
     ORDER BY k.key <> probe.key,
       (k.lat - probe.lat) ^ 2 + ((k.lng - probe.lng) * cosd(probe.lat)) ^ 2 LIMIT 20)
    UNION ALL
    (SELECT ${FOUND} FROM place_keys k WHERE probe.anywhere AND ${BEGINS}
     ORDER BY key, population DESC LIMIT 20)
    UNION ALL
    (SELECT ${FOUND} FROM place_keys k
     WHERE probe.anywhere AND ${BEGINS} AND category IN ('airport', 'station', 'stadium')
     ORDER BY key LIMIT 10)
  ) found`;

const FIND_AREAS = `
  SELECT probe.id, found.* FROM ${PROBES}, LATERAL (
    SELECT ${FOUND} FROM place_keys k WHERE kind IN ('town', 'postcode') AND ${BEGINS}
    ORDER BY key, population DESC LIMIT 5) found`;

// Where house 4b is unknown, 4, 4a or 4-6 stands in for it, but not 41.
const FIND_HOUSES = `
  SELECT street.id, found.* FROM jsonb_to_recordset($1) AS street (id int, cell int,
    key text COLLATE "C", number text COLLATE "C", building text COLLATE "C", town text), LATERAL (
    SELECT name, house_number, number_key, postcode, lat, lng FROM places
    WHERE kind = 'address' AND street_cell = street.cell AND name_key = street.key
      AND number_key >= street.building AND number_key < street.building || '{'
      AND substr(number_key, length(street.building) + 1, 1) NOT BETWEEN '0' AND '9'
      AND town IS NOT DISTINCT FROM street.town
    ORDER BY number_key <> street.number, number_key LIMIT 1) found`;

/** For each of `asked`, in order, the rows that the statement finds for it. */
async function askEach(db, statement, asked) {
  const answers = asked.map(() => []);
  if (asked.length === 0) return answers;
  const rows = await db.many(statement, [
    JSON.stringify(asked.map((each, id) => ({ ...each, id }))),
  ]);
  for (const { id, ...row } of rows) answers[id].push(row);
  return answers;
}

/** For each `{key, near?, anywhere}`, the places whose key begins so. */
export function findNames(db, probes) {
  const asked = probes.map(({ key, near, anywhere }) => ({
    key,
    anywhere,
    lat: near?.lat,
    lng: near?.lng,
    cells: near ? SEARCH_GRID.cellsAround(near, key === 'airport' ? 3 : 1) : [],
  }));
  return askEach(db, FIND_NAMES, asked);
}

/** For each key, the imported towns and postcodes that begin with it. */
export const findAreas = (db, keys) =>
  askEach(
    db,
    FIND_AREAS,
    keys.map((key) => ({ key })),
  );

/** For each `{street, number, building}`, the house or nothing. */
export async function findHouses(db, wanted) {
  const asked = wanted.map(({ street, number, building }) => ({
    cell: street.streetCell,
    key: street.nameKey,
    town: street.townStated ? street.town : null,
    number,
    building,
  }));
  return (await askEach(db, FIND_HOUSES, asked)).map(([house]) => house);
}

/** Those of many keys that some stored key begins with or, if `whole`, equals. */
export async function knownKeys(db, keys, { whole }) {
  const rows = await db.many(
    `SELECT wanted, key FROM unnest($1::text[]) AS wanted,
       LATERAL (SELECT key FROM place_keys WHERE key >= wanted ORDER BY key LIMIT 1) next
     WHERE starts_with(key, wanted)`,
    [[...new Set(keys)]],
  );
  return new Set(
    rows.filter(({ wanted, key }) => !whole || key === wanted).map(({ wanted }) => wanted),
  );
}
