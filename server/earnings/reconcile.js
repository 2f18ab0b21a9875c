// Each check is one statement, so it sees one moment of the books and can run beside the servers.
import { settle } from '@kerbwise/rules/payout';

const SESSIONS = `
  SELECT coalesce(session.id, line.session_id) AS id,
         format('captured less refunded is %s, the ledger has %s', session.net, line.net) AS detail
  FROM (SELECT id, captured_minor - refunded_minor AS net FROM sessions
        WHERE host_id IS NOT NULL AND state = 'ended') session
  FULL JOIN (SELECT session_id, sum(amount_minor) AS net FROM ledger_lines
             WHERE session_id IS NOT NULL GROUP BY 1) line ON line.session_id = session.id
  WHERE coalesce(session.net, 0) <> coalesce(line.net, 0)`;

const PLACES = `
  SELECT line.id::text, format('in %s balances, payouts and write-offs', count(place.id)) AS detail
  FROM ledger_lines line
  LEFT JOIN (SELECT line_id AS id FROM unpaid_lines
             UNION ALL SELECT unnest(line_ids) FROM payouts WHERE state <> 'failed'
             UNION ALL SELECT unnest(line_ids) FROM write_offs) place USING (id)
  GROUP BY line.id HAVING count(place.id) <> 1`;

const BATCH = 5000;
const NO_ID = '00000000-0000-0000-0000-000000000000';
const SETTLEMENTS = `
  SELECT id, amount_minor, commission_minor,
         (SELECT coalesce(json_agg(rate), '[]') FROM (
            SELECT commission_basis_points AS "commissionBasisPoints",
                   sum(amount_minor) AS "amountMinor"
            FROM ledger_lines
            WHERE id = ANY(own.line_ids) AND host_id = own.host_id AND currency = own.currency
            GROUP BY 1) rate) AS rates
  FROM (SELECT id, host_id, currency, amount_minor, commission_minor, line_ids FROM payouts
        UNION ALL
        SELECT id, host_id, currency, amount_minor, commission_minor, line_ids FROM write_offs) own
  WHERE id > $1 ORDER BY id LIMIT ${BATCH}`;

async function wrongSettlements(db) {
  const wrong = [];
  for (let after = NO_ID; after;) {
    const rows = await db.many(SETTLEMENTS, [after]);
    for (const { id, amountMinor, commissionMinor, rates } of rows) {
      const due = settle(rates);
      if (due.netMinor === amountMinor && due.commissionMinor === commissionMinor) continue;
      wrong.push({ id, detail: `it is for ${amountMinor}, and its lines give ${due.netMinor}` });
    }
    after = rows[BATCH - 1]?.id;
  }
  return wrong;
}

/** `[{check, id, detail}]`, empty when the hosts' books are sound. Amounts are in minor units. */
export async function findLedgerFaults(db) {
  const named = (check, faults) => faults.map((fault) => ({ check, ...fault }));
  return [
    ...named('ledger matches session', await db.many(SESSIONS)),
    ...named('line is settled once', await db.many(PLACES)),
    ...named('payout matches its lines', await wrongSettlements(db)),
  ];
}
