// Prices, access and opening hours from OpenStreetMap's tags. The values are spellings in real use.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceStay } from '@kerbwise/rules/price';
import { tariffSchema } from '@kerbwise/rules/tariff';
import fc from 'fast-check';
import { carParkOf } from '../../imports/formats/osm/carPark.js';
import { readPriceText } from '../../imports/formats/osm/priceText.js';
import { parseOpeningHours } from '../../locations/openingHours.js';

const TUESDAY_10 = Date.parse('2027-01-12T10:00Z');
const SEEDED = { seed: 6, numRuns: 1000 };

/** The totals for stays of some minutes, or `unknown`. Null is a stay that has no price. */
function totals(tags, currency, minutes = [120], startMs = TUESDAY_10) {
  const { tariff } = carParkOf(tags).readPrice(currency) ?? {};
  if (!tariff) return 'unknown';
  const stay = (length) => ({ startMs, seconds: length * 60, timezone: 'UTC' });
  return minutes.map((one) => priceStay(tariffSchema.parse(tariff), stay(one))?.totalMinor ?? null);
}

test('a clear charge gives its totals for 30 minutes, 2 hours and 12 hours', () => {
  for (const [charge, currency, expected] of [
    ['£0.50/hour', 'GBP', [50, 100, 600]],
    ['1.00_GBP/hour', 'GBP', [100, 200, 1200]],
    ['3,60 €/h', 'EUR', [360, 720, 4320]],
    ['0.80 EUR/30 minutes', 'EUR', [80, 320, 1920]],
    ['1€/20 min', 'EUR', [200, 600, 3600]],
    ['230 ISK per hour', 'ISK', [230, 460, 2760]],
    ['5.00 GBP a day', 'GBP', [500, 500, 500]],
    ['1 EUR/30 min;max. 10 EUR/day', 'EUR', [100, 400, 1000]],
    ['£2.50 for 2 hours', 'GBP', [250, 250, null]],
    ['Up to 2 hours 0.00GBP, Up to 4 hours 0.90GBP, Over 4 hours 2.90GBP', 'GBP', [0, 0, 290]],
    ['30 mins 0.70GBP 1 hr 0.90GBP 2hr 1.60GBP', 'GBP', [70, 160, null]],
    ['£0/1 hour;£0.40/2 hours;£0.80/3 hours', 'GBP', [0, 40, null]],
    [
      '07:00-19:00 2 CHF/30m;00:00-07:00,19:00-24:00 1 CHF/30m;max. 40 CHF/24h',
      'CHF',
      [200, 800, 4000],
    ],
  ]) {
    assert.deepEqual(totals({ fee: 'yes', charge }, currency, [30, 120, 720]), expected, charge);
  }
});

test('a charge that could mean two things is no price, and its text is kept', () => {
  for (const charge of [
    '3 EUR',
    '! EUR',
    '£1/hour',
    '2 kr/hour',
    '2/hour',
    '0 EUR/hour',
    '1.500 EUR/day',
    '1.00 EUR;1.60 EUR',
    '2.80EUR/4hour;5.80EUR/4+hour',
    'car:€6;coach:€20',
    '0.40 EUR/kWh',
    '1 EUR/7 min',
    '2€/h, 15€/10h',
    '2€/h, 15€/10h, 3€/night',
    '5 EUR/hour;3 EUR/day',
    'Max. 9.9€/day',
    'Gratis / 1 hour;1,50 EUR / hour',
    '6.00 EUR All day, 100 EUR a month',
    'Up to 1 hour 2 EUR, Up to 2 hours 1 EUR',
    'Over 4 hours 2 EUR',
    'Mo-Fr 08:00-18:00 2 EUR/hour',
    'Mo-Su 00:00-13:00 2 EUR/h;Mo-Su 12:00-24:00 1 EUR/h',
  ]) {
    const carPark = carParkOf({ fee: 'yes', charge });
    assert.ok(carPark.readPrice('EUR').doubt, charge);
    assert.equal(carPark.details.priceText, charge);
  }
});

test('only a plain fee=no is free', () => {
  assert.deepEqual(totals({ fee: 'no' }, 'EUR'), [0]);
  assert.deepEqual(totals({ fee: 'no', maxstay: '1 hour' }, 'EUR', [60, 120]), [0, null]);
  for (const tags of [
    {},
    { fee: 'yes' },
    { fee: 'unknown' },
    { fee: 'Mo-Fr 8:00-18:00' },
    { fee: 'no', 'fee:conditional': 'yes @ (Mo-Fr 09:00-18:00)' },
    { fee: 'no', 'fee:conditional': 'no @ (stay < 1 hour)' },
    { fee: 'no', 'charge:conditional': '2 EUR/hour @ (Sa)' },
    { fee: 'no', 'access:conditional': 'no @ (Mo-Fr 08:00-20:00)' },
    { fee: 'no', charge: '2 EUR/hour' },
  ]) {
    assert.equal(totals(tags, 'EUR'), 'unknown', JSON.stringify(tags));
  }
});

