// Payouts and runs as the host and the operator see them.
import { tidyIban } from '@kerbwise/rules/iban';
import { found } from '../http/refusal.js';
import { groupsOf } from './ledger.js';

const FOR_HOST = `payouts.id, run_id, host_id, period_start, period_end, amount_minor,
  commission_minor, currency, state, held, payouts.holder, payouts.iban, payouts.created_at,
  sent_at, failed_at, returned_at, failure_code, failure_reason`;

const FOR_OPERATOR = `
  SELECT ${FOR_HOST}, file_id, bank_status, display_name AS host_name, email AS host_email,
         CASE WHEN held THEN json_build_object(
           'holder', account.holder, 'iban', account.iban, 'savedAt', iban_saved_at)
         END AS new_account
  FROM payouts JOIN users ON users.id = host_id
  LEFT JOIN bank_accounts account ON account.user_id = host_id`;

const counted = (name, condition) => `count(*) FILTER (WHERE ${condition}) AS ${name}`;
const TALLY = `count(*), sum(amount_minor) AS amount_minor, ${counted('held', 'held')},
  ${['pending', 'sent', 'failed'].map((state) => counted(state, `state = '${state}'`))}`;

export const hostPayouts = (db, hostId) =>
  db.many(`SELECT ${FOR_HOST} FROM payouts WHERE host_id = $1 ORDER BY number DESC`, [hostId]);

export async function hostPayout(db, hostId, id) {
  const own = `SELECT ${FOR_HOST} FROM payouts WHERE host_id = $1 AND id = $2`;
  return found(await db.one(own, [hostId, id]), 'payout');
}

export const operatorPayout = (db, id) => db.one(`${FOR_OPERATOR} WHERE payouts.id = $1`, [id]);

/** `q` finds part of a name or an IBAN, or the reference that the bank has. A null limit gives all. */
export function operatorPayouts(db, { runId, state, q }, limit = null, offset = 0) {
  const values = [limit, offset];
  const value = (given) => `$${values.push(given)}`;
  const conditions = [
    runId && `run_id = ${value(runId)}`,
    state && (state === 'held' ? 'held' : `state = ${value(state)}`),
    q &&
      `(strpos(lower(display_name || ' ' || payouts.holder), lower(${value(q)})) > 0
        OR strpos(payouts.iban || upper(replace(payouts.id::text, '-', '')),
                  ${value(tidyIban(q) || q)}) > 0)`,
  ].filter(Boolean);
  return db.many(
    `${FOR_OPERATOR} WHERE ${conditions.join(' AND ') || 'true'}
     ORDER BY number DESC LIMIT $1 OFFSET $2`,
    values,
  );
}

/** Runs that made payouts, newest first, with their tallies by currency. */
export async function listRuns(db, limit, offset) {
  const rows = await db.many(
    `SELECT run.id, weekly, run.created_at, currency, ${TALLY}
     FROM (SELECT * FROM payout_runs WHERE EXISTS (SELECT FROM payouts WHERE run_id = payout_runs.id)
           ORDER BY number DESC LIMIT $1 OFFSET $2) run
     JOIN payouts ON run_id = run.id
     GROUP BY 1, 2, 3, 4, run.number ORDER BY run.number DESC, currency`,
    [limit, offset],
  );
  return groupsOf(rows, (row) => row.id).map((group) => {
    const { id, weekly, createdAt } = group[0];
    const totals = group.map(({ id, weekly, createdAt, ...tally }) => tally);
    return { id, weekly, createdAt, totals };
  });
}

/** A run with its files. One whose `id` is null is made by downloading it. */
export async function readRun(db, id) {
  const run = await db.one('SELECT id, weekly, created_at FROM payout_runs WHERE id = $1', [id]);
  const files = await db.many(
    `SELECT file_id AS id, payouts.currency, file.created_at AS downloaded_at, reported_at, ${TALLY},
            coalesce(part, (SELECT count(*) + 1 FROM payout_files
                            WHERE run_id = $1 AND currency = payouts.currency)) AS part
     FROM payouts LEFT JOIN payout_files file ON file.id = file_id
     WHERE payouts.run_id = $1 AND (file_id IS NOT NULL OR state = 'pending' AND NOT held)
     GROUP BY 1, 2, 3, 4, file.part ORDER BY payouts.currency, file.part`,
    [id],
  );
  return { ...found(run, 'payout run'), files };
}
