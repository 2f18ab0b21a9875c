import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { gridOf, openRuns, openSpans } from '../availability.js';
import { fitStay, freeSpans, nextFreeMs, strandedStays } from '../capacity.js';
import { DAY_MS, HOUR_MS } from '../time.js';
import { holds } from './support.js';

const at = (text) => Date.parse(text);
const span = (from, to) => ({ startMs: at(from), endMs: to && at(to) });
const monday = (from, to) => span(`2027-01-11T${from}Z`, to && `2027-01-11T${to}Z`);
const driveway = (fields) => ({
  type: 'permanent',
  timezone: 'Europe/Berlin',
  capacity: 1,
  availability: gridOf(() => true),
  blockedDates: [],
  ...fields,
});
const refusalOf = (...question) => fitStay(...question).refusal;

test('capacity is the peak, not the number of bookings touched', () => {
  const stays = [monday('09:00', '10:00'), monday('11:00', '12:00')];
  assert.equal(refusalOf(driveway({ capacity: 2 }), stays, monday('09:00', '12:00')), undefined);
  assert.equal(refusalOf(driveway(), stays, monday('10:00', '11:00')), undefined);
  assert.equal(refusalOf(driveway(), stays, monday('10:00', '11:00:00.001')), 'space_full');
});

test("every hour touched must be open, on the space's own clocks", () => {
  const space = driveway({ availability: gridOf((day, hour) => day === 0 && hour === 9) });
  assert.equal(refusalOf(space, [], monday('08:00', '09:00')), undefined);
  assert.equal(refusalOf(space, [], monday('08:00', '09:01')), 'space_closed');
  assert.equal(refusalOf(space, [], monday('07:59', '09:00')), 'space_closed');
  assert.equal(refusalOf(space, [], span('2027-03-29T07:00Z', '2027-03-29T08:00Z')), undefined);
});

test('the hour that the clocks repeat is open twice, and the one that they skip never', () => {
  const space = driveway({ availability: gridOf((day, hour) => day === 6 && hour === 2) });
  assert.deepEqual(openSpans(space, at('2027-10-30T00:00Z'), at('2027-11-01T00:00Z')), [
    span('2027-10-31T00:00Z', '2027-10-31T02:00Z'),
  ]);
  assert.deepEqual(openSpans(space, at('2027-03-27T00:00Z'), at('2027-03-29T00:00Z')), []);
});

test("an event's window replaces the grid and the blocked dates", () => {
  const space = driveway({
    type: 'event',
    eventStart: '2027-01-11T17:30:00Z',
    eventEnd: '2027-01-11T22:15:00Z',
    availability: gridOf(() => false),
    blockedDates: ['2027-01-11'],
  });
  assert.deepEqual(fitStay(space, [], monday('17:30')), { leaveByMs: at('2027-01-11T22:15Z') });
  assert.equal(refusalOf(space, [], monday('17:29', '18:00')), 'space_closed');
  assert.equal(refusalOf(space, [], monday('22:15')), 'space_closed');
});

test('a stay of decades is answered without walking through it', () => {
  const wish = span('2027-01-11T00:00Z', '2099-01-01T00:00Z');
  assert.equal(refusalOf(driveway({ blockedDates: ['2098-01-01'] }), [], wish), 'space_closed');
  assert.equal(nextFreeMs(driveway(), [], wish), null);
});

test('open hours are told as runs', () => {
  const [hours] = gridOf((day, hour) => hour < 2 || hour === 9 || hour > 21);
  assert.deepEqual(openRuns(hours), [
    { from: 0, to: 2 },
    { from: 9, to: 10 },
    { from: 22, to: 24 },
  ]);
});

// The model: time in half hours, each looked up by itself through Intl.
const SLOT_MS = HOUR_MS / 2;
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const ZONES = ['Europe/Berlin', 'Europe/London', 'Europe/Helsinki', 'Atlantic/Azores'];
const clocks = Object.fromEntries(
  ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);
const readings = new Map();

function isOpenAt(space, ms) {
  if (space.type === 'event') return ms >= space.eventStart && ms < space.eventEnd;
  const key = `${space.timezone} ${ms}`;
  if (!readings.has(key)) {
    const [date, time] = clocks[space.timezone].format(ms).split(' ');
    const day = WEEKDAYS.indexOf(new Date(date).toUTCString().slice(0, 3));
    readings.set(key, { date, day, hour: Number(time.slice(0, 2)) });
  }
  const { date, day, hour } = readings.get(key);
  return space.availability[day][hour] && !space.blockedDates.includes(date);
}

