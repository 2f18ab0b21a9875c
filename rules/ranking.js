// How offers are ordered, filtered and turned into pins, on the server and in the app.
// An offer here has `id`, `locationId`, `providerName`, `currency`, `isGreen`, `exact` and
// `totalMinor`, which is null when it cannot cover the stay.
// Filters are `{ev, green, maxPriceMinor, currency}`, each optional.

const compareText = (a, b) => (a < b ? -1 : Number(a > b));
const hasTotal = (offer) => offer.totalMinor != null;
const limitsOffers = ({ green, maxPriceMinor }) => Boolean(green) || maxPriceMinor != null;

/**
 * Cheapest first, and offers without a total last. Ties go by provider name, then by id.
 * Amounts in different currencies are never compared: each currency forms a run of its own.
 */
export function compareOffers(a, b) {
  return (
    hasTotal(b) - hasTotal(a) ||
    (hasTotal(a) && (compareText(a.currency, b.currency) || a.totalMinor - b.totalMinor)) ||
    compareText(a.providerName.toLowerCase(), b.providerName.toLowerCase()) ||
    compareText(a.id, b.id)
  );
}

export const sortOffers = (offers) => [...offers].sort(compareOffers);

/** A highest price needs a total, and says nothing about totals in another currency. */
export function offerPasses(offer, { green, maxPriceMinor, currency }) {
  if (green && !offer.isGreen) return false;
  if (maxPriceMinor == null) return true;
  return hasTotal(offer) && (offer.currency !== currency || offer.totalMinor <= maxPriceMinor);
}

/** Whether a location shows, given those of its offers that pass. An unknown price is never free. */
export function locationPasses(location, passingOffers, filters) {
  if (filters.ev && !location.hasEvCharging) return false;
  return passingOffers.length > 0 || !limitsOffers(filters);
}

/** The lowest exact total in each currency, as `{EUR: 300}`. */
export function cheapestTotals(offers) {
  const lowest = {};
  for (const offer of offers) {
    if (!hasTotal(offer) || !offer.exact) continue;
    lowest[offer.currency] = Math.min(offer.totalMinor, lowest[offer.currency] ?? Infinity);
  }
  return lowest;
}

/** Whether an offer is at the lowest total of its currency. `lowest` is from `cheapestTotals`. */
export const isCheapest = (offer, lowest) =>
  Boolean(offer.exact) && offer.totalMinor === lowest[offer.currency];

function pinKind(pin) {
  if (!pin.offer) return 'unpriced';
  if (pin.isCheapest) return 'cheapest';
  if (pin.isGreen) return 'green';
  return pin.isPrivate ? 'private' : 'priced';
}

/**
 * One pin for each location that passes the filters, in the order given:
 * `{location, offers, offer, isCheapest, isGreen, isPrivate, kind}`. `offers` are those that pass,
 * in order, and `offer` is the one whose total the pin shows, or null. `kind` decides the colour:
 * `cheapest`, `green`, `private`, `priced` or `unpriced`.
 */
export function pinsOf(locations, offers, filters = {}) {
  const byLocation = new Map(locations.map((location) => [location.id, []]));
  for (const offer of offers) {
    if (offerPasses(offer, filters)) byLocation.get(offer.locationId)?.push(offer);
  }
  const shown = locations
    .map((location) => ({ location, offers: sortOffers(byLocation.get(location.id)) }))
    .filter((pin) => locationPasses(pin.location, pin.offers, filters));
  // A shop's free car park is no bargain for somebody who is not its customer.
  const isForAll = ({ location }) => !location.customersOnly;
  const lowest = cheapestTotals(shown.filter(isForAll).flatMap((pin) => pin.offers));
  return shown.map((place) => {
    const offer = place.offers.find(hasTotal) ?? null;
    const pin = {
      ...place,
      offer,
      isCheapest: offer !== null && isForAll(place) && isCheapest(offer, lowest),
      isGreen: Boolean(offer?.isGreen),
      isPrivate: place.location.source === 'host',
    };
    return { ...pin, kind: pinKind(pin) };
  });
}

const byDistance = (a, b) => a.location.distanceM - b.location.distanceM;

function byPrice(a, b) {
  if (!a.offer || !b.offer) return !a.offer - !b.offer || byDistance(a, b);
  return (
    compareText(a.offer.currency, b.offer.currency) ||
    a.offer.totalMinor - b.offer.totalMinor ||
    byDistance(a, b)
  );
}

/** Pins by `distance`, or by `price`: within each currency, the nearer of equals first. */
export const sortPins = (pins, order) => [...pins].sort(order === 'price' ? byPrice : byDistance);
