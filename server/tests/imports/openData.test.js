// Imports all of the real open data, once, and checks what came of it.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { priceStay } from '@kerbwise/rules/price';
import { parse } from 'csv-parse/sync';
import { totalOf } from '../../imports/report.js';
import { fingerprint, importInto } from '../support/imports.js';
import { openDataPath, withoutOpenData } from '../support/openData.js';
import { startTestServer } from '../support/server.js';

// Each with the car parks that it gives, and how many of them have a price.
const OFFICIAL = [
  [{ format: 'bnls' }, 'fr/bnls.csv', 625, 446],
  [{ format: 'sbb' }, 'ch/sbb-park-and-rail.json.gz', 649, 622],
  [{ format: 'datex2' }, 'datex2/vrs_vaihingen-static.xml', 1, 0],
  [{ mapping: 'bordeaux' }, 'fr/bordeaux-st_park_p.csv', 86, 84],
  [{ mapping: 'munich' }, 'de/munich-parkraumkarte.csv', 84, 70],
  [{ mapping: 'milan' }, 'it/milan-public-car-parks.geojson', 53, 0],
  [{ mapping: 'valencia' }, 'es/valencia-garages.csv', 22, 0],
  [{ mapping: 'karlsruhe' }, 'de/karlsruhe-garages.geojson', 87, 0],
  [{ mapping: 'jena' }, 'de/jena.geojson', 58, 0],
  [{ mapping: 'bielefeld' }, 'de/bielefeld.csv', 655, 421],
  [{ mapping: 'zurich' }, 'ch/zurich-parkapi.geojson', 34, 0],
  [{ mapping: 'netherlands' }, 'nl/derived-garages-and-park-and-ride.geojson', 692, 0],
];
// Objects with `amenity=parking`, in a file of each encoding and exporter.
const PARKINGS = {
  'mc-monaco.osm.pbf': 93,
  'de-heidelberg.osm.pbf': 979,
  'de-berlin-neukoelln.osm': 23,
  'dk-copenhagen.geojson': 597,
  'gb-west-yorkshire.geojson.gz': 6244,
  'is-iceland.geojson.gz': 3847,
  'se-orebro-region.geojson': 1780,
  'fi-helsinki-region.json': 191,
};
const MONDAY = Date.parse('2027-01-11T09:00Z');

const official = (file) => openDataPath(`official/${file}`);
const osmFiles = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(openDataPath(`osm/${folder}`)).map((file) => openDataPath(`osm/${folder}/${file}`)),
  );

