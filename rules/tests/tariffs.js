import fc from 'fast-check';

const minor = fc.nat(5000);
const maybe = (value) => fc.option(value, { nil: undefined });
const clockTime = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:30`);
const ascending = (value) =>
  fc.uniqueArray(value, { minLength: 1, maxLength: 4 }).map((list) => list.sort((a, b) => a - b));

const band = fc.record({
  days: ascending(fc.integer({ min: 1, max: 7 })),
  from: clockTime,
  to: clockTime,
  ratePerHourMinor: minor,
});
const tiers = fc
  .tuple(ascending(fc.nat(600)), fc.array(minor, { minLength: 4, maxLength: 4 }))
  .map(([starts, rates]) =>
    starts.map((fromMinute, i) => ({ fromMinute, ratePerHourMinor: rates[i] })),
  );
const ladder = fc
  .tuple(ascending(fc.integer({ min: 1, max: 1439 })), minor)
  .map(([rungs, step]) =>
    [...rungs, 1440].map((upToMinutes, i) => ({ upToMinutes, totalMinor: i * step })),
  );

const flat = fc.record({
  ratePerHourMinor: minor,
  minChargeMinor: maybe(minor),
  dailyCapMinor: maybe(fc.integer({ min: 1, max: 30_000 })),
  evExtraPerHourMinor: maybe(minor),
  stepMinutes: maybe(fc.constantFrom(1, 10, 30, 60)),
  fee: maybe(fc.record({ fixedMinor: fc.nat(500), basisPoints: fc.nat(2000) })),
});
const form = fc.oneof(
  fc.constant({}),
  fc.record({ bands: fc.array(band, { minLength: 1, maxLength: 3 }) }),
  fc.record({ tiers }),
  fc.record({ ladder }),
);

/** A tariff of any form that covers a stay of any length. */
export const anyTariff = fc.tuple(flat, form).map((parts) => Object.assign({}, ...parts));
