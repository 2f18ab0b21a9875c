// A place is `{location, offers, seenAt}`: a location with its offers, as last heard from the server.
// A stay here is `{startMs, minutes}`.
import { COUNTRIES } from '@kerbwise/rules/countries';
import { distanceM } from '@kerbwise/rules/geo';
import { priceStay, stayRefusal } from '@kerbwise/rules/price';
import { pinsOf } from '@kerbwise/rules/ranking';
import { isWalkable } from './walking';

// Only the server knows a host's hours and bookings. Any other refusal follows from the tariff.
const SPACE_REFUSALS = ['space_closed', 'space_full'];

const priced = new WeakMap();

export function placesOf({ locations, offers }, seenAt) {
  const places = new Map(
    locations.map((location) => [location.id, { location, offers: [], seenAt }]),
  );
  for (const offer of offers) places.get(offer.locationId)?.offers.push(offer);
  return [...places.values()];
}

/** A stay as the price rule takes it. */
export const stayAt = ({ timezone }, { startMs, minutes }) => ({
  startMs,
  seconds: minutes * 60,
  timezone,
});

function repriced(offer, stay) {
  const price = SPACE_REFUSALS.includes(offer.refusal) ? null : priceStay(offer, stay);
  return {
    ...offer,
    price,
    untilMs: offer.validUntil ? Date.parse(offer.validUntil) : Infinity,
    totalMinor: price?.totalMinor ?? null,
    exact: price?.exact ?? false,
    refusal: price ? undefined : (stayRefusal(offer, stay) ?? offer.refusal),
  };
}

/** A place's offers priced for a stay, without those that ran out by `expiredByMs`, if given. */
export function offersFor(place, stay, expiredByMs) {
  // A pan or a filter changes no price, so a place keeps those of its last stay.
  let last = priced.get(place);
  if (last?.stay !== stay) {
    const here = stayAt(place.location, stay);
    last = { stay, offers: place.offers.map((offer) => repriced(offer, here)) };
    priced.set(place, last);
  }
  return expiredByMs ? last.offers.filter(({ untilMs }) => untilMs > expiredByMs) : last.offers;
}

/** The places that pass the filters, as `pinsOf` gives them, with distances from `origin`. */
export function compare(places, { stay, filters, origin, expiredByMs }) {
  return pinsOf(
    places.map(({ location }) => ({ ...location, distanceM: distanceM(origin, location) })),
    places.flatMap((place) => offersFor(place, stay, expiredByMs)),
    filters,
  );
}

/** What distances are measured from: the searched place or the phone if near, else the map's centre. */
export function originOf(view, { destination, position }) {
  const { lat, lng, name, kind } = [
    destination?.name && { ...destination, kind: 'destination' },
    position && { ...position, kind: 'position' },
    { ...view, kind: 'centre' },
  ].find((point) => point && isWalkable(distanceM(view, point)));
  return { lat, lng, name, kind };
}

/** The `currency` and `timezone` of the country that most of the places are in. */
export function localOf(places) {
  const counts = {};
  let commonest;
  for (const { location } of places) {
    counts[location.countryCode] = (counts[location.countryCode] ?? 0) + 1;
    if (counts[location.countryCode] > (counts[commonest?.countryCode] ?? 0)) commonest = location;
  }
  return { currency: COUNTRIES[commonest?.countryCode]?.currency, timezone: commonest?.timezone };
}
