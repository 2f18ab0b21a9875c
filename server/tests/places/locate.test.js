import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COUNTRIES, COUNTRY_CODES } from '@kerbwise/rules/countries';
import fc from 'fast-check';
import { locate } from '../../places/locate.js';
import { loadTowns } from '../../places/towns.js';

const HARD_PLACES = [
  ['Tornio', 65.8481, 24.1466, 'FI', 'Europe/Helsinki', 'EUR'],
  ['Haparanda', 65.8355, 24.1368, 'SE', 'Europe/Stockholm', 'SEK'],
  ['Las Palmas', 28.1235, -15.4363, 'ES', 'Atlantic/Canary', 'EUR'],
  ['Ceuta', 35.8892, -5.3204, 'ES', 'Africa/Ceuta', 'EUR'],
  ['Badajoz', 38.8794, -6.9707, 'ES', 'Europe/Madrid', 'EUR'],
  ['Elvas', 38.8815, -7.1628, 'PT', 'Europe/Lisbon', 'EUR'],
  ['Ponta Delgada', 37.7412, -25.6756, 'PT', 'Atlantic/Azores', 'EUR'],
  ['Funchal', 32.6669, -16.9241, 'PT', 'Atlantic/Madeira', 'EUR'],
  ['Mariehamn', 60.0973, 19.9348, 'AX', 'Europe/Mariehamn', 'EUR'],
  ['Monte Carlo', 43.7396, 7.4276, 'MC', 'Europe/Monaco', 'EUR'],
  ['Beausoleil', 43.7462, 7.4227, 'FR', 'Europe/Paris', 'EUR'],
  ['Gibraltar', 36.1408, -5.3536, 'GI', 'Europe/Gibraltar', 'GIP'],
  ['La Línea', 36.1681, -5.3478, 'ES', 'Europe/Madrid', 'EUR'],
  ['Nicosia', 35.1676, 33.3736, 'CY', 'Asia/Nicosia', 'EUR'],
  ['Kyrenia', 35.3363, 33.3173, 'CY', 'Asia/Famagusta', 'EUR'],
  ['Akrotiri', 34.6018, 32.9555, 'CY', 'Asia/Nicosia', 'EUR'],
  ['Pristina', 42.6629, 21.1655, 'XK', 'Europe/Belgrade', 'EUR'],
  ['Simferopol', 44.9572, 34.1108, 'UA', 'Europe/Simferopol', 'UAH'],
  ['Vatican', 41.9029, 12.4534, 'VA', 'Europe/Vatican', 'EUR'],
  ['Konstanz', 47.6633, 9.1753, 'DE', 'Europe/Berlin', 'EUR'],
  ['Kreuzlingen', 47.6459, 9.1783, 'CH', 'Europe/Zurich', 'CHF'],
  ['Sark', 49.4313, -2.3604, 'GG', 'Europe/Guernsey', 'GBP'],
  ['Alderney', 49.7141, -2.2055, 'GG', 'Europe/Guernsey', 'GBP'],
  ['Newry', 54.1751, -6.3402, 'GB', 'Europe/London', 'GBP'],
  ['Nuuk', 64.1835, -51.7216, 'GL', 'America/Nuuk', 'DKK'],
  ['the end of Southend Pier', 51.5148, 0.7219, 'GB', 'Europe/London', 'GBP'],
];
const OUTSIDE = {
  Cayenne: [4.9224, -52.3135],
  'Saint-Denis, Réunion': [-20.8823, 55.4504],
  Guadeloupe: [16.2411, -61.5331],
  Bonaire: [12.1443, -68.2655],
  Bermuda: [32.2949, -64.7814],
  Longyearbyen: [78.2232, 15.6267],
  Kaliningrad: [54.7104, 20.4522],
  Tangier: [35.7595, -5.834],
  'the Atlantic': [45, -30],
  'zero, zero': [0, 0],
};

test('borders, islands and microstates get their country, zone and currency', () => {
  for (const [name, lat, lng, countryCode, timezone, currency] of HARD_PLACES) {
    assert.deepEqual(locate({ lat, lng }), { countryCode, timezone, currency }, name);
  }
});

test('overseas parts and the neighbours are outside', () => {
  for (const [name, [lat, lng]] of Object.entries(OUTSIDE)) {
    assert.equal(locate({ lat, lng }), null, name);
  }
});

test('every town of the list lies in its country, but for some border villages', () => {
  const astray = loadTowns().filter((town) => locate(town)?.countryCode !== town.countryCode);
  assert.ok(astray.length <= 18, astray.map(({ name }) => name).join());
  assert.deepEqual(
    astray.filter(({ population }) => population >= 3000),
    [],
  );
});

test('the list has a capital for each country', () => {
  const codes = loadTowns().flatMap((town) => (town.capital ? [town.countryCode] : []));
  assert.deepEqual(codes.sort(), COUNTRY_CODES.toSorted());
});

test('anywhere on Earth, the zone and the currency are those of the country', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const inEurope = fc
    .record({ lat: fc.nat(4500), lng: fc.nat(7000) })
    .map(({ lat, lng }) => ({ lat: 27 + lat / 100, lng: lng / 100 - 25 }));
  const anywhere = fc.oneof(inEurope, fc.record({ lat: degrees(90), lng: degrees(180) }));
  const agrees = (point) => {
    const found = locate(point);
    const country = COUNTRIES[found?.countryCode];
    return (
      !found || (country.zones.includes(found.timezone) && country.currency === found.currency)
    );
  };
  fc.assert(fc.property(anywhere, agrees), { seed: 1, numRuns: 5000 });
});
