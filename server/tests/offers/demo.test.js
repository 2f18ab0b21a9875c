import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { COUNTRIES } from '@kerbwise/rules/countries';
import { distanceM } from '@kerbwise/rules/geo';
import { areaOf, boundsOfArea } from '../../offers/grid.js';
import { readOfferRows } from '../../partners/contract.js';
import { loadTowns } from '../../places/towns.js';
import { openDemoFeeds } from '../../sandbox/partners/demo/index.js';
import { TOWN_REACH_M, hasCarParks } from '../../sandbox/partners/demo/places.js';
import { DEMO_PARTNERS } from '../../sandbox/partners/demo/tariffs.js';
import { importInto, scratchFile } from '../support/imports.js';
import { offersAround } from '../support/offers.js';
import { startTestServer } from '../support/server.js';
import { newDriver, park } from '../support/sessions.js';

const server = await startTestServer({ SANDBOX_DATA: 'europe' });
after(server.close);
const driver = await newDriver(server);
await server.setClock('2027-01-12T09:00:00Z');
const townNamed = (name) => loadTowns().find((town) => town.name === name);

test('the overview counts the demo car parks before they are asked for, and not twice after', async () => {
  const town = townNamed('Visby');
  const box = `south=${town.lat - 0.1}&west=${town.lng - 0.1}&north=${town.lat + 0.1}&east=${town.lng + 0.1}`;
  async function counts() {
    const { clusters } = await driver.ok.get(`/clusters?${box}`);
    const { cities } = await driver.ok.get('/coverage/SE');
    assert.ok(clusters.every((cluster) => cluster.demo));
    const counted = clusters.reduce((sum, cluster) => sum + cluster.count, 0);
    return [counted, cities.find(({ name }) => name === 'Visby').demo];
  }
  const before = await counts();
  const { locations } = await offersAround(driver, town, { radius: 2000 });
  assert.ok(locations.length >= 6);
  assert.deepEqual([before, await counts()], Array(2).fill([locations.length, locations.length]));
  const { countries } = await driver.ok.get('/coverage');
  assert.equal(countries.length, Object.keys(COUNTRIES).length);
  assert.ok(countries.every((one) => one.demo > 0 && one.bookable + one.priced === 0));
});

test('four partners compete in a city, and the cheapest depends on the duration', async () => {
  const winners = new Set();
  for (const duration of [30, 120, 600]) {
    const answer = await offersAround(driver, townNamed('Stockholm'), { radius: 60, duration });
    assert.equal(new Set(answer.offers.map((offer) => offer.providerId)).size, 4);
    assert.ok(answer.offers.every((offer) => offer.demo && offer.currency === 'SEK'));
    assert.ok(answer.offers.some((offer) => offer.isGreen));
    winners.add(answer.offers[0].providerId);
  }
  assert.ok(winners.size > 1);
});

test('every capital and a sample of towns get good rows, the same each time', async () => {
  const [feeds, again] = [0, 1].map(() => openDemoFeeds({ db: { many: async () => [] } }));
  const places = feeds.allPlaces();
  assert.ok(places.every((place) => distanceM(place, place.town) < TOWN_REACH_M));
  const central = places.filter((place) => place.index === 0);
  assert.equal(central.length, loadTowns().filter(hasCarParks).length);
  for (const place of central.filter(({ town }, i) => town.capital || i % 100 === 0)) {
    for (const { id } of DEMO_PARTNERS) {
      const asked = [id, boundsOfArea(areaOf(place)), `demo:${place.town.id}-0`];
      const rows = await feeds.offers(...asked);
      assert.deepEqual(await again.offers(...asked), rows);
      const [offer] = readOfferRows(rows).offers;
      assert.equal(offer?.currency, COUNTRIES[place.countryCode].currency, place.town.name);
    }
  }
});

test('an imported car park that charges can be parked at, and a free one cannot', async () => {
  const node = (id, lat, fee) =>
    `<node id="${id}" lat="${lat}" lon="5.1"><tag k="amenity" v="parking"/><tag k="fee" v="${fee}"/></node>`;
  const xml = `<osm version="0.6">${node(1, 46.55, 'yes')}${node(2, 46.551, 'no')}</osm>`;
  await importInto(server, { format: 'osm' }, scratchFile('fees.osm', xml));
  const { locations, offers } = await offersAround(driver, { lat: 46.55, lng: 5.1 });
  const bookable = offers.filter((offer) => offer.bookable);
  assert.deepEqual([locations.length, locations[0].demo], [2, false]);
  assert.deepEqual(new Set(bookable.map((offer) => offer.locationId)), new Set([locations[0].id]));
  const session = await park(driver, { offerId: bookable[0].id, durationMinutes: 120 });
  assert.deepEqual([session.state, session.demo], ['active', true]);
});
