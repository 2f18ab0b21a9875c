import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { formatMoney } from '@kerbwise/rules/money';
import { priceStay } from '@kerbwise/rules/price';
import { readCases } from '../../../rules/tests/support.js';
import { offersAnswer } from '../../offers/schemas.js';
import { assertRefused } from '../support/client.js';
import { BERLIN, STOCKHOLM, addPartner, feedOffer, offersAround } from '../support/offers.js';
import { startTestServer } from '../support/server.js';
import { newDriver, park } from '../support/sessions.js';
import { liveSpace } from '../support/spaces.js';

const server = await startTestServer();
after(server.close);
const user = await server.newUser();
const TUESDAY = '2027-01-12T09:00:00Z';
beforeEach(() => server.setClock(TUESDAY));

let spots = 0;
/** A place in Germany that no other test uses. */
const newSpot = (fields) => ({ ref: `spot-${++spots}`, lat: 51, lng: 8 + spots / 4, ...fields });
const totalsOf = ({ offers }) => offers.map((offer) => [offer.providerName, offer.totalMinor]);
const sell = (id, location, fields) =>
  addPartner(server, { id, offers: [{ location, ...fields }] });

test('two providers at one car park are one location, cheapest first, in the documented shape', async () => {
  const spot = newSpot({ name: 'Tiefgarage "Süd"\t\\ Ω 🚗' });
  await sell('dear', spot, { ratePerHourMinor: 300 });
  const { offer } = await sell('cheap', spot, { ratePerHourMinor: 200 });
  const answer = await offersAround(user, { lat: 51.001, lng: spot.lng }, { duration: 90 });
  assert.deepEqual(totalsOf(answer), [
    ['cheap', 300],
    ['dear', 450],
  ]);
  assert.deepEqual(offersAnswer.parse(answer), answer);
  const [{ distanceM, ...location }, ...others] = answer.locations;
  assert.deepEqual([location.name, distanceM, location.demo, others], [spot.name, 111, true, []]);
  const { locations, truncated, ...comparison } = answer;
  const detail = await user.ok.get(`/locations/${offer.locationId}?duration=90`);
  assert.deepEqual(detail, { location, ...comparison });
});

test("the provider's fee counts in the order and in the highest price", async () => {
  const spot = newSpot();
  await sell('with-fee', spot, { ratePerHourMinor: 190, fee: { basisPoints: 1500 } });
  await sell('no-fee', spot, { ratePerHourMinor: 200, isGreen: true });
  const totals = async (query) => totalsOf(await offersAround(user, spot, query)).flat();
  assert.deepEqual(await totals(), ['no-fee', 400, 'with-fee', 437]);
  assert.deepEqual(await totals({ maxPriceMinor: 400, currency: 'EUR' }), ['no-fee', 400]);
  assert.deepEqual(await totals({ green: true }), ['no-fee', 400]);
  assert.equal((await totals({ maxPriceMinor: 1, currency: 'SEK' })).length, 4);
  assert.deepEqual((await offersAround(user, spot, { ev: true })).locations, []);
});

test('every worked price of whole minutes comes out of the API, and again from the offer', async () => {
  const cases = readCases('prices').filter(({ seconds }) => seconds > 0 && seconds % 60 === 0);
  const pointOf = ({ timezone }) => (timezone === 'Europe/Stockholm' ? STOCKHOLM : BERLIN);
  const rows = cases.map((one, i) =>
    feedOffer({ ref: `${i}`, zoneCode: `${i}`, ...one.tariff, location: newSpot(pointOf(one)) }),
  );
  await server.api.ok.put('/sandbox/partners/cases', { name: 'Cases', mode: 'ok', offers: rows });
  for (const [i, one] of cases.entries()) {
    const { start = TUESDAY, seconds, charge = false, timezone, expected, name } = one;
    const query = { start, duration: seconds / 60, charge };
    const { offers } = await offersAround(user, pointOf(one), query);
    const offer = offers.find(({ zoneCode }) => zoneCode === `${i}`);
    assert.equal(offer.totalMinor, expected?.totalMinor ?? null, name);
    const stay = { startMs: Date.parse(start), seconds, charge, timezone };
    assert.equal(priceStay(offer, stay)?.totalMinor, expected?.totalMinor, name);
  }
});

test('a free first hour, forints and krónur are priced in their own minor units', async () => {
  const { offers } = await addPartner(server, {
    id: 'units',
    offers: [
      {
        location: newSpot(),
        ratePerHourMinor: 0,
        tiers: [{ fromMinute: 60, ratePerHourMinor: 300 }],
      },
      { location: newSpot({ lat: 47.5, lng: 19.05 }), currency: 'HUF', ratePerHourMinor: 60000 },
      { location: newSpot({ lat: 64.14, lng: -21.9 }), currency: 'ISK', ratePerHourMinor: 230 },
    ],
  });
  const shown = offers.map(({ totalMinor, currency }) => [
    totalMinor,
    formatMoney(totalMinor, currency, 'en').replace(/\s/, ' '),
  ]);
  assert.deepEqual(shown.flat(), [300, '€3.00', 120000, 'HUF 1,200', 460, 'ISK 460']);
});

