// This feature's part in deleting an account.
import { minimumPayoutMinor } from '@kerbwise/rules/payout';
import { readBalances, readUncollected } from './balances.js';
import { lockPayouts, unpaidBalancesOf, writeOff } from './ledger.js';

const canBeGivenUp = (minor, currency) => minor >= 0 && minor < minimumPayoutMinor(currency);

function blockersOf({ currency, accruedMinor = 0, pendingMinor = 0 }, uncollectedMinor = 0) {
  const blockers = [];
  const block = (code, amountMinor, more) =>
    blockers.push({ code, currency, amountMinor, ...more });
  if (pendingMinor > 0) block('payout_pending', pendingMinor);
  if (accruedMinor < 0) block('earnings_debt', -accruedMinor);
  else if (accruedMinor + uncollectedMinor > 0) {
    // What a driver may never pay can be given up whatever its size, or the host could never leave.
    const forfeitable = canBeGivenUp(accruedMinor, currency);
    block('earnings_owed', accruedMinor + uncollectedMinor, { forfeitable });
  }
  return blockers;
}

export const createDeletion = ({ clock }) => ({
  async deletionBlockers(tx, userId) {
    await lockPayouts(tx);
    const uncollected = await readUncollected(tx, userId);
    const balances = new Map([...uncollected.keys()].map((currency) => [currency, { currency }]));
    for (const balance of await readBalances(tx, userId)) balances.set(balance.currency, balance);
    return [...balances.values()].flatMap((each) =>
      blockersOf(each, uncollected.get(each.currency)),
    );
  },

  /** Payouts keep their amounts, dates and the bank's country. Their files then show the masks. */
  async eraseUser(tx, userId, { forfeit } = {}) {
    await lockPayouts(tx);
    for (const balance of await unpaidBalancesOf(tx, userId)) {
      const { netMinor, currency } = balance;
      if (netMinor === 0 || (forfeit && canBeGivenUp(netMinor, currency))) {
        await writeOff(tx, balance, clock.now());
      }
    }
    await tx.run('DELETE FROM bank_accounts WHERE user_id = $1', [userId]);
    await tx.run(
      `UPDATE payouts SET holder = 'Deleted account', bic = NULL, town = NULL, failure_reason = NULL,
         iban = rpad(left(iban, 2) || '00', length(iban), 'X')
       WHERE host_id = $1`,
      [userId],
    );
  },
});
