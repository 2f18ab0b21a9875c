// The fault run: kills and a database restart under load, and then the books are checked.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '../../../db/index.js';
import { findOverlaps } from '../../../sessions/reconcile.js';
import { clientFor } from '../../support/client.js';
import { BERLIN, offersAround } from '../../support/offers.js';
import { runScript } from '../../support/process.js';
import { allSessions, gatewayBooks, newDriver } from '../../support/sessions.js';
import { liveSpace } from '../../support/spaces.js';
import { untoldEnds } from '../scene.js';
import { startCluster } from './cluster.js';
import { drive, persistentClient } from './load.js';

const HOSTS = 4;
const BANK_ACCOUNT = { holder: 'Test Host', iban: 'DE89370400440532013000', country: 'DE' };
const CALLS = {
  'after the authorisation': /^gateway PUT/,
  "after the partner's yes": /^partner PUT/,
  'after a raise': /^gateway .*amount$/,
  'after a capture': /^gateway .*capture$/,
  'after a refund': /^gateway .*refund$/,
};
export const MOMENTS = [...Object.keys(CALLS), 'during a payout run', 'at any moment'];

/** `roll(n)` gives a whole number below n, the same series for the same seed. */
function dice(seed) {
  let rolls = 0;
  return (n) => createHash('sha256').update(`${seed} ${rolls++}`).digest().readUInt32BE() % n;
}

async function setStage(server, driverCount) {
  const operator = await server.newOperator();
  const drivers = await Promise.all(Array.from({ length: driverCount }, () => newDriver(server)));
  const near = await offersAround(operator, BERLIN);
  const offerIds = Array(HOSTS).fill(near.offers[0].id);
  for (let i = 0; i < HOSTS; i++) {
    const fields = { operator, capacity: 1 + (i % 2), ratePerHourMinor: 6000 };
    const { host, offerId } = await liveSpace(server, fields);
    await host.ok.put('/bank-account', BANK_ACCOUNT);
    offerIds.push(offerId);
  }
  const withTerms = async (offerId) => ({
    offerId,
    terms: (await operator.ok.post('/quotes', { offerId })).terms,
  });
  return { operator, drivers, offers: await Promise.all(offerIds.map(withTerms)) };
}

async function waitUntil(db, condition) {
  for (let tries = 0; !(await db.one(`SELECT ${condition} AS met`)).met; tries++) {
    assert.ok(tries < 2400, `never true: ${condition}`);
    await sleep(50);
  }
}

/** Holds a run up where it has taken its lines and is about to write its payouts. */
const killInPayoutRun = ({ server }, { db, operator }) =>
  db.transaction(async (tx) => {
    await tx.run('LOCK TABLE payouts IN SHARE MODE');
    clientFor(server.url, operator.token)
      .post('/operator/payout-runs', {})
      .catch(() => {});
    await waitUntil(
      tx,
      `EXISTS (SELECT FROM pg_locks WHERE relation = 'payouts'::regclass AND NOT granted)`,
    );
    await server.stop('SIGKILL');
  });

async function kill(member, moment, stage) {
  if (CALLS[moment]) return member.killAt(CALLS[moment]);
  if (moment === 'during a payout run') return killInPayoutRun(member, stage);
  await sleep(stage.roll(500));
  return member.server.stop('SIGKILL');
}

async function checkBooks({ members, upstream }, db, drivers, promises) {
  const { server, env } = members[0];
  const sessions = [];
  for (const [i, { token }] of drivers.entries()) {
    const own = await allSessions(clientFor(server.url, token));
    assert.equal(own.length, promises[i].size, 'a session that its driver does not know of');
    for (const session of own) {
      assert.deepEqual(session, { ...session, ...promises[i].get(session.id) });
    }
    sessions.push(...own);
  }
  const books = await gatewayBooks(upstream, 'EUR');
  const owedMinor = sessions.reduce((sum, session) => sum + session.amountMinor, 0);
  assert.deepEqual([books.held, books.captured - books.refunded], [0, owedMinor]);
  assert.deepEqual(await runScript(['server/commands/reconcile.js'], env), {
    code: 0,
    output: 'The books agree.\n',
  });
  assert.deepEqual(await untoldEnds(db, upstream.db), []);

  const paid = await db.one(
    `SELECT count(*), sum(amount_minor + commission_minor) AS gross_minor,
       (SELECT sum(amount_minor) FROM unpaid_lines JOIN ledger_lines ON id = line_id) AS open_minor
     FROM payouts`,
  );
  const hostedMinor = sessions.reduce(
    (sum, session) => sum + (session.spaceId ? session.amountMinor : 0),
    0,
  );
  assert.equal(paid.grossMinor + paid.openMinor, hostedMinor);
  const count = (state) => sessions.filter((session) => session.state === state).length;
  return { ended: count('ended'), failed: count('failed'), payouts: paid.count };
}

async function runOn(cluster, { kills, restarts, driverCount, seed }) {
  const { members, postgres } = cluster;
  const stage = await setStage(members[0].server, driverCount);
  const db = await openDatabase({ databaseUrl: postgres.url }, { warn() {} });
  const roll = dice(seed);
  const post = persistentClient(members, stage.operator, roll);
  let going = true;

  async function wreak() {
    for (let i = 0; i < kills && going; i++) {
      const member = members[roll(members.length)];
      await kill(member, MOMENTS[i % MOMENTS.length], { ...stage, db, roll });
      await Promise.all([member.revive(), post('/operator/payout-runs', {})]);
      assert.deepEqual(await findOverlaps(db), []);
      if ((i + 1) % Math.floor(kills / restarts) === 0) await postgres.restart();
    }
    going = false;
  }

  try {
    const driving = stage.drivers.map((driver, i) =>
      drive({ ...stage, members, driver, roll: dice(`${seed} ${i}`), going: () => going }),
    );
    const [promises] = await Promise.all([Promise.all(driving), wreak()]);
    // The dead servers' leases must run out before the living finish their work.
    await waitUntil(db, 'NOT EXISTS (SELECT FROM sessions WHERE due_at IS NOT NULL)');
    await Promise.all(members.map(() => post('/operator/payout-runs', {})));
    return { kills, restarts, ...(await checkBooks(cluster, db, stage.drivers, promises)) };
  } finally {
    going = false;
    await db.close();
  }
}

/** Throws if anything was lost, doubled or left over, and otherwise gives what happened. */
export async function runFaults(options) {
  const cluster = await startCluster();
  return runOn(cluster, options).finally(cluster.close);
}
