// A file's payouts are fixed by its first download, because from then on the bank may have it.
// Payouts that become ready later go into a further part, with ids of its own.
import { conflict, found, notFound } from '../http/refusal.js';
import { readDebtor } from './bank/debtor.js';
import { MAX_TRANSFER_MINOR, referenceOf, writeTransfers } from './bank/transfers.js';
import { readdress } from './bankAccounts.js';
import { lockPayouts } from './ledger.js';
import { markSent } from './payouts.js';

const READY = "state = 'pending' AND NOT held AND file_id IS NULL";

export const payoutsInFile = (tx, file) =>
  tx.many(
    `SELECT id, state, currency, amount_minor, period_start, period_end, returned_at,
            holder, iban, country, bic, town
     FROM payouts WHERE file_id = $1 ORDER BY number`,
    [file.id],
  );

const someAre = (payouts, state) => payouts.some((payout) => payout.state === state);

export function refuseWithdrawn(file, advice = '') {
  if (file.withdrawnAt)
    throw conflict('file_withdrawn', `That file was withdrawn. ${advice}`.trim());
}

export function createFiles({ db, clock, settings }) {
  async function createFile(tx, { runId, currency, part }, operatorId) {
    const where = 'WHERE run_id = $1 AND currency = $2';
    if (!(await tx.one(`SELECT 1 FROM payouts ${where} LIMIT 1`, [runId, currency]))) {
      throw notFound(`run with payouts in ${currency}`);
    }
    const file = await tx.one(
      `INSERT INTO payout_files (run_id, currency, part, debtor, created_by, created_at)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING *`,
      [runId, currency, part, JSON.stringify(readDebtor(settings)), operatorId, clock.now()],
    );
    const filed = await tx.run(`UPDATE payouts SET file_id = $3 ${where} AND ${READY}`, [
      runId,
      currency,
      file.id,
    ]);
    if (filed > 0) return file;
    throw conflict('nothing_to_pay', 'Each of these payouts is held, settled or in another file.');
  }

  async function openFile(tx, { runId, currency, part }, operatorId) {
    const files = await tx.many(
      'SELECT * FROM payout_files WHERE run_id = $1 AND currency = $2 ORDER BY part',
      [runId, currency],
    );
    const file = part ? files[part - 1] : files.find((each) => !each.withdrawnAt);
    if (file) return file;
    if (part > files.length + 1) throw notFound('file');
    return createFile(tx, { runId, currency, part: files.length + 1 }, operatorId);
  }

  function refuseUnsafe(payouts) {
    // With a payout sent, the bank has had the file, and this download is only a copy.
    if (someAre(payouts, 'failed') && !someAre(payouts, 'sent')) {
      throw conflict(
        'file_outdated',
        'This file holds a failed payout, which a later run pays. If the file never went to the ' +
          'bank, withdraw it and download the next.',
      );
    }
    const huge = payouts.find((payout) => payout.amountMinor > MAX_TRANSFER_MINOR);
    if (huge) {
      throw conflict('amount_too_large', `Payout ${referenceOf(huge.id)} is over a bank's limit.`);
    }
  }

  const changing = (change) => (id) =>
    db.transaction(async (tx) => {
      await lockPayouts(tx);
      const file = found(await tx.one('SELECT * FROM payout_files WHERE id = $1', [id]), 'file');
      await change(tx, file, await payoutsInFile(tx, file));
      return file;
    });

  return {
    /** `{file, xml}` for a run's currency: the given `part`, or else the first that stands. */
    async download(which, operatorId) {
      const { file, payouts } = await db.transaction(async (tx) => {
        await lockPayouts(tx);
        const file = await openFile(tx, which, operatorId);
        refuseWithdrawn(file);
        const payouts = await payoutsInFile(tx, file);
        refuseUnsafe(payouts);
        return { file, payouts };
      });
      return { file, xml: writeTransfers(file, payouts) };
    },

    sent: changing(async (tx, file, payouts) => {
      refuseWithdrawn(file);
      await markSent(
        tx,
        payouts.map((payout) => payout.id),
        clock.now(),
      );
    }),

    /** The operator's word that a file never went to the bank. Its payouts are free for the next. */
    withdraw: changing(async (tx, file, payouts) => {
      if (file.withdrawnAt) return;
      if (file.reportedAt || someAre(payouts, 'sent')) {
        throw conflict('file_at_bank', 'The bank has this file, so it cannot be withdrawn.');
      }
      await tx.run('UPDATE payout_files SET withdrawn_at = $2 WHERE id = $1', [
        file.id,
        clock.now(),
      ]);
      await tx.run('UPDATE payouts SET file_id = NULL WHERE file_id = $1', [file.id]);
      await readdress(tx, 'run_id = $1 AND currency = $2 AND NOT held', [
        file.runId,
        file.currency,
      ]);
    }),
  };
}
