import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { after, describe, test } from 'node:test';
import fc from 'fast-check';
import { readGeoNames } from '../../places/geonames.js';
import { loadTowns } from '../../places/towns.js';
import { assertRefused } from '../support/client.js';
import { importPlaces, seededPicks, withTypo } from '../support/places.js';
import { startTestServer } from '../support/server.js';
import { LOCAL_CAPITAL_NAMES, SAMPLE_PLACES } from './samples.js';

const server = await startTestServer();
after(server.close);
const driver = await server.newUser();
await importPlaces(server.db, 'samples', SAMPLE_PLACES);

const search = (q, more) => driver.ok.get(`/geocode?${new URLSearchParams({ q, ...more })}`);
const label = ({ name, address }) => `${name}, ${address}`;
const isAt = (hit, town) => hit?.lat === town.lat && hit.lng === town.lng;

async function assertFirst(queries, expected, more) {
  for (const query of [queries].flat()) {
    const [first] = await search(query, more);
    assert.equal(first && label(first), expected, query);
  }
}

describe('towns', () => {
  test('are found without accents, in other spellings and in other scripts', async () => {
    await assertFirst(['Malmoe', 'malmo', 'MALMÖ', 'Malmø'], 'Malmö, Sweden');
    await assertFirst(['Lodz', 'Łódź'], 'Łódź, Poland');
    await assertFirst(['Kobenhavn', 'Koebenhavn', 'Kopenhagen'], 'Copenhagen, Denmark');
    await assertFirst(['Athens', 'Αθήνα', 'Athènes', '雅典'], 'Athens, Greece');
    await assertFirst(['Aarhus', 'Århus', 'Arhus'], 'Århus, Denmark');
    await assertFirst(['St Etienne', 'saint etienne'], 'Saint-Étienne, France');
    await assertFirst(['Münch', 'Muenchen', 'München, Deutschland'], 'Munich, Germany');
  });

  test('every capital is first by its English name and by its local name', async () => {
    for (const capital of loadTowns().filter((town) => town.capital)) {
      for (const name of [capital.name, LOCAL_CAPITAL_NAMES[capital.countryCode] ?? []].flat()) {
        assert.ok(isAt((await search(name))[0], capital), name);
      }
    }
  });

  test('nine in ten names with a typo are in the top five', async () => {
    const pick = seededPicks(6);
    const cities = loadTowns().filter((town) => town.population >= 20_000 && !town.district);
    const missed = [];
    for (let count = 0; count < 200; count++) {
      const city = cities[pick(cities.length)];
      const typed = withTypo(city.name, pick);
      if (!(await search(typed)).slice(0, 5).some((hit) => isAt(hit, city))) missed.push(typed);
    }
    assert.ok(missed.length <= 20, missed.join());
  });

  test('the larger comes first, unless the smaller is near or its country is named', async () => {
    await assertFirst('Frankfurt', 'Frankfurt am Main, Germany');
    await assertFirst('Frankfurt', 'Frankfurt (Oder), Germany', { lat: 52.34, lng: 14.5 });
    await assertFirst('Brest', 'Brest, Belarus');
    await assertFirst('Brest, France', 'Brest, France');
    await assertFirst('Brest', 'Brest, France', { lat: 48.4, lng: -4.4 });
  });

  test('a small town says where it is, in the language asked for', async () => {
    await assertFirst('Eppelheim', 'Eppelheim, near Heidelberg, Germany');
    await assertFirst('Eppelheim', 'Eppelheim, bei Heidelberg, Deutschland', { language: 'de' });
  });

  test('an unknown street leads to its town, and a country to its capital', async () => {
    await assertFirst(['Rua Augusta 24, 1100-053 Lisboa', 'Portugal'], 'Lisbon, Portugal');
  });

  test('an imported town shows once, and adds its names to the built-in one', async () => {
    assert.equal((await search('Aachen')).filter(({ name }) => name === 'Aachen').length, 1);
    await assertFirst('Kaiserstadt', 'Aachen, Germany');
    await assertFirst('Orsbach', 'Orsbach, near Aachen, Germany');
  });
});

