// How good a result is, as a sum of points for the match, for size and for nearness.
import { distanceM } from '@kerbwise/rules/geo';
import { NAMED, reachM } from './townIndex.js';

const MATCH_POINTS = {
  [NAMED.own]: { whole: 100, begun: 72, typo: 62 },
  [NAMED.other]: { whole: 92, begun: 56, typo: 50 },
  [NAMED.part]: { whole: 70, begun: 52, typo: 36 },
};
const CATEGORY_POINTS = { airport: 18, station: 10, stadium: 8 };
const CAPITAL_POINTS = 9;
const IN_NAMED_TOWN_POINTS = 45;
const AIRPORT_REACH_M = 55_000;

export const HOUSE_FOUND_POINTS = 20;
export const HOUSE_MISSING_POINTS = -10;
export const POSTCODE_POINTS = 10;

const matchPoints = ({ how, whole, typo }) =>
  MATCH_POINTS[how][typo ? 'typo' : whole ? 'whole' : 'begun'];

const size = ({ population }) => Math.log10(population + 100);

/** From 1 at the focus down to a half at `halfM`. */
const nearness = (place, focus, halfM) => (focus ? 1 / (1 + distanceM(place, focus) / halfM) : 0);

/** The points of a place found by `match`, `{how, whole, typo}`, for someone looking at `focus`. */
export function scoreOf(place, match, focus) {
  const standing =
    place.kind === 'town'
      ? 8 * size(place) + (place.capital ? CAPITAL_POINTS : 0) + 22 * nearness(place, focus, 20_000)
      : 3 * size(place) +
        (CATEGORY_POINTS[place.category] ?? 0) +
        40 * nearness(place, focus, 6000);
  return matchPoints(match) + standing;
}

/** The points for lying in the town or postcode that the query names, or null for lying outside. */
export function pointsWithin(place, anchor) {
  const reach = place.category === 'airport' ? AIRPORT_REACH_M / 3 : Math.max(reachM(anchor), 2500);
  const stated = place.townStated && place.town === anchor.name;
  const reaches = distanceM(place, anchor) / reach;
  if (reaches > 3 && !stated) return null;
  const certainty = matchPoints(anchor.match) / 100;
  return (IN_NAMED_TOWN_POINTS * certainty) / (1 + (stated ? reaches / 10 : reaches / 2));
}
