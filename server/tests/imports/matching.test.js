import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { METRES_PER_DEGREE } from '@kerbwise/rules/geo';
import { createPairStore } from '../../imports/formats/osm/pairStore.js';
import { resolveLocations, withdrawLocations } from '../../locations/resolve.js';
import { scratchFile } from '../support/imports.js';
import { runScript } from '../support/process.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);
const { db } = server;

let sites = 0;

/** A fresh site. `place(source, …rows)` resolves rows that lie `metres` north of it. */
function newSite() {
  const site = ++sites;
  return (source, ...rows) =>
    db.transaction((tx) =>
      resolveLocations(
        tx,
        source,
        rows.map(({ metres = 0, ref = `${source}-${site}`, ...row }) => ({
          ref,
          lat: 49.9995 + metres / METRES_PER_DEGREE,
          lng: 7 + site / 10,
          source: 'partner',
          ...row,
        })),
      ),
    );
}

async function areOne(first, second) {
  const place = newSite();
  return (await place('a', first))[0] === (await place('b', second))[0];
}

test('one car park is one location, however its name is written', async () => {
  for (const [a, b, metres] of [
    ['Parkhaus Königstraße', 'Koenigstr.', 200],
    ['VENDOME', 'Parking Vendôme - Indigo', 30],
    ['Parking St-Jean P1', 'P1 Saint Jean', 30],
    ['Salvatorgarage', 'Garage Salvator', 30],
    ['Arena', 'Floirac Arena', 40],
  ]) {
    assert.ok(await areOne({ name: a }, { name: b, metres }), `${a}, ${b}`);
  }
  assert.ok(
    await areOne({ name: 'A', zoneCode: 'z-12' }, { name: 'Hof', zoneCode: 'Z12', metres: 90 }),
  );
  assert.ok(await areOne({ ref: 'osm:way/1', name: 'Hof' }, { ref: 'osm:way/1', metres: 600 }));
});

test('neighbours stay apart, and so do namesakes further off', async () => {
  for (const [a, b, metres = 5] of [
    ['Rathaus', 'Theater', 0],
    ['Car park', 'Car park', 0],
    ['Airport P1', 'Airport P2'],
    ['Terminal D', 'Terminal L'],
    ['Gare Nord', 'Gare'],
    ['Parkhaus Bahnhof', 'Parkplatz Bahnhof'],
    ['Q-Park Centrum', 'APCOA Centrum'],
    ['Arena', 'Floirac Arena', 120],
    ['Rathaus', 'Rathaus', 300],
  ]) {
    assert.ok(!(await areOne({ name: a }, { name: b, metres })), `${a}, ${b}`);
  }
  assert.ok(!(await areOne({ name: 'Hof', zoneCode: '1' }, { zoneCode: '1', metres: 400 })));
  assert.ok(!(await areOne({ ref: '17', name: 'Hof' }, { ref: '17', metres: 400 })));
});

test('of two namesakes in one source, only the nearer is matched', async () => {
  const place = newSite();
  const [known] = await place('a', { name: 'Markt' });
  const rows = [100, 20].map((metres) => ({ ref: `markt-${metres}`, name: 'Markt', metres }));
  const [far, near] = await place('b', ...rows);
  assert.deepEqual([far === known, near === known], [false, true]);
});

test('partners that report a place at the same moment get one location', async () => {
  const place = newSite();
  const ids = await Promise.all([...'abcdef'].map((source) => place(source, { name: 'Dom' })));
  assert.equal(new Set(ids.flat()).size, 1);
});

test('a host’s space is never matched, not even by its id', async () => {
  const place = newSite();
  const { id } = await db.one(
    `INSERT INTO locations (lat, lng, name, country_code, timezone, source)
     VALUES (49.9995, $1, 'Einfahrt', 'DE', 'Europe/Berlin', 'host') RETURNING id`,
    [7 + sites / 10],
  );
  assert.notEqual((await place('a', { ref: id, name: 'Einfahrt' }))[0], id);
});

test('a location merges its sources, and demo data does not keep it on the map', async () => {
  const place = newSite();
  const credited = (text) => ({ credits: [{ text }] });
  const [id] = await place('demo', { name: 'Oper', demo: true, hasEvCharging: true });
  await place('osm', { ref: 'o', name: 'Oper', source: 'osm', details: credited('OSM') });
  await place('city', { ref: 'c', name: 'OPER', source: 'official', details: credited('City') });
  const read = () =>
    db.one('SELECT name, demo, has_ev_charging, listed, details FROM locations WHERE id = $1', [
      id,
    ]);
  const details = { credits: [{ text: 'City' }, { text: 'OSM' }] };
  const merged = { name: 'OPER', demo: false, hasEvCharging: false, listed: true, details };
  assert.deepEqual(await read(), merged);
  await db.transaction((tx) => withdrawLocations(tx, 'city', ['c']));
  assert.deepEqual(await read(), { ...merged, name: 'Oper', details: credited('OSM') });
  await db.transaction((tx) => withdrawLocations(tx, 'osm', ['o']));
  assert.equal((await read()).listed, false);
});

test('node positions come back from the temporary file, whatever their order', () => {
  const store = createPairStore();
  const ids = [...Array.from({ length: 2000 }, (_, n) => 12e9 + n * 3), 5, -4];
  for (const id of ids) store.set(id, id / 7, -id);
  for (const id of ids) assert.deepEqual(store.get(id), [id / 7, -id]);
  assert.equal(store.get(12e9 + 1), undefined);
  store.close();
});

test('the command reports, finds files where npm was run, and fails with a cause', async () => {
  const file = scratchFile('lots.csv', 'id,name,lat,lng\n1,Hof,48,11\n2,Lost,,\n');
  const env = { ...server.env, INIT_CWD: file.replace('lots.csv', '') };
  const run = (...args) => runScript(['server/commands/import.js', ...args], env);
  const [good, unknown] = await Promise.all([
    run('--format', 'csv', 'lots.csv'),
    run('--format', 'xls', 'x'),
  ]);
  assert.equal(good.code, 0, good.output);
  assert.match(good.output, /Imported 1 car parks[^]*no readable coordinates \(row 3\)/);
  assert.equal(unknown.code, 1);
  assert.match(unknown.output, /^--format must be one of: osm, bnls/);
});
