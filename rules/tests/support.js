import { readFileSync } from 'node:fs';
import fc from 'fast-check';

export const readCases = (name) =>
  JSON.parse(readFileSync(new URL(`cases/${name}.json`, import.meta.url), 'utf8'));

/** Checks a property on the same inputs each time: `holds(fc.nat(), (n) => assert.ok(n >= 0))`. */
export const holds = (...property) =>
  fc.assert(fc.property(...property), { seed: 2027, numRuns: 300 });
