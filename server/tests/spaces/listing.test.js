import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { gridOf } from '@kerbwise/rules/availability';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { liveSpace, spaceFields } from '../support/spaces.js';

const server = await startTestServer();
after(server.close);
beforeEach(() => server.setClock('2027-01-11T08:00:00Z'));
const operator = await server.newOperator();
const driver = await server.newUser();

const EVENT = {
  type: 'event',
  eventStart: '2027-01-16T17:00:00+01:00',
  eventEnd: '2027-01-16T23:00:00+01:00',
};

async function offerOnMap({ lat, lng, locationId }) {
  const { offers } = await driver.ok.get(`/offers?lat=${lat}&lng=${lng}&radius=200&duration=120`);
  return offers.find((offer) => offer.locationId === locationId);
}

const queued = async (query = '') =>
  (await operator.ok.get(`/operator/spaces?limit=500&${query}`)).items;

test('a space is a draft, then in review, and on the map only once approved', async () => {
  const host = await server.newUser('Host');
  const sneaky = { status: 'live', isGreen: true, currency: 'SEK', hostId: driver.user.id };
  const { status, body: space } = await host.post('/spaces', spaceFields(sneaky));
  assert.deepEqual(
    [status, space.status, space.isGreen, space.currency, space.timezone, space.hostId],
    [201, 'draft', false, 'EUR', 'Europe/Berlin', host.user.id],
  );
  const path = `/spaces/${space.id}`;
  assert.equal((await host.ok.patch(path, sneaky)).status, 'draft');
  assertRefused(await operator.post(`/operator${path}/approve`), 409, 'wrong_status');
  assertRefused(await host.post(`${path}/resume`), 409, 'wrong_status');

  assert.equal((await host.ok.post(`${path}/submit`)).status, 'review');
  assert.equal((await host.ok.post(`${path}/submit`)).status, 'review');
  assertRefused(await host.post(`${path}/resume`), 409, 'wrong_status');
  assert.equal(await offerOnMap(space), undefined);
  assertRefused(await driver.get(`${path}/listing`), 404, 'not_found');
  assert.equal((await queued()).find(({ id }) => id === space.id).hostName, 'Host');

  await operator.ok.post(`/operator${path}/approve`, { isGreen: true });
  const offer = await offerOnMap(space);
  assert.deepEqual([offer.totalMinor, offer.isGreen, offer.bookable], [300, true, true]);
  await operator.ok.put(`/operator${path}/green`, { isGreen: false });
  assert.equal((await offerOnMap(space)).isGreen, false);

  await host.ok.post(`${path}/pause`);
  assert.equal(await offerOnMap(space), undefined);
  await host.ok.post(`${path}/resume`);
  assert.equal((await offerOnMap(space)).id, offer.id);

  assert.equal((await host.delete(path)).status, 204);
  assert.equal(await offerOnMap(space), undefined);
  assert.deepEqual(await host.ok.get('/spaces'), []);
  assertRefused(await host.post(`${path}/resume`), 404, 'not_found');
});

test('currency and time zone follow the pin', async () => {
  const host = await server.newUser('Host');
  const { id, ...space } = await host.ok.post('/spaces', spaceFields({ lat: 59.33, lng: 18.06 }));
  assert.deepEqual([space.currency, space.timezone], ['SEK', 'Europe/Stockholm']);
  const moved = await host.ok.patch(`/spaces/${id}`, { lat: 60.17, lng: 24.94 });
  assert.deepEqual([moved.currency, moved.timezone], ['EUR', 'Europe/Helsinki']);
  const abroad = await host.patch(`/spaces/${id}`, { lat: 40.7, lng: -74 });
  assertRefused(abroad, 422, 'outside_coverage');
});

test('prices, hours and access notes change at once, and an edit keeps what it leaves out', async () => {
  const { host, space } = await liveSpace(server, { operator, capacity: 3, rules: 'No vans' });
  const path = `/spaces/${space.id}`;
  const changes = {
    ratePerHourMinor: 400,
    dailyCapMinor: 700,
    capacity: 2,
    accessNotes: 'Gate 4711',
    availability: gridOf((day) => day < 5),
    blockedDates: ['2027-02-01'],
  };
  assert.deepEqual(await host.ok.patch(path, changes), { ...space, ...changes });
  assert.equal((await offerOnMap(space)).totalMinor, 700);
  const whole = await host.ok.get(path);
  assert.deepEqual(await host.ok.patch(path, whole), whole);
});

