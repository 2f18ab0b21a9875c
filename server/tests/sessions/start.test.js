import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { confirm, newDriver, park, setPayments } from '../support/sessions.js';
import { liveSpace } from '../support/spaces.js';
import { assertHas, reread, startScenes, stop, times } from './scene.js';

const { server, scene } = await startScenes();
const history = async (driver) => (await driver.ok.get('/sessions')).items;

test('a quote has its lines and CO₂, and Confirm holds exactly that', async () => {
  const tariff = { isGreen: true, evExtraPerHourMinor: 500, fee: { basisPoints: 1000 } };
  const { driver, offerId, at, assertBooks } = await scene(tariff);
  const stay = { offerId, plannedEnd: at('10:00'), charge: true };
  const lines = [
    { kind: 'parking', amountMinor: 4000 },
    { kind: 'ev', amountMinor: 1000 },
    { kind: 'provider_fee', amountMinor: 400 },
  ];
  assertHas(await driver.ok.post('/quotes', stay), { totalMinor: 5400, lines, co2Kg: 1.6 });
  const session = await park(driver, stay);
  assertHas(session, { state: 'active', start: at('08:00'), amountMinor: 5400, lines, co2Kg: 1.6 });
  assertHas(session.place, { zoneCode: '4711', timezone: 'Europe/Stockholm' });
  assert.ok(session.providerRef && session.paymentId);
  await assertBooks({ held: 5400 });
});

test('any change of terms, up or down, needs a second Confirm and writes nothing', async () => {
  const { driver, offerId, setPartner, assertBooks } = await scene();
  const stay = { offerId, durationMinutes: 60 };
  let { terms } = await driver.ok.post('/quotes', stay);
  const changes = [
    [{ ratePerHourMinor: 3000 }, 3000],
    [{ ratePerHourMinor: 1000 }, 1000],
    [{ ratePerHourMinor: 1000, isGreen: true }, 1000],
    [{ fee: { fixedMinor: 300 } }, 2300],
  ];
  for (const [change, totalMinor] of changes) {
    await setPartner('ok', change);
    const answer = await confirm(driver, { ...stay, terms });
    assertRefused(answer, 409, 'price_changed');
    assert.equal(answer.body.quote.totalMinor, totalMinor);
    ({ terms } = answer.body.quote);
  }
  assert.deepEqual(await history(driver), []);
  await assertBooks({});
  assertHas(await park(driver, { ...stay, terms }), { amountMinor: 2300 });
});

test('a refusal or silence upstream stores a failed session with no hold and no CO₂', async () => {
  const { driver, offerId, setPartner, assertBooks } = await scene({ isGreen: true });
  const stay = { offerId, durationMinutes: 60 };
  const { terms } = await driver.ok.post('/quotes', stay);
  const cases = [
    ['refuse', 'ok', 402, 'payment_refused'],
    ['timeout', 'ok', 504, 'upstream_timeout'],
    ['authorise', 'refuse', 502, 'provider_refused'],
    ['authorise', 'timeout', 504, 'upstream_timeout'],
  ];
  for (const [payments, partner, status, failure] of cases) {
    await setPayments(server, payments);
    await setPartner(partner);
    const answer = await confirm(driver, { ...stay, terms }, `${payments} ${partner}`);
    assertRefused(answer, status, failure);
    assertHas(answer.body.session, { state: 'failed', failure, amountMinor: 0, co2Kg: 0 });
    await assertBooks({});
  }
  await setPartner('ok');
  assertRefused(await confirm(driver, { ...stay, terms }, 'refuse ok'), 402, 'payment_refused');
  assert.equal((await history(driver)).length, cases.length);
  assertHas(await park(driver, stay), { state: 'active' });
});

