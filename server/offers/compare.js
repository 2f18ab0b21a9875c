// Prices the places around a point for one stay, and writes the reply.
import { distanceM } from '@kerbwise/rules/geo';
import { priceStay, stayRefusal } from '@kerbwise/rules/price';
import { compareOffers, locationPasses, offerPasses } from '@kerbwise/rules/ranking';
import { standsAlone } from './catalogue.js';
import { asciiJson, placeAt } from './cellText.js';
import { areasAround, cellOf, cellsAround } from './grid.js';

export const MAX_LOCATIONS = 600;
// A wide search goes outwards in rings, so that a dense city is not read far past what fits.
const FIRST_RING_M = 2000;
const RING_GROWTH = 1.6;
// A partner may put a car park a little way from where its location is.
const AREA_MARGIN_M = 150;

function placesInRing(cells, centre, innerM, outerM) {
  const found = [];
  const point = { lat: 0, lng: 0 };
  for (const cell of cells) {
    for (let i = 0; i < cell.places.length; i++) {
      point.lat = cell.points[2 * i];
      point.lng = cell.points[2 * i + 1];
      const metres = distanceM(centre, point);
      if (metres > innerM && metres <= outerM) found.push({ metres, place: placeAt(cell, i) });
    }
  }
  return found.sort((a, b) => a.metres - b.metres);
}

const refused = (refusal) => ({
  totalMinor: null,
  json: `"totalMinor":null,"exact":false,"refusal":"${refusal}"}`,
});

function outcomeOf(tariff, stay) {
  const price = priceStay(tariff, stay);
  if (!price) return refused(stayRefusal(tariff, stay));
  const { totalMinor, exact } = price;
  return { totalMinor, json: `"totalMinor":${totalMinor},"exact":${exact}}` };
}

/** Gives `(tariff, timezone) => {totalMinor, json}`, which prices each distinct tariff once. */
function pricerFor({ startMs, seconds, charge }) {
  const zones = new Map();
  return (tariff, timezone) => {
    if (!zones.has(timezone)) {
      zones.set(timezone, { stay: { startMs, seconds, charge, timezone }, outcomes: new Map() });
    }
    const { stay, outcomes } = zones.get(timezone);
    let outcome = outcomes.get(tariff);
    if (!outcome) outcomes.set(tariff, (outcome = outcomeOf(tariff, stay)));
    return outcome;
  };
}

/** A place's offers that show, priced and in order, or null if the place itself does not show. */
function rankOffers(place, { nowMs, unavailable, filters, price }, spaceRefusal) {
  const location = place.common.value;
  const ranked = [];
  let current = 0;
  for (const offer of place.offers) {
    const { providerId, providerName, currency, isGreen } = offer.seller.value;
    if (offer.seller.expiresMs < nowMs) continue;
    if (unavailable.length > 0 && unavailable.some(({ id }) => id === providerId)) continue;
    current += 1;
    const { totalMinor, json } = spaceRefusal
      ? refused(spaceRefusal)
      : price(offer.tariff.value, location.timezone);
    const priced = { id: offer.id, providerName, currency, isGreen, totalMinor, offer, json };
    if (offerPasses(priced, filters)) ranked.push(priced);
  }
  if (current === 0 && !standsAlone(location)) return null;
  if (!locationPasses(location, ranked, filters)) return null;
  return ranked.length > 1 ? ranked.sort(compareOffers) : ranked;
}

const locationJson = (place, more = '') =>
  `{"id":"${place.id}",${place.json},${place.common.json}${more}}`;

function offersJson(shown) {
  let text = '';
  for (const { place, offers } of shown) {
    for (const { offer, json } of offers) {
      text += `${text && ','}{"id":"${offer.id}","locationId":"${place.id}","zoneCode":${offer.zoneJson},${offer.seller.json},${offer.tariff.json},${json}`;
    }
  }
  return text;
}

const providersJson = (unavailable) =>
  `"partialProviders":${unavailable.length > 0},"unavailableProviders":${asciiJson(unavailable.map(({ name }) => name))}`;

export function createComparison({ clock, spaces, cells, feeds }) {
  async function prepare(centre, radiusM, { start, duration, charge, ...filters }) {
    const unavailable = await feeds.refresh(areasAround(centre, radiusM + AREA_MARGIN_M));
    const nowMs = clock.now().getTime();
    const stay = { startMs: start?.getTime() ?? nowMs, seconds: duration * 60, charge };
    return { nowMs, stay, unavailable, filters, price: pricerFor(stay) };
  }

  /** Adds to `shown` those of the places found that show, until one more than fits. */
  async function rankPlaces(found, search, shown) {
    const spaceIds = [];
    for (const { place } of found) {
      if (place.common.value.spaceId) spaceIds.push(place.common.value.spaceId);
    }
    const { startMs, seconds } = search.stay;
    const period = { start: new Date(startMs), end: new Date(startMs + seconds * 1000) };
    const refusals = spaceIds.length > 0 ? await spaces.stayRefusals(spaceIds, period) : null;
    for (const { place, metres } of found) {
      const offers = rankOffers(place, search, refusals?.get(place.common.value.spaceId));
      if (offers && shown.push({ place, metres, offers }) > MAX_LOCATIONS) break;
    }
    return shown;
  }

  /** The JSON text of the answer to `GET /offers`. */
  async function around({ lat, lng, radius, ...wanted }) {
    const centre = { lat, lng };
    const search = await prepare(centre, radius, wanted);
    const shown = [];
    for (let innerM = -1; innerM < radius && shown.length <= MAX_LOCATIONS;) {
      const outerM = Math.min(radius, Math.max(FIRST_RING_M, innerM * RING_GROWTH));
      const reached = await cells.get(cellsAround(centre, outerM));
      await rankPlaces(placesInRing(reached, centre, innerM, outerM), search, shown);
      innerM = outerM;
    }
    const truncated = shown.length > MAX_LOCATIONS;
    if (truncated) shown.pop();
    let locations = '';
    for (const { place, metres } of shown) {
      locations += (locations && ',') + locationJson(place, `,"distanceM":${Math.round(metres)}`);
    }
    return `{"locations":[${locations}],"offers":[${offersJson(shown)}],${providersJson(search.unavailable)},"truncated":${truncated}}`;
  }

  /** The JSON text of the answer to `GET /locations/:id`. */
  async function at(location, wanted) {
    const search = await prepare(location, 0, wanted);
    const [cell] = await cells.get([cellOf(location)]);
    const found = cell.places
      .map((_, index) => ({ place: placeAt(cell, index) }))
      .filter(({ place }) => place.id === location.id);
    const shown = await rankPlaces(found, search, []);
    const json = found.length > 0 ? locationJson(found[0].place) : asciiJson(location);
    return `{"location":${json},"offers":[${offersJson(shown)}],${providersJson(search.unavailable)}}`;
  }

  return { around, at };
}
