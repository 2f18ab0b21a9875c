// What else a driver looking at one place should know of. `pins` are the places around it, with
// distances from it, and `offer` is its cheapest. An alternative is `{location, offer, extraMinor}`.
import { walkMinutes } from '../map/walking';

export const SEARCH_RADIUS_M = 1000;
const SHORT_WALK_MINUTES = 7;

function comparable(pins, { currency, totalMinor }) {
  return pins
    .filter(({ location }) => !location.customersOnly)
    .flatMap(({ location, offers }) =>
      offers
        .filter((offer) => offer.exact && offer.currency === currency)
        .map((offer) => ({ location, offer, extraMinor: offer.totalMinor - totalMinor })),
    );
}

const nearer = (a, b) => a.location.distanceM - b.location.distanceM;
const cheaper = (a, b) => a.extraMinor - b.extraMinor;

/** The cheapest place a short walk away, if it costs less. */
export function cheaperNearby(pins, offer) {
  if (!offer.exact) return undefined;
  return comparable(pins, offer)
    .filter(({ location }) => location.id !== offer.locationId)
    .filter(({ location }) => walkMinutes(location.distanceM) <= SHORT_WALK_MINUTES)
    .filter(({ extraMinor }) => extraMinor < 0)
    .sort((a, b) => cheaper(a, b) || nearer(a, b))[0];
}

/** The nearest Green offer, here or elsewhere, unless the cheapest is Green itself. */
export function nearestGreen(pins, offer) {
  if (offer.isGreen || !offer.exact) return undefined;
  return comparable(pins, offer)
    .filter((other) => other.offer.isGreen)
    .sort((a, b) => nearer(a, b) || cheaper(a, b))[0];
}
