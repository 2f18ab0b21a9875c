// The places kept on the phone for opening quickly and for use offline, most recently seen first.
import { distanceM } from '@kerbwise/rules/geo';

// Android cannot read back a stored entry of about 2 MB, and other data shares this one.
export const MOST_CHARACTERS = 400_000;
// One dense city centre must leave room for the places seen before it.
const MOST_FROM_ONE_AREA = 150;

const sizes = new WeakMap();

function sizeOf(place) {
  if (!sizes.has(place)) sizes.set(place, JSON.stringify(place).length + 1);
  return sizes.get(place);
}

/** `fresh` places first, then those of `older` that they do not replace. */
export function merged(fresh, older) {
  const ids = new Set(fresh.map(({ location }) => location.id));
  return [...fresh, ...older.filter(({ location }) => !ids.has(location.id))];
}

/** What is known once `area` has answered with `places`, nearest first. */
export function remember(known, area, places, truncated) {
  const reach = truncated ? distanceM(area, places[places.length - 1].location) : area.radius;
  const elsewhere = known.filter(({ location }) => distanceM(area, location) > reach);
  let characters = 1;
  return merged(places.slice(0, MOST_FROM_ONE_AREA), elsewhere).filter(
    (place) => (characters += sizeOf(place)) <= MOST_CHARACTERS,
  );
}
