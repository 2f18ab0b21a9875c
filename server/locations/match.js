// Finds the locations that other sources already know for a source's new records.
import { boundsAround, distanceM } from '@kerbwise/rules/geo';
import { marksDiffer, nameKey, nameLikeness } from './names.js';

/** How far apart two sources may put one car park: one gives the entrance, another the middle. */
export const NEAR_M = 150;
// A ref such as `osm:way/123` means the same everywhere. A bare `17` may be a coincidence.
const SHARED_REF_M = 1000;
const STRIPS_PER_DEGREE = 300;
const LEAST_LIKENESS = 0.4;
const ZONE_SCORE = 0.95;
const REF_SCORE = 3;

const stripAt = (lat) => Math.floor(lat * STRIPS_PER_DEGREE);
const zoneKey = ({ zoneCode }) => zoneCode?.replace(/[\s-]/g, '').toUpperCase();

/** Where a record is filed for its neighbours to find, or null if nothing could match it. */
export const stripOf = ({ lat, facts }) => (facts.name || facts.zoneCode ? stripAt(lat) : null);

async function neighboursOf(tx, sourceId, records) {
  const probes = records.flatMap((record, index) => {
    if (record.strip === null) return [];
    const { south, north, west, east } = boundsAround(record, NEAR_M);
    const strips = new Set([stripAt(south), stripAt(north)]);
    return [...strips].map((strip) => ({ index, strip, south, north, west, east }));
  });
  if (probes.length === 0) return [];
  return tx.many(
    `SELECT probe.index, near.*
     FROM json_to_recordset($2) AS probe
       (index int, strip int, south float8, north float8, west float8, east float8),
     LATERAL (
       SELECT location_id, lat, lng, facts->>'name' AS name, facts->>'zoneCode' AS zone_code
       FROM location_records
       WHERE strip = probe.strip AND lng BETWEEN probe.west AND probe.east
         AND lat BETWEEN probe.south AND probe.north AND source_id <> $1 AND listed
       OFFSET 0
     ) near`,
    [sourceId, JSON.stringify(probes)],
  );
}

/** How sure it is that two neighbours are one car park. Zero, unless name or zone code say so. */
function scoreOf(ours, theirs) {
  const keys = [ours, theirs].map(({ name }) => nameKey(name ?? ''));
  const likeness = nameLikeness(...keys);
  const sameZone = zoneKey(ours) && zoneKey(ours) === zoneKey(theirs) && !marksDiffer(...keys);
  return (likeness >= LEAST_LIKENESS ? likeness : 0) + (sameZone ? ZONE_SCORE : 0);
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
  const consider = (record, other, limitM, score) => {
    const metres = distanceM(record, other);
    if (score > 0 && metres <= limitM) pairs.push({ record, id: other.locationId, score, metres });
  };
  for (const other of sameRefs) {
    const record = byRef.get(other.ref);
    if (record) consider(record, other, other.ref.includes(':') ? SHARED_REF_M : NEAR_M, REF_SCORE);
  }
  for (const other of await neighboursOf(tx, sourceId, records)) {
    const record = records[other.index];
    consider(record, other, NEAR_M, scoreOf(record.facts, other));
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
