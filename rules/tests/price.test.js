import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceStay } from '../price.js';
import { tariffSchema } from '../tariff.js';
import { readCases } from './support.js';

for (const { name, tariff, start, expected, ...stay } of readCases('prices')) {
  test(`price: ${name}`, () => {
    const price = priceStay(tariffSchema.parse(tariff), { ...stay, startMs: Date.parse(start) });
    assert.deepEqual(price, expected && { ...expected, exact: true });
  });
}
