// Writes each location as the merger of what its sources say.
import { locate } from '../places/locate.js';

const TRUST = ['official', 'osm', 'partner'];
// Understood all over Europe.
const NAMELESS = 'Parking';

const LOCATION_ROWS = `json_to_recordset($1) AS merged (id uuid, lat float8, lng float8, name text,
  address text, "countryCode" text, timezone text, source text, "hasEvCharging" boolean,
  details jsonb, demo boolean)`;
const COLUMNS = 'lat, lng, name, address, country_code, timezone, source, has_ev_charging, details';
const MERGED = `merged.lat, merged.lng, merged.name, merged.address, "countryCode", merged.timezone,
  merged.source, "hasEvCharging", merged.details`;

const byTrust = ({ facts: a }, { facts: b }) => TRUST.indexOf(a.source) - TRUST.indexOf(b.source);

function mergeDetails(facts) {
  const all = facts.map(({ details }) => details ?? {});
  if (all.length === 1) return all[0];
  const credits = new Map(all.flatMap((one) => one.credits ?? []).map((one) => [one.text, one]));
  // Hours and their text come from one source, or they could contradict each other.
  const { openingHours, openingHoursText } = all.find((one) => one.openingHoursText) ?? {};
  return {
    ...Object.assign({}, ...all.toReversed()),
    ...(openingHoursText && { openingHours, openingHoursText }),
    ...(credits.size > 0 && { credits: [...credits.values()] }),
  };
}

/** The location that records describe, the most trusted first. */
function merge(id, records) {
  const { lat, lng, place = locate(records[0]) } = records[0];
  const facts = records.map((record) => record.facts);
  const address = facts.find((one) => one.address)?.address ?? '';
  return {
    id,
    lat,
    lng,
    name: facts.find((one) => one.name)?.name ?? NAMELESS,
    address,
    countryCode: place.countryCode,
    timezone: place.timezone,
    source: facts[0].source,
    hasEvCharging: facts.some((one) => one.hasEvCharging),
    details: mergeDetails(facts),
    demo: facts.every((one) => one.demo),
  };
}

/** Creates a location of its own for each record. */
export async function createLocations(tx, records) {
  if (records.length === 0) return;
  await tx.run(
    `INSERT INTO locations (id, ${COLUMNS}, demo)
     SELECT id, ${MERGED}, demo FROM ${LOCATION_ROWS}`,
    [JSON.stringify(records.map((record) => merge(record.locationId, [record])))],
  );
}

/** Brings locations into line with their records. One that no source lists any more is unlisted. */
export async function mergeLocations(tx, ids) {
  if (ids.length === 0) return;
  const recordsOf = new Map(ids.map((id) => [id, []]));
  const stored = await tx.many(
    `SELECT location_id, lat, lng, facts, listed FROM location_records
     WHERE location_id = ANY($1::uuid[]) ORDER BY source_id, ref`,
    [ids],
  );
  for (const record of stored) recordsOf.get(record.locationId).push(record);

  const merged = [];
  const unlisted = [];
  for (const [id, all] of recordsOf) {
    // Demo data neither describes a real place nor keeps it on the map.
    const real = all.filter((record) => !record.facts.demo);
    const records = (real.length > 0 ? real : all).filter((record) => record.listed);
    if (records.length > 0) merged.push(merge(id, records.sort(byTrust)));
    else unlisted.push(id);
  }
  if (merged.length > 0) {
    await tx.run(
      `UPDATE locations SET (${COLUMNS}, demo, listed) = (${MERGED}, merged.demo, true)
       FROM ${LOCATION_ROWS}
       WHERE locations.id = merged.id
         AND (${COLUMNS.replace(/\w+/g, 'locations.$&')}, locations.demo, listed)
           IS DISTINCT FROM (${MERGED}, merged.demo, true)`,
      [JSON.stringify(merged)],
    );
  }
  if (unlisted.length > 0) {
    await tx.run('UPDATE locations SET listed = false WHERE id = ANY($1::uuid[]) AND listed', [
      unlisted,
    ]);
  }
}
