// Writes the ledger, and reads the balances that are in no payout yet.
import { settle } from '@kerbwise/rules/payout';

/** Whoever moves ledger lines, or changes a payout or where it goes, takes this lock first. */
export const lockPayouts = (tx) => tx.lock('payouts');

/**
 * Joins rows that have a `line_id` to their `line`. `OFFSET 0` keeps it a look-up by key: left to
 * itself, the planner may read the whole ledger to find the lines of one host.
 */
export const WITH_LINE =
  'CROSS JOIN LATERAL (SELECT * FROM ledger_lines WHERE id = line_id OFFSET 0) line';

export const UNPAID = `unpaid_lines unpaid ${WITH_LINE}`;

/** Ends a statement whose `WITH added AS (…)` inserted ledger lines. */
const QUEUE_ADDED = 'INSERT INTO unpaid_lines (line_id, host_id) SELECT id, host_id FROM added';

/**
 * Appends what the ledger lacks of a session's captures and refunds. The caller holds the session's
 * row. A capture is dated at the end of the stay, however late the sweep that took it.
 */
export async function recordSession(tx, session, now) {
  const { id, hostId, spaceId, currency, commissionBasisPoints } = session;
  await tx.run(
    `WITH added AS (
       INSERT INTO ledger_lines (session_id, host_id, space_id, currency, commission_basis_points,
                                 kind, amount_minor, booked_at)
       SELECT $1, $2, $3, $4, $5, due.kind, due.total - booked.total, due.dated
       FROM (VALUES ('capture', $6::bigint, $7::timestamptz), ('refund', -$8::bigint, $9))
              AS due (kind, total, dated),
            LATERAL (SELECT coalesce(sum(amount_minor), 0) AS total FROM ledger_lines
                     WHERE session_id = $1 AND kind = due.kind) booked
       WHERE due.total <> booked.total
       RETURNING id, host_id)
     ${QUEUE_ADDED}`,
    [
      ...[id, hostId, spaceId, currency, commissionBasisPoints],
      ...[session.capturedMinor, session.actualEnd ?? now, session.refundedMinor, now],
    ],
  );
}

/** Credits a payout that the bank handed back. Its commission has been taken already. */
export const recordReturn = (tx, payout, now) =>
  tx.run(
    `WITH added AS (
       INSERT INTO ledger_lines (returned_payout_id, host_id, currency, amount_minor, booked_at,
                                 kind, commission_basis_points)
       VALUES ($1, $2, $3, $4, $5, 'return', 0) RETURNING id, host_id)
     ${QUEUE_ADDED}`,
    [payout.id, payout.hostId, payout.currency, payout.amountMinor, now],
  );

/** Rows by the value of `keyOf(row)`, as a list of lists. */
export function groupsOf(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()];
}

export const sumOf = (rows, key) => rows.reduce((sum, row) => sum + row[key], 0);

/** The unpaid lines that meet `condition`, settled by host and currency. */
export async function unpaidBalances(db, condition, values) {
  const rows = await db.many(
    `SELECT line.host_id, line.currency, line.commission_basis_points,
            sum(line.amount_minor) AS amount_minor, min(line.booked_at) AS first_booked_at,
            json_agg(line.id) AS line_ids
     FROM ${UNPAID} WHERE ${condition} GROUP BY 1, 2, 3 ORDER BY 1, 2`,
    values,
  );
  return groupsOf(rows, (row) => row.hostId + row.currency).map((rates) => ({
    hostId: rates[0].hostId,
    currency: rates[0].currency,
    firstBookedMs: Math.min(...rates.map((rate) => rate.firstBookedAt)),
    lineIds: rates.flatMap((rate) => rate.lineIds),
    ...settle(rates),
  }));
}

export const unpaidBalancesOf = (db, hostId) => unpaidBalances(db, 'unpaid.host_id = $1', [hostId]);

/** Takes the lines of balances out of the unpaid ones, or fails if any has gone meanwhile. */
export async function takeLines(tx, balances) {
  const ids = balances.flatMap((balance) => balance.lineIds);
  const taken = await tx.run(
    'DELETE FROM unpaid_lines WHERE line_id IN (SELECT unnest($1::bigint[]))',
    [ids],
  );
  if (taken !== ids.length) throw new Error('A ledger line was about to be settled twice');
}

export async function writeOff(tx, balance, now) {
  const { hostId, currency, netMinor, commissionMinor, lineIds } = balance;
  await takeLines(tx, [balance]);
  await tx.run(
    `INSERT INTO write_offs (host_id, currency, amount_minor, commission_minor, line_ids, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [hostId, currency, netMinor, commissionMinor, lineIds, now],
  );
}
