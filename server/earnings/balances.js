import { settle } from '@kerbwise/rules/payout';
import { UNPAID, groupsOf, sumOf } from './ledger.js';

// One statement, so that money on its way between two of these is counted exactly once.
const AMOUNTS = `
  SELECT line.currency, 'accrued' AS stage, line.commission_basis_points,
         sum(line.amount_minor) AS amount_minor
  FROM ${UNPAID} WHERE unpaid.host_id = $1 GROUP BY 1, 3
  UNION ALL
  SELECT currency, state, 0, sum(amount_minor) FROM payouts
  WHERE host_id = $1 AND state <> 'failed' AND returned_at IS NULL GROUP BY 1, 2
  ORDER BY 1`;

const UNCOLLECTED = `
  SELECT currency, commission_basis_points,
         sum(amount_minor - captured_minor + refunded_minor) AS amount_minor
  FROM sessions
  WHERE host_id = $1 AND state = 'ended' AND amount_minor > captured_minor - refunded_minor
  GROUP BY 1, 2`;

const byCurrency = (rows) => groupsOf(rows, (row) => row.currency);

/** A host's money by currency, after commission: in no payout, in an unsent one, and sent. */
export async function readBalances(db, hostId) {
  return byCurrency(await db.many(AMOUNTS, [hostId])).map((rows) => {
    const at = (stage) => rows.filter((row) => row.stage === stage);
    return {
      currency: rows[0].currency,
      accruedMinor: settle(at('accrued')).netMinor,
      pendingMinor: sumOf(at('pending'), 'amountMinor'),
      paidMinor: sumOf(at('sent'), 'amountMinor'),
    };
  });
}

/** The host's share of ended stays that drivers have yet to pay, as a Map by currency. */
export async function readUncollected(db, hostId) {
  const groups = byCurrency(await db.many(UNCOLLECTED, [hostId]));
  return new Map(groups.map((rows) => [rows[0].currency, settle(rows).netMinor]));
}
