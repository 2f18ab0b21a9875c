// Finds the locations that other sources already know for a source's new records.
import { boundsAround, distanceM } from '@kerbwise/rules/geo';
import { cluesOf, contradict, nameKey, nameLikeness, sharedWording } from './names.js';

// How far apart two sources may put one car park: one gives the entrance, another the middle.
// The weaker the sign that it is one, the closer they must be.
export const SAME_NAME_M = 250;
const SAME_CODE_M = 150;
const LIKE_NAME_M = 75;
// A ref such as `osm:way/123` means the same everywhere. A bare `17` may be a coincidence.
const SHARED_REF_M = 1000;
const LEAST_LIKENESS = 0.5;
const ZONE_SCORE = 0.95;
const REF_SCORE = 3;
// A strip is higher than the circle that is searched, which so touches at most two.
const STRIPS_PER_DEGREE = 200;

const stripAt = (lat) => Math.floor(lat * STRIPS_PER_DEGREE);
const zoneKey = ({ zoneCode }) => zoneCode?.replace(/[\s-]/g, '').toUpperCase();

/** How a record is filed for its neighbours to find: `{strip, clues}`, unless nothing could match it. */
export function filingOf({ lat, facts }) {
  const clues = cluesOf(nameKey(facts.name)).concat(zoneKey(facts) || []);
  return clues.length > 0 ? { strip: stripAt(lat), clues } : {};
}

// Asked once for each side of our own source, because an index can test `<` and `>` but not `<>`.
const nearIn = (side) => `
  SELECT location_id, lat, lng, facts->>'name' AS name, facts->>'zoneCode' AS zone_code
  FROM location_records
  WHERE strip = probe.strip AND lng BETWEEN probe.west AND probe.east
    AND source_id ${side} $1 AND listed AND clues && probe.clues`;

/** Other sources' records that are near one of ours and share a clue with it. */
async function candidatesFor(tx, sourceId, records) {
  const probes = records.flatMap((record, index) => {
    const { clues } = record;
    if (!clues) return [];
    const { south, north, west, east } = boundsAround(record, SAME_NAME_M);
    const strips = new Set([stripAt(south), stripAt(north)]);
    return [...strips].map((strip) => ({ index, strip, west, east, clues }));
  });
  if (probes.length === 0) return [];
  return tx.many(
    `SELECT probe.index, near.*
     FROM json_to_recordset($2) AS probe (index int, strip int, west float8, east float8, clues text[]),
     LATERAL (${nearIn('<')} UNION ALL ${nearIn('>')}) near`,
    [sourceId, JSON.stringify(probes)],
  );
}

/** How sure it is that two neighbours are one car park. Zero, unless name or zone code say so. */
function scoreOf(ours, theirs, metres, keyOf) {
  const keys = [keyOf(ours.name), keyOf(theirs.name)];
  const likeness = nameLikeness(...keys);
  const named = likeness >= LEAST_LIKENESS && metres <= (likeness < 1 ? LIKE_NAME_M : SAME_NAME_M);
  const sameZone = zoneKey(ours) && zoneKey(ours) === zoneKey(theirs);
  const zoned = sameZone && metres <= SAME_CODE_M && !contradict(...keys);
  return (named ? likeness + sharedWording(...keys) / 20 : 0) + (zoned ? ZONE_SCORE : 0);
}

async function locationsHeldBy(tx, sourceId, locationIds) {
  const held = await tx.many(
    `SELECT location_id FROM location_records
     WHERE location_id = ANY($2::uuid[]) AND source_id = $1 AND listed`,
    [sourceId, locationIds],
  );
  return new Set(held.map((row) => row.locationId));
}

/**
 * Sets `locationId` on the records that match another source's. `sameRefs` are the stored records
 * that have their refs. What one source lists as two car parks stays two: the best match wins.
 */
export async function matchRecords(tx, sourceId, records, sameRefs) {
  const byRef = new Map(records.map((record) => [record.ref, record]));
  const pairs = [];
  const consider = (record, other, scoreAt) => {
    const metres = distanceM(record, other);
    const score = scoreAt(metres);
    if (score > 0) pairs.push({ record, id: other.locationId, score, metres });
  };
  for (const other of sameRefs.filter(({ ref }) => byRef.has(ref))) {
    const limitM = other.ref.includes(':') ? SHARED_REF_M : SAME_CODE_M;
    consider(byRef.get(other.ref), other, (metres) => (metres <= limitM ? REF_SCORE : 0));
  }
  const matchedByRef = new Set(pairs.map(({ record }) => record));
  const rest = records.filter((record) => !matchedByRef.has(record));
  const keys = new Map();
  const keyOf = (name) => keys.get(name) ?? keys.set(name, nameKey(name ?? '')).get(name);
  for (const other of await candidatesFor(tx, sourceId, rest)) {
    const record = rest[other.index];
    consider(record, other, (metres) => scoreOf(record.facts, other, metres, keyOf));
  }
  if (pairs.length === 0) return;

  const taken = await locationsHeldBy(
    tx,
    sourceId,
    pairs.map((pair) => pair.id),
  );
  pairs.sort((a, b) => b.score - a.score || a.metres - b.metres);
  for (const { record, id, score } of pairs) {
    if (record.locationId || (taken.has(id) && score < REF_SCORE)) continue;
    record.locationId = id;
    taken.add(id);
  }
}
