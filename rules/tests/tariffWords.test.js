import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayRuns, tariffTerms } from '../tariffWords.js';
import { holds } from './support.js';

test('a flat rate names its step, limits and fee', () => {
  const tariff = {
    ratePerHourMinor: 200,
    minChargeMinor: 100,
    dailyCapMinor: 1500,
    maxStayMinutes: 240,
    evExtraPerHourMinor: 150,
    fee: { basisPoints: 1500, minMinor: 19 },
  };
  assert.deepEqual(tariffTerms(tariff), [
    { kind: 'rate', rateMinor: 200 },
    { kind: 'step', minutes: 15 },
    { kind: 'minimum', amountMinor: 100 },
    { kind: 'cap', amountMinor: 1500 },
    { kind: 'feeShare', amountMinor: 0, basisPoints: 1500 },
    { kind: 'feeMinimum', amountMinor: 19 },
    { kind: 'charging', amountMinor: 150 },
    { kind: 'longest', minutes: 240 },
  ]);
});

test('tiers begin with the flat rate when the first starts later', () => {
  const tiers = [{ fromMinute: 60, ratePerHourMinor: 300 }];
  const expected = [
    { kind: 'first', minutes: 60, rateMinor: 0 },
    { kind: 'after', minutes: 60, rateMinor: 300 },
    { kind: 'step', minutes: 15 },
  ];
  assert.deepEqual(tariffTerms({ ratePerHourMinor: 0, tiers }), expected);
  const spelledOut = [{ fromMinute: 0, ratePerHourMinor: 0 }, ...tiers];
  assert.deepEqual(tariffTerms({ ratePerHourMinor: 999, tiers: spelledOut }), expected);
});

test('a ladder leaves out rungs that the next one repeats, and its last rung limits the stay', () => {
  const ladder = [60, 120, 180].map((upToMinutes, i) => ({
    upToMinutes,
    totalMinor: i < 2 ? 0 : 200,
  }));
  assert.deepEqual(tariffTerms({ ratePerHourMinor: 0, ladder, sampled: true }), [
    { kind: 'rung', minutes: 120, amountMinor: 0 },
    { kind: 'rung', minutes: 180, amountMinor: 200 },
    { kind: 'sampled' },
    { kind: 'longest', minutes: 180 },
  ]);
});

test('a minimum that reaches the cap is one flat price', () => {
  assert.deepEqual(
    tariffTerms({ ratePerHourMinor: 500, minChargeMinor: 2000, dailyCapMinor: 2000 }),
    [{ kind: 'flat', amountMinor: 2000 }],
  );
});

test('runs of days hold exactly the days, and never touch', () => {
  holds(fc.array(fc.integer({ min: 1, max: 7 })), (days) => {
    const runs = dayRuns(days);
    for (let day = 1; day <= 7; day++) {
      assert.equal(
        runs.some(([first, last]) => day >= first && day <= last),
        days.includes(day),
      );
    }
    assert.ok(runs.every(([first], i) => i === 0 || first > runs[i - 1][1] + 1));
  });
});
