import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { confirm, newDriver, park, setPayments } from '../support/sessions.js';
import { liveSpace } from '../support/spaces.js';
import { assertHas, extend, reread, startScenes, stop } from './scene.js';

const { server, scene } = await startScenes();
const DAILY = { dailyCapMinor: 10_000 };

test('an open-ended session is held a day at a time and ends after 7 days', async () => {
  const { driver, offerId, at, clock, assertBooks } = await scene(DAILY);
  assertHas(await driver.ok.post('/quotes', { offerId }), { totalMinor: 10_000, plannedEnd: null });
  const session = await park(driver, { offerId });
  assertHas(session, { plannedEnd: null, coveredUntil: at('08:00', 1), leaveBy: at('08:00', 7) });
  for (let day = 1; day < 7; day++) {
    await assertBooks({ held: day * 10_000 });
    await clock('08:00', day);
  }
  await clock('09:00', 7);
  assertHas(await reread(driver, session), { actualEnd: at('08:00', 7), endedBy: 'automatic' });
  await assertBooks({ captured: 70_000 });
});

test('a jump of the clock past a lapsed hold gives the same result', async () => {
  const { driver, offerId, at, clock, assertBooks } = await scene(DAILY);
  const session = await park(driver, { offerId });
  await clock('09:00', 6);
  await assertBooks({ held: 70_000 });
  await clock('09:00', 30);
  assertHas(await stop(driver, session, at('10:00', 2)), { amountMinor: 24_000 });
  await assertBooks({ captured: 70_000, refunded: 46_000 });
});

test('an open-ended session is limited by the longest stay and by closing time', async () => {
  const openingHours = [{ days: [1], from: '06:00', to: '14:00' }];
  const { driver, offerId, at, clock } = await scene({ maxStayMinutes: 180, openingHours });
  const first = await park(driver, { offerId });
  assertHas(first, { leaveBy: at('11:00'), heldMinor: 6000 });
  await clock('12:00');
  assertHas(await reread(driver, first), { actualEnd: at('11:00') });
  assertHas(await park(driver, { offerId }), { leaveBy: at('13:00'), heldMinor: 2000 });
  await clock('13:00');
  assertRefused(await driver.post('/quotes', { offerId }), 409, 'space_closed');
});

test('a card that refuses the next day ends the session where its hold does', async () => {
  const { driver, offerId, at, clock } = await scene(DAILY);
  const session = await park(driver, { offerId });
  await setPayments(server, 'refuse');
  await clock('07:40', 1);
  assertHas(await reread(driver, session), { state: 'active', paymentRefused: true });
  await clock('12:00', 3);
  assertHas(await reread(driver, session), { actualEnd: at('08:00', 1), amountMinor: 10_000 });
});

test("the gateway's silence ends nobody's parking", async () => {
  const { driver, offerId, clock, assertBooks } = await scene(DAILY);
  const session = await park(driver, { offerId });
  await setPayments(server, 'down');
  await clock('09:00', 2);
  assertHas(await stop(driver, session), { endedBy: 'driver', amountMinor: 22_000 });
  await setPayments(server, 'authorise');
  await clock('09:01', 2);
  await assertBooks({ captured: 22_000 });
});

test('a booking weeks ahead keeps one live hold, then starts and ends by itself', async () => {
  const { driver, at, clock, assertBooks } = await scene();
  const { offerId } = await liveSpace(server, { accessNotes: 'Gate code 4711' });
  const booking = await park(driver, { offerId, start: at('09:00', 20), durationMinutes: 120 });
  assertHas(booking, { state: 'pending', accessNotes: 'Gate code 4711' });
  assertRefused(await driver.post(`/sessions/${booking.id}/stop`, {}), 409, 'not_active');
  assertRefused(await extend(driver, booking, at('12:00', 20)), 409, 'not_active');

  await clock('12:00', 4);
  await clock('12:00', 8);
  assertHas(await reread(driver, booking), { paymentId: booking.paymentId });
  await clock('08:59', 20);
  assertHas(await reread(driver, booking), { state: 'pending' });
  await assertBooks({ held: 300 }, 'EUR');
  await clock('09:00', 20);
  assertRefused(await driver.post(`/sessions/${booking.id}/cancel`, {}), 409, 'already_started');
  await clock('15:00', 20);
  assertHas(await reread(driver, booking), { actualEnd: at('11:00', 20), accessNotes: null });
  await assertBooks({ captured: 300 }, 'EUR');
});

