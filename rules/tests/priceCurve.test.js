import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { priceStay } from '../price.js';
import { priceCurve } from '../priceCurve.js';
import { holds } from './support.js';

const stayOf = (minutes) => ({ seconds: minutes * 60 });
const totalOf = (offer, minutes) => priceStay(offer, stayOf(minutes))?.totalMinor ?? null;

test('a daily cap makes the dearer provider cheaper from the first quarter past it', () => {
  const [plain, capped] = [
    { ratePerHourMinor: 200 },
    { ratePerHourMinor: 300, dailyCapMinor: 900 },
  ];
  const { longer, shorter } = priceCurve([plain, capped], stayOf(120));
  assert.deepEqual(longer, { offer: capped, minutes: 285 });
  assert.equal(shorter, null);
});

test('a minimum charge makes another provider cheaper for a short stay', () => {
  const [minimum, plain] = [
    { ratePerHourMinor: 100, minChargeMinor: 300 },
    { ratePerHourMinor: 200 },
  ];
  assert.deepEqual(priceCurve([minimum, plain], stayOf(120)).shorter, {
    offer: plain,
    minutes: 75,
  });
});

test('an "up to" price is never said to be beaten', () => {
  const ladder = [
    { upToMinutes: 120, totalMinor: 100 },
    { upToMinutes: 1440, totalMinor: 2000 },
  ];
  const rival = { ratePerHourMinor: 200, dailyCapMinor: 2500, minChargeMinor: 200 };
  assert.equal(priceCurve([{ ladder, sampled: true }, rival], stayOf(120)).longer, null);
});

const tariff = fc.record({
  ratePerHourMinor: fc.nat(600),
  minChargeMinor: fc.nat(500),
  dailyCapMinor: fc.option(fc.nat(3000)),
  stepMinutes: fc.constantFrom(1, 15, 60),
  maxStayMinutes: fc.option(fc.integer({ min: 30, max: 600 })),
});
const tariffs = fc.array(tariff, { minLength: 1, maxLength: 4 });
const duration = fc.integer({ min: 1, max: 3000 });

test('the curve holds the chosen stay, and every point is the price rule’s', () => {
  holds(tariffs, duration, (offers, minutes) => {
    const { stops, series } = priceCurve(offers, stayOf(minutes));
    assert.ok(stops.includes(minutes));
    assert.ok(stops.every((stop, i) => i === 0 || stop > stops[i - 1]));
    for (const { offer, totals } of series) {
      assert.deepEqual(
        totals,
        stops.map((stop) => totalOf(offer, stop)),
      );
    }
  });
});

test('a named turning point is on its side of the stay, and really cheaper', () => {
  holds(tariffs, duration, (offers, minutes) => {
    const { shorter, longer } = priceCurve(offers, stayOf(minutes));
    assert.ok(!shorter || shorter.minutes < minutes);
    assert.ok(!longer || longer.minutes > minutes);
    for (const turn of [shorter, longer].filter(Boolean)) {
      assert.ok(totalOf(turn.offer, turn.minutes) < totalOf(offers[0], turn.minutes));
    }
  });
});
