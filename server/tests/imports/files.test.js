// Imports small files of each format through the real database, and reads the map.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { assertRefused } from '../support/client.js';
import { fingerprint, importInto, scratchFile } from '../support/imports.js';
import { OSM_FILES, osmXml } from './samples.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);
const driver = await server.newUser();

const HEADER = 'id,name,address,lat,lng,provider,currency,rate_per_hour,min_charge,daily_cap';
const csv = (...rows) => [HEADER, ...rows, ''].join('\n');
const reasons = (group) => group.map(({ reason, count }) => `${count} ${reason}`);

async function load(format, name, content, options) {
  return (await importInto(server, { format, ...options }, scratchFile(name, content)))[0];
}

/** What the map shows around a point for two hours: each name with its totals. */
async function shownAt(lat, lng, duration = 120) {
  await server.features.offers.sweep();
  const query = `lat=${lat}&lng=${lng}&radius=2000&duration=${duration}`;
  const { locations, offers } = await driver.ok.get(`/offers?${query}`);
  const totals = (id) => offers.filter((one) => one.locationId === id).map((one) => one.totalMinor);
  return locations.map(({ id, name }) => [name, ...totals(id)].join(' ')).sort();
}

test('OpenStreetMap gives the same car parks and places in every encoding', async () => {
  const [[firstName, first], ...others] = Object.entries(OSM_FILES);
  const report = await load('osm', firstName, first);
  assert.deepEqual(reasons(report.leftOut), ['1 not public (access=private)']);
  assert.deepEqual(await shownAt(52.09, 5.12), ['Domplein 500', 'Jaarbeurs', 'Parking 0']);
  const [house] = await driver.ok.get('/geocode?q=Oudegracht 12 Utrecht');
  assert.deepEqual([house.kind, house.lat, house.lng], ['address', 52.0905, 5.1205]);
  for (const [name, content] of [...others, ['packed.gz', gzipSync(first)]]) {
    const again = await load('osm', name, content);
    assert.deepEqual(again, { ...report, added: 0, pricesChanged: 0 }, name);
  }
});

test('a cut-off file is refused with its cause, and takes the files before it along', async () => {
  const earlier = await fingerprint(server);
  const good = scratchFile(
    'good.osm',
    osmXml([{ id: 90, lat: 50, lon: 8, tags: { amenity: 'parking' } }]),
  );
  for (const [name, content] of [
    ...Object.entries(OSM_FILES),
    ['z.gz', gzipSync(OSM_FILES['a.osm'])],
  ]) {
    const cut = scratchFile(`cut-${name}`, Buffer.from(content).subarray(0, -15));
    await assert.rejects(importInto(server, { format: 'osm' }, good, cut), /cut-.*cut off/);
  }
  const timedOut = '{"elements":[],"remark":"runtime error: Query timed out"}';
  await assert.rejects(load('osm', 'slow.json', timedOut), /Query timed out/);
  await assert.rejects(load('csv', 'cut.csv', `${csv('1,A,,50,8,,,1,,')}2,B,,50.1,8.`), /cut off/);
  assert.deepEqual(await fingerprint(server), earlier);
});

test('a file that is wrong as a whole names the cause', async () => {
  for (const [format, content, cause] of [
    ['csv', csv('1,A,,11.57,48.13,,,,,'), /swapped/],
    ['csv', csv('1,A,,5402496,512788,,,,,'), /projected/],
    ['csv', csv('1,A,,40.7,-74,,,,,'), /outside the countries/],
    ['csv', 'id,name,x,y\n1,A,2,3\n', /missing: lat, lng/],
    ['csv', Buffer.from(csv('1,Café,,48,11,,,,,'), 'latin1'), /not UTF-8/],
    ['csv', HEADER, /no car parks/],
    ['csv', '', /empty/],
    ['csv', OSM_FILES['a.osm.pbf'], /--format osm/],
    ['geojson', OSM_FILES['a.geojson'], /--format osm/],
    ['geojson', `{"features":${'['.repeat(500)}`, /nested/],
    ['datex2', OSM_FILES['a.osm'], /--format osm/],
    ['geonames', csv('1,A,,48,11,,,,,'), /not a GeoNames file/],
  ]) {
    await assert.rejects(load(format, 'wrong', content), cause);
  }
});

