import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { COUNTRIES, CURRENCIES } from '../countries.js';
import { decimalText, divideHalfUp, formatMoney, minorDigits, parseMoney } from '../money.js';
import { holds, readCases } from './support.js';

const shown = (...amount) => formatMoney(...amount).replace(/\s/g, ' ');

test('every country has its currency, minor digits and zone', () => {
  for (const { iso2, currency, isoDigits, zone } of readCases('countries').countries) {
    assert.equal(COUNTRIES[iso2].currency, currency);
    assert.equal(COUNTRIES[iso2].zones[0], zone);
    assert.equal(minorDigits(currency), isoDigits);
  }
});

test('amounts show with their ISO digits, and crowns with their code', () => {
  assert.equal(shown(120000, 'HUF', 'sv'), '1 200 HUF');
  assert.equal(shown(45050, 'HUF', 'en'), 'HUF 450.50');
  assert.equal(shown(460, 'ISK', 'sv'), '460 ISK');
  assert.equal(shown(4500, 'SEK', 'sv'), '45 SEK');
  assert.equal(shown(300, 'EUR', 'de'), '3,00 €');
});

test('typed amounts are read in every common spelling', () => {
  const typed = {
    '1,50': 150,
    1.15: 115,
    ' 2 ': 200,
    ',5': 50,
    '1 350': 135000,
    '1.350,5': 135050,
  };
  for (const [text, minor] of Object.entries(typed)) assert.equal(parseMoney(text, 'EUR'), minor);
});

test('ambiguous or impossible amounts are refused', () => {
  for (const text of ['', '.', '1.234', '1,234', '-1', '1e3', '1,5,0', '1 5', 'free']) {
    assert.equal(parseMoney(text, 'EUR'), null, text);
  }
  assert.equal(parseMoney('230.50', 'ISK'), null);
});

test('an amount survives being written and read', () => {
  holds(fc.nat(1e10 / 100), fc.constantFrom(...CURRENCIES), (minor, currency) => {
    assert.equal(parseMoney(decimalText(minor, currency), currency), minor);
  });
});

test('division rounds like exact arithmetic', () => {
  holds(fc.nat(), fc.integer({ min: 1, max: 10_000 }), (dividend, divisor) => {
    const roundsUp = 2 * (dividend % divisor) >= divisor;
    const exact = Number(BigInt(dividend) / BigInt(divisor)) + (roundsUp ? 1 : 0);
    assert.equal(divideHalfUp(dividend, divisor), exact);
    assert.equal(divideHalfUp(-dividend, divisor) + exact, 0);
  });
});
