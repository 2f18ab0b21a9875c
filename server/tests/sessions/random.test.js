import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runningCost } from '@kerbwise/rules/session';
import { MINUTE_MS } from '@kerbwise/rules/time';
import fc from 'fast-check';
import { anyTariff } from '../../../rules/tests/tariffs.js';
import { findLedgerFaults } from '../../earnings/reconcile.js';
import { allSessions, confirm, park, setPayments } from '../support/sessions.js';
import { liveSpace } from '../support/spaces.js';
import { assertHas, extend, startScenes, stop, times } from './scene.js';

const SEED = Number(process.env.SEED ?? 2027);
const OPERATIONS = 2000;
const DRIVERS = 3;
const CARS = 8;

const { server, scene } = await startScenes();
const sample = (arbitrary, numRuns) => fc.sample(fc.noBias(arbitrary), { seed: SEED, numRuns });
const later = (time, minutes) => new Date(Date.parse(time) + minutes * MINUTE_MS).toISOString();
const sum = (rows, key) => rows.reduce((total, row) => total + row[key], 0);

test('the quote, the running cost and the receipt agree for the same stay', async () => {
  const { driver, offerId, at, setPartner } = await scene();
  const minutes = fc.integer({ min: 1, max: 3000 });
  let now = at('08:00');
  for (const [tariff, length, charge] of sample(fc.tuple(anyTariff, minutes, fc.boolean()), 25)) {
    await setPartner('ok', tariff);
    const stay = { offerId, durationMinutes: length, charge };
    const { quote } = (await confirm(driver, { ...stay, terms: 'old' })).body;
    const session = await park(driver, {
      ...stay,
      durationMinutes: length + 90,
      terms: quote.terms,
    });
    now = later(now, length);
    await server.setClock(now);
    assert.equal(runningCost(session, Date.parse(now)).totalMinor, quote.totalMinor);
    assert.equal(sum(quote.lines, 'amountMinor'), quote.totalMinor);
    assertHas(await stop(driver, session), { lines: quote.lines, capturedMinor: quote.totalMinor });
  }
});

test('after thousands of random operations and failures, the books agree', async () => {
  const { offerId, at, setPartner, assertBooks } = await scene({
    isGreen: true,
    dailyCapMinor: 9000,
  });
  const space = await liveSpace(server, { capacity: 4, isGreen: true, dailyCapMinor: 1200 });
  const drivers = await times(DRIVERS, async () => {
    const driver = await server.newUser();
    const addCar = (_, i) => driver.ok.post('/vehicles', { plate: `CAR${i}`, country: 'SE' });
    return { ...driver, cars: await times(CARS, addCar), parked: [], booked: [], stopped: [] };
  });
  const offers = await Promise.all(
    [offerId, space.offerId].map(async (id) => {
      const { terms } = await drivers[0].ok.post('/quotes', { offerId: id });
      return { offerId: id, terms };
    }),
  );
  const stops = new Map();
  let now = at('08:00');

  const pick = (list, n) => list[n % list.length];
  // Mostly the driver's latest session, which is the likeliest to be open.
  const onSession =
    (act, list = 'parked') =>
    (driver, n) => {
      const session = n % 7 ? driver[list].at(-1) : pick(driver[list], n);
      return session && act(driver, session, n);
    };
  async function start(driver, n, stay) {
    const answer = await confirm(driver, { ...stay, vehicleId: pick(driver.cars, n >> 8).id });
    if (answer.status === 201) driver[stay.start ? 'booked' : 'parked'].push(answer.body);
    return answer;
  }
  const operations = {
    start: [
      6,
      (driver, n) =>
        start(driver, n, { ...pick(offers, n), durationMinutes: n % 5 ? 1 + (n % 400) : null }),
    ],
    book: [
      1,
      (driver, n) =>
        start(driver, n, {
          ...offers[1],
          start: later(now, 1 + (n % 12_000)),
          durationMinutes: 90,
        }),
    ],
    extend: [
      4,
      onSession((driver, session, n) =>
        extend(driver, session, later(session.leaveBy, 1 + (n % 600))),
      ),
    ],
    stop: [
      3,
      onSession(async (driver, { id }, n) => {
        const answer = await driver.post(`/sessions/${id}/stop`, {
          endedAt: later(now, 30 - (n % 200)),
        });
        if (answer.status === 200 && !stops.has(id)) {
          stops.set(id, answer.body.actualEnd);
          driver.stopped.push(answer.body);
          if (n % 4) driver.parked = driver.parked.filter((session) => session.id !== id);
        }
        return answer;
      }),
    ],
    cancel: [1, onSession((driver, { id }) => driver.post(`/sessions/${id}/cancel`, {}), 'booked')],
    hostCancel: [
      1,
      onSession((driver, { id }) =>
        space.host.post(`/spaces/${space.space.id}/bookings/${id}/cancel`, {}),
      ),
    ],
    refund: [
      2,
      onSession(
        (driver, { id }, n) =>
          space.operator.post(`/operator/sessions/${id}/refunds`, {
            amountMinor: 1 + (n % 500),
            reason: 'Test',
          }),
        'stopped',
      ),
    ],
    pay: [1, (driver) => driver.post('/balance/pay')],
    gateway: [
      3,
      (driver, n) =>
        setPayments(server, ['refuse', 'refuse', 'hangup', 'down'][n % 10] ?? 'authorise'),
    ],
    partner: [1, (driver, n) => setPartner(n % 4 ? 'ok' : 'refuse')],
    wait: [1, (driver, n) => server.setClock((now = later(now, n % 25 ? n % 90 : n % 12_000)))],
  };
  const names = Object.entries(operations).flatMap(([name, [weight]]) => Array(weight).fill(name));
  const operation = fc.tuple(
    fc.constantFrom(...names),
    fc.constantFrom(...drivers.keys()),
    fc.nat(),
  );

  const outcomes = new Set();
  // Four at a time, so that they also meet each other half way.
  for (const batch of sample(fc.array(operation, { minLength: 4, maxLength: 4 }), OPERATIONS / 4)) {
    await Promise.all(
      batch.map(async ([name, who, n]) => {
        const answer = await operations[name][1](drivers[who], n);
        assert.notEqual(answer?.status, 500, name);
        outcomes.add(`${name} ${answer?.status}`);
      }),
    );
  }
  // The run must have reached what it is meant to try.
  const reached = {
    start: [201, 402, 409, 502, 504],
    book: [201],
    extend: [200, 402, 504],
    stop: [200],
    cancel: [200],
    hostCancel: [200],
    refund: [201],
  };
  for (const [name, statuses] of Object.entries(reached)) {
    for (const status of statuses)
      assert.ok(outcomes.has(`${name} ${status}`), `${name} ${status}`);
  }

  await setPayments(server, 'authorise');
  await setPartner('ok');
  await server.setClock(later(now, 30_000));
  const sessions = (await Promise.all(drivers.map(allSessions))).flat();
  for (const session of sessions) {
    assert.equal(session.capturedMinor - session.refundedMinor, session.amountMinor, session.id);
    if (stops.has(session.id)) assert.equal(session.actualEnd, stops.get(session.id));
  }
  for (const currency of ['SEK', 'EUR']) {
    const own = sessions.filter((session) => session.currency === currency);
    await assertBooks(
      { captured: sum(own, 'capturedMinor'), refunded: sum(own, 'refundedMinor') },
      currency,
    );
  }
  assert.deepEqual(await findLedgerFaults(server.db), []);
});
