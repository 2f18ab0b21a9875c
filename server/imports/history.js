// Remembers each imported file, so that its next edition can withdraw what it no longer lists.

/**
 * What the file last imported from this path had, and this one lacks: `{refs, placesId}`. A file
 * that shares under half of those car parks is other data under the same name, and replaces nothing.
 * Neither does a car park go while another file of the source lists it.
 */
export async function findDropped(tx, sourceId, path, refs) {
  const earlier = await tx.one(
    'SELECT refs, places_id FROM import_files WHERE source_id = $1 AND path = $2',
    [sourceId, path],
  );
  const missing = earlier?.refs.filter((ref) => !refs.has(ref));
  if (!earlier?.refs.length || missing.length > earlier.refs.length / 2) return { refs: [] };
  if (missing.length === 0) return { refs: [], placesId: earlier.placesId };
  const dropped = await tx.many(
    `SELECT unnest($3::text[]) AS ref
     EXCEPT SELECT unnest(refs) FROM import_files WHERE source_id = $1 AND path <> $2`,
    [sourceId, path, missing],
  );
  return { refs: dropped.map((row) => row.ref), placesId: earlier.placesId };
}

export async function recordFile(tx, { source, path, refs, placesId, report, now }) {
  await tx.run(
    `INSERT INTO import_sources (id, name, url, licence) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET (name, url, licence) = ($2, $3, $4)`,
    [source.id, source.name, source.url, source.licence],
  );
  await tx.run(
    `INSERT INTO import_files (source_id, path, data_date, imported_at, refs, places_id, report)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (source_id, path) DO UPDATE
     SET (data_date, imported_at, refs, places_id, report) = ($3, $4, $5, $6, $7)`,
    [source.id, path, source.date, now, [...refs], placesId, JSON.stringify(report)],
  );
}

/** Stores a source's totals, which take too long to count each time that they are shown. */
export function countSource(tx, sourceId) {
  return tx.run(
    `UPDATE import_sources SET
       car_parks = (SELECT count(*) FROM location_records WHERE source_id = $1 AND listed),
       prices = (SELECT count(*) FROM offers WHERE provider_id IN (
         SELECT id FROM providers WHERE starts_with(id || ':', 'published:' || $1 || ':')))
     WHERE id = $1`,
    [sourceId],
  );
}
