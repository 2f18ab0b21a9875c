// The ledger for an auditor. It names sessions and receipts, and no person, plate or place.
import { gramsToKg } from '@kerbwise/rules/co2';
import { decimalText } from '@kerbwise/rules/money';
import { toCsv } from '../http/csv.js';

const kgText = (grams) => gramsToKg(grams).toFixed(3);
const COLUMNS = {
  state: (line) => line.state,
  session_id: (line) => line.sessionId,
  receipt_number: (line) => line.receiptNumber,
  ended_at: (line) => line.endedAt?.toISOString(),
  kg: (line) => kgText(line.share),
  cost: (line) => line.currency && decimalText(line.cost, line.currency),
  currency: (line) => line.currency,
  batch: (line) => line.reference,
  project: (line) => line.project,
  registry: (line) => line.registry,
  serial_range: (line) => line.serialRange,
  vintage: (line) => line.vintage,
  retired_on: (line) => line.retiredOn,
  registry_url: (line) => line.registryUrl,
  demo: (line) => (line.demo ? 'yes' : 'no'),
};

const DECLARE_LINES = `
  DECLARE audit NO SCROLL CURSOR FOR
  SELECT line.state, line.share, line.cost, session_id, ended_at, receipt_number, batch.*,
    batch.demo OR sessions.demo AS demo
  FROM (
    SELECT 'retired' AS state, compensation_id, batch_id, grams AS share, cost_minor AS cost
    FROM climate_allocations
    UNION ALL SELECT 'pending', id, NULL, grams - retired_grams, NULL
    FROM green_compensations WHERE retired_grams < grams
    UNION ALL SELECT 'unallocated', NULL, id, free_grams, free_cost_minor
    FROM climate_batches WHERE free_grams > 0
  ) line
  LEFT JOIN green_compensations own ON own.id = compensation_id
  LEFT JOIN sessions ON sessions.id = session_id
  LEFT JOIN climate_batches batch ON batch.id = batch_id
  ORDER BY ended_at, own.id, batch.seq`;

/** The file as of one moment. It is read in parts, so that other requests are served meanwhile. */
export const auditCsv = (db) =>
  db.transaction(async (tx) => {
    const parts = [toCsv([Object.keys(COLUMNS)])];
    await tx.run(DECLARE_LINES);
    for (;;) {
      const lines = await tx.many('FETCH 2000 FROM audit');
      if (lines.length === 0) return parts.join('');
      const rows = lines.map((line) => Object.values(COLUMNS).map((cell) => cell(line)));
      parts.push(toCsv(rows, { bom: false }));
    }
  });
