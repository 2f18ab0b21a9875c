// Moves grams, and their share of the cost, between batches and sessions. Every change is made
// under one lock, taken before any row of these tables.
import { localDate } from '@kerbwise/rules/time';

export const lockLedger = (tx) => tx.lock('climate ledger');

// Each session takes the cost of the grams up to its end less that of those before it, so a
// batch's last gram takes its last cent. A session takes at least a gram, which bounds the scan.
// Only the last can fall short, so the update needs no join, which would read the whole table.
const FILL_FROM_BATCH = `
  WITH queue AS (
    SELECT id, grams - retired_grams AS owed,
      sum(grams - retired_grams) OVER (ORDER BY ended_at, id) - (grams - retired_grams) AS before
    FROM green_compensations WHERE retired_grams < grams ORDER BY ended_at, id LIMIT $2::bigint
  ), share AS (
    SELECT id, owed, least(owed, $2 - before) AS grams,
      div($3::numeric * least(before + owed, $2), $2) - div($3::numeric * before, $2) AS cost
    FROM queue WHERE before < $2
  ), short AS (
    SELECT id, owed - grams AS grams FROM share WHERE grams < owed
  ), allocated AS (
    INSERT INTO climate_allocations AS known (compensation_id, batch_id, grams, cost_minor)
    SELECT id, $1, grams, cost FROM share
    ON CONFLICT (compensation_id, batch_id) DO UPDATE
    SET grams = known.grams + excluded.grams, cost_minor = known.cost_minor + excluded.cost_minor
  ), retired AS (
    UPDATE green_compensations SET retired_grams = grams -
      CASE WHEN id = (SELECT id FROM short) THEN (SELECT grams FROM short) ELSE 0 END
    WHERE id = ANY (ARRAY(SELECT id FROM share))
  )
  UPDATE climate_batches SET
    free_grams = free_grams - (SELECT coalesce(sum(grams), 0) FROM share),
    free_cost_minor = free_cost_minor - (SELECT coalesce(sum(cost), 0) FROM share)
  WHERE id = $1 RETURNING free_grams`;

/** Covers pending grams, the oldest session and the oldest batch first. */
export async function allocate(tx) {
  const batches = await tx.many(
    'SELECT id, free_grams, free_cost_minor FROM climate_batches WHERE free_grams > 0 ORDER BY seq',
  );
  for (const { id, freeGrams, freeCostMinor } of batches) {
    const left = await tx.one(FILL_FROM_BATCH, [id, freeGrams, freeCostMinor]);
    if (left.freeGrams > 0) return;
  }
}

/** Returns grams of a session to their batches, the newest first. */
async function release(tx, compensationId, grams) {
  const allocations = await tx.many(
    `SELECT batch_id, own.grams, own.cost_minor FROM climate_allocations own
     JOIN climate_batches batch ON batch.id = batch_id WHERE compensation_id = $1 ORDER BY seq DESC`,
    [compensationId],
  );
  let left = grams;
  for (const allocation of allocations) {
    const returned = Math.min(left, allocation.grams);
    if (returned === 0) return;
    left -= returned;
    const cost = Math.round(allocation.costMinor * (returned / allocation.grams));
    const key = [compensationId, allocation.batchId];
    const own = 'compensation_id = $1 AND batch_id = $2';
    await (returned === allocation.grams
      ? tx.run(`DELETE FROM climate_allocations WHERE ${own}`, key)
      : tx.run(
          `UPDATE climate_allocations SET grams = grams - $3, cost_minor = cost_minor - $4 WHERE ${own}`,
          [...key, returned, cost],
        ));
    await tx.run(
      `UPDATE climate_batches SET free_grams = free_grams + $2, free_cost_minor = free_cost_minor + $3
       WHERE id = $1`,
      [allocation.batchId, returned, cost],
    );
  }
}

/** Brings the ledger into line with a session, whose row the caller holds. Safe to repeat. */
export async function recordSession(tx, session) {
  if (!session.isGreen || session.state !== 'ended') return;
  const { id, userId, spaceId, co2Grams } = session;
  const endedAt = new Date(session.actualEnd);
  const recorded = () => tx.one('SELECT * FROM green_compensations WHERE session_id = $1', [id]);
  const last = await recorded();
  if (last?.grams === co2Grams && last.endedAt.getTime() === endedAt.getTime()) return;

  await lockLedger(tx);
  // Read again, because a batch may have covered it while this waited.
  const surplus = last ? (await recorded()).retiredGrams - co2Grams : 0;
  if (surplus > 0) await release(tx, last.id, surplus);
  await tx.run(
    `INSERT INTO green_compensations AS known (session_id, user_id, space_id, ended_at, ended_on, grams)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (session_id) DO UPDATE SET ended_at = $4, ended_on = $5, grams = $6,
       retired_grams = least(known.retired_grams, $6)`,
    [id, userId, spaceId, endedAt, localDate(endedAt.getTime(), session.place.timezone), co2Grams],
  );
  await allocate(tx);
}
