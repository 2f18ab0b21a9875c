import { hasFlatPrice } from '@kerbwise/rules/space';

/** A space's price in a few words, with `t` of the spaces namespace. */
export const priceText = (space, t, format) =>
  hasFlatPrice(space)
    ? t('price.flatAmount', { amount: format.money(space.minChargeMinor, space.currency) })
    : t('price.hourlyAmount', { amount: format.money(space.ratePerHourMinor, space.currency) });

/** What other places in an answer of `GET /offers` charge, each at its cheapest. Null if none. */
export function priceSpread({ locations, offers }, { currency, ownLocationId }) {
  const cheapest = new Map();
  for (const { locationId, totalMinor, exact, currency: offered } of offers) {
    if (totalMinor == null || !exact || offered !== currency) continue;
    cheapest.set(locationId, Math.min(totalMinor, cheapest.get(locationId) ?? Infinity));
  }
  cheapest.delete(ownLocationId);
  if (cheapest.size === 0) return null;
  const totals = [...cheapest.values()].sort((a, b) => a - b);
  return {
    count: totals.length,
    lowest: totals[0],
    typical: totals[Math.floor((totals.length - 1) / 2)],
    highest: totals[totals.length - 1],
    demo: locations.some(({ id, demo }) => demo && cheapest.has(id)),
  };
}