test('of 50 car parks, the one without coordinates is reported and has no pin', async () => {
  const rows = Array.from({ length: 49 }, (_, n) => `g${n},Garage ${n},,59.9${n + 10},10.75,,,,,`);
  const report = await load('csv', 'fifty.csv', csv(...rows, 'g49,Lost,,,,,,,,'));
  assert.equal(report.carParks, 49);
  assert.deepEqual(report.faults, [
    { reason: 'no readable coordinates', count: 1, examples: ['row 51'] },
  ]);
  assert.equal(await server.db.one(`SELECT FROM locations WHERE name = 'Lost'`), undefined);
});

test('a spreadsheet’s CSV equals the clean file, and rows with one id are one location', async () => {
  const clean = csv(
    'a,"Torg, övre",,59.33,18.06,Stad,,22.50,,',
    'b,Kaj,,59.331,18.061,,,"1,234",,',
    'a,"Torg, övre",,59.33,18.06,Bolag,SEK,20,,35',
  );
  const report = await load('csv', 'clean.csv', clean);
  assert.deepEqual([report.carParks, report.priced, report.doubts.length], [2, 1, 1]);
  assert.deepEqual(await shownAt(59.33, 18.06), ['Kaj', 'Torg, övre 3500 4500']);
  const saved = [
    '\ufeffPrices 2027;;;',
    ';;;',
    'ID;Name;Address;Lat;Lng;Provider;Currency;Rate per hour;Min Charge;DAILY_CAP;',
    'a;Torg, övre;;59,33;18,06;Stad;;22,50;;;',
    '',
    'b; Kaj ;;59,331;18,061;;;1,234',
    'a;Torg, övre;;59,33;18,06;Bolag;sek;20,00 SEK;;35;',
  ];
  const again = await load('csv', 'saved.csv', saved.join('\r\n'));
  assert.deepEqual([again.carParks, again.added, again.updated, again.pricesChanged], [2, 0, 0, 0]);
});

test('two files in our own columns may use the same ids', async () => {
  await load('csv', 'export.csv', csv('1,Rynek,,50.06,19.94,,,5,,'));
  await load('csv', 'export.csv', csv('1,Rynek,,51.11,17.03,,,6,,'));
  await load('csv', 'later.csv', csv('1,Rynek,,51.11,17.03,,,7,,'));
  assert.deepEqual(await shownAt(50.06, 19.94), ['Rynek 1000']);
  assert.deepEqual(await shownAt(51.11, 17.03), ['Rynek 1400']);
});

test('a newer file updates in place, and withdraws only its own car parks', async () => {
  const lot = (id, tags) => ({
    id: 100 + id,
    lat: 48.2 + id / 1000,
    lon: 16.37,
    tags: { amenity: 'parking', name: `Lot ${id}`, charge: '2 EUR/hour', ...tags },
  });
  const first = [1, 2, 3, 4, 5, 6, 7].map((id) => lot(id));
  await load('osm', 'vienna.osm', osmXml(first), { date: '2026-01-01' });
  await load('osm', 'district.osm', osmXml([lot(5), lot(8)]), { date: '2026-01-01' });
  const idOf = () => server.db.one(`SELECT id FROM offers WHERE ref = '0 osm:node/101'`);
  const offer = await idOf();

  const changes = [{ charge: '3 EUR/hour' }, { charge: '3 EUR' }, { access: 'private' }];
  const second = [...changes.map((tags, i) => lot(i + 1, tags)), lot(6), lot(7)];
  const report = await load('osm', 'vienna.osm', osmXml(second), { date: '2026-06-01' });
  const expected = ['Lot 1 600', 'Lot 2', 'Lot 5 400', 'Lot 6 400', 'Lot 7 400', 'Lot 8 400'];
  assert.deepEqual(await shownAt(48.2, 16.37), expected);
  assert.deepEqual([report.unlisted, await idOf()], [2, offer]);

  await load('osm', 'old.osm', osmXml(first.slice(0, 2)), { date: '2025-01-01' });
  assert.deepEqual(await shownAt(48.2, 16.37), expected);
});

