import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cheapestTotals, pinsOf, sortOffers, sortPins } from '../ranking.js';
import { holds } from './support.js';

const offer = (id, totalMinor, fields) => ({
  id,
  totalMinor,
  locationId: id[0],
  providerName: 'Alpha',
  currency: 'EUR',
  exact: totalMinor !== null,
  ...fields,
});
const place = (id, fields) => ({ id, source: 'partner', distanceM: 100, ...fields });
const idsOf = (offers) => offers.map(({ id }) => id);
const kindsOf = (pins) => Object.fromEntries(pins.map((pin) => [pin.location.id, pin.kind]));

test('offers go by total, then provider name whatever its case, then id, and the unpriced last', () => {
  const offers = [
    offer('a1', null),
    offer('a2', 300, { providerName: 'Zeta' }),
    offer('a4', 300, { providerName: 'beta' }),
    offer('a3', 300, { providerName: 'Beta' }),
    offer('a5', 0, { providerName: 'Zeta' }),
  ];
  assert.deepEqual(idsOf(sortOffers(offers)), ['a5', 'a3', 'a4', 'a2', 'a1']);
});

test('the order does not depend on the order given, and never mixes currencies', () => {
  const fields = fc.record({
    totalMinor: fc.option(fc.nat(3)),
    currency: fc.constantFrom('EUR', 'SEK'),
    providerName: fc.constantFrom('a', 'A', 'b'),
  });
  holds(fc.array(fields), (rows) => {
    const offers = rows.map((row, i) => ({ id: `a${i}`, ...row }));
    const sorted = sortOffers(offers);
    assert.deepEqual(sortOffers(offers.toReversed()), sorted);
    const runs = sorted.flatMap((one) => (one.totalMinor === null ? [] : one.currency)).join('');
    assert.match(runs, /^(EUR)*(SEK)*$/);
  });
});

test('each currency has its own cheapest, which needs an exact total', () => {
  const offers = [
    offer('a1', 100, { exact: false }),
    offer('b1', 300),
    offer('c1', 2000, { currency: 'SEK' }),
    offer('d1', null),
  ];
  assert.deepEqual(cheapestTotals(offers), { EUR: 300, SEK: 2000 });
  const pins = pinsOf(
    [...'abcde'].map((id) => place(id)),
    offers,
  );
  const kinds = { a: 'priced', b: 'cheapest', c: 'cheapest', d: 'unpriced', e: 'unpriced' };
  assert.deepEqual(kindsOf(pins), kinds);
  assert.deepEqual(idsOf(sortPins(pins, 'price').map((pin) => pin.location)), [...'abcde']);
});

test('a pin is cheapest, else Green, else private; a lot for customers is never cheapest', () => {
  const host = { source: 'host' };
  const places = [place('a', host), place('b', host), place('c', host)];
  const offers = [
    offer('a1', 100, { isGreen: true }),
    offer('b1', 200, { isGreen: true }),
    offer('c1', 300),
    offer('d1', 0),
  ];
  const pins = pinsOf([...places, place('d', { customersOnly: true })], offers);
  assert.deepEqual(kindsOf(pins), { a: 'cheapest', b: 'green', c: 'private', d: 'priced' });
});

test('a pin shows the lowest total that passes the filters', () => {
  const places = [place('a'), place('b', { hasEvCharging: true }), place('c')];
  const offers = [
    offer('a1', 100),
    offer('a2', 400, { isGreen: true }),
    offer('c1', 9000, { currency: 'SEK' }),
  ];
  const shown = (filters) => pinsOf(places, offers, filters).map((pin) => pin.offer?.id ?? null);
  assert.deepEqual(shown({}), ['a1', null, 'c1']);
  assert.deepEqual(shown({ green: true }), ['a2']);
  assert.deepEqual(shown({ ev: true }), [null]);
  assert.deepEqual(shown({ maxPriceMinor: 100, currency: 'EUR' }), ['a1', 'c1']);
  assert.deepEqual(shown({ maxPriceMinor: 0, currency: 'EUR' }), ['c1']);
});