const parkedAt = (stays, ms) =>
  stays.filter((stay) => stay.startMs <= ms && ms < stay.endMs).length;
const isFreeAt = (space, stays, ms) => isOpenAt(space, ms) && parkedAt(stays, ms) < space.capacity;
const slotsOf = ({ startMs, endMs }) =>
  Array.from({ length: (endMs - startMs) / SLOT_MS }, (_, slot) => startMs + slot * SLOT_MS);

const worlds = fc
  .constantFrom('2027-03-26T12:00Z', '2027-10-29T12:00Z', '2027-12-30T12:00Z')
  .chain((origin) => {
    const moment = fc.nat(130).map((slot) => at(origin) + slot * SLOT_MS);
    const stay = fc
      .tuple(moment, fc.integer({ min: 1, max: 30 }))
      .map(([startMs, slots]) => ({ startMs, endMs: startMs + slots * SLOT_MS }));
    const space = fc
      .record({
        type: fc.constantFrom('permanent', 'permanent', 'permanent', 'event'),
        timezone: fc.constantFrom(...ZONES),
        capacity: fc.integer({ min: 1, max: 3 }),
        closed: fc.array(fc.nat(167), { maxLength: 12 }),
        blockedDates: fc.array(
          moment.map((ms) => new Date(ms).toISOString().slice(0, 10)),
          { maxLength: 1 },
        ),
        event: stay,
      })
      .map(({ closed, event, ...fields }) => ({
        ...fields,
        availability: gridOf((day, hour) => !closed.includes(day * 24 + hour)),
        eventStart: new Date(event.startMs),
        eventEnd: new Date(event.endMs + DAY_MS),
      }));
    return fc.record({ space, stays: fc.array(stay, { maxLength: 12 }), wish: stay });
  });

test('a stay fits exactly when each of its half hours is open and has a place', () =>
  holds(worlds, ({ space, stays, wish }) => {
    const slots = slotsOf(wish);
    let expected = { leaveByMs: wish.endMs };
    if (!slots.every((ms) => isFreeAt(space, stays, ms))) expected = { refusal: 'space_full' };
    if (!slots.every((ms) => isOpenAt(space, ms))) expected = { refusal: 'space_closed' };
    assert.deepEqual(fitStay(space, stays, wish), expected);
  }));

test('an open-ended stay must leave at the first half hour that is not free, or after a day', () =>
  holds(worlds, ({ space, stays, wish: { startMs } }) => {
    const endMs = startMs + DAY_MS;
    const first = slotsOf({ startMs, endMs }).find((ms) => !isFreeAt(space, stays, ms)) ?? endMs;
    assert.equal(fitStay(space, stays, { startMs }).leaveByMs ?? startMs, first);
  }));

test('free spans hold every free half hour and no other, and never touch', () =>
  holds(worlds, ({ space, stays, wish: { startMs } }) => {
    const endMs = startMs + 4 * DAY_MS;
    const free = freeSpans(space, stays, startMs, endMs);
    assert.deepEqual(
      free.flatMap(slotsOf),
      slotsOf({ startMs, endMs }).filter((ms) => isFreeAt(space, stays, ms)),
    );
    assert.ok(free.every((one, i) => i === 0 || one.startMs > free[i - 1].endMs));
  }));

test('the next free time is the first start at which the same length fits', () =>
  holds(worlds, ({ space, stays, wish }) => {
    const fits = (startMs) =>
      slotsOf({ startMs, endMs: startMs + wish.endMs - wish.startMs }).every((ms) =>
        isFreeAt(space, stays, ms),
      );
    const starts = slotsOf({ startMs: wish.startMs, endMs: wish.startMs + 30 * DAY_MS });
    assert.equal(nextFreeMs(space, stays, wish), starts.find(fits) ?? null);
  }));

test('a stay is stranded when what remains of it is closed or over capacity', () =>
  holds(worlds, ({ space, stays, wish: { startMs: nowMs } }) => {
    const hasNoRoom = (ms) => !isOpenAt(space, ms) || parkedAt(stays, ms) > space.capacity;
    assert.deepEqual(
      strandedStays(space, stays, nowMs),
      stays.filter((stay) => slotsOf(stay).some((ms) => ms >= nowMs && hasNoRoom(ms))),
    );
  }));
