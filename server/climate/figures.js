// What drivers, hosts and operators read from the ledger.
import { gramsToKg } from '@kerbwise/rules/co2';
import { presentCredit } from './batches.js';

const SUMS = `coalesce(sum(grams), 0) AS grams, coalesce(sum(retired_grams), 0) AS retired_grams,
  count(*) FILTER (WHERE grams > 0) AS sessions`;

const presentKg = ({ grams, retiredGrams }) => ({
  totalKg: gramsToKg(grams),
  retiredKg: gramsToKg(retiredGrams),
  pendingKg: gramsToKg(grams - retiredGrams),
});
const presentSums = (sums) => ({ ...presentKg(sums), sessions: sums.sessions });
const presentShare = (row) => ({ ...presentCredit(row), kg: gramsToKg(row.share) });

export const allTotals = async (db) =>
  presentSums(await db.one(`SELECT ${SUMS} FROM green_compensations`));

export const driverTotals = async (db, userId) =>
  presentKg(await db.one(`SELECT ${SUMS} FROM green_compensations WHERE user_id = $1`, [userId]));

/** A driver's years, newest first, each with its months and the credits behind it. */
export async function driverYears(db, userId) {
  const periods = await db.many(
    `SELECT year, month, ${SUMS} FROM green_compensations,
       LATERAL (SELECT extract(year FROM ended_on) AS year, extract(month FROM ended_on) AS month) day
     WHERE user_id = $1 AND grams > 0 GROUP BY year, ROLLUP (month) ORDER BY year DESC, month`,
    [userId],
  );
  const credits = await db.many(
    `SELECT extract(year FROM ended_on) AS year, batch.*, sum(part.grams) AS share
     FROM green_compensations own JOIN climate_allocations part ON compensation_id = own.id
     JOIN climate_batches batch ON batch.id = batch_id
     WHERE user_id = $1 GROUP BY 1, batch.id ORDER BY seq`,
    [userId],
  );
  return periods
    .filter(({ month }) => month === null)
    .map(({ year, ...sums }) => ({
      year,
      ...presentSums(sums),
      months: periods
        .filter((period) => period.year === year && period.month !== null)
        .map((period) => ({ month: period.month, ...presentKg(period) })),
      credits: credits.filter((credit) => credit.year === year).map(presentShare),
    }));
}

/** A driver's sessions with their credits, newest first, from before the session `cursor`. */
export async function driverSessions(db, userId, { sessionId, cursor, limit }) {
  const rows = await db.many(
    `SELECT own.*, place->>'name' AS place_name FROM green_compensations own
     JOIN sessions ON sessions.id = session_id
     WHERE own.user_id = $1 AND (session_id = $2 OR $2 IS NULL AND grams > 0)
       AND ($3::uuid IS NULL OR (ended_at, own.id) <
         (SELECT ended_at, id FROM green_compensations WHERE session_id = $3 AND user_id = $1))
     ORDER BY ended_at DESC, own.id DESC LIMIT $4`,
    [userId, sessionId, cursor, limit + 1],
  );
  const credits = await db.many(
    `SELECT compensation_id, batch.*, part.grams AS share FROM climate_allocations part
     JOIN climate_batches batch ON batch.id = batch_id WHERE compensation_id = ANY ($1) ORDER BY seq`,
    [rows.map(({ id }) => id)],
  );
  const items = rows.slice(0, limit).map((row) => ({
    sessionId: row.sessionId,
    placeName: row.placeName,
    endedOn: row.endedOn,
    ...presentKg(row),
    credits: credits.filter(({ compensationId }) => compensationId === row.id).map(presentShare),
  }));
  return { items, nextCursor: rows.length > limit ? items.at(-1).sessionId : null };
}

export async function hostTotals(db, hostId) {
  const rows = await db.many(
    `SELECT space_id, ${SUMS} FROM green_compensations
     WHERE space_id IN (SELECT id FROM spaces WHERE host_id = $1) GROUP BY space_id`,
    [hostId],
  );
  return rows.map((row) => ({ spaceId: row.spaceId, ...presentSums(row) }));
}
