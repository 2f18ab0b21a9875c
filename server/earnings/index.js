import { createDebts } from './debts.js';
import { createDeletion } from './deletion.js';
import { createFiles } from './files.js';
import { recordSession } from './ledger.js';
import { createPayouts } from './payouts.js';
import { bankRoutes } from './routes/bank.js';
import { hostRoutes } from './routes/host.js';
import { operatorRoutes } from './routes/operator.js';
import { createRuns } from './runs.js';

export function createEarnings(platform) {
  const parts = {
    ...platform,
    runs: createRuns(platform),
    payouts: createPayouts(platform),
    files: createFiles(platform),
    debts: createDebts(platform),
  };
  return {
    recordSession: (tx, session) => recordSession(tx, session, platform.clock.now()),
    sweep: parts.runs.sweep,
    ...createDeletion(platform),
    routes: [...hostRoutes(parts), ...operatorRoutes(parts), ...bankRoutes(parts)],
  };
}