test('twenty Confirms with one key make one session and one hold', async () => {
  const { driver, offerId, assertBooks } = await scene();
  const { terms } = await driver.ok.post('/quotes', { offerId });
  const stay = { offerId, durationMinutes: 60, terms };
  await setPayments(server, 'authorise', 100);
  const answers = await times(20, () => confirm(driver, stay, 'one'));
  const [session, ...others] = await history(driver);
  assert.deepEqual(others, []);
  for (const { status, body } of answers) assert.deepEqual([status, body], [201, session]);
  await assertBooks({ held: 2000 });

  assert.deepEqual(await driver.ok.get('/sessions/by-key/one'), session);
  assertRefused(await driver.get('/sessions/by-key/two'), 404, 'not_found');
  assertRefused(await confirm(driver, { ...stay, durationMinutes: 90 }, 'one'), 422, 'key_reused');
  const stranger = await newDriver(server);
  assertRefused(await stranger.get('/sessions/by-key/one'), 404, 'not_found');
  assert.notEqual((await confirm(stranger, stay, 'one')).body.id, session.id);
});

test('twenty Confirms with different keys for one car make one session', async () => {
  const { driver, offerId, assertBooks } = await scene();
  const answers = await times(20, () => confirm(driver, { offerId, durationMinutes: 60 }));
  const refused = answers.filter(({ status }) => status !== 201);
  assert.equal(refused.length, 19);
  for (const answer of refused) assertRefused(answer, 409, 'vehicle_active');
  assert.equal((await history(driver)).length, 1);

  const second = await driver.ok.post('/vehicles', { plate: 'SECOND', country: 'SE' });
  await park(driver, { offerId, durationMinutes: 30, vehicleId: second.id });
  await assertBooks({ held: 3000 });
});

test('two Confirms for the last place, with a slow gateway, give one session and one hold', async () => {
  const { driver, at, assertBooks } = await scene();
  const { offerId } = await liveSpace(server);
  const drivers = [driver, await newDriver(server)];
  await setPayments(server, 'authorise', 200);
  const stay = { offerId, durationMinutes: 120 };
  const answers = await Promise.all(drivers.map((one) => confirm(one, stay)));
  const [won, lost] = answers.sort((a, b) => a.status - b.status);
  assert.equal(won.status, 201);
  assertRefused(lost, 409, 'space_full');
  await assertBooks({ held: 300 }, 'EUR');
  const { refusal } = await driver.ok.post('/quotes', stay);
  assertHas(refusal, { code: 'space_full', nextFreeAt: at('10:00') });
});

test('a free stay needs no hold, so a refused card does not stop it', async () => {
  const tiers = [{ fromMinute: 60, ratePerHourMinor: 300 }];
  const { driver, offerId, at, clock, assertBooks } = await scene({ ratePerHourMinor: 0, tiers });
  await setPayments(server, 'refuse');
  const session = await park(driver, { offerId, durationMinutes: 60 });
  assertHas(session, { state: 'active', paymentId: null });
  await setPayments(server, 'authorise');
  await driver.ok.post(`/sessions/${session.id}/extend`, { plannedEnd: at('10:00') });
  await assertBooks({ held: 300 });
  await clock('08:50');
  assertHas(await stop(driver, session), { amountMinor: 0 });
  await assertBooks({});
});

