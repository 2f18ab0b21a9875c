// What becomes of a payout. Every change here may be repeated, and then does nothing more.
import { conflict, found } from '../http/refusal.js';
import { findBankAccount, readdress } from './bankAccounts.js';
import { lockPayouts, recordReturn } from './ledger.js';

const PENDING_AMONG = "id IN (SELECT unnest($1::uuid[])) AND state = 'pending'";

/** Marks as sent those of the payouts that are pending, and their accounts as verified. */
export const markSent = (tx, ids, now) =>
  tx.run(
    `WITH sent AS (
       UPDATE payouts SET state = 'sent', sent_at = $2, held = false
       WHERE ${PENDING_AMONG} RETURNING host_id, iban)
     UPDATE bank_accounts account SET verified = true FROM sent
     WHERE user_id = host_id AND account.iban = sent.iban AND NOT verified`,
    [ids, now],
  );

/** Fails those of `[{id, code?, reason?}]` that are pending, which makes their lines unpaid again. */
export const markFailed = (tx, failures, now) =>
  tx.run(
    `WITH failed AS (
       UPDATE payouts SET state = 'failed', failed_at = $2, held = false,
         failure_code = code, failure_reason = reason
       FROM json_to_recordset($1) AS failure (id uuid, code text, reason text)
       WHERE payouts.id = failure.id AND state = 'pending' RETURNING host_id, line_ids)
     INSERT INTO unpaid_lines (line_id, host_id) SELECT unnest(line_ids), host_id FROM failed`,
    [JSON.stringify(failures), now],
  );

const STATE_REFUSALS = {
  pending: ['payout_pending', 'This payout has not been sent.'],
  sent: ['payout_sent', 'This payout was sent. If the bank handed it back, record a return.'],
  failed: ['payout_failed', 'This payout failed, and a later run pays its earnings.'],
};

function refuseState(payout, ...refused) {
  if (refused.includes(payout.state)) throw conflict(...STATE_REFUSALS[payout.state]);
}

export function createPayouts({ db, clock }) {
  const changing = (change) => (id, body) =>
    db.transaction(async (tx) => {
      await lockPayouts(tx);
      const payout = found(await tx.one('SELECT * FROM payouts WHERE id = $1', [id]), 'payout');
      await change(tx, payout, body);
    });

  return {
    sent: changing(async (tx, payout) => {
      refuseState(payout, 'failed');
      // Once it is in a file, the bank may well have paid it to the account that it names.
      if (payout.held && !payout.fileId) {
        throw conflict('payout_held', 'The host has a new IBAN. Release the payout first.');
      }
      await markSent(tx, [payout.id], clock.now());
    }),

    failed: changing(async (tx, payout, { reason }) => {
      refuseState(payout, 'sent');
      await markFailed(tx, [{ id: payout.id, reason }], clock.now());
    }),

    /** Sends a held payout to the new IBAN, which must be the one that the operator checked. */
    release: changing(async (tx, payout, { iban }) => {
      refuseState(payout, 'sent', 'failed');
      if ((await findBankAccount(tx, payout.hostId)).iban !== iban) {
        throw conflict('iban_changed', 'The host has changed the IBAN again. Check the new one.');
      }
      if (payout.held && payout.fileId) {
        throw conflict(
          'payout_in_file',
          'A downloaded file pays this to the old IBAN. Record what the bank did with it, or ' +
            'withdraw the file if it never went to the bank.',
        );
      }
      await readdress(tx, 'payouts.id = $1', [payout.id]);
    }),

    returned: changing(async (tx, payout, { reason }) => {
      refuseState(payout, 'pending', 'failed');
      if (payout.returnedAt) return;
      const now = clock.now();
      await tx.run(
        `UPDATE payouts SET returned_at = $2,
           failure_reason = (SELECT $3::text FROM users WHERE id = host_id AND deleted_at IS NULL)
         WHERE id = $1`,
        [payout.id, now, reason],
      );
      await tx.run('UPDATE bank_accounts SET verified = false WHERE user_id = $1 AND iban = $2', [
        payout.hostId,
        payout.iban,
      ]);
      await recordReturn(tx, payout, now);
    }),
  };
}
