import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { findLedgerFaults } from '../../earnings/reconcile.js';
import { clientFor } from '../support/client.js';
import { withoutPostgres } from '../support/database.js';
import { earningHost } from '../support/earnings.js';
import { spawnServer } from '../support/process.js';
import { startTestServer } from '../support/server.js';

const WEDNESDAY = '2031-03-05T10:00:00Z';
const MONDAY = '2031-03-09T23:00:00Z';
const WAITING = "SELECT FROM pg_locks WHERE relation = 'payouts'::regclass AND NOT granted";

test('two servers on one database', { skip: withoutPostgres }, async (t) => {
  const server = await startTestServer();
  const other = await spawnServer(server.env);
  t.after(() => other.stop().then(server.close));
  const { db } = server;
  const setClocks = (now) => Promise.all([server.setClock(now), other.setClock(now)]);
  await setClocks(WEDNESDAY);
  const host = await earningHost(server);

  await t.test("do the week's run once", async () => {
    await host.earn(2000);
    await setClocks(MONDAY);
    assert.deepEqual(await host.balance(), [0, 1600, 0]);
    const runs = await db.many('SELECT id FROM payout_runs WHERE created_at = $1', [MONDAY]);
    assert.equal(runs.length, 1);
  });

  await t.test('lose nothing when one is killed in the middle of a run', async () => {
    await host.earn(2500);
    // The table's lock halts the run after it has taken the lines, and before it makes the payout.
    await db.transaction(async (tx) => {
      await tx.run('LOCK payouts IN SHARE MODE');
      const run = clientFor(other.url, host.operator.token).post('/operator/payout-runs', {});
      const lost = assert.rejects(run);
      while (!(await db.one(WAITING))) await pause(10);
      await other.stop('SIGKILL');
      await lost;
    });
    assert.deepEqual(await host.balance(), [2000, 1600, 0]);
    assert.equal((await host.payOut()).amountMinor, 2000);
    assert.deepEqual(await findLedgerFaults(db), []);
  });
});
