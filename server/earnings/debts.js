// Refunds after a payout can leave a host owing money. Later earnings pay it off by themselves.
import { conflict } from '../http/refusal.js';
import { lockPayouts, unpaidBalances, unpaidBalancesOf, writeOff } from './ledger.js';

const HAS_REFUND = `unpaid.host_id IN (
  SELECT host_id FROM unpaid_lines
  WHERE line_id IN (SELECT id FROM ledger_lines WHERE amount_minor < 0))`;

export const createDebts = ({ db, clock }) => ({
  /** Oldest first. */
  async list() {
    const debts = (await unpaidBalances(db, HAS_REFUND)).filter(({ netMinor }) => netMinor < 0);
    const hosts = await db.many('SELECT id, display_name FROM users WHERE id = ANY($1::uuid[])', [
      debts.map((debt) => debt.hostId),
    ]);
    const names = new Map(hosts.map((host) => [host.id, host.displayName]));
    return debts
      .sort((a, b) => a.firstBookedMs - b.firstBookedMs)
      .map(({ hostId, currency, netMinor, firstBookedMs }) => ({
        hostId,
        hostName: names.get(hostId),
        currency,
        amountMinor: -netMinor,
        since: new Date(firstBookedMs),
      }));
  },

  /** Closes a debt, if it still is the amount that the operator saw. */
  writeOff: ({ hostId, currency, amountMinor }) =>
    db.transaction(async (tx) => {
      await lockPayouts(tx);
      const debt = (await unpaidBalancesOf(tx, hostId)).find((each) => each.currency === currency);
      if (debt?.netMinor !== -amountMinor) {
        throw conflict('debt_changed', 'The host no longer owes that amount.');
      }
      await writeOff(tx, debt, clock.now());
    }),
});