test('a booking that the card no longer covers fails at its start, and costs nothing', async () => {
  const { driver, at, clock, assertBooks } = await scene();
  const { offerId } = await liveSpace(server);
  const booking = await park(driver, { offerId, start: at('09:00', 10), durationMinutes: 60 });
  await setPayments(server, 'refuse');
  await clock('09:00', 7);
  assertHas(await reread(driver, booking), { state: 'pending', paymentRefused: true });
  await clock('09:00', 10);
  assertHas(await reread(driver, booking), { state: 'failed', failure: 'payment_refused' });
  await assertBooks({}, 'EUR');
});

test('cancelling is free, gives the place back and tells the host', async () => {
  const { driver, at, assertBooks } = await scene();
  const { host, offerId } = await liveSpace(server, { isGreen: true });
  const stay = { offerId, start: at('12:00'), plannedEnd: at('14:00') };
  const { id } = await park(driver, stay);
  const cancel = () => driver.ok.post(`/sessions/${id}/cancel`, {});
  assertHas(await cancel(), {
    state: 'cancelled',
    cancelledBy: 'driver',
    amountMinor: 0,
    co2Kg: 0,
  });
  assertHas(await cancel(), { state: 'cancelled' });
  await assertBooks({}, 'EUR');
  const news = (await host.ok.get('/host-news')).filter((item) => item.sessionId === id);
  assert.deepEqual(
    news.map(({ kind }) => kind),
    ['cancelled', 'booked'],
  );
  await park(await newDriver(server), stay);
});

test('a host who cancels or sends a driver away gets nothing, and sees plate and times only', async () => {
  const { driver, at, clock, assertBooks } = await scene();
  const { host, space, offerId } = await liveSpace(server);
  const running = await park(driver, { offerId, plannedEnd: at('10:00') });
  const booked = await park(driver, { offerId, start: at('12:00'), plannedEnd: at('14:00') });
  const cancel = (by, { id }) => by.post(`/spaces/${space.id}/bookings/${id}/cancel`, {});
  await clock('09:00');
  assertRefused(await cancel(driver, booked), 404, 'not_found');

  const seen = Object.keys((await cancel(host, booked)).body);
  assert.deepEqual(seen, ['id', 'plate', 'state', 'start', 'plannedEnd', 'leaveBy', 'actualEnd']);
  assertHas(await reread(driver, booked), { state: 'cancelled', cancelledBy: 'host' });
  await cancel(host, running);
  assertHas(await stop(driver, running, at('08:30')), { endedBy: 'host', amountMinor: 0 });
  await assertBooks({}, 'EUR');
});

test("another's booking limits Extend, and sets an open-ended stay's leave-by time", async () => {
  const { driver, at, clock } = await scene();
  const { host, offerId } = await liveSpace(server);
  await park(await newDriver(server), { offerId, start: at('12:00'), plannedEnd: at('13:00') });
  const first = await park(driver, { offerId, plannedEnd: at('09:00') });
  assertRefused(await extend(driver, first, at('12:01')), 409, 'space_full');
  assert.equal((await extend(driver, first, at('12:00'))).status, 200);
  await clock('10:00');
  await stop(driver, first);
  assertHas(await park(driver, { offerId }), { leaveBy: at('12:00'), heldMinor: 300 });

  const vehicle = await host.ok.post('/vehicles', { plate: 'HOST1', country: 'DE' });
  const own = await confirm({ ...host, vehicle }, { offerId, start: at('15:00') });
  assertRefused(own, 422, 'own_space');
});

test('one car cannot be in two places, also by Extend or by an open end', async () => {
  const { driver, offerId, at, clock } = await scene();
  const space = await liveSpace(server);
  await park(driver, { offerId: space.offerId, start: at('12:00'), plannedEnd: at('13:00') });
  await park(driver, { offerId: space.offerId, start: at('12:00', 3), durationMinutes: 60 });
  assertRefused(await confirm(driver, { offerId, plannedEnd: at('12:01') }), 409, 'vehicle_active');
  assertRefused(await confirm(driver, { offerId }), 409, 'vehicle_active');
  const session = await park(driver, { offerId, plannedEnd: at('12:00') });
  assertRefused(await extend(driver, session, at('12:30')), 409, 'vehicle_active');
  await clock('14:00');
  assertHas(await park(driver, { offerId }), { leaveBy: at('12:00', 3), heldMinor: 48_000 });
});
