// What the session tests share: one server for a file, and a clean slate for each test.
import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kerbwise/rules/time';
import { findSessionFaults } from '../../sessions/reconcile.js';
import { addPartner } from '../support/offers.js';
import { startTestServer } from '../support/server.js';
import { gatewayBooks, newDriver, setPayments } from '../support/sessions.js';

const FIRST_MONDAY = Date.parse('2031-01-06T00:00:00Z');
const TESTS_APART_MS = 52 * 7 * DAY_MS;

/** The partners' sessions that do not end when ours do. */
export async function untoldEnds(db, partnersDb) {
  const ours = await db.many('SELECT id, coalesce(actual_end, start) AS ended_at FROM sessions');
  const endOf = new Map(ours.map(({ id, endedAt }) => [id, endedAt.getTime()]));
  const theirs = await partnersDb.many('SELECT session_id, ended_at FROM sandbox_partner_sessions');
  return theirs.filter(({ sessionId, endedAt }) => endedAt?.getTime() !== endOf.get(sessionId));
}

export async function startScenes(env) {
  const server = await startTestServer({ GATEWAY_TIMEOUT_MS: '1000', ...env });
  let count = 0;
  let tidy;

  /** Monday 08:00 UTC in winter, a driver, and a partner's car park in Sweden at 20 SEK an hour. */
  async function scene(offerFields) {
    const day = FIRST_MONDAY + count * TESTS_APART_MS;
    const id = `partner${count++}`;
    const location = { ref: id, lat: 59.5 + count / 3, lng: 16 };
    const row = { location, currency: 'SEK', ratePerHourMinor: 2000, ...offerFields };
    const at = (time, days = 0) => {
      const [hours, minutes] = time.split(':').map(Number);
      return new Date(day + days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS).toISOString();
    };

    await server.setClock(at('08:00'));
    const partner = await addPartner(server, { id, offers: [row] });
    const setPartner = (mode, changes) =>
      partner.update({ mode, offers: [{ ...row, ...changes }] });
    const driver = await newDriver(server);
    const before = {
      SEK: await gatewayBooks(server, 'SEK'),
      EUR: await gatewayBooks(server, 'EUR'),
    };
    tidy = () => setPartner('ok').then(() => server.setClock(at('08:00', 200)));

    return {
      driver,
      offerId: partner.offer.id,
      at,
      setPartner,
      clock: (time, days) => server.setClock(at(time, days)),
      /** Checks what this test has added to the gateway's books. What is not named must be 0. */
      async assertBooks(expected, currency = 'SEK') {
        const now = Object.entries(await gatewayBooks(server, currency));
        const added = now.map(([key, minor]) => [key, minor - before[currency][key]]);
        assert.deepEqual(Object.fromEntries(added), {
          held: 0,
          captured: 0,
          refunded: 0,
          ...expected,
        });
      },
    };
  }

  // Whatever a test leaves open or half done must come right by itself.
  afterEach(async () => {
    await setPayments(server, 'authorise');
    await tidy?.();
    assert.deepEqual(await findSessionFaults(server.db, server.features.gateway), []);
    assert.deepEqual(await untoldEnds(server.db, server.db), []);
  });
  after(server.close);
  return { server, scene };
}

/** Checks the named fields of a record. */
export function assertHas(record, expected) {
  const named = Object.keys(expected).map((key) => [key, record[key]]);
  assert.deepEqual(Object.fromEntries(named), expected);
}

export const stop = (driver, { id }, endedAt) =>
  driver.ok.post(`/sessions/${id}/stop`, { endedAt });

export const extend = (driver, { id }, plannedEnd) =>
  driver.post(`/sessions/${id}/extend`, { plannedEnd });

export const reread = (driver, { id }) => driver.ok.get(`/sessions/${id}`);

export const times = (count, make) => Promise.all(Array.from({ length: count }, make));
