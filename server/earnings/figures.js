// What a host earned, by day and space. The chart, the spaces' totals and the statement add these up.
import { PAYOUT_ZONE, commissionOf } from '@kerbwise/rules/payout';
import { WITH_LINE, groupsOf, sumOf } from './ledger.js';

const DAYS = `
  WITH place AS (
    SELECT NULL::uuid AS settlement, line_id FROM unpaid_lines WHERE host_id = $1
    UNION ALL SELECT id, unnest(line_ids) FROM payouts
      WHERE host_id = $1 AND state <> 'failed' AND created_at >= $2
    UNION ALL SELECT id, unnest(line_ids) FROM write_offs WHERE host_id = $1 AND created_at >= $2)
  SELECT settlement, currency, commission_basis_points AS rate, space_id,
         (booked_at AT TIME ZONE '${PAYOUT_ZONE}')::date AS day,
         count(*) FILTER (WHERE kind = 'capture') AS sessions,
         coalesce(sum(amount_minor) FILTER (WHERE kind = 'capture'), 0) AS captured_minor,
         coalesce(-sum(amount_minor) FILTER (WHERE kind = 'refund'), 0) AS refunded_minor
  FROM place ${WITH_LINE}
  WHERE kind <> 'return'
  GROUP BY 1, 2, 3, 4, 5 ORDER BY day, space_id`;

/**
 * Rows of `{currency, day, spaceId, sessions, capturedMinor, refundedMinor, commissionMinor,
 * netMinor}`, complete from the instant `from` on. Commission is rounded once for a payout, so each
 * row takes what it adds to that payout's running total: the rows then add up to the cent.
 */
export async function earnedByDay(db, hostId, from) {
  const rows = await db.many(DAYS, [hostId, from]);
  for (const group of groupsOf(rows, (row) => `${row.settlement} ${row.currency} ${row.rate}`)) {
    let grossSoFar = 0;
    for (const row of group) {
      const gross = row.capturedMinor - row.refundedMinor;
      row.commissionMinor =
        commissionOf(grossSoFar + gross, row.rate) - commissionOf(grossSoFar, row.rate);
      row.netMinor = gross - row.commissionMinor;
      grossSoFar += gross;
    }
  }
  return rows;
}

const SUMMED = ['sessions', 'capturedMinor', 'refundedMinor', 'commissionMinor', 'netMinor'];

export const totalsOf = (rows) => Object.fromEntries(SUMMED.map((key) => [key, sumOf(rows, key)]));
