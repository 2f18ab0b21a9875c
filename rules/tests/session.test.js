import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { nextPriceStep, reminderAtMs, runningCost, stopEndMs } from '../session.js';
import { MINUTE_MS } from '../time.js';
import { holds } from './support.js';
import { anyTariff } from './tariffs.js';

const at = (time) => Date.parse(`2027-03-01T${time}:00Z`);
const session = (fields) => ({
  state: 'active',
  start: '2027-03-01T08:00:00Z',
  leaveBy: '2027-03-01T12:00:00Z',
  place: { timezone: 'Europe/Stockholm' },
  tariff: { ratePerHourMinor: 2000 },
  ...fields,
});

test('a Stop ends a session at the tap, within what is possible', () => {
  assert.equal(stopEndMs(session(), at('10:05'), at('13:00')), at('10:05'));
  assert.equal(stopEndMs(session(), 0, at('09:00')), at('08:00'));
  assert.equal(stopEndMs(session(), at('11:00'), at('09:00')), at('09:00'));
  assert.equal(stopEndMs(session(), at('13:00'), at('13:00')), at('12:00'));
  const extended = session({ extendedAt: '2027-03-01T09:30:00Z' });
  assert.equal(stopEndMs(extended, at('09:00'), at('11:00')), at('09:30'));
});

test('the running cost stops at the end', () => {
  assert.equal(runningCost(session(), at('10:05')).totalMinor, 4500);
  assert.equal(runningCost(session(), at('18:00')).totalMinor, 8000);
});

test('the next step skips time that costs nothing more', () => {
  assert.deepEqual(nextPriceStep(session(), at('10:05')), { atMs: at('10:15'), totalMinor: 5000 });
  const minimum = session({ tariff: { ratePerHourMinor: 2000, minChargeMinor: 2000 } });
  assert.deepEqual(nextPriceStep(minimum, at('08:05')), { atMs: at('09:00'), totalMinor: 2500 });
  const capped = session({ tariff: { ratePerHourMinor: 2000, dailyCapMinor: 3000 } });
  assert.equal(nextPriceStep(capped, at('10:00')), null);
  assert.equal(nextPriceStep(session(), at('11:50')), null);
});

test('the running cost stays until the next step, and is then what the step said', () => {
  const minutes = fc.integer({ min: 1, max: 4000 });
  holds(anyTariff, minutes, minutes, fc.boolean(), (tariff, length, elapsed, charge) => {
    const leaveBy = at('08:00') + length * MINUTE_MS;
    const running = session({ tariff, leaveBy, charge });
    const costAt = (ms) => runningCost(running, ms).totalMinor;
    const now = at('08:00') + elapsed * MINUTE_MS - 17;
    const step = nextPriceStep(running, now);
    assert.equal(costAt(step?.atMs ?? leaveBy), costAt(now));
    if (!step) return;
    assert.ok(step.atMs >= now && step.totalMinor > costAt(now));
    assert.equal(costAt(step.atMs + 1), step.totalMinor);
  });
});

test('the reminder comes 10 minutes before the end, or not at all', () => {
  assert.equal(reminderAtMs(session(), at('08:00')), at('11:50'));
  assert.equal(reminderAtMs(session(), at('11:51')), null);
  assert.equal(reminderAtMs(session({ state: 'ended' }), at('09:00')), null);
});