test('a mapping filters rows, reads WKT and derives ids; both sources’ prices show', async () => {
  const mapping = {
    id: 'ghent',
    name: 'Stad Gent',
    columns: { name: 'Naam', position: 'Vorm' },
    totals: { 60: '1u', 180: '3u' },
    leaveOut: [{ column: 'Soort', is: ['bewoners'], because: 'residents only' }],
  };
  await load('csv', 'ghent-own.csv', csv('r,Reep,,51.0502,3.7302,,,2,,'));
  const table = `Naam;Vorm;Soort;1u;3u
Parking Reep;POLYGON ((3.73 51.05, 3.731 51.05, 3.731 51.051, 3.73 51.05));publiek;2;5
Hof;POINT (3.72 51.05);Bewoners;;\n`;
  const options = { mapping: scratchFile('ghent.json', JSON.stringify(mapping)) };
  const report = await load('csv', 'ghent.csv', table, options);
  assert.deepEqual([report.matched, reasons(report.leftOut)], [1, ['1 residents only']]);
  assert.deepEqual(await shownAt(51.05, 3.73), ['Parking Reep 400 500']);
  const misspelt = scratchFile('bad.json', JSON.stringify({ ...mapping, leavOut: [] }));
  await assert.rejects(load('csv', 'ghent.csv', table, { mapping: misspelt }), /leavOut/);
});

test('Swiss prices follow their segments, least stay and daily cap', async () => {
  const pricingModel = {
    minimumDuration: 120,
    viableIncrement: 60,
    maximumDayPrice: 900,
    priceSegments: [
      { startingFrom: 0, price: 200 },
      { startingFrom: 60, price: 100 },
    ],
  };
  const properties = { displayName: 'Thun', publicAccess: true, parkingFacilityCategory: 'CAR' };
  const geometry = { type: 'Point', coordinates: [7.63, 46.75] };
  const features = [{ id: 'thun', geometry, properties: { ...properties, pricingModel } }];
  await load('sbb', 'sbb.json', JSON.stringify({ features }));
  for (const [minutes, total] of Object.entries({ 30: 300, 181: 500, 720: 900 })) {
    assert.deepEqual(await shownAt(46.75, 7.63, minutes), [`P+Rail Thun ${total}`]);
  }
});

test('GeoNames places can be searched for', async () => {
  const cells = [1, 'Kvillebyn', '', '', 63.5, 15.5, 'P', 'PPL', 'SE', ...Array(10).fill('')];
  await load('geonames', 'SE.txt', `${cells.join('\t')}\n`);
  assert.equal((await driver.ok.get('/geocode?q=kvillebyn'))[0].lat, 63.5);
});

test('operators see each source’s age and health', async () => {
  const operator = await server.newOperator();
  const table = (id) => `<d2LogicalModel><publicationTime>2026-05-01T07:00:00Z</publicationTime>
    <publicationCreator><nationalIdentifier>DE-MDM-Ulm</nationalIdentifier></publicationCreator>
    <parkingFacility id="1"><facilityLocation><latitude>48.4</latitude><longitude>10</longitude>
    </facilityLocation></parkingFacility>${id ? `<parkingFacility id="${id}"/>` : ''}</d2LogicalModel>`;
  async function stateOn(day) {
    await server.setClock(`${day}T12:00:00Z`);
    const ulm = (await operator.ok.get('/operator/sources')).find(({ name }) => name === 'Ulm');
    return [ulm.carParks, ulm.ageDays, ulm.health];
  }
  await load('datex2', 'ulm.xml', table());
  assert.deepEqual(await stateOn('2026-05-11'), [1, 10, 'fresh']);
  assert.deepEqual(await stateOn('2027-05-01'), [1, 365, 'stale']);
  await load('datex2', 'ulm.xml', table(2));
  assert.deepEqual(await stateOn('2026-05-11'), [1, 10, 'faulty']);
  assertRefused(await driver.get('/operator/sources'), 403, 'forbidden');
});
