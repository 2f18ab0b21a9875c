// A run is one transaction: it makes all of its payouts, or after a crash none.
import { PAYOUT_ZONE, waitReason, weekStart } from '@kerbwise/rules/payout';
import { MINUTE_MS, localDate } from '@kerbwise/rules/time';
import { lockPayouts, takeLines, unpaidBalances } from './ledger.js';

// A refund counts as soon as it is known, so that no run pays out money that has gone back.
const DUE = `(line.booked_at <= $1 OR line.amount_minor < 0)
  AND unpaid.host_id IN (SELECT user_id FROM bank_accounts)`;

// Stays that were over by Monday, but that no server has had its first try at ending and charging.
const STILL_ENDING = `SELECT 1 FROM sessions
  WHERE due_at <= $1 AND host_id IS NOT NULL AND least(actual_end, leave_by) <= $1 AND attempts = 0
  LIMIT 1`;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

const dateOf = (ms) => localDate(ms, PAYOUT_ZONE);

function insertPayouts(tx, run, balances, lastMs) {
  const rows = balances.map((balance) => ({
    ...balance,
    periodStart: dateOf(weekStart(Math.min(balance.firstBookedMs, lastMs))),
  }));
  return tx.run(
    `INSERT INTO payouts (run_id, created_at, period_end, period_start, host_id, currency,
       amount_minor, commission_minor, line_ids, holder, iban, country, bic, town)
     SELECT $1, $2, $3, due.*, holder, iban, country, bic, town
     FROM json_to_recordset($4) AS due ("periodStart" date, "hostId" uuid, currency text,
       "netMinor" bigint, "commissionMinor" bigint, "lineIds" bigint[])
     JOIN bank_accounts ON user_id = "hostId"`,
    [run.id, run.createdAt, dateOf(lastMs), JSON.stringify(rows)],
  );
}

export function createRuns({ db, clock, log }) {
  /** Pays what was due by the start of the week that `mondayMs` begins, or else by now. */
  async function pay(tx, mondayMs) {
    await lockPayouts(tx);
    const now = clock.now();
    const run = await tx.one(
      'INSERT INTO payout_runs (weekly, created_at) VALUES ($1, $2) RETURNING *',
      [Boolean(mondayMs), now],
    );
    const balances = await unpaidBalances(tx, DUE, [new Date(mondayMs ?? now)]);
    const payable = balances.filter((balance) => !waitReason({ ...balance, hasBankAccount: true }));
    await takeLines(tx, payable);
    const count = await insertPayouts(tx, run, payable, mondayMs ? mondayMs - 1 : now.getTime());
    if (count !== payable.length) throw new Error('A bank account vanished during a payout run');
    return { ...run, count };
  }

  let seenMonday = '';
  let waitingSince = null;

  /** Whether to let the week's last stays reach the ledger first. A stuck one is not waited for. */
  async function shouldWait(mondayMs) {
    if (await db.one(STILL_ENDING, [new Date(mondayMs)])) {
      waitingSince ??= performance.now();
      if (performance.now() - waitingSince < LONGEST_WAIT_MS) return true;
    }
    waitingSince = null;
    return false;
  }

  return {
    runNow: () => db.transaction((tx) => pay(tx)),

    /** Does this week's run unless some server has. One run catches up any number of weeks. */
    async sweep() {
      const mondayMs = weekStart(clock.now().getTime());
      const monday = dateOf(mondayMs);
      if (monday === seenMonday || (await shouldWait(mondayMs))) return;
      const run = await db.transaction(async (tx) => {
        // This server's clock was set back, so the later Mondays are still to come.
        if (monday < seenMonday)
          await tx.run('DELETE FROM payout_weeks WHERE monday > $1', [monday]);
        const claim = 'INSERT INTO payout_weeks VALUES ($1) ON CONFLICT DO NOTHING';
        return (await tx.run(claim, [monday])) > 0 ? pay(tx, mondayMs) : null;
      });
      seenMonday = monday;
      if (run?.count) log.info({ runId: run.id, payouts: run.count }, 'weekly payout run');
    },
  };
}