describe('real open data', { skip: withoutOpenData }, () => {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.close());

  async function totalsAt(ref, ...hours) {
    const offer = await server.db.one('SELECT tariff FROM offers WHERE ref = $1', [`0 ${ref}`]);
    const stay = (length) => ({
      startMs: MONDAY,
      seconds: length * 3600,
      timezone: 'Europe/Paris',
    });
    return offer && hours.map((length) => priceStay(offer.tariff, stay(length))?.totalMinor);
  }

  test('the OpenStreetMap files import, with every car park accounted for', async () => {
    // The two largest are left to the run on PostgreSQL.
    const files = osmFiles('parking', 'full', 'geojson', 'overpass').filter(
      (file) => !server.db.embedded || !file.endsWith('.gz'),
    );
    const reports = await importInto(server, { format: 'osm' }, ...files);
    for (const [index, { carParks, leftOut, faults }] of reports.entries()) {
      const name = path.basename(files[index]);
      assert.ok(carParks > 0, name);
      if (!PARKINGS[name]) continue;
      assert.equal(carParks + totalOf(leftOut) + totalOf(faults), PARKINGS[name], name);
    }
    assert.deepEqual(await totalsAt('osm:way/37429360', 2, 12), [400, 1000]);
  });

  test('OpenStreetMap addresses reach the geocoder', async () => {
    // The embedded engine is too slow for them all.
    const files = osmFiles('addresses').filter(
      (file) => !server.db.embedded || /krems|rome/.test(file),
    );
    const reports = await importInto(server, { format: 'osm' }, ...files);
    assert.ok(reports.every((report) => report.places > 100));
    const driver = await server.newUser();
    const [first] = await driver.ok.get('/geocode?q=Boulevard des Moulins Monaco');
    assert.deepEqual([first.name, first.countryCode], ['Boulevard des Moulins', 'MC']);
  });

  for (const [options, file, carParks, priced] of OFFICIAL) {
    test(`${file} imports`, async () => {
      const [report] = await importInto(server, options, official(file));
      assert.deepEqual([report.carParks, report.priced], [carParks, priced]);
    });
  }

  test('every published total of a consistent public row of the French base is our price', async () => {
    const rows = parse(readFileSync(official('fr/bnls.csv')), { columns: true, delimiter: ';' });
    let checked = 0;
    for (const row of rows) {
      const hours = [1, 2, 3, 4, 24].filter((length) => row[`tarif_${length}h`]);
      const totals = hours.map((length) => Math.round(row[`tarif_${length}h`] * 100));
      if (totals.length === 0) continue;
      const consistent =
        totals.every((total, i) => i === 0 || total >= totals[i - 1]) &&
        (row.gratuit === '1') === totals.every((total) => total === 0);
      const expected = consistent && row.type_usagers === 'tous' ? totals : undefined;
      assert.deepEqual(await totalsAt(`bnls:${row.id}`, ...hours), expected, row.id);
      if (expected) checked++;
    }
    assert.ok(checked > 400, `${checked} rows`);
  });

  test('two hours at Place Vendôme cost 10.40 EUR, with their source', async () => {
    await server.features.offers.sweep();
    const driver = await server.newUser();
    const { locations, offers } = await driver.ok.get(
      '/offers?lat=48.867835&lng=2.330001&radius=100&duration=120',
    );
    const place = locations.find(({ name }) => name === 'VENDOME');
    const offer = offers.find(({ locationId }) => locationId === place.id);
    assert.deepEqual(
      [offer.totalMinor, offer.currency, offer.exact, offer.bookable, offer.providerName],
      [1040, 'EUR', true, false, 'Base nationale des lieux de stationnement'],
    );
    assert.match(place.credits[0].text, /transport\.data\.gouv\.fr/);
  });

  test('matching is precise on the model-labelled sample', async (t) => {
    const sample = readFileSync(new URL('matchingSample.tsv', import.meta.url));
    const stored = await server.db.many(
      'SELECT ref, location_id FROM location_records WHERE strip IS NOT NULL',
    );
    const idOf = new Map(stored.map(({ ref, locationId }) => [ref, locationId]));
    const pairs = parse(sample, { delimiter: '\t', comment: '#' });
    const same = pairs.filter(([label]) => label === 'same');
    const merged = pairs.filter(([, a, b]) => idOf.has(a) && idOf.get(a) === idOf.get(b));
    const right = merged.filter(([label]) => label === 'same');
    t.diagnostic(
      `${pairs.length} pairs, ${same.length} same, ${merged.length} merged, ${right.length} rightly`,
    );
    assert.deepEqual(
      merged.filter(([label]) => label !== 'same'),
      [],
    );
    assert.ok(right.length / same.length >= 0.85);
  });

  test('a second import changes nothing', async () => {
    const earlier = await fingerprint(server);
    await importInto(server, { format: 'osm' }, ...osmFiles('full', 'overpass'));
    for (const [options, file] of OFFICIAL) await importInto(server, options, official(file));
    assert.deepEqual(await fingerprint(server), earlier);
  });

  test('projected coordinates and the wrong format are refused with their cause', async () => {
    const earlier = await fingerprint(server);
    for (const [options, file, message] of [
      [{ format: 'geojson' }, 'de/freiburg-garages.geojson', /projected \(.*25832\)/],
      [{ format: 'datex2' }, 'datex2/stuttgart-static.xml', /projected coordinates/],
      [{ format: 'osm' }, 'fr/bnls.csv', /--format bnls/],
      [{ format: 'csv' }, 'fr/bnls.csv', /--format bnls/],
      [{ format: 'geojson' }, 'ch/sbb-park-and-rail.json.gz', /--format sbb/],
      [{ format: 'osm' }, 'datex2/vrs_vaihingen-static.xml', /--format datex2/],
      [{ format: 'sbb' }, 'de/jena.geojson', /--format geojson/],
      [{ format: 'osm' }, 'de/jena.geojson', /--format geojson/],
      [{ mapping: 'munich' }, 'de/bielefeld.csv', /columns are missing: ID, Name/],
      [{ mapping: 'jena' }, 'it/milan-public-car-parks.geojson', /No feature has .*name/],
    ]) {
      await assert.rejects(importInto(server, options, official(file)), message);
    }
    assert.deepEqual(await fingerprint(server), earlier);
  });
});
