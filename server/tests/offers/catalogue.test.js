import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { distanceM } from '@kerbwise/rules/geo';
import fc from 'fast-check';
import { holds } from '../../../rules/tests/support.js';
import { areaOf, areasAround, boundsOfArea, cellOf, cellsAround } from '../../offers/grid.js';
import { createPartners } from '../../partners/index.js';
import { readSettings } from '../../settings.js';
import { startServer } from '../../start.js';
import { assertRefused, controlsFor } from '../support/client.js';
import { withoutPostgres } from '../support/database.js';
import { importInto, scratchFile } from '../support/imports.js';
import { BERLIN, addPartner, offersAround } from '../support/offers.js';
import { TEST_SETTINGS, startTestServer } from '../support/server.js';
import { newDriver, park } from '../support/sessions.js';
import { liveSpace } from '../support/spaces.js';

const server = await startTestServer();
after(server.close);
const { db } = server;
const [user, operator] = [await server.newUser(), await server.newOperator()];
await server.setClock('2027-01-12T09:00:00Z');

const EUROPE = 'south=35&west=-12&north=70&east=40';
const namesAround = async (point, viewer = user) =>
  (await offersAround(viewer, point)).locations.map(({ name }) => name);
const addLocation = (tx, name, { lat, lng }) =>
  tx.run(
    `INSERT INTO locations (name, lat, lng, country_code, timezone, source)
     VALUES ($1, $2, $3, 'PL', 'Europe/Warsaw', 'osm')`,
    [name, lat, lng],
  );
const coverageOf = async (code) =>
  (await user.ok.get('/coverage')).countries.find(({ countryCode }) => countryCode === code);

const degrees = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);
const points = fc.record({ lat: degrees(27, 81), lng: degrees(-70, 45) });

test('the cells and areas around a point hold everything within the radius', () => {
  holds(points, degrees(-0.1, 0.1), degrees(-0.2, 0.2), (centre, north, east) => {
    const point = { lat: centre.lat + north, lng: centre.lng + east };
    const radiusM = distanceM(centre, point) + 0.01;
    assert.ok(cellsAround(centre, radiusM).includes(cellOf(point)));
    assert.ok(areasAround(centre, radiusM).includes(areaOf(point)));
    const box = boundsOfArea(areaOf(point));
    assert.ok(box.south < point.lat && point.lat < box.north);
    assert.ok(box.west < point.lng && point.lng < box.east);
  });
});

test('the database and the server put a point in the same cell, on edges too', async () => {
  const sample = fc.sample(points, { seed: 2027, numRuns: 3000 });
  const rows = await db.many(
    'SELECT cell_of(lat, lng) FROM json_to_recordset($1) AS point (lat float8, lng float8)',
    [JSON.stringify(sample)],
  );
  assert.deepEqual(
    rows.map((row) => row.cellOf),
    sample.map(cellOf),
  );
});

test('any write shows in the next answer, whether its cell is cached, stored or neither', async () => {
  const [here, there] = [
    { lat: 52.2, lng: 21 },
    { lat: 50.06, lng: 19.94 },
  ];
  async function expect(...names) {
    for (let look = 0; look < 4; look++) {
      assert.deepEqual([await namesAround(here), await namesAround(there)], names);
      if (look === 1) await server.features.offers.storeStaleCells();
    }
    assert.equal((await coverageOf('PL'))?.locationOnly ?? 0, names.flat().length);
  }
  await expect([], []);
  await addLocation(db, 'One', here);
  await expect(['One'], []);
  await db.run(`UPDATE locations SET name = 'Two' WHERE name = 'One'`);
  await expect(['Two'], []);
  await db.run(`UPDATE locations SET (lat, lng) = (50.06, 19.94) WHERE name = 'Two'`);
  await expect([], ['Two']);
  await db.run(`UPDATE locations SET listed = false WHERE name = 'Two'`);
  await expect([], []);
});

test('coverage counts each location once at its level, with demo data apart', async () => {
  const csv = `id,name,lat,lng,provider,currency,rate_per_hour,zone_code
    a,Priced,48.2,16.37,City,EUR,2.50,W-1 01
    b,Unpriced,48.21,16.38,City,,,
    c,Far away,47.07,15.44,City,EUR,1.00,w101`.replace(/^ +/gm, '');
  await importInto(server, { format: 'csv' }, scratchFile('austria.csv', csv));
  await liveSpace(server, { lat: 48.22, lng: 16.36 });
  const { offers: published } = await offersAround(user, { lat: 48.2, lng: 16.37 });
  assert.deepEqual([published[0].totalMinor, published[0].bookable], [500, false]);
  assertRefused(await user.post('/quotes', { offerId: published[0].id }), 422, 'not_bookable');
  const real = { ref: published[0].locationId, lat: 48.2, lng: 16.37 };
  const invented = { ref: 'invented', lat: 48.19, lng: 16.35 };
  await addPartner(server, { id: 'vienna', offers: [{ location: real }, { location: invented }] });

  const levels = { bookable: 1, priced: 2, locationOnly: 1, demo: 1 };
  assert.deepEqual(await coverageOf('AT'), { countryCode: 'AT', ...levels });
  const [{ lat, lng, ...vienna }, graz] = (await user.ok.get('/coverage/AT')).cities;
  assert.deepEqual([vienna, graz.name], [{ name: 'Vienna', ...levels, priced: 1 }, 'Graz']);
  assertRefused(await user.get('/coverage/US'), 404, 'not_found');

  const clusters = async (box) => (await user.ok.get(`/clusters?${box}`)).clusters;
  const countIn = async (box) => (await clusters(box)).reduce((sum, one) => sum + one.count, 0);
  assert.equal(await countIn(EUROPE), 5);
  assert.equal(await countIn('south=-120&west=-400&north=120&east=400'), 5);
  assert.deepEqual(await clusters('south=47&west=15.4&north=47.1&east=15.5'), [
    { lat: 47.07, lng: 15.44, count: 1, demo: false },
  ]);
  assertRefused(await user.get('/clusters?south=2&west=0&north=1&east=1'), 422, 'invalid_input');

  const zones = await user.ok.get('/zones?code=w%20101&lat=47&lng=15');
  assert.deepEqual(
    zones.map((zone) => zone.location.name),
    ['Far away', 'Priced'],
  );
  assert.equal((await user.ok.get('/zones?code=W101')).length, 2);
});