test('a stay that cannot be had is refused, and nothing is written', async () => {
  const openingHours = [{ days: [1, 2, 3, 4, 5], from: '06:00', to: '12:00' }];
  const { driver, offerId, at, assertBooks } = await scene({ maxStayMinutes: 240, openingHours });
  const { terms } = await driver.ok.post('/quotes', { offerId });
  const stranger = await newDriver(server);
  const cases = [
    [{ durationMinutes: 241 }, 409, 'stay_too_long'],
    [{ plannedEnd: at('11:01') }, 409, 'space_closed'],
    [{ start: at('09:00'), durationMinutes: 30 }, 422, 'not_schedulable'],
    [{ start: at('07:00'), durationMinutes: 90 }, 422, 'start_passed'],
    [{ plannedEnd: at('08:00') }, 422, 'invalid_input'],
    [{ plannedEnd: at('09:00'), durationMinutes: 60 }, 422, 'invalid_input'],
    [{ plannedEnd: 'tomorrow' }, 422, 'invalid_input'],
    [{ vehicleId: stranger.vehicle.id }, 404, 'not_found'],
    [{ offerId: driver.vehicle.id }, 404, 'not_found'],
  ];
  for (const [fields, status, code] of cases) {
    assertRefused(await confirm(driver, { offerId, terms, ...fields }), status, code);
  }
  const keyless = await driver.post('/sessions', { offerId, terms, vehicleId: driver.vehicle.id });
  assertRefused(keyless, 422, 'invalid_input');
  assert.deepEqual(await history(driver), []);
  await assertBooks({});
});

test("nobody else can see or change a driver's session or car", async () => {
  const { driver, offerId, at } = await scene();
  const { id } = await park(driver, { offerId, durationMinutes: 60 });
  const stranger = await server.newUser();
  const body = { plannedEnd: at('10:00'), amountMinor: 1, reason: 'Test' };
  const car = `/vehicles/${driver.vehicle.id}`;
  const answers = [
    await stranger.get(`/sessions/${id}`),
    await stranger.get(car),
    await stranger.patch(car, {}),
    await stranger.delete(car),
  ];
  for (const action of ['stop', 'cancel', 'extend', 'extend-quote']) {
    answers.push(await stranger.post(`/sessions/${id}/${action}`, body));
  }
  for (const answer of answers) assertRefused(answer, 404, 'not_found');
  for (const path of ['sessions', `sessions/${id}`, 'late-stops']) {
    assertRefused(await driver.get(`/operator/${path}`), 403, 'forbidden');
  }
  assertRefused(await driver.post(`/operator/sessions/${id}/refunds`, body), 403, 'forbidden');
  assertRefused(await server.api.get('/sessions'), 401, 'unauthorised');
});

test('one car is saved once in an account, however its plate is written', async () => {
  const [driver, other] = await times(2, () => server.newUser());
  const add = (plate, country = 'SE') => driver.post('/vehicles', { plate, country, isEv: true });
  const answers = await Promise.all(['abc-123', 'ABC123', 'abc123'].map((plate) => add(plate)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
  assertRefused(await add('abc123'), 409, 'vehicle_exists');
  assertHas((await add('abc-123', 'FI')).body, { plate: 'ABC-123', isEv: true, nickname: null });
  await other.ok.post('/vehicles', { plate: 'ABC123', country: 'SE', isEv: false });
  for (const plate of ['A', 'AB 123', '--']) assertRefused(await add(plate), 422, 'invalid_input');

  const [, finnish] = await driver.ok.get('/vehicles');
  const path = `/vehicles/${finnish.id}`;
  assertRefused(await driver.patch(path, { country: 'SE' }), 409, 'vehicle_exists');
  assertHas(await driver.ok.patch(path, { nickname: 'Van' }), { nickname: 'Van', isEv: true });
});

test('a parked car keeps its plate and stays, and its receipts outlive it', async () => {
  const { driver, offerId } = await scene();
  const { id, plate } = driver.vehicle;
  const session = await park(driver, { offerId });
  assertRefused(await driver.patch(`/vehicles/${id}`, { plate: 'NEW1' }), 409, 'vehicle_active');
  assertRefused(await driver.delete(`/vehicles/${id}`), 409, 'vehicle_active');
  await driver.ok.patch(`/vehicles/${id}`, { plate, nickname: 'Blue' });
  await stop(driver, session);
  await driver.ok.patch(`/vehicles/${id}`, { plate: 'NEW1' });
  await driver.ok.delete(`/vehicles/${id}`);
  assertHas(await reread(driver, session), { plate });
  assert.deepEqual(await driver.ok.get('/vehicles'), []);
});
