import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { gridOf } from '@kerbwise/rules/availability';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { confirm, gatewayBooks, newDriver, park, setPayments } from '../support/sessions.js';
import { liveSpace } from '../support/spaces.js';

const server = await startTestServer();
after(server.close);
const operator = await server.newOperator();

/** A time in Berlin on Monday 11 January 2027. */
const at = (time) => new Date(`2027-01-11T${time}+01:00`).toISOString();
const stay = (from, to) => ({ start: at(from), plannedEnd: to && at(to) });
beforeEach(() => server.setClock(at('08:00')));

const listed = async (fields) => {
  const listing = await liveSpace(server, { operator, ...fields });
  return { ...listing, path: `/spaces/${listing.space.id}` };
};
const attempt = async (offerId, times) => confirm(await newDriver(server), { offerId, ...times });

async function booked(offerId, times, plate = 'B-KW1') {
  const driver = await newDriver(server, { plate, isEv: true });
  const session = await park(driver, { offerId, ...times });
  return { driver, session, path: `/sessions/${session.id}` };
}

test('an overlap is refused as full, with the next time that the stay fits', async () => {
  const { offerId, space, path } = await listed();
  const first = await booked(offerId, stay('09:00', '11:00'));
  await booked(offerId, stay('12:00', '13:00'));
  const refused = await attempt(offerId, stay('10:00', '12:00'));
  assertRefused(refused, 409, 'space_full');
  assert.equal(refused.body.nextFreeAt, at('13:00'));

  const onMap = `/locations/${space.locationId}?duration=60&start=${at('10:30')}`;
  assert.equal((await first.driver.ok.get(onMap)).offers[0].refusal, 'space_full');
  const { free } = await first.driver.ok.get(`${path}/listing`);
  assert.deepEqual(free.slice(0, 2), [
    { start: at('08:00'), end: at('09:00') },
    { start: at('11:00'), end: at('12:00') },
  ]);

  await booked(offerId, stay('11:00', '12:00'));
  await first.driver.ok.post(`${first.path}/cancel`, {});
  await booked(offerId, stay('10:00', '11:00'));
});

test('two Confirms for the last place while the gateway is slow give one session and one hold', async (t) => {
  const { offerId } = await listed();
  const before = await gatewayBooks(server, 'EUR');
  await setPayments(server, 'authorise', 300);
  t.after(() => setPayments(server, 'authorise', 0));
  const answers = await Promise.all([1, 2].map(() => attempt(offerId, stay('09:00', '11:00'))));
  assert.deepEqual(answers.map(({ status, body }) => body.code ?? status).sort(), [
    201,
    'space_full',
  ]);
  assert.equal((await gatewayBooks(server, 'EUR')).held - before.held, 300);
});

test('capacity 2 with 09-10 and 11-12 booked accepts 09-12, and then no more', async () => {
  const { offerId } = await listed({ capacity: 2 });
  await booked(offerId, stay('09:00', '10:00'));
  await booked(offerId, stay('11:00', '12:00'));
  await booked(offerId, stay('09:00', '12:00'));
  assertRefused(await attempt(offerId, stay('09:30', '10:30')), 409, 'space_full');
});

test('closed hours, blocked dates, a pause and being the host each refuse a booking', async () => {
  const { offerId, host, path } = await listed({
    availability: gridOf((day, hour) => hour >= 9 && hour < 17),
    blockedDates: ['2027-01-12'],
  });
  const closed = await attempt(offerId, stay('16:00', '17:01'));
  assertRefused(closed, 409, 'space_closed');
  assert.equal(closed.body.nextFreeAt, '2027-01-13T08:00:00.000Z');

  const wish = { offerId, ...stay('09:00', '10:00') };
  const driver = await newDriver(server);
  const { terms } = await driver.ok.post('/quotes', wish);
  const car = await host.ok.post('/vehicles', { plate: 'B-HO1', country: 'DE', isEv: false });
  const own = { ...wish, terms, vehicleId: car.id };
  assertRefused(await confirm(host, own), 422, 'own_space');
  await host.ok.post(`${path}/pause`);
  assertRefused(await confirm(driver, { ...wish, terms }), 409, 'offer_gone');
});

test('an event is booked ahead at its flat price, within its window only', async () => {
  const { offerId } = await listed({
    type: 'event',
    eventStart: at('17:30'),
    eventEnd: at('23:00'),
    capacity: 9,
    ratePerHourMinor: 0,
    minChargeMinor: 800,
    dailyCapMinor: 800,
  });
  assert.equal((await booked(offerId, stay('17:30', '23:00'))).session.amountMinor, 800);
  assert.equal((await booked(offerId, stay('18:00', '18:10'))).session.amountMinor, 800);
  assertRefused(await attempt(offerId, stay('17:00', '18:00')), 409, 'space_closed');
  assertRefused(await attempt(offerId, stay('22:00', '23:01')), 409, 'space_closed');
});

