import { readStatusReport } from './bank/statusReport.js';
import { foreignReport, verdictsOf } from './bank/verdicts.js';
import { payoutsInFile, refuseWithdrawn } from './files.js';
import { lockPayouts } from './ledger.js';
import { markFailed, markSent } from './payouts.js';

const REFERENCE = /^[0-9a-f]{32}$/;
// These come before the operator authorises a file, which may then still be called off.
const PAYEE_CHECK = /^(RCVC|RV\w\w)$/;

async function fileOf(tx, { reference }) {
  const file =
    REFERENCE.test(reference) &&
    (await tx.one('SELECT * FROM payout_files WHERE id = $1', [reference]));
  if (!file) throw foreignReport(`the report is about "${reference}", which is no file of ours.`);
  refuseWithdrawn(file, 'Yet the bank has it: ask what it paid before you send another file.');
  return file;
}

function outcomeOf({ payout, result }) {
  if (payout.state === 'pending') return result ?? 'waiting';
  const recorded = payout.returnedAt ? 'failed' : payout.state;
  return !result || result === payout.state || result === recorded ? 'unchanged' : 'conflict';
}

/**
 * Marks payouts as a pain.002 report says: all of them or, if it is refused, none. Where it
 * contradicts a payout that is already sent or failed, that payout stays and is named.
 */
export function applyBankReport({ db, clock }, bytes) {
  const report = readStatusReport(bytes);
  return db.transaction(async (tx) => {
    await lockPayouts(tx);
    const now = clock.now();
    const file = await fileOf(tx, report);
    const outcomes = { sent: [], failed: [], waiting: [], unchanged: [], conflict: [] };
    const verdicts = verdictsOf(report, file, await payoutsInFile(tx, file));
    for (const verdict of verdicts) {
      const { payout, ...said } = verdict;
      outcomes[outcomeOf(verdict)].push({ id: payout.id, holder: payout.holder, ...said });
    }
    const { sent, failed, waiting, unchanged, conflict } = outcomes;

    await markSent(
      tx,
      sent.map(({ id }) => id),
      now,
    );
    await markFailed(tx, failed, now);
    await tx.run(
      `UPDATE payouts SET bank_status = said.status
       FROM json_to_recordset($1) AS said (id uuid, status text)
       WHERE payouts.id = said.id AND said.status IS NOT NULL`,
      [JSON.stringify(waiting)],
    );
    if (verdicts.some(({ status }) => status && !PAYEE_CHECK.test(status))) {
      await tx.run('UPDATE payout_files SET reported_at = $2 WHERE id = $1', [file.id, now]);
    }
    return {
      runId: file.runId,
      currency: file.currency,
      sent: sent.length,
      failed: failed.length,
      waiting: waiting.length,
      unchanged: unchanged.length,
      conflicts: conflict.map(({ id, holder, result }) => ({ payoutId: id, holder, result })),
    };
  });
}
