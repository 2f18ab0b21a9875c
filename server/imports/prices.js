// What readers say about a price: `{tariff}`, or `{doubt}` with the reason why it stays unknown.
import { DAY_MINUTES } from '@kerbwise/rules/time';

export const FREE = { tariff: { ratePerHourMinor: 0 } };
export const FREE_BESIDE_PRICES = { doubt: 'marked free, beside a price' };
export const ONLY_ZEROS = { doubt: 'only zeros, though not marked free' };

/** Totals by length of stay. `sampled` says that the stays between them may cost less. */
export function ladderPrice(ladder, { sampled }) {
  if (ladder.every((rung) => rung.totalMinor === 0)) return ONLY_ZEROS;
  if (ladder.some((rung, i) => i > 0 && rung.totalMinor < ladder[i - 1].totalMinor)) {
    return { doubt: 'a longer stay costs less than a shorter one' };
  }
  return { tariff: { ratePerHourMinor: 0, ladder, sampled: sampled || undefined } };
}

export const dayPrice = (totalMinor, options) =>
  ladderPrice([{ upToMinutes: DAY_MINUTES, totalMinor }], options);