test('an open-ended stay reserves the place until the next booking', async () => {
  const { offerId } = await listed();
  await booked(offerId, stay('12:00', '13:00'));
  assert.equal((await booked(offerId, {})).session.leaveBy, at('12:00'));
  assertRefused(await attempt(offerId, stay('11:00', '12:00')), 409, 'space_full');
});

test('Extend goes up to the next booking, also on a paused space', async () => {
  const { offerId, host, path } = await listed();
  await booked(offerId, stay('12:00', '13:00'));
  const parked = await booked(offerId, { plannedEnd: at('10:30') });
  await server.setClock(at('10:00'));
  await host.ok.patch(path, { availability: gridOf((day, hour) => hour >= 10) });
  await host.ok.post(`${path}/pause`);
  const extend = (time) => parked.driver.post(`${parked.path}/extend`, { plannedEnd: at(time) });
  assertRefused(await extend('12:01'), 409, 'space_full');
  assert.equal((await extend('12:00')).body.plannedEnd, at('12:00'));
  assert.equal((await parked.driver.get(`${path}/listing`)).status, 200);
});

test('an edit that would strand a booking is refused, and names it', async () => {
  const { offerId, host, space, path } = await listed({
    capacity: 2,
    hasEvCharging: true,
    evExtraPerHourMinor: 200,
  });
  const { session } = await booked(offerId, { ...stay('09:00', '11:00'), charge: true }, 'B-EV1');
  await booked(offerId, stay('10:00', '12:00'));
  const stranding = [
    { capacity: 1 },
    { availability: gridOf((day, hour) => hour !== 9) },
    { blockedDates: ['2027-01-11'] },
    { type: 'event', eventStart: at('09:30'), eventEnd: at('18:00') },
    { hasEvCharging: false },
    { lat: space.lat + 0.01 },
  ];
  for (const changes of stranding) {
    const answer = await host.patch(path, { ...changes, ratePerHourMinor: 1 });
    assertRefused(answer, 409, 'booking_stranded');
    assert.deepEqual(answer.body.bookings[0], {
      id: session.id,
      plate: 'B-EV1',
      start: at('09:00'),
      leaveBy: at('11:00'),
    });
  }
  assert.deepEqual(await host.ok.get(path), space);
  await host.ok.patch(path, { lat: space.lat + 0.0002, blockedDates: ['2027-01-12'] });
});

test('a new price reaches new sessions only', async () => {
  const { offerId, host, path } = await listed({ capacity: 2 });
  const early = await booked(offerId, stay('09:00', '11:00'));
  await host.ok.patch(path, { ratePerHourMinor: 500 });
  assert.equal((await booked(offerId, stay('09:00', '11:00'))).session.amountMinor, 1000);
  await server.setClock(at('12:00'));
  const { state, amountMinor } = await early.driver.ok.get(early.path);
  assert.deepEqual([state, amountMinor], ['ended', 300]);
});

test('a space is not deleted under a future or running session, and receipts outlive it', async () => {
  const { offerId, host, path } = await listed({ accessNotes: 'Gate 4711' });
  const booking = await booked(offerId, stay('09:00', '10:00'));
  assert.equal(booking.session.accessNotes, 'Gate 4711');
  assertRefused(await host.delete(path), 409, 'space_booked');
  await server.setClock(at('09:30'));
  assertRefused(await host.delete(path), 409, 'space_booked');
  await server.setClock(at('10:00'));
  await host.ok.delete(path);
  assert.equal((await booking.driver.ok.get(booking.path)).place.name, 'Driveway by the park');
});

test('a host sees plates and times only, and finds a plate however it is typed', async () => {
  const { offerId, host, path } = await listed();
  await booked(offerId, stay('09:00', '10:00'), 'TÜ-X12');
  await booked(offerId, stay('14:00', '15:00'), 'M-AB1234');
  const { session } = await booked(offerId, stay('11:00', '12:00'), 'ABC123');
  await setPayments(server, 'refuse');
  assert.equal((await attempt(offerId, stay('16:00', '17:00'))).status, 402);
  await setPayments(server, 'authorise');
  await server.setClock(at('10:30'));

  const list = (query) => host.ok.get(`${path}/bookings?${query}`);
  const plates = async (query) => (await list(query)).map(({ plate }) => plate);
  assert.deepEqual(await plates(''), ['ABC123', 'M-AB1234', 'TÜ-X12']);
  assert.deepEqual(await plates('limit=2&offset=1'), ['M-AB1234', 'TÜ-X12']);
  assert.deepEqual(await plates('open=false'), ['TÜ-X12']);
  assert.deepEqual(await plates('plate=m ab 12'), ['M-AB1234']);
  assert.deepEqual(await plates(`plate=${'tü x'.normalize('NFD')}`), ['TÜ-X12']);
  assert.deepEqual(await plates('plate=%25'), []);
  assert.deepEqual(await list('plate=abc-123'), [
    {
      id: session.id,
      plate: 'ABC123',
      state: 'pending',
      ...stay('11:00', '12:00'),
      leaveBy: at('12:00'),
      actualEnd: null,
    },
  ]);
  const [{ upcoming, parkedNow }] = await host.ok.get('/spaces');
  assert.deepEqual([upcoming, parkedNow], [2, 0]);
});

