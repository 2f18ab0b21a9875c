import { holdUser } from '../accounts/users.js';
import { lockPayouts } from './ledger.js';

const COLUMNS = 'id, user_id, holder, iban, country, bic, town, verified';

export const findBankAccount = (db, userId) =>
  db.one(`SELECT ${COLUMNS} FROM bank_accounts WHERE user_id = $1`, [userId]);

/** Points the payouts that meet `condition` at their hosts' present accounts. */
export const readdress = (tx, condition, values) =>
  tx.run(
    `UPDATE payouts SET held = false, (holder, iban, country, bic, town) =
       (account.holder, account.iban, account.country, account.bic, account.town)
     FROM bank_accounts account
     WHERE account.user_id = host_id AND state = 'pending' AND file_id IS NULL AND ${condition}`,
    values,
  );

/** A new IBAN holds the host's unsent payouts. Other corrections reach those in no file yet. */
export async function saveBankAccount(tx, userId, { holder, iban, country, bic, town }, now) {
  await holdUser(tx, userId);
  await lockPayouts(tx);
  const account = await tx.one(
    `INSERT INTO bank_accounts AS old (user_id, holder, iban, country, bic, town, iban_saved_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id) DO UPDATE SET holder = $2, iban = $3, country = $4, bic = $5, town = $6,
       verified = old.verified AND old.iban = $3,
       iban_saved_at = CASE WHEN old.iban = $3 THEN old.iban_saved_at ELSE $7 END
     RETURNING ${COLUMNS}`,
    [userId, holder, iban, country, bic, town, now],
  );
  await tx.run("UPDATE payouts SET held = iban <> $2 WHERE host_id = $1 AND state = 'pending'", [
    userId,
    iban,
  ]);
  await readdress(tx, 'host_id = $1 AND NOT held', [userId]);
  return account;
}