test('what the operator approved goes back to review when it changes', async () => {
  const { host, space } = await liveSpace(server, { operator });
  const edits = {
    title: 'Yard',
    address: 'Elsewhere 1',
    lat: 52.5302,
    lng: 13.3926,
    rules: 'Hush',
  };
  for (const [field, value] of Object.entries({ ...edits, capacity: 2 })) {
    const { status } = await host.ok.patch(`/spaces/${space.id}`, { [field]: value });
    assert.deepEqual([status, await offerOnMap(space)], ['review', undefined], field);
    assertRefused(await driver.get(`/locations/${space.locationId}`), 404, 'not_found');
    await operator.ok.post(`/operator/spaces/${space.id}/approve`);
  }
});

test('approval does not put a paused space back on the map', async () => {
  const { host, space } = await liveSpace(server, { operator });
  await host.ok.post(`/spaces/${space.id}/pause`);
  await host.ok.patch(`/spaces/${space.id}`, { title: 'Yard' });
  await host.ok.patch(`/spaces/${space.id}`, { title: 'Back yard' });
  assert.equal((await operator.ok.post(`/operator/spaces/${space.id}/approve`)).status, 'paused');
});

test('an operator cannot approve an edit that they have not seen', async () => {
  const { host, space } = await liveSpace(server, { operator });
  await host.ok.patch(`/spaces/${space.id}`, { title: 'Harmless 100%' });
  const [{ revision }] = await queued('q=HARMLESS 100%25');
  await host.ok.patch(`/spaces/${space.id}`, { title: 'Something else' });
  const answer = await operator.post(`/operator/spaces/${space.id}/approve`, { revision });
  assertRefused(answer, 409, 'space_changed');
});

test('a rejection has a reason, and the host can submit again', async () => {
  const { host, space } = await liveSpace(server, { operator });
  const path = `/spaces/${space.id}`;
  assertRefused(await operator.post(`/operator${path}/reject`, {}), 422, 'invalid_input');
  await operator.ok.post(`/operator${path}/reject`, { reason: 'This is a public road' });
  assert.equal(await offerOnMap(space), undefined);
  assertRefused(await host.post(`${path}/resume`), 409, 'wrong_status');
  const edited = await host.ok.patch(path, { title: 'My own yard' });
  assert.deepEqual([edited.status, edited.rejectionReason], ['rejected', 'This is a public road']);
  const again = await host.ok.post(`${path}/submit`);
  assert.deepEqual([again.status, again.rejectionReason], ['review', null]);
  const news = await host.ok.get('/host-news');
  assert.deepEqual(
    news.map(({ kind }) => kind),
    ['rejected', 'approved'],
  );
});

test('an event must end after it starts, also after an edit', async () => {
  const host = await server.newUser('Host');
  for (const eventEnd of ['2027-01-16T15:00:00Z', '2027-01-16T16:00:00Z', null, undefined]) {
    const answer = await host.post('/spaces', spaceFields({ ...EVENT, eventEnd }));
    assertRefused(answer, 422, 'invalid_input');
    assert.deepEqual(Object.keys(answer.body.fields), ['eventEnd']);
  }
  const { id } = await host.ok.post('/spaces', spaceFields(EVENT));
  const late = await host.patch(`/spaces/${id}`, { eventStart: '2027-01-17T00:00:00Z' });
  assertRefused(late, 422, 'invalid_input');
  await server.setClock('2027-01-17T00:00:00Z');
  assertRefused(await host.post(`/spaces/${id}/submit`), 422, 'event_over');
  assert.equal((await host.ok.patch(`/spaces/${id}`, { type: 'permanent' })).eventEnd, null);
});

test('an event leaves the map when it is over, and returns with new dates', async () => {
  const { host, space } = await liveSpace(server, { operator, ...EVENT });
  assert.equal((await offerOnMap(space)).refusal, 'space_closed');
  await server.setClock(EVENT.eventEnd);
  assert.equal(await offerOnMap(space), undefined);
  await host.ok.patch(`/spaces/${space.id}`, { eventEnd: '2027-01-18T00:00:00Z' });
  assert.equal((await offerOnMap(space)).totalMinor, 300);
});

