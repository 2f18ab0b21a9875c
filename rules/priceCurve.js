// How the prices at one place grow with the length of the stay, and where their order changes.
import { priceStay } from './price.js';

const STOPS = [30, 60, 120, 180, 240, 480, 1440];
const FINE_MINUTES = 15;

const priceFor = (offer, stay, minutes) => priceStay(offer, { ...stay, seconds: minutes * 60 });

/** The usual durations, with the stay's own in place of the nearest. */
function stopsAround(minutes) {
  if (minutes > STOPS[STOPS.length - 1]) return [...STOPS.slice(1), minutes];
  const gap = (stop) => Math.abs(stop - minutes);
  const nearest = STOPS.reduce((best, stop) => (gap(stop) < gap(best) ? stop : best));
  return STOPS.map((stop) => (stop === nearest ? minutes : stop));
}

/** An "up to" price proves nothing about what the leader really costs. */
function undercuts(rival, leader, stay, minutes) {
  const [theirs, ours] = [rival, leader].map((offer) => priceFor(offer, stay, minutes));
  return Boolean(theirs?.exact && ours?.exact) && theirs.totalMinor < ours.totalMinor;
}

/** Walks `stops` away from the stay to the first where the leader loses, then back to the edge. */
function firstTurn([leader, ...rivals], stay, stops) {
  const chosen = stay.seconds / 60;
  for (const stop of stops) {
    const total = (offer) => priceFor(offer, stay, stop).totalMinor;
    const [offer] = rivals
      .filter((rival) => undercuts(rival, leader, stay, stop))
      .sort((a, b) => total(a) - total(b));
    if (!offer) continue;
    const back = Math.sign(chosen - stop) * FINE_MINUTES;
    let minutes = stop;
    while (
      Math.abs(chosen - minutes) > FINE_MINUTES &&
      undercuts(offer, leader, stay, minutes + back)
    ) {
      minutes += back;
    }
    return { offer, minutes };
  }
  return null;
}

/**
 * `offers` share a currency and come cheapest first for `stay`. Gives each one's price at every
 * stop (null where it sells no such stay), and the nearest `shorter` and `longer` stay at which
 * another offer beats the first, as `{offer, minutes}` or null.
 */
export function priceCurve(offers, stay) {
  const chosen = stay.seconds / 60;
  const stops = stopsAround(chosen);
  return {
    stops,
    series: offers.map((offer) => {
      const prices = stops.map((minutes) => priceFor(offer, stay, minutes));
      return { offer, prices, totals: prices.map((price) => price?.totalMinor ?? null) };
    }),
    shorter: firstTurn(offers, stay, stops.filter((stop) => stop < chosen).reverse()),
    longer: firstTurn(
      offers,
      stay,
      stops.filter((stop) => stop > chosen),
    ),
  };
}
