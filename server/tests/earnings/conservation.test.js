import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@kerbwise/rules/time';
import fc from 'fast-check';
import { findLedgerFaults } from '../../earnings/reconcile.js';
import { earningHost, payoutDesk } from '../support/earnings.js';
import { startTestServer } from '../support/server.js';
import { gatewayBooks } from '../support/sessions.js';

const server = await startTestServer();
after(server.close);

const sum = (rows, read) => rows.reduce((total, row) => total + read(row), 0);
const pick = (list, n) => list[n % list.length];
let nowMs = Date.parse('2031-03-05T10:00:00Z');
const wait = (ms) => server.setClock(new Date((nowMs += ms)).toISOString());
const seen = new Set();

async function onPayout({ host, desk }, n, state, change) {
  const payouts = (await host.payouts()).filter((payout) => payout.state === state);
  if (payouts.length === 0) return;
  const payout = pick(payouts, n);
  const answers = await Promise.all([desk[change](payout), desk[change](payout)]);
  assert.ok(answers.every(({ status }) => status === 200));
  seen.add(change);
}

const STEPS = {
  async park({ host, stays }, n) {
    server.settings.commissionBasisPoints = pick([2000, 2000, 1250], n);
    stays.push(await host.startStay({ durationMinutes: 120 }));
    await wait((n % 180) * MINUTE_MS);
  },
  async stop({ stays }, n) {
    if (stays.length === 0) return;
    const { driver, id, start, plannedEnd } = pick(stays, n);
    const endedAt = new Date(Date.parse(start) + (n % 120) * MINUTE_MS).toISOString();
    await driver.ok.post(`/sessions/${id}/stop`, { endedAt });
    if (nowMs > Date.parse(plannedEnd)) seen.add('late stop');
  },
  async refund({ host, stays }, n) {
    if (stays.length === 0) return;
    const { driver, id } = pick(stays, n);
    const session = await driver.ok.get(`/sessions/${id}`);
    if (session.state !== 'ended' || session.amountMinor === 0) return;
    await host.refund(session, 1 + ((n * 7) % session.amountMinor));
    seen.add('refund');
  },
  run: ({ host }) => Promise.all([host.payOut(), host.payOut()]),
  days: (_, n) => wait((n % 9) * DAY_MS),
  send: (world, n) => onPayout(world, n, 'pending', 'sent'),
  fail: (world, n) => onPayout(world, n, 'pending', 'failed'),
  handBack: (world, n) => onPayout(world, n, 'sent', 'returned'),
};

/** What the gateway, which keeps books of its own, has captured and not refunded. */
async function takings() {
  const { captured, refunded } = await gatewayBooks(server, 'EUR');
  return captured - refunded;
}

async function assertBalanced(host, takenMinor) {
  const standing = (await host.payouts()).filter((payout) => payout.state !== 'failed');
  const { breakdown: open } = await host.ok.get('/earnings/accrued/EUR');
  const [accrued, pending, paid] = await host.balance();
  const commission = sum([...standing, ...open.rates], (each) => each.commissionMinor);
  assert.equal(takenMinor, paid + pending + commission + accrued);
  assert.ok(standing.every((payout) => payout.amountMinor >= 1000));

  const [figures] = (await host.ok.get('/earnings/overview')).currencies;
  assert.equal(
    sum(figures?.weeks ?? [], (week) => week.netMinor),
    paid + pending + accrued,
  );
}

test('captures less refunds equal payouts plus commission plus the open balance', async () => {
  const names = [...Object.keys(STEPS), 'park', 'park', 'run'];
  const step = fc.tuple(fc.constantFrom(...names), fc.noBias(fc.nat(10_000)));
  const history = fc.noShrink(fc.noBias(fc.array(step, { minLength: 25, maxLength: 25 })));
  const property = fc.asyncProperty(history, async (steps) => {
    await wait(DAY_MS);
    const host = await earningHost(server, { ratePerHourMinor: 1033 });
    const world = { host, desk: payoutDesk(host.operator), stays: [] };
    const before = await takings();
    for (const [name, n] of steps) {
      await STEPS[name](world, n);
      await assertBalanced(host, (await takings()) - before);
    }
    await wait(DAY_MS);
    await assertBalanced(host, (await takings()) - before);
    assert.deepEqual(await findLedgerFaults(server.db), []);
  });
  await fc.assert(property, { seed: 2027, numRuns: 4 });
  assert.deepEqual([...seen].sort(), ['failed', 'late stop', 'refund', 'returned', 'sent']);
});