test('bookings and cancellations are news until seen, unless the host wants none', async () => {
  const { offerId, host } = await listed();
  const kinds = async () => (await host.ok.get('/host-news')).map(({ kind }) => kind);
  const { driver, path } = await booked(offerId, stay('09:00', '10:00'));
  const ids = (await host.ok.get('/host-news')).map(({ id }) => id);
  await driver.ok.post(`${path}/cancel`, {});
  await driver.ok.post('/host-news/seen', { ids });
  assert.deepEqual(await kinds(), ['cancelled', 'booked', 'approved']);
  await host.ok.post('/host-news/seen', { ids });
  assert.deepEqual(await kinds(), ['cancelled']);

  await host.ok.patch('/account', { notifyPrefs: { reminders: true, hostNews: false } });
  await booked(offerId, stay('09:00', '10:00'));
  assert.deepEqual(await kinds(), []);
  await host.ok.patch('/account', { notifyPrefs: { reminders: true, hostNews: true } });
  assert.deepEqual(await kinds(), ['cancelled']);
});

test("a driver's report reaches the operator once, until it is resolved", async () => {
  const { offerId, host } = await listed();
  const { driver, session, path } = await booked(offerId, {});
  const report = (caller, text) => caller.post(`${path}/reports`, { text });
  assertRefused(await report(host, 'Not mine'), 404, 'not_found');
  assertRefused(await report(driver, '  '), 422, 'invalid_input');
  const { id } = (await report(driver, '<b>A van</b> is in the space')).body;
  assert.equal((await report(driver, '<b>A van</b> is in the space')).body.id, id);

  const { items } = await operator.ok.get('/operator/reports');
  assert.deepEqual(
    items.map(({ sessionId, text, plate }) => [sessionId, text, plate]),
    [[session.id, '<b>A van</b> is in the space', 'B-KW1']],
  );
  await operator.ok.post(`/operator/reports/${id}/resolve`);
  assert.deepEqual((await operator.ok.get('/operator/reports')).items, []);
  assert.equal((await operator.ok.get('/operator/reports?resolved=true')).items[0].id, id);

  for (let n = 2; n <= 10; n++) assert.equal((await report(driver, `Again ${n}`)).status, 201);
  assertRefused(await report(driver, 'Once more'), 409, 'too_many_reports');
});

test('neither side of a booking can delete their account, and then nothing of the home stays', async () => {
  const home = {
    title: 'Kowalski yard',
    address: 'Secretweg 9',
    rules: 'Ring Kowalski',
    accessNotes: 'Secretcode',
  };
  const { offerId, host, space, path } = await listed({
    ...home,
    lat: 52.41237,
    ratePerHourMinor: 0,
  });
  const { driver, path: sessionPath } = await booked(offerId, stay('09:00', '10:00'), 'B-DEL1');
  await driver.ok.post(`${sessionPath}/reports`, { text: 'Secretcomplaint' });
  await server.setClock(at('10:30'));
  const future = await park(driver, { offerId, ...stay('12:00', '13:00') });

  assert.equal((await driver.delete('/account')).status, 409);
  const refused = await host.delete('/account');
  assert.equal(refused.status, 409);
  assert.match(JSON.stringify(refused.body), /host_booking/);
  const bookings = await host.ok.get(`${path}/bookings`);
  assert.deepEqual(
    bookings.map(({ plate }) => plate),
    ['B-DEL1', 'B-DEL1'],
  );

  await host.ok.post(`${path}/bookings/${future.id}/cancel`, {});
  await host.ok.delete('/account');
  assertRefused(await driver.get(`/spaces/${space.id}/listing`), 404, 'not_found');
  await driver.ok.delete('/account');
  // The map's counts sum up positions, and follow a change in the background.
  await server.features.offers.storeStaleCells();
  const tables = await server.db.many(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  for (const { tablename } of tables) {
    const trace = `SELECT 1 FROM ${tablename} t WHERE t::text ~ 'Kowalski|Secret|52\\.41237'`;
    assert.equal(await server.db.one(trace), undefined, tablename);
  }
});
