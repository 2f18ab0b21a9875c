import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { COUNTRIES } from '../countries.js';
import { HOUR_MS, MINUTE_MS, instantOf, wallClock } from '../time.js';
import { coveredUntil, windowAt } from '../windows.js';
import { holds } from './support.js';

const STOCKHOLM = 'Europe/Stockholm';
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const utc = (time) => new Date(instantOf({ year: 2027, ...time }, STOCKHOLM)).toISOString();

test('a time after the clocks change takes the offset of its own day', () => {
  assert.equal(utc({ month: 3, day: 29, hour: 9 }), '2027-03-29T07:00:00.000Z');
});

test('a skipped time moves forward and a repeated one is the first', () => {
  assert.equal(utc({ month: 3, day: 28, hour: 2, minute: 30 }), '2027-03-28T01:30:00.000Z');
  assert.equal(utc({ month: 10, day: 31, hour: 2, minute: 30 }), '2027-10-31T00:30:00.000Z');
});

test('wall clocks and instants agree in every zone', () => {
  const zones = Object.values(COUNTRIES).flatMap((country) => country.zones);
  holds(fc.nat(2_000_000), fc.constantFrom(...zones), (minutes, zone) => {
    const ms = Date.UTC(2026, 0, 1) + minutes * MINUTE_MS;
    const wall = wallClock(ms, zone);
    assert.deepEqual(wallClock(instantOf(wall, zone), zone), wall);
    const hour = new Date(ms).toLocaleString('en-GB', { timeZone: zone, hour: '2-digit' });
    assert.equal(wall.hour, Number(hour));
  });
});

test('a Helsinki garage that closes at 22:00 is closed at 21:30 in Stockholm', () => {
  const hours = [{ days: EVERY_DAY, from: '06:00', to: '22:00' }];
  assert.equal(windowAt(hours, Date.parse('2027-01-12T21:30+01:00'), 'Europe/Helsinki'), undefined);
});

test('Friday 18:00 to 02:00 is open on Saturday at 01:00, until 02:00', () => {
  const hours = [{ days: [5], from: '18:00', to: '02:00' }];
  const start = Date.parse('2027-01-16T01:00+01:00');
  assert.equal(coveredUntil(hours, start, start + 5 * HOUR_MS, STOCKHOLM), start + HOUR_MS);
});

test('a night across a clock change closes by the clock', () => {
  const hours = [{ days: [6], from: '22:00', to: '08:00' }];
  const start = Date.parse('2027-03-27T22:00+01:00');
  assert.equal(coveredUntil(hours, start, start + 24 * HOUR_MS, STOCKHOLM), start + 9 * HOUR_MS);
});
