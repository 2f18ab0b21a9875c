import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PAYOUT_ZONE, hostShare, settle, waitReason, weekStart } from '../payout.js';
import { wallClock } from '../time.js';
import { holds } from './support.js';

const at = (commissionBasisPoints, ...amounts) =>
  amounts.map((amountMinor) => ({ amountMinor, commissionBasisPoints }));

test('commission is rounded once for each rate', () => {
  assert.equal(hostShare(150, 2000), 120);
  assert.equal(settle(at(2000, 667, 667, 666)).netMinor, 1600);
  assert.equal(settle(at(2000, -500, 2000)).netMinor, 1200);
  assert.deepEqual(settle([...at(2000, 333, 333), ...at(1250, 100)]), {
    grossMinor: 766,
    commissionMinor: 146,
    netMinor: 620,
    rates: [
      { basisPoints: 1250, grossMinor: 100, commissionMinor: 13 },
      { basisPoints: 2000, grossMinor: 666, commissionMinor: 133 },
    ],
  });
});

test('a full refund in a later payout takes back exactly what was paid', () => {
  holds(fc.nat(1e8), fc.nat(10_000), (gross, rate) => {
    assert.equal(hostShare(gross, rate) + hostShare(-gross, rate), 0);
    assert.ok(hostShare(gross, rate) >= 0 && hostShare(gross, rate) <= gross);
  });
});

test('the minimum is ten whole units after commission', () => {
  const reason = (gross, currency = 'EUR', hasBankAccount = true) =>
    waitReason({ netMinor: hostShare(gross, 2000), currency, hasBankAccount });
  assert.equal(reason(1250), null);
  assert.equal(reason(1249), 'below_minimum');
  assert.equal(reason(13, 'ISK'), null);
  assert.equal(reason(11, 'ISK'), 'below_minimum');
  assert.equal(reason(5000, 'EUR', false), 'no_bank_account');
  assert.equal(reason(-1), 'negative_balance');
  assert.equal(reason(0), 'nothing_due');
});

test('a week starts on Monday at midnight in Brussels, across changes of the clocks', () => {
  const start = (time, later) => new Date(weekStart(Date.parse(time), later)).toISOString();
  assert.equal(start('2027-03-28T21:59:59Z'), '2027-03-21T23:00:00.000Z');
  assert.equal(start('2027-03-28T22:00:00Z'), '2027-03-28T22:00:00.000Z');
  assert.equal(start('2027-10-31T12:00:00Z', 1), '2027-10-31T23:00:00.000Z');
  holds(fc.integer({ min: Date.UTC(2001, 0), max: Date.UTC(2099, 0) }), (ms) => {
    const { weekday, hour, minute } = wallClock(weekStart(ms), PAYOUT_ZONE);
    assert.deepEqual([weekday, hour, minute], [1, 0, 0]);
    assert.ok(weekStart(ms) <= ms && ms < weekStart(ms, 1));
  });
});
