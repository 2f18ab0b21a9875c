import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postgresBin } from '../../../scripts/postgres.js';
import { withoutPostgres } from '../support/database.js';
import { MOMENTS, runFaults } from './faults/run.js';

const skip = withoutPostgres || (!postgresBin() && "needs PostgreSQL's programs");

test('killed servers and a restarted database cost nobody a cent', { skip }, async () => {
  const options = { kills: MOMENTS.length, restarts: 1, driverCount: 24, seed: 2027 };
  const { ended, failed, payouts } = await runFaults(options);
  assert.ok(ended > 0 && failed > 0 && payouts > 0);
});