test("opening hours are read on the car park's clock, and run past midnight", async () => {
  const helsinki = newSpot({ lat: 60.2, lng: 24.9, openingHours: 'Mo-Su 06:00-22:00' });
  await sell('helsinki', helsinki);
  const night = newSpot();
  await sell('night', night, { openingHours: [{ days: [5], from: '18:00', to: '02:00' }] });
  async function outcome(spot, start, duration) {
    const [offer] = (await offersAround(user, spot, { start, duration })).offers;
    return offer.refusal ?? offer.totalMinor;
  }
  assert.equal(await outcome(helsinki, '2027-01-12T21:30:00+01:00', 15), 'closed');
  assert.equal(await outcome(helsinki, '2027-01-12T20:30:00+01:00', 30), 100);
  assert.equal(await outcome(night, '2027-01-16T01:00:00+01:00', 60), 200);
  assert.equal(await outcome(night, '2027-01-16T01:00:00+01:00', 61), 'closed');
});

test('a stay after the clocks change takes the band in force on that day', async () => {
  await server.setClock('2027-03-20T12:00:00Z');
  const spot = newSpot({ lat: 59.4, lng: 17.9 });
  const bands = [{ days: [1], from: '09:00', to: '10:00', ratePerHourMinor: 3100 }];
  await sell('summer', spot, { currency: 'SEK', ratePerHourMinor: 0, bands });
  const answer = await offersAround(user, spot, { start: '2027-03-29T07:00:00Z', duration: 60 });
  assert.deepEqual(totalsOf(answer), [['summer', 3100]]);
});

test('an offer that cannot cover the stay says why and sorts last', async () => {
  const spot = newSpot();
  await sell('a-short', spot, { ratePerHourMinor: 10, maxStayMinutes: 60 });
  await sell('b-long', spot);
  const [first, last] = (await offersAround(user, spot)).offers;
  assert.deepEqual([first.totalMinor, first.exact], [400, true]);
  assert.deepEqual([last.totalMinor, last.exact, last.refusal], [null, false, 'stay_too_long']);
});

test("a host's space shows at once, and has no total while it is full", async () => {
  const { lat, lng } = newSpot();
  const shown = async () => (await offersAround(user, { lat, lng })).offers;
  assert.deepEqual(await shown(), []);
  const { host, space, offerId } = await liveSpace(server, { lat, lng });
  assert.equal((await shown())[0].totalMinor, 300);
  await park(await newDriver(server), { offerId, durationMinutes: 60 });
  assert.equal((await shown())[0].refusal, 'space_full');
  await host.ok.post(`/spaces/${space.id}/pause`, {});
  assert.deepEqual(await shown(), []);
  assertRefused(await user.get(`/locations/${space.locationId}`), 404, 'not_found');
});

test('the nearest locations fit, and filters reach past those that do not pass', async () => {
  const { lat, lng } = newSpot({ lat: 49 });
  await server.db.run(
    `INSERT INTO locations (lat, lng, name, country_code, timezone, source, has_ev_charging)
     SELECT $1::float8 + n / 10000.0, $2, n, 'DE', 'Europe/Berlin', 'osm', n = 700
     FROM generate_series(1, 700) AS n`,
    [lat, lng],
  );
  async function around(query) {
    const { locations, truncated } = await offersAround(user, { lat, lng }, query);
    return [locations.length, locations.at(-1).name, truncated];
  }
  assert.deepEqual(await around({ radius: 20_000 }), [600, '600', true]);
  assert.deepEqual(await around({ radius: 6675 }), [600, '600', false]);
  assert.deepEqual(await around({ radius: 8000, ev: true }), [1, '700', false]);
});

test('a wrong query names its field, and the ends of the earth are merely empty', async () => {
  for (const [query, field] of [
    ['lng=13', 'lat'],
    ['lat=&lng=13', 'lat'],
    ['lat=91&lng=13', 'lat'],
    ['lat=52&lng=13&radius=20001', 'radius'],
    ['lat=52&lng=13&duration=0', 'duration'],
    ['lat=52&lng=13&duration=1e9', 'duration'],
    ['lat=52&lng=13&start=tomorrow', 'start'],
    ['lat=52&lng=13&maxPriceMinor=100', 'currency'],
  ]) {
    const answer = await user.get(`/offers?${query}`);
    assertRefused(answer, 422, 'invalid_input');
    assert.deepEqual(Object.keys(answer.body.fields), [field]);
  }
  assertRefused(await server.api.get('/offers?lat=52&lng=13'), 401, 'unauthorised');
  for (const point of [
    { lat: 90, lng: 180 },
    { lat: -90, lng: -180 },
  ]) {
    const answer = await offersAround(user, point, { radius: 20_000 });
    assert.deepEqual([answer.locations, answer.partialProviders], [[], false]);
  }
});
