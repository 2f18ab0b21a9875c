import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { findClimateFaults } from '../../climate/reconcile.js';
import { serialsOverlap } from '../../climate/serials.js';
import { seedDemoBatch } from '../../sandbox/climate.js';
import { assertRefused } from '../support/client.js';
import { batchFields, insertGreenSessions } from '../support/climate.js';
import { startTestServer } from '../support/server.js';
import { confirm, newDriver, park, setPayments } from '../support/sessions.js';
import { liveSpace } from '../support/spaces.js';

const server = await startTestServer();
after(server.close);
const { db } = server;
let now = Date.parse('2031-03-10T08:00:00Z');
const pass = (minutes) => server.setClock(new Date((now += minutes * 60_000)));
await pass(0);
const green = await liveSpace(server, { isGreen: true, capacity: 9 });
const plain = await liveSpace(server, { capacity: 9, lat: 52.54 });
const { operator } = green;
const BATCHES = '/operator/climate-batches';

const emptyLedger = () =>
  db.run(`DELETE FROM climate_allocations; DELETE FROM green_compensations;
    DELETE FROM climate_batches; UPDATE sessions SET is_green = false WHERE is_green`);
beforeEach(emptyLedger);

async function stay(driver, minutes, { offerId } = green) {
  const { id } = await park(driver, { offerId, durationMinutes: minutes });
  await pass(minutes);
  return driver.ok.get(`/sessions/${id}`);
}
const shares = async (driver, { id }) =>
  (await driver.ok.get(`/climate/sessions/${id}`)).credits.map(({ kg }) => kg);

test('only an ended Green session has a figure, and it costs the driver nothing', async () => {
  const driver = await newDriver(server);
  const [leafy, usual] = [await stay(driver, 50), await stay(driver, 50, plain)];
  assert.deepEqual([leafy.co2Kg, usual.co2Kg, leafy.amountMinor], [0.667, 0, usual.amountMinor]);

  const start = new Date(now + 3_600_000);
  const booked = await park(driver, { offerId: green.offerId, start, durationMinutes: 60 });
  await driver.ok.post(`/sessions/${booked.id}/cancel`, {});
  await setPayments(server, 'refuse');
  assertRefused(
    await confirm(driver, { offerId: green.offerId, durationMinutes: 60 }),
    402,
    'payment_refused',
  );
  await setPayments(server, 'authorise');

  assert.deepEqual(await driver.ok.get('/climate'), {
    totalKg: 0.667,
    retiredKg: 0,
    pendingKg: 0.667,
  });
  assert.equal((await green.host.ok.get('/climate/spaces'))[0].totalKg, 0.667);
  assertRefused(await green.host.get(`/climate/sessions/${leafy.id}`), 404, 'not_found');
});

test('batches cover the oldest first, and corrections return grams to them', async () => {
  const driver = await newDriver(server);
  const [first, second] = [await stay(driver, 120), await stay(driver, 120)];
  await operator.ok.post(BATCHES, batchFields({ kg: 2 }));
  assert.deepEqual([await shares(driver, first), await shares(driver, second)], [[1.6], [0.4]]);
  assert.equal((await operator.ok.get('/operator/climate')).likelyCost.amountMinor, 60);
  await operator.ok.post(BATCHES, batchFields({ kg: 2, project: '=1+1' }));
  assert.deepEqual(await shares(driver, second), [0.4, 1.2]);
  const third = await stay(driver, 120);
  assert.deepEqual(await shares(driver, third), [0.8]);

  await driver.ok.post(`/sessions/${second.id}/stop`, {
    endedAt: new Date(Date.parse(second.start) + 3_600_000),
  });
  assert.deepEqual(
    [await shares(driver, second), await shares(driver, third)],
    [[0.4, 0.4], [1.6]],
  );
  await operator.ok.post(`/operator/sessions/${first.id}/refunds`, {
    amountMinor: first.amountMinor,
    reason: 'Blocked',
  });
  const [year] = await driver.ok.get('/climate/years');
  assert.deepEqual(
    [year.year, year.sessions, year.retiredKg, year.months.length],
    [2031, 2, 2.4, 1],
  );
  const page = await driver.ok.get('/climate/sessions?limit=1');
  const rest = await driver.ok.get(`/climate/sessions?cursor=${page.nextCursor}`);
  assert.deepEqual(
    [...page.items, ...rest.items].map((item) => item.sessionId),
    [third.id, second.id],
  );

  const lines = parse(await operator.ok.get('/operator/climate/audit'), {
    columns: true,
    bom: true,
  });
  assert.deepEqual(
    lines.map(({ state, kg, cost }) => `${state} ${kg} ${cost}`),
    ['retired 0.400 0.20', 'retired 0.400 0.20', 'retired 1.600 0.80', 'unallocated 1.600 0.80'],
  );
  assert.equal(lines[1].project, "'=1+1");
});

