import { gramsToKg } from '@kerbwise/rules/co2';
import { localDate } from '@kerbwise/rules/time';
import { conflict, invalid } from '../http/refusal.js';
import { allocate, lockLedger } from './ledger.js';
import { serialsOverlap } from './serials.js';

// A date has begun somewhere in Europe once it has here.
const EARLIEST_ZONE = 'Europe/Istanbul';

/** What anybody may know of a batch. Its cost is for operators. */
export function presentCredit({
  reference,
  project,
  registry,
  registryUrl,
  serialRange,
  vintage,
  retiredOn,
  demo,
}) {
  return { reference, project, registry, registryUrl, serialRange, vintage, retiredOn, demo };
}

const presentBatch = (batch) => ({
  id: batch.id,
  ...presentCredit(batch),
  kg: gramsToKg(batch.grams),
  allocatedKg: gramsToKg(batch.grams - batch.freeGrams),
  costMinor: batch.costMinor,
  allocatedCostMinor: batch.costMinor - batch.freeCostMinor,
  currency: batch.currency,
});

function checkDates({ retiredOn, vintage }, now) {
  if (retiredOn > localDate(now.getTime(), EARLIEST_ZONE)) {
    throw invalid({ retiredOn: 'Is in the future. Record credits once they are retired' });
  }
  if (vintage > Number(retiredOn.slice(0, 4))) {
    throw invalid({ vintage: 'Is later than the year of retirement' });
  }
}

async function checkIsNew(tx, { reference, serialRange }) {
  const known = await tx.many('SELECT reference, serial_range FROM climate_batches');
  const refuse = (code, field, fault) => conflict(code, fault, { fields: { [field]: fault } });
  if (known.some((batch) => batch.reference.toLowerCase() === reference.toLowerCase())) {
    throw refuse('batch_exists', 'reference', 'A batch with this reference is already recorded.');
  }
  const twin = known.find((batch) => serialsOverlap(batch.serialRange, serialRange));
  if (twin) {
    const fault = `This serial range repeats credits of the batch ${twin.reference} (${twin.serialRange}).`;
    throw refuse('serials_overlap', 'serialRange', fault);
  }
}

/** Records retired credits, and allocates them to the sessions that wait. */
export async function recordBatch({ db, clock }, batch) {
  checkDates(batch, clock.now());
  return db.transaction(async (tx) => {
    await lockLedger(tx);
    await checkIsNew(tx, batch);
    const { id } = await tx.one(
      `INSERT INTO climate_batches (reference, project, registry, registry_url, serial_range, vintage,
         retired_on, grams, free_grams, cost_minor, free_cost_minor, currency, demo, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8, $9, $9, $10, $11, $12) RETURNING id`,
      [
        batch.reference,
        batch.project,
        batch.registry,
        batch.registryUrl,
        batch.serialRange,
        batch.vintage,
        batch.retiredOn,
        Math.round(batch.kg * 1000),
        batch.costMinor,
        batch.currency,
        Boolean(batch.demo),
        clock.now(),
      ],
    );
    await allocate(tx);
    return presentBatch(await tx.one('SELECT * FROM climate_batches WHERE id = $1', [id]));
  });
}

export const listBatches = async (db) =>
  (await db.many('SELECT * FROM climate_batches ORDER BY seq DESC')).map(presentBatch);

/** What the pending grams would cost at the price of the latest batch, or null with none. */
export async function likelyCost(db, pendingKg) {
  const latest = await db.one('SELECT * FROM climate_batches ORDER BY seq DESC LIMIT 1');
  if (!latest) return null;
  const amountMinor = Math.round((latest.costMinor * pendingKg) / gramsToKg(latest.grams));
  return { amountMinor, currency: latest.currency, reference: latest.reference };
}
