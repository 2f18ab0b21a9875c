// A payout, or the unpaid balance that will become the next, opened down to its lines.
import { settle } from '@kerbwise/rules/payout';
import { UNPAID, WITH_LINE, sumOf } from './ledger.js';

/** The lines of the host's payout, or without one the host's unpaid lines in a currency. */
function linesOf({ hostId, payoutId, currency }) {
  const paid = 'SELECT unnest(line_ids) AS line_id FROM payouts WHERE host_id = $1 AND id = $2';
  return payoutId
    ? [`(${paid}) paid ${WITH_LINE}`, [hostId, payoutId]]
    : [`${UNPAID} WHERE unpaid.host_id = $1 AND currency = $2`, [hostId, currency]];
}

export async function readBreakdown(db, which) {
  const [lines, values] = linesOf(which);
  const rows = await db.many(
    `SELECT kind, commission_basis_points, sum(amount_minor) AS amount_minor, count(*)
     FROM ${lines} GROUP BY 1, 2`,
    values,
  );
  const ofKind = (kind) => rows.filter((row) => row.kind === kind);
  return {
    sessions: sumOf(ofKind('capture'), 'count'),
    capturedMinor: sumOf(ofKind('capture'), 'amountMinor'),
    refundedMinor: -sumOf(ofKind('refund'), 'amountMinor'),
    returnedMinor: sumOf(ofKind('return'), 'amountMinor'),
    rates: settle([...ofKind('capture'), ...ofKind('refund')]).rates,
    netMinor: settle(rows).netMinor,
  };
}

/** Newest first. Of a session the host sees the plate and the times. */
export function readLines(db, which, limit, offset) {
  const [lines, values] = linesOf(which);
  return db.many(
    `SELECT line.id, kind, line.amount_minor, booked_at, session_id, line.space_id,
            title AS space_title, timezone, plate, start, actual_end
     FROM (SELECT line.* FROM ${lines}
           ORDER BY booked_at DESC, id DESC LIMIT $3 OFFSET $4) line
     LEFT JOIN sessions ON sessions.id = session_id
     LEFT JOIN spaces ON spaces.id = line.space_id
     ORDER BY booked_at DESC, line.id DESC`,
    [...values, limit, offset],
  );
}
