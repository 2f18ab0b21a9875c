import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findLedgerFaults } from '../../earnings/reconcile.js';
import { assertRefused } from '../support/client.js';
import { LISTED, PRIVATE, at, fullAccount } from '../support/fullAccount.js';
import { newDriver, park } from '../support/sessions.js';
import { startTestServer } from '../support/server.js';
import { liveSpace } from '../support/spaces.js';
import { dumpTables } from '../support/tables.js';

const server = await startTestServer({ SANDBOX_SIGN_IN: 'password' });
after(server.close);
const { db } = server;

async function assertBlocked(user, path, codes) {
  const answer = await user.delete(path);
  assertRefused(answer, 409, 'deletion_blocked');
  assert.deepEqual(answer.body.blockers.map(({ code }) => code).sort(), codes);
}

/** Where the database has each of `traces`, as text in any letter case or as bytes. */
async function findTraces(traces) {
  const tables = Object.entries(await dumpTables(db));
  return Object.entries(traces).flatMap(([name, trace]) => {
    const spellings = [String(trace).toLowerCase(), Buffer.from(String(trace)).toString('hex')];
    return tables
      .filter(([, rows]) => spellings.some((spelling) => rows.toLowerCase().includes(spelling)))
      .map(([table]) => ({ name, table }));
  });
}

test('deletion leaves no trace of a driver and host, and the books keep their totals', async () => {
  const { owner, operator, neighbour, stay, photo, hosting } = await fullAccount(server);
  const { bytes } = await db.one('SELECT large AS bytes FROM photos WHERE id = $1', [photo.id]);
  const traces = { ...PRIVATE, ...LISTED, photo: Buffer.from(bytes).toString('hex').slice(-200) };
  await operator.ok.get(`/operator/sessions?q=${PRIVATE.plate}`);
  await operator.ok.post(`/operator/sessions/${stay.id}/refunds`, {
    amountMinor: 10,
    reason: `${PRIVATE.name} could not get in`,
  });

  const own = await park(owner, { offerId: neighbour.offerId, durationMinutes: 60 });
  const guest = await hosting.startStay({ start: at('15:00'), durationMinutes: 60 });
  await assertBlocked(owner, '/account?forfeit=true', [
    'earnings_owed',
    'host_booking',
    'open_session',
  ]);
  await owner.ok.post(`/sessions/${own.id}/stop`, {});
  await guest.driver.ok.post(`/sessions/${guest.id}/cancel`);
  await assertBlocked(owner, '/account', ['earnings_owed']);

  const bookable = async () => (await operator.ok.get('/coverage')).countries[0].bookable;
  assert.equal(await bookable(), 2);
  const found = new Set((await findTraces(traces)).map(({ name }) => name));
  assert.deepEqual([...found], Object.keys(traces), 'the search finds all while the account lives');
  const totals = async () => ({
    earnings: await db.one('SELECT count(*), sum(amount_minor) FROM ledger_lines'),
    payouts: await db.many('SELECT id, state, amount_minor FROM payouts ORDER BY id'),
    sessions: await db.one('SELECT count(*), sum(captured_minor - refunded_minor) FROM sessions'),
    climate: await operator.ok.get('/operator/climate'),
    climateAudit: await operator.ok.get('/operator/climate/audit'),
  });
  const before = await totals();
  assert.ok((await owner.ok.get('/climate')).totalKg > 0);

  await owner.ok.delete('/account?forfeit=true');

  assert.deepEqual(await findTraces(traces), []);
  assert.deepEqual(await db.many('SELECT id FROM photos'), []);
  assert.deepEqual(await totals(), before);
  assert.deepEqual(await findLedgerFaults(db), []);
  assert.equal(await bookable(), 1);
  for (const path of ['/account', '/sessions', '/coverage']) {
    assert.equal((await owner.get(path)).status, 401, path);
  }
  const receipt = await guest.driver.ok.get(`/sessions/${guest.id}`);
  assert.equal(receipt.place.name, 'Private space');
});

test('a past and a future booking: deletion is refused, and the host keeps the plate', async () => {
  await server.setClock(at('12:00'));
  const { host, space, offerId } = await liveSpace(server);
  const driver = await newDriver(server, { plate: 'KEEP123' });
  await park(driver, { offerId, durationMinutes: 60 });
  await server.setClock(at('14:00'));
  await park(driver, { offerId, start: at('18:00'), durationMinutes: 60 });

  await assertBlocked(driver, '/account?forfeit=true', ['open_session']);

  const bookings = await host.ok.get(`/spaces/${space.id}/bookings`);
  assert.deepEqual(
    bookings.map(({ state, plate }) => [state, plate]),
    [
      ['pending', 'KEEP123'],
      ['ended', 'KEEP123'],
    ],
  );
});
