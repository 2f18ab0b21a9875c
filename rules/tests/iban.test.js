import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  bankAccountSchema,
  bankCountry,
  checkDigits,
  ibanFault,
  mayNeedBic,
  printIban,
  tidyIban,
} from '../iban.js';
import { holds, readCases } from './support.js';

const { countries, invalid, typed } = readCases('iban');
const examples = Object.values(countries).map(({ example }) => example);
const withCheckDigits = (country, bban) => country + checkDigits(country, bban) + bban;

test("each country's example is valid, and in or outside SEPA and the EEA", () => {
  for (const [code, { example, sepa, eea }] of Object.entries(countries)) {
    assert.equal(ibanFault(example), null, code);
    assert.deepEqual([bankCountry(example).sepa, bankCountry(example).eea], [sepa, eea], code);
  }
});

test('every place of an account number takes just what the registry allows', () => {
  for (const [code, { example, bbanPattern }] of Object.entries(countries)) {
    const own = example.slice(4);
    for (let place = 0; place < own.length; place++) {
      for (const character of ['7', 'Q']) {
        const bban = own.slice(0, place) + character + own.slice(place + 1);
        const expected = new RegExp(bbanPattern).test(bban) ? null : 'bban-pattern';
        assert.equal(ibanFault(withCheckDigits(code, bban)), expected, `${code} ${bban}`);
      }
    }
  }
});

test('a wrong IBAN is refused for the right reason, even where it passes mod 97', () => {
  const more = [
    { input: 'DE00370400440532013050', reason: 'checksum' },
    { input: withCheckDigits('AX', '12345600000785'), reason: 'unknown-country' },
    { input: 'ſe4550000000058398257466', reason: 'characters' },
  ];
  for (const { input, reason } of [...invalid, ...more]) {
    assert.equal(ibanFault(tidyIban(input)), reason, input);
  }
});

test('an IBAN is read as people type and paste it', () => {
  for (const { input, expected, note } of typed) assert.equal(tidyIban(input), expected, note);
  for (const iban of examples) assert.equal(tidyIban(printIban(iban)), iban);
  assert.equal(printIban('BE68539007547034'), 'BE68 5390 0754 7034');
});

test('any one mistyped digit is caught', () => {
  holds(fc.constantFrom(...examples), fc.nat(), fc.integer({ min: 1, max: 9 }), (iban, n, by) => {
    const places = [...iban.matchAll(/\d/g)].map((match) => match.index);
    const at = places[n % places.length];
    const mistyped = iban.slice(0, at) + ((Number(iban[at]) + by) % 10) + iban.slice(at + 1);
    assert.equal(ibanFault(mistyped), 'checksum');
  });
});

test('only euro accounts in the EEA never need a BIC', () => {
  const needs = ['DE', 'BG', 'SE', 'CH', 'MC'].map((code) => mayNeedBic(countries[code].example));
  assert.deepEqual(needs, [false, false, true, true, true]);
});

test('a bank account is tidied, and its holder may live in another country than the bank', () => {
  const given = { holder: ' Åsa ', iban: 'gb29 nwbk 6016 1331 9268 19', country: 'je' };
  assert.deepEqual(bankAccountSchema.parse({ ...given, bic: 'nwbk gb 2l', town: ' ' }), {
    holder: 'Åsa',
    iban: 'GB29NWBK60161331926819',
    country: 'JE',
    bic: 'NWBKGB2L',
    town: null,
  });
  const { error } = bankAccountSchema.safeParse({ ...given, holder: '🙂', bic: 'NWBK' });
  assert.deepEqual(
    error.issues.map((issue) => issue.path[0]),
    ['holder', 'bic'],
  );
});