test("an operator's Green marks outlive refreshes, and reach the quote", async () => {
  const second = { location: { ref: 'dom', name: 'Dom', lat: 52.521 }, zoneCode: '2' };
  const { offer } = await addPartner(server, { id: 'marked', offers: [{}, second] });
  const path = '/operator/providers/marked/green';
  const greens = async () => (await offersAround(user, BERLIN)).offers.map((one) => one.isGreen);
  await operator.ok.put(path, { isGreen: true, locationIds: [offer.locationId] });
  await server.setClock('2027-01-12T10:00:00Z');
  assert.deepEqual(await greens(), [true, false]);
  const quote = await user.ok.post('/quotes', { offerId: offer.id, durationMinutes: 120 });
  assert.equal(quote.co2Kg, 1.6);
  const [listed, ...others] = await operator.ok.get('/operator/providers/marked/locations?q=DOM');
  assert.deepEqual([listed.name, listed.isGreen, others], ['Dom', false, []]);

  await operator.ok.put(path, { isGreen: true });
  await operator.ok.put(path, { isGreen: false, locationIds: [offer.locationId] });
  assert.deepEqual(await greens(), [false, true]);
  await operator.ok.put(path, { isGreen: null });
  assert.deepEqual(await greens(), [false, false]);

  assertRefused(await user.put(path, { isGreen: true }), 403, 'forbidden');
  const stranger = { isGreen: true, locationIds: [offer.id] };
  assertRefused(await operator.put(path, stranger), 422, 'invalid_input');
  const hosts = await operator.put('/operator/providers/private/green', { isGreen: true });
  assertRefused(hosts, 422, 'not_a_partner');
});

test("erasing a host drops their space's stored cell, and its neighbours still show", async () => {
  const spot = { lat: 52.4, lng: 16.9 };
  const { host } = await liveSpace(server, { ...spot, address: 'Ulica Prywatna 1' });
  await addLocation(db, 'Neighbour', spot);
  await server.features.offers.storeStaleCells();
  const copies = (tx) => tx.run(`SELECT FROM stored_cells WHERE content LIKE '%Prywatna%'`);
  assert.equal(await copies(db), 1);
  await db.transaction(async (tx) => {
    await server.features.offers.eraseUser(tx, host.user.id);
    assert.equal(await copies(tx), 0);
  });
  assert.ok((await namesAround(spot)).includes('Neighbour'));
});

test('a transaction that commits late is not missed', { skip: withoutPostgres }, async () => {
  const [early, late] = [
    { lat: 54.35, lng: 18.65 },
    { lat: 53.43, lng: 14.55 },
  ];
  await db.transaction(async (tx) => {
    await addLocation(tx, 'Late', late);
    await addLocation(db, 'Early', early);
    await server.features.offers.storeStaleCells();
    assert.deepEqual([await namesAround(early), await namesAround(late)], [['Early'], []]);
  });
  assert.deepEqual(await namesAround(late), ['Late']);
});

test('a second server shares changes and stand-ins', { skip: withoutPostgres }, async (t) => {
  const other = await startServer(readSettings({ ...TEST_SETTINGS, ...server.env }));
  t.after(other.close);
  const controls = controlsFor(other.url);
  await controls.setClock(server.clock.now());
  const driver = await newDriver(controls);
  const spot = { ref: 'shared', lat: 53.55, lng: 10 };
  assert.deepEqual(await namesAround(spot, driver), []);
  const { offer } = await addPartner(server, { id: 'shared', offers: [{ location: spot }] });
  assert.deepEqual(await namesAround(spot, driver), ['Rathaus']);
  assert.equal((await park(driver, { offerId: offer.id, durationMinutes: 60 })).state, 'active');
});

test('once a server in production has started, nothing demo is shown, counted or sold', async () => {
  const spot = { ref: 'doomed', lat: 55.68, lng: 12.57 };
  const { offer } = await addPartner(server, { id: 'doomed', offers: [{ location: spot }] });
  assert.equal((await coverageOf('DK')).demo, 1);
  await createPartners({ ...server, settings: { partners: [], sandbox: false } });
  assert.deepEqual([await namesAround(spot), await coverageOf('DK')], [[], undefined]);
  assert.deepEqual(await user.ok.get('/zones?code=4711'), []);
  assertRefused(await user.post('/quotes', { offerId: offer.id }), 409, 'offer_gone');
});
