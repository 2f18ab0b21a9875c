import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { plateSchema, samePlate, tidyPlate } from '../plate.js';
import { holds } from './support.js';

test('the form tidies a plate as people type it', () => {
  const cases = {
    'M-AB 1234': 'M-AB1234',
    'm ab 1234': 'M-AB1234',
    'TÜ-X 12': 'TÜ-X12',
    'tu\u0308 x 12': 'TÜ-X12',
    ' abc\u00a0123 ': 'ABC123',
    'AB – 123': 'AB-123',
    'a b c': 'A-B-C',
    'са 1234 вн': 'СА1234ВН',
  };
  for (const [typed, plate] of Object.entries(cases)) {
    assert.equal(plateSchema.parse(tidyPlate(typed)), plate);
  }
});

test('the API upper-cases and is otherwise strict', () => {
  assert.equal(plateSchema.parse('ab-123'), 'AB-123');
  for (const plate of [
    '',
    'A',
    'ABCDEFGHIJK',
    'AB 123',
    '--',
    'A--B',
    'AB_1',
    'AB\n',
    '🚗🚗',
    12,
  ]) {
    assert.equal(plateSchema.safeParse(plate).success, false, String(plate));
  }
});

test('hyphens tell two cars apart only where both plates part their letters differently', () => {
  assert.ok(samePlate('ABC-123', 'ABC123'));
  assert.ok(samePlate('AB-123-CD', 'AB123CD'));
  assert.ok(samePlate('M-AB1234', 'MAB1234'));
  assert.ok(samePlate('M-AB1234', 'M-AB-1234'));
  assert.ok(!samePlate('M-AB1234', 'MA-B1234'));
  assert.ok(!samePlate('ABC123', 'ABC124'));
});

test('tidying a tidy plate changes nothing', () => {
  holds(fc.string({ unit: fc.constantFrom(...'aBüß 12-–') }), (typed) => {
    assert.equal(tidyPlate(tidyPlate(typed)), tidyPlate(typed));
  });
});
