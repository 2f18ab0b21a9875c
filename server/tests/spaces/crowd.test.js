// Many requests at one moment, through two server processes on one PostgreSQL.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { HOUR_MS } from '@kerbwise/rules/time';
import { emptyDatabase, withoutPostgres } from '../support/database.js';
import { spawnServer } from '../support/process.js';
import { confirm, gatewayBooks, newDriver } from '../support/sessions.js';
import { liveSpace } from '../support/spaces.js';

const CROWD = 200;
const hoursOn = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const outcome = ({ status, body }) => body.code ?? status;

describe('two servers', { skip: withoutPostgres }, () => {
  let database, servers, drivers;
  const heldMinor = async () => (await gatewayBooks(servers[0], 'EUR')).held;

  before(async () => {
    database = await emptyDatabase();
    servers = await Promise.all([spawnServer(database.env), spawnServer(database.env)]);
    drivers = await Promise.all(Array.from({ length: CROWD }, (_, n) => newDriver(servers[n % 2])));
  });

  after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
  });

  /** A space, and a request for two hours on it that is ready to confirm. */
  async function onOffer(capacity, fromHour) {
    const listing = await liveSpace(servers[0], { capacity });
    const start = hoursOn(fromHour);
    const wish = { offerId: listing.offerId, start, durationMinutes: 120 };
    const { terms } = await drivers[0].ok.post('/quotes', wish);
    return { ...listing, path: `/spaces/${listing.space.id}`, request: { ...wish, terms } };
  }

  for (const capacity of [1, 3]) {
    test(`${CROWD} bookings at once on capacity ${capacity} give exactly that many holds`, async () => {
      const { host, path, request } = await onOffer(capacity, capacity * 3);
      const heldBefore = await heldMinor();
      const answers = await Promise.all(drivers.map((driver) => confirm(driver, request)));
      assert.deepEqual(answers.map(outcome).sort(), [
        ...Array(capacity).fill(201),
        ...Array(CROWD - capacity).fill('space_full'),
      ]);
      assert.equal((await host.ok.get(`${path}/bookings`)).length, capacity);
      assert.equal((await heldMinor()) - heldBefore, capacity * 300);
    });
  }

  test('of a booking and an edit or deletion that rules it out, exactly one succeeds', async () => {
    const event = { type: 'event', eventStart: hoursOn(500), eventEnd: hoursOn(501) };
    const rivals = [
      ({ host, path }) => host.patch(path, event),
      ({ host, path }) => host.delete(path),
      ({ host }) => host.delete('/account'),
    ];
    for (let round = 0; round < 18; round++) {
      const offer = await onOffer(1, 24);
      const booking = confirm(drivers[round * 2 + 1], offer.request);
      // A booking makes more queries before the lock, so the rival starts after some of its own.
      for (let step = 0; step < round / 3; step++) await servers[0].api.ok.get('/health');
      const answers = await Promise.all([booking, rivals[round % 3](offer)]);
      const statuses = answers.map(({ status }) => (status < 300 ? 'done' : status)).sort();
      assert.deepEqual(statuses, [409, 'done'], answers.map(outcome).join());
    }
  });
});