test('a rate applies at the times of its fee, and not under any other condition', () => {
  const charge = '2 EUR/hour';
  const at17 = TUESDAY_10 + 7 * 3600_000;
  for (const tags of [
    { fee: 'Mo-Fr 08:00-18:00' },
    { fee: 'no', 'fee:conditional': 'yes @ (Mo-Fr 09:00-18:00)' },
    { fee: 'yes', 'fee:conditional': 'no @ (18:00-09:00)' },
  ]) {
    assert.deepEqual(totals({ ...tags, charge }, 'EUR'), [400]);
    assert.deepEqual(totals({ ...tags, charge }, 'EUR', [120], at17), [200]);
  }
  for (const condition of ['no @ (stay < 1 hour)', 'no @ customers', 'no @ Su,PH', 'yes @ Sa']) {
    assert.equal(totals({ fee: 'yes', 'fee:conditional': condition, charge }, 'EUR'), 'unknown');
  }
  assert.equal(totals({ fee: '07:00-17:00', charge: '6 EUR/day' }, 'EUR'), 'unknown');
});

test('the parser never throws, and only ever names amounts in the local currency', () => {
  const word = fc.constantFrom(
    ...'0 1 2 30 24 1.50 0,8 99999999999 EUR € GBP / ; , h min day max. for a over : @'.split(' '),
    ...['up to', 'Mo-Fr', '08:00-18:00', '00:00-12:00', '12:00-24:00', 'constructor', '\0', ''],
  );
  const texts = fc.oneof(
    fc.array(word, { maxLength: 9 }).map((words) => words.join(' ')),
    fc.tuple(word, fc.constant('EUR/'), word, word).map((words) => words.join(' ')),
    fc.string({ unit: 'binary', maxLength: 300 }),
  );
  fc.assert(
    fc.property(texts, texts, (text, other) => {
      const { tariff, doubt } = readPriceText(text, 'EUR');
      assert.ok(tariff ? /€|eur/i.test(text) && !text.includes('GBP') : doubt);
      const tags = { fee: other, charge: text, 'fee:conditional': other, maxstay: text };
      carParkOf({ ...tags, opening_hours: other }).readPrice('EUR');
    }),
    SEEDED,
  );
  assert.ok(readPriceText('1 h 1 EUR '.repeat(100_000), 'EUR').doubt);
});

test('any rate that is read gives back its amount for each whole period', () => {
  const parts = [fc.integer({ min: 1, max: 9999 }), fc.constantFrom(10, 15, 20, 30, 60, 1440)];
  fc.assert(
    fc.property(...parts, fc.integer({ min: 1, max: 5 }), (cents, minutes, periods) => {
      const charge = `${(cents / 100).toFixed(2)} EUR/${minutes} minutes`;
      assert.deepEqual(totals({ charge }, 'EUR', [minutes * periods]), [cents * periods]);
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

test('access decides who is left out and who is marked', () => {
  const verdict = (tags) => {
    const { leftOut, details } = carParkOf(tags);
    return leftOut ? 'out' : details.customersOnly ? 'customers' : 'public';
  };
  for (const access of ['private', 'no', 'permit', 'residents', 'staff', 'hgv', 'Private']) {
    assert.equal(verdict({ access }), 'out', access);
  }
  assert.equal(verdict({ access: 'yes', motor_vehicle: 'private' }), 'out');
  assert.equal(verdict({ fee: 'Staff Parking' }), 'out');
  assert.equal(verdict({ access: 'customers' }), 'customers');
  assert.equal(verdict({ access: 'no', motorcar: 'yes' }), 'public');
  assert.equal(verdict({}), 'public');
});

test('the longest stay is read where its unit is sure', () => {
  const minutes = (tags) => carParkOf(tags).details.maxStayMinutes;
  const stays = ['2 hours', '1.5 hr', '30min', '120', '3 day', '2', '24', 'unlimited'];
  assert.deepEqual(
    stays.map((maxstay) => minutes({ maxstay }) ?? null),
    [120, 90, 30, 120, 4320, null, null, null],
  );
  assert.equal(minutes({ 'maxstay:conditional': '4 h @ (09:00-18:00); no @ residents' }), 240);
  assert.equal(minutes({ 'maxstay:conditional': '2 hours @ charging' }), undefined);
});

test('opening hours become the windows of an ordinary week', () => {
  assert.deepEqual(parseOpeningHours('Mo-Fr 06:00-20:00; Sa 06:00-14:00; Su,PH off'), [
    { days: [1, 2, 3, 4, 5], from: '06:00', to: '20:00' },
    { days: [6], from: '06:00', to: '14:00' },
  ]);
  assert.deepEqual(parseOpeningHours('Su 18:00-02:00'), [
    { days: [1], from: '00:00', to: '02:00' },
    { days: [7], from: '18:00', to: '24:00' },
  ]);
  for (const text of ['24/7', 'Mo-Su 07:00+', 'Apr-Oct 08:00-20:00', 'sunrise-sunset', 'ask', '']) {
    assert.equal(parseOpeningHours(text), null, text);
  }
});
