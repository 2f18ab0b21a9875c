// One location for one car park, whoever reports it. Hosts' spaces have no records, so nothing is
// ever matched to them.
import { hash, randomUUID } from 'node:crypto';
import { boundsAround } from '@kerbwise/rules/geo';
import { locate } from '../places/locate.js';
import { SAME_NAME_M, filingOf, matchRecords } from './match.js';
import { createLocations, mergeLocations } from './merge.js';

const OUR_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

function toRecord(row) {
  const { ref, lat, lng, place } = row;
  const facts = {
    name: row.name || undefined,
    address: row.address || undefined,
    zoneCode: row.zoneCode || undefined,
    hasEvCharging: row.hasEvCharging || undefined,
    source: row.source,
    demo: row.demo || undefined,
    details: row.details,
  };
  const digest = hash('sha1', JSON.stringify([lat, lng, facts]), 'base64url').slice(0, 16);
  return { ref, lat, lng, facts, digest, place };
}

/** Settles the records whose ref is one of our own location ids. */
async function findByOurIds(tx, records) {
  const ids = [...records.keys()].filter((ref) => OUR_ID.test(ref));
  if (ids.length === 0) return;
  const found = await tx.many(
    `SELECT id FROM locations WHERE id = ANY($1::uuid[]) AND source <> 'host'`,
    [ids],
  );
  for (const { id } of found) Object.assign(records.get(id), { locationId: id, settled: true });
}

/** Gives known records their location, settles the unchanged, and returns others' with the same refs. */
async function findByRefs(tx, sourceId, records) {
  const stored = await tx.many(
    `SELECT ref, source_id, location_id, lat, lng, digest, listed FROM location_records
     WHERE ref = ANY($1::text[])`,
    [[...records.keys()]],
  );
  for (const { ref, locationId, digest, listed } of stored.filter((r) => r.sourceId === sourceId)) {
    const record = records.get(ref);
    Object.assign(record, { locationId, settled: listed && digest === record.digest });
  }
  return stored.filter((row) => row.sourceId !== sourceId);
}

/** Locks, always in one order, each square degree in which a record could find its match. */
async function lockRegions(tx, records) {
  const regions = new Set();
  for (const record of records) {
    const { south, north, west, east } = boundsAround(record, SAME_NAME_M);
    for (const lat of [south, north]) {
      for (const lng of [west, east]) regions.add(`${Math.floor(lat)} ${Math.floor(lng)}`);
    }
  }
  for (const region of [...regions].sort()) await tx.lock(`locations ${region}`);
}

/** Of some locations, those that a running import does not hold: it merges them itself. */
async function withoutHeld(tx, ids) {
  if (ids.length === 0) return ids;
  const free = await tx.many(
    'SELECT id FROM locations WHERE id = ANY($1::uuid[]) FOR NO KEY UPDATE SKIP LOCKED',
    [ids],
  );
  return free.map((row) => row.id);
}

function saveRecords(tx, sourceId, records) {
  const rows = records.map(({ ref, locationId, lat, lng, strip, clues, facts, digest }) => ({
    ref,
    locationId,
    lat,
    lng,
    strip,
    clues,
    facts,
    digest,
  }));
  return tx.run(
    `INSERT INTO location_records (source_id, ref, location_id, lat, lng, strip, clues, facts, digest)
     SELECT $1, * FROM json_to_recordset($2) AS record (ref text, "locationId" uuid, lat float8,
       lng float8, strip int, clues text[], facts jsonb, digest text)
     ON CONFLICT (ref, source_id) DO UPDATE SET (lat, lng, strip, clues, facts, digest, listed) = (
       excluded.lat, excluded.lng, excluded.strip, excluded.clues, excluded.facts, excluded.digest, true)`,
    [sourceId, JSON.stringify(rows)],
  );
}

/**
 * Finds or creates the location of each `{ref, name, address, lat, lng, zoneCode?, hasEvCharging?,
 * source, demo?, details?}`, and gives the ids in order: null for a new row outside the covered
 * countries. Rows may share a ref; the first describes the place. Nothing is written or locked when
 * nothing has changed.
 *
 * Call it once in a transaction, before other writes, so that callers cannot deadlock. An import
 * passes `bulk` instead: it runs alone, for minutes, and must not keep partners waiting. Its
 * `counts` of `added`, `matched` and `updated` rows are raised.
 */
export async function resolveLocations(tx, sourceId, rows, { bulk = false, counts } = {}) {
  const records = new Map();
  for (const row of rows) if (!records.has(row.ref)) records.set(row.ref, toRecord(row));
  const unsettled = () =>
    [...records.values()].filter((record) => !record.settled && (record.place ??= locate(record)));

  await findByOurIds(tx, records);
  let sameRefs = await findByRefs(tx, sourceId, records);
  if (!bulk && unsettled().length > 0) {
    await lockRegions(tx, unsettled());
    sameRefs = await findByRefs(tx, sourceId, records);
  }

  const changed = unsettled();
  if (changed.length > 0) {
    for (const record of changed) Object.assign(record, filingOf(record));
    const unplaced = () => changed.filter((record) => !record.locationId);
    const unknown = unplaced();
    await matchRecords(tx, sourceId, unknown, sameRefs);
    const touched = [...new Set(changed.flatMap((record) => record.locationId ?? []))];
    const firsts = unplaced();
    // Ids that follow each other fill a few pages of each index, not one page each.
    const stem = randomUUID().slice(0, -6);
    firsts.forEach((record, i) => (record.locationId = stem + i.toString(16).padStart(6, '0')));
    if (counts) {
      counts.added += firsts.length;
      counts.matched += unknown.length - firsts.length;
      counts.updated += changed.length - unknown.length;
    }
    await createLocations(tx, firsts);
    await saveRecords(tx, sourceId, changed);
    await mergeLocations(tx, bulk ? touched : await withoutHeld(tx, touched));
  }
  return rows.map((row) => records.get(row.ref).locationId ?? null);
}

/** Records that a source no longer lists some refs, and gives how many it did list. */
export async function withdrawLocations(tx, sourceId, refs) {
  const withdrawn = await tx.many(
    `UPDATE location_records SET listed = false
     WHERE ref = ANY($2::text[]) AND source_id = $1 AND listed RETURNING location_id`,
    [sourceId, refs],
  );
  await mergeLocations(tx, [...new Set(withdrawn.map((row) => row.locationId))]);
  return withdrawn.length;
}