test('a bad batch is refused with its reason, and nothing changes', async () => {
  const known = batchFields({ serialRange: 'GS1-KE-2020-456-101-150' });
  const before = [await operator.ok.post(BATCHES, known)];
  const faults = [
    [409, { reference: known.reference.toLowerCase() }],
    [409, { serialRange: known.serialRange }],
    [409, { serialRange: 'gs1-ke-2020-456-150 – 160' }],
    [422, { retiredOn: '2032-01-01' }],
    [422, { vintage: 2022 }],
    [422, { kg: 0 }],
    [422, { kg: 0.0001 }],
    [422, { registryUrl: 'javascript:alert(1)' }],
  ];
  for (const [status, fields] of faults) {
    const answer = await operator.post(BATCHES, batchFields(fields));
    assert.deepEqual(
      [answer.status, Object.keys(answer.body.fields)],
      [status, Object.keys(fields)],
    );
  }
  assertRefused(await green.host.post(BATCHES, batchFields()), 403, 'forbidden');
  assert.deepEqual(await operator.ok.get(BATCHES), before);
});

test('serial ranges overlap only within one series', () => {
  const block = (range) => `9506-${range}-VCS-VCU-1491-01012019-31122019-0`;
  assert.ok(serialsOverlap(block('103844580-103844679'), block('103844679-103844700')));
  assert.ok(!serialsOverlap(block('103844580-103844679'), block('103844680-103844700')));
  assert.ok(serialsOverlap('AB-100 to AB-199', 'AB-150-160'));
  assert.ok(!serialsOverlap('AB-100-199', 'CD-100-199'));
  assert.ok(!serialsOverlap('AB-2025-3001', 'AB-2025-3002'));
});

test('the demo batch is labelled, and seeded once', async () => {
  await Promise.all([seedDemoBatch(server), seedDemoBatch(server)]);
  assert.deepEqual(
    (await operator.ok.get(BATCHES)).map(({ demo }) => demo),
    [true],
  );
});

test('grams and costs add up, with two operators and sessions changing at once', async () => {
  const [driver, second] = [await server.newUser(), await server.newOperator()];
  const grams = fc.integer({ min: 1, max: 5000 });
  const rounds = fc.array(
    fc.record({ ended: grams, bought: grams, costMinor: fc.nat(999), percent: fc.nat(100) }),
    { minLength: 1, maxLength: 5 },
  );
  const record = (session) =>
    db.transaction(async (tx) => {
      await tx.run('UPDATE sessions SET co2_grams = $2 WHERE id = $1', [
        session.id,
        session.co2Grams,
      ]);
      await server.features.climate.recordSession(tx, session);
    });

  async function addsUp(steps) {
    await emptyLedger();
    const sessions = [];
    for (const { ended, bought, costMinor, percent } of steps) {
      const earlier = sessions[percent % sessions.length];
      if (earlier) earlier.co2Grams = Math.floor((earlier.co2Grams * percent) / 100);
      sessions.push(...(await insertGreenSessions(db, driver.user.id, { grams: ended })));
      const batch = batchFields({ kg: bought / 1000, costMinor });
      const answers = await Promise.all([
        operator.post(BATCHES, batch),
        second.post(BATCHES, batch),
        record(sessions.at(-1)),
        earlier && record(earlier),
      ]);
      assert.deepEqual([answers[0].status, answers[1].status].sort(), [201, 409]);
    }
    const owed = sessions.reduce((sum, { co2Grams }) => sum + co2Grams, 0);
    const retired = Math.min(
      owed,
      steps.reduce((sum, { bought }) => sum + bought, 0),
    );
    assert.deepEqual(await driver.ok.get('/climate'), {
      totalKg: owed / 1000,
      retiredKg: retired / 1000,
      pendingKg: (owed - retired) / 1000,
    });
    assert.deepEqual(await findClimateFaults(db), []);
    for (const batch of await operator.ok.get(BATCHES)) {
      if (batch.allocatedKg === batch.kg) assert.equal(batch.allocatedCostMinor, batch.costMinor);
    }
  }
  await fc.assert(fc.asyncProperty(rounds, addsUp), { seed: 5, numRuns: 25 });
});