describe('imported places', () => {
  test('street and number are found in any order, spelling and language', async () => {
    const typed = [
      'Pontstraße 41',
      '41 Pontstrasse',
      'Pontstr. 41, 52062 Aachen, Germany',
      'aachen pont str 41',
      'Pontstraße 41 Aix-la-Chapelle',
      'Pontstraße 41 Aach',
      'Pontstraße 41/3 Aachen',
      'Pontsrtaße 41 Aachen',
      'Pontstraße 41 Aahcen',
    ];
    await assertFirst(typed, 'Pontstraße 41, 52062 Aachen, Germany');
    await assertFirst(['Pontstraße 4', 'Pontstraße 4 a'], 'Pontstraße 4a, 52062 Aachen, Germany');
    await assertFirst('Pontstraße 99', 'Pontstraße, Aachen, Germany');
  });

  test('a street shows at every letter as it is typed, and once', async () => {
    for (let length = 5; length <= 'Pontstraße Aachen'.length; length++) {
      const hits = await search('Pontstraße Aachen'.slice(0, length), { lat: 50.77, lng: 6.08 });
      assert.equal(hits.filter(({ name }) => name === 'Pontstraße').length, 1, `${length} letters`);
    }
  });

  test('numbers in a name, fillers and first names do not get in the way', async () => {
    const mai = '12 Rue du 8 Mai 1945, Lyon, France';
    await assertFirst(['12 rue du 8 mai 1945', 'rue 8 mai 1945 12 Lyon'], mai);
    await assertFirst(
      ['Via Garibaldi 3 Torino', 'Garibaldi 3'],
      'Via Giuseppe Garibaldi 3, Turin, Italy',
    );
  });

  test('of streets with one name, the named town wins, then the near, then the larger', async () => {
    const [berlin, aachen] = ['Berlin', 'Aachen'].map((town) => `Hauptstraße 1, ${town}, Germany`);
    await assertFirst('Hauptstr 1', berlin);
    await assertFirst('Hauptstr 1', aachen, { lat: 50.8, lng: 6.1 });
    await assertFirst('Hauptstr 1 Berlin', berlin, { lat: 50.8, lng: 6.1 });
    await assertFirst('Hauptstr 1, 52062', aachen);
  });

  test('postcodes, stations, airports, stadiums and car parks are found', async () => {
    await assertFirst(['NP20 1DA', 'np201da'], 'NP20 1DA, Newport, United Kingdom');
    await assertFirst(
      ['Aachen Hbf', 'Hauptbahnhof Aachen', 'Aachen station'],
      'Aachen Hauptbahnhof, Aachen, Germany',
    );
    assert.equal((await search('Munich airport'))[0].name, 'Flughafen München');
    assert.equal((await search('tivoli', { lat: 50.8, lng: 6.1 }))[0].category, 'stadium');
    await assertFirst('Parkhaus Büchel', 'Parkhaus Büchel, Aachen, Germany');
  });

  test('a second import changes nothing, and a later one moves and removes', async () => {
    const stored = () =>
      server.db.many('SELECT ctid, xmin FROM places UNION ALL SELECT ctid, xmin FROM place_keys');
    const before = await stored();
    await importPlaces(server.db, 'samples', SAMPLE_PLACES);
    assert.deepEqual(await stored(), before);

    const street = (ref, name, lat) => ({ ref, kind: 'street', name, lat, lng: 18.06 });
    await importPlaces(server.db, 'later', [
      street('1', 'Provgatan', 59.33),
      street('2', 'Rivningsgatan', 59.33),
    ]);
    await importPlaces(server.db, 'later', [street('1', 'Provgatan', 59.34)]);
    assert.deepEqual(
      (await search('Provgatan')).map(({ lat }) => lat),
      [59.34],
    );
    assert.deepEqual(await search('Rivningsgatan'), []);
  });
});

test('a pin gets its house, else its street, else its town', async () => {
  const at = (lat, lng) => driver.get(`/geocode/reverse?lat=${lat}&lng=${lng}`);
  assert.deepEqual((await at(50.7781, 6.0821)).body, {
    name: 'Pontstraße 41',
    address: 'Pontstraße 41, 52062 Aachen',
    lat: 50.7781,
    lng: 6.0821,
    countryCode: 'DE',
    timezone: 'Europe/Berlin',
    currency: 'EUR',
  });
  assert.equal((await at(50.7805, 6.0796)).body.address, 'Pontstraße, Aachen');
  assert.equal((await at(55.6, 13.0)).body.address, 'Malmö');
  assertRefused(await at(40.7, -74), 422, 'outside_coverage');
});

test('the base map has the largest towns, and streets only close up', async () => {
  const within = (box) => driver.ok.get(`/basemap?${new URLSearchParams(box)}`);
  const europe = await within({ south: 35, west: -10, north: 65, east: 25 });
  assert.deepEqual(
    [europe.places.length, europe.places[0].name, europe.streets],
    [80, 'London', []],
  );
  const close = await within({ south: 50.77, west: 6.07, north: 50.79, east: 6.09 });
  assert.deepEqual(
    close.places.map(({ name }) => name),
    ['Aachen'],
  );
  assert.deepEqual(
    close.streets.map(({ name }) => name),
    ['Pontstraße', 'Pontstraße'],
  );
});

test('bad input is refused, and no text makes a search fail', async () => {
  for (const query of [
    '',
    'q=',
    'q=a&lat=1',
    'q=a&lat=91&lng=0',
    'q=%00',
    `q=${'a'.repeat(201)}`,
  ]) {
    assertRefused(await driver.get(`/geocode?${query}`), 422, 'invalid_input');
  }
  assertRefused(await driver.get('/basemap?south=2&north=1&west=0&east=1'), 422, 'invalid_input');
  const word = fc.oneof(
    fc.constantFrom('12', '4a', '52062', 'de', 'Str.', 'Aachen', 'France', "'%_\\", '(', 'ь'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }),
  );
  const answers = async (words) => Array.isArray(await search(`${words.join(' ')}.`));
  await fc.assert(fc.asyncProperty(fc.array(word, { maxLength: 12 }), answers), {
    seed: 3,
    numRuns: 80,
  });
});

test('a GeoNames file gives its towns and names its bad lines', async () => {
  const line = (lat, country) =>
    [
      '7',
      'Visby',
      'Visby',
      'Wisby',
      lat,
      '18.29',
      'P',
      'PPLA',
      country,
      ...Array(5).fill(''),
      '24330',
      '',
      '',
      '',
      '',
    ].join('\t');
  const read = (text) => Readable.from(readGeoNames(Readable.from([text]))).toArray();
  const town = { name: 'Visby', lat: 57.64, lng: 18.29, population: 24330, capital: false };
  assert.deepEqual(
    await read(`${line('57.64', 'SE')}\r\n\r\n${line('', 'SE')}\n${line('1', 'US')}\n7\tVis`),
    [
      { ref: 'geonames:7', kind: 'town', otherNames: ['Wisby'], ...town },
      { line: 3, problem: 'no valid coordinates' },
      { line: 5, problem: '2 columns where GeoNames has 19' },
    ],
  );
  await assert.rejects(read('id,name\n1,Visby'), /not a GeoNames file/);
});