test('a bad field is named, and nothing is saved', async () => {
  const host = await server.newUser('Host');
  const bad = {
    title: ['', ' ', 'x'.repeat(81), 'a\0b', 7, undefined],
    lat: [91, '52.5', null],
    type: ['garage'],
    capacity: [0, 1.5, 5001],
    ratePerHourMinor: [-1, 1.5, '150', 1e12],
    dailyCapMinor: [0],
    availability: [[], gridOf(() => 1), gridOf(() => true).map((hours) => hours.slice(1))],
    blockedDates: [['2027-02-30'], ['11.01.2027'], ['0001-01-01']],
    photos: [['http://photos.example/a.jpg'], Array.from({ length: 7 }, () => randomUUID())],
    eventStart: ['2027-01-16 17:00'],
  };
  for (const [field, values] of Object.entries(bad)) {
    for (const value of values) {
      const answer = await host.post('/spaces', spaceFields({ [field]: value }));
      assertRefused(answer, 422, 'invalid_input');
      assert.equal(Object.keys(answer.body.fields)[0].split('.')[0], field);
    }
  }
  assertRefused(await host.post('/spaces', []), 422, 'invalid_input');
  assert.deepEqual(await host.ok.get('/spaces'), []);
});

test('markup and formulas are kept as text', async () => {
  const text = {
    title: '=1+1',
    address: "'); DROP TABLE spaces; --",
    rules: '<b>x</b> "\\u0000" 🚗',
  };
  const { space } = await liveSpace(server, { operator, ...text });
  const listing = await driver.ok.get(`/spaces/${space.id}/listing`);
  assert.deepEqual({ title: listing.title, address: space.address, rules: listing.rules }, text);
});

test('sending a new space again under the same key makes no second one', async () => {
  const host = await server.newUser('Host');
  const send = (title) =>
    host.ok.post('/spaces', spaceFields({ title }), { 'idempotency-key': 'k' });
  await Promise.all([send('Yard'), send('Yard')]);
  await send('Back yard');
  assert.deepEqual(
    (await host.ok.get('/spaces')).map(({ title }) => title),
    ['Back yard'],
  );
});

test('drivers see nothing of the host, and only the host sees the access notes', async () => {
  const { host, space } = await liveSpace(server, { operator, accessNotes: 'Gate 4711' });
  const seenByDriver = JSON.stringify([
    await driver.ok.get(`/spaces/${space.id}/listing`),
    await driver.ok.get(`/locations/${space.locationId}`),
  ]);
  for (const secret of ['Gate 4711', host.user.id, host.user.email]) {
    assert.ok(!seenByDriver.includes(secret), secret);
  }
  assert.ok(!JSON.stringify(await queued('status=live')).includes('Gate 4711'));
  assertRefused(await operator.get('/operator/spaces?status=draft'), 422, 'invalid_input');
});

test("each route refuses no token, the wrong role and somebody else's space", async () => {
  const { host, space } = await liveSpace(server, { operator });
  const routes = server.features.spaces.routes.filter(({ access }) => access !== 'public');
  for (const { method, path, access } of routes) {
    const body = method === 'get' ? undefined : { title: 'Mine', text: 'Hello' };
    const call = (caller) => caller[method](path.replace(':id', space.id), body);
    assertRefused(await call(server.api), 401, 'unauthorised');
    if (access === 'operator') assertRefused(await call(host), 403, 'forbidden');
    else if (path.includes(':id') && !path.endsWith('listing')) {
      assertRefused(await call(driver), 404, 'not_found');
      assertRefused(await call(operator), 404, 'not_found');
    }
  }
  assert.deepEqual(await driver.ok.get('/spaces'), []);
  assert.deepEqual(await host.ok.get(`/spaces/${space.id}`), space);
});

test("the operator's queue is paged, longest waiting first", async () => {
  const host = await server.newUser('Host');
  for (const title of ['Paged 1', 'Paged 2', 'Paged 3']) {
    const { id } = await host.ok.post('/spaces', spaceFields({ title }));
    await host.ok.post(`/spaces/${id}/submit`);
  }
  const first = await operator.ok.get('/operator/spaces?q=paged&limit=2');
  const last = await operator.ok.get(`/operator/spaces?q=paged&limit=2&cursor=${first.nextCursor}`);
  const titles = [...first.items, ...last.items].map(({ title }) => title);
  assert.deepEqual([titles, last.nextCursor], [['Paged 1', 'Paged 2', 'Paged 3'], null]);
});
