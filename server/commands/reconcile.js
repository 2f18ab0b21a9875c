// Checks that sessions, the gateway's books, capacity and the ledgers agree. It changes nothing.
import { parseArgs } from 'node:util';
import { findClimateFaults } from '../climate/reconcile.js';
import { findLedgerFaults } from '../earnings/reconcile.js';
import { NoAnswer } from '../http/outbound.js';
import { createGateway } from '../payments/index.js';
import { findSessionFaults } from '../sessions/reconcile.js';
import { readSettings } from '../settings.js';
import { openPlatform } from '../start.js';
import { UsageError } from '../usageError.js';
import { runCommand } from './run.js';

async function findFaults(platform) {
  const { db } = platform;
  const ofSessions = await findSessionFaults(db, createGateway(platform)).catch((error) => {
    if (!(error instanceof NoAnswer)) throw error;
    throw new UsageError(`The gateway's books cannot be read: ${error.message}`);
  });
  return [...ofSessions, ...(await findLedgerFaults(db)), ...(await findClimateFaults(db))];
}

await runCommand(async () => {
  parseArgs();
  const opened = [];
  try {
    const keep = (part) => (opened.unshift(part), part);
    const { platform } = await openPlatform(readSettings(process.env), keep);
    const faults = await findFaults(platform);
    for (const { check, id, detail } of faults) console.log(`Failed: ${check}: ${id}: ${detail}`);
    console.log(
      faults.length > 0
        ? `Differences: ${faults.length}. Amounts are in minor units.`
        : 'The books agree.',
    );
    process.exitCode = faults.length > 0 ? 1 : 0;
  } finally {
    for (const part of opened) await part.close();
  }
});
