// Makes the search entries of a source from its places.
import { SEARCH_GRID, STREET_GRID } from './grid.js';
import { nameKey, partKeys, plainKey, plainKeysOf, wordsOf } from './spelling.js';
import { townIndex } from './townIndex.js';

const ENTRIES_PER_BATCH = 2000;
const SAME_CENTRE_M = 6000;

// The middle one of a group's points, which unlike their mean lies on the street.
const MIDDLE = ['lat', 'lng']
  .map((axis) => `(array_agg(${axis} ORDER BY lat + lng, lat))[(count(*) + 1) / 2]`)
  .join(', ');

// A street's pieces and addresses become one entry for each cell and town. Postcodes, and towns
// that only addresses name, become entries too.
const DECLARE_ENTRIES = `
  DECLARE place_entries NO SCROLL CURSOR FOR
  SELECT kind, name, other_names, category, town, country_code, lat, lng, population, capital
  FROM places WHERE source_id = $1 AND kind IN ('town', 'poi')
  UNION ALL
  SELECT 'street', mode() WITHIN GROUP (ORDER BY name COLLATE "C"), max(other_names), NULL, town,
    country_code, ${MIDDLE}, 0, false
  FROM places WHERE source_id = $1 AND kind IN ('street', 'address')
  GROUP BY street_cell, name_key, town, country_code
  UNION ALL
  SELECT 'postcode', postcode, '{}', NULL, mode() WITHIN GROUP (ORDER BY town), country_code,
    ${MIDDLE}, 0, false
  FROM places WHERE source_id = $1 AND postcode IS NOT NULL GROUP BY postcode, country_code
  UNION ALL
  SELECT 'postalTown', town, '{}', NULL, NULL, country_code, ${MIDDLE}, 0, false
  FROM places WHERE source_id = $1 AND town IS NOT NULL GROUP BY town, country_code, left(postcode, 2)`;

/** Each key of an entry, and whether it is a whole name. */
function keysOf({ kind, name, otherNames, category }) {
  const words = wordsOf(name);
  if (kind === 'postcode') return new Map([[plainKey(words), true]]);
  const names = [words, ...otherNames.map(wordsOf)];
  const keys = new Map(partKeys(words).map((key) => [key, false]));
  // "Berlin airport" and "Shrewsbury station" find places whose names do not hold those words.
  if (category) keys.set(category, false).set(nameKey([...words, category]), true);
  for (const each of names) keys.set(nameKey(each), true);
  if (kind === 'town') for (const each of names) keys.set(plainKey(each), true);
  keys.delete('');
  return keys;
}

/** An imported town that is also built in adds only its new names, and they lead to the built-in one. */
function asTown(entry, towns) {
  const withinM = entry.kind === 'town' ? SAME_CENTRE_M : undefined;
  const known = [entry.name, ...entry.otherNames]
    .map((name) => towns.sameTown(name, entry, withinM))
    .find(Boolean);
  const town = { ...entry, kind: 'town' };
  if (!known) return { ...town, keys: keysOf(town) };
  const isNew = (name) => towns.sameTown(name, known, 0) !== known;
  const keys = plainKeysOf([entry.name, ...entry.otherNames].filter(isNew));
  return { ...town, ...known, keys: new Map(keys.map((key) => [key, true])) };
}

function inItsTown(entry, towns) {
  const home = (entry.town && towns.sameTown(entry.town, entry)) || towns.townAt(entry);
  return {
    ...entry,
    keys: keysOf(entry),
    town: entry.town ?? home?.name,
    townStated: entry.town !== null,
    population: home?.population ?? 0,
  };
}

function toRecords(found, towns) {
  const isTown = found.kind === 'town' || found.kind === 'postalTown';
  const entry = isTown ? asTown(found, towns) : inItsTown(found, towns);
  const record = {
    kind: entry.kind,
    name: entry.name,
    name_key: nameKey(wordsOf(entry.name)),
    category: entry.category,
    town: entry.town,
    town_stated: Boolean(entry.townStated),
    country_code: entry.countryCode,
    lat: entry.lat,
    lng: entry.lng,
    population: entry.population,
    capital: entry.capital,
    street_cell: STREET_GRID.cellOf(entry),
    search_cell: SEARCH_GRID.cellOf(entry),
  };
  return [...entry.keys].map(([key, whole]) => ({ ...record, key, whole }));
}

export async function rebuildKeys(tx, sourceId) {
  const towns = await townIndex();
  await tx.run('DELETE FROM place_keys WHERE source_id = $1', [sourceId]);
  await tx.run(DECLARE_ENTRIES, [sourceId]);
  for (;;) {
    const entries = await tx.many(`FETCH ${ENTRIES_PER_BATCH} FROM place_entries`);
    if (entries.length === 0) break;
    const records = entries.flatMap((entry) => toRecords(entry, towns));
    await tx.run(
      'INSERT INTO place_keys SELECT * FROM jsonb_populate_recordset(NULL::place_keys, $1)',
      [JSON.stringify(records.map((record) => ({ ...record, source_id: sourceId })))],
    );
  }
  await tx.run('CLOSE place_entries');
}
