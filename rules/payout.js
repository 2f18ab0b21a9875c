// What a host keeps of what drivers paid, and when it is paid out.
import { divideHalfUp, minorPerUnit } from './money.js';
import { instantOf, wallClock } from './time.js';

/** Payout weeks, quarters and years are those of this zone, for every host. */
export const PAYOUT_ZONE = 'Europe/Brussels';
const MINIMUM_UNITS = 10;

/** The operator's part of an amount. That of a negative amount is negative: it is given back. */
export const commissionOf = (grossMinor, basisPoints) =>
  divideHalfUp(grossMinor * basisPoints, 10_000);

/** What the host keeps of an amount that a driver pays. */
export const hostShare = (grossMinor, basisPoints) =>
  grossMinor - commissionOf(grossMinor, basisPoints);

/**
 * Adds up `{amountMinor, commissionBasisPoints}` lines of one currency. Commission is rounded once
 * for each rate, so 6.67 + 6.67 + 6.66 at 20 % leaves 16.00.
 */
export function settle(lines) {
  const grossByRate = new Map();
  for (const { amountMinor, commissionBasisPoints: rate } of lines) {
    grossByRate.set(rate, (grossByRate.get(rate) ?? 0) + amountMinor);
  }
  const totals = { grossMinor: 0, commissionMinor: 0, netMinor: 0, rates: [] };
  for (const [basisPoints, grossMinor] of grossByRate) {
    const commissionMinor = commissionOf(grossMinor, basisPoints);
    totals.rates.push({ basisPoints, grossMinor, commissionMinor });
    totals.grossMinor += grossMinor;
    totals.commissionMinor += commissionMinor;
    totals.netMinor += grossMinor - commissionMinor;
  }
  totals.rates.sort((a, b) => a.basisPoints - b.basisPoints);
  return totals;
}

/** The least that is paid out, after commission. */
export const minimumPayoutMinor = (currency) => MINIMUM_UNITS * minorPerUnit(currency);

/** Why a run would leave a balance unpaid, or null if it would pay it. */
export function waitReason({ netMinor, currency, hasBankAccount }) {
  if (netMinor === 0) return 'nothing_due';
  if (netMinor < 0) return 'negative_balance';
  if (!hasBankAccount) return 'no_bank_account';
  return netMinor < minimumPayoutMinor(currency) ? 'below_minimum' : null;
}

/** Monday 00:00 of the payout week that holds an instant, or of one some weeks later. */
export function weekStart(ms, weeksLater = 0) {
  const { year, month, day, weekday } = wallClock(ms, PAYOUT_ZONE);
  return instantOf({ year, month, day: day - weekday + 1 + 7 * weeksLater }, PAYOUT_ZONE);
}

/** A payout's state as people are told it: also `held` for a new IBAN, or `returned` by the bank. */
export function payoutStatus({ state, held, returnedAt }) {
  if (returnedAt) return 'returned';
  return held ? 'held' : state;
}
