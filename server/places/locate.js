import { COUNTRIES } from '@kerbwise/rules/countries';
import { boundsAround } from '@kerbwise/rules/geo';
import tzLookup from '@photostructure/tz-lookup';
import { feature } from '@rapideditor/country-coder';

// Regions, by their Wikidata id, that the borders give to another country than ISO 3166 does.
const REGIONS = {
  Q7835: ['UA', 'Europe/Simferopol'], // Crimea
  Q23681: ['CY', 'Asia/Famagusta'], // Northern Cyprus
  Q9143535: ['CY', 'Asia/Nicosia'], // Akrotiri
  Q9206745: ['CY', 'Asia/Nicosia'], // Dhekelia
  CY: ['CY', 'Asia/Nicosia'],
  UA: ['UA', 'Europe/Kyiv'],
};
// Parts of a covered country that have an ISO code or a reserved one, but are not apart from it.
const HOME_PARTS = { FX: 'FR', IC: 'ES', EA: 'ES', CQ: 'GG' };

// The borders are simplified, and leave these town centres on the wrong side.
const BORDER_TOWNS = [
  ['FI', 65.8485, 24.149, 520], // Tornio
  ['FR', 50.7863, 3.1261, 200], // Halluin
  ['HU', 47.7589, 18.4487, 200], // Süttő
  ['TR', 37.0723, 41.2147, 450], // Nusaybin
  ['TR', 36.8482, 40.05, 250], // Ceylanpınar
].map(([code, lat, lng, radiusM]) => ({ code, ...boundsAround({ lat, lng }, radiusM) }));

const codesByRegion = new Map();

/** The code of the territory or country that a region lies in: GF for French Guiana, not FR. */
function codeOf({ id, iso1A2, groups, country }) {
  if (!codesByRegion.has(id)) {
    const parents = groups.map((group) => feature(group).properties);
    const code = iso1A2 ?? parents.find(({ level }) => level === 'territory')?.iso1A2 ?? country;
    codesByRegion.set(id, HOME_PARTS[code] ?? code);
  }
  return codesByRegion.get(id);
}

function countryAt(lat, lng) {
  const town = BORDER_TOWNS.find(
    ({ south, west, north, east }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
  if (town) return [town.code];
  const region = feature([lng, lat], { level: 'subterritory' })?.properties;
  return region ? (REGIONS[region.id] ?? [codeOf(region)]) : [];
}

// The zone lookup is coarse near borders, so it only chooses among the country's own zones.
function zoneIn({ zones }, lat, lng) {
  const found = zones.length > 1 && tzLookup(lat, lng);
  return zones.includes(found) ? found : zones[0];
}

/** `{countryCode, timezone, currency}` at a point, or null outside the countries that are covered. */
export function locate({ lat, lng }) {
  const [countryCode, timezone] = countryAt(lat, lng);
  const country = COUNTRIES[countryCode];
  if (!country) return null;
  return {
    countryCode,
    timezone: timezone ?? zoneIn(country, lat, lng),
    currency: country.currency,
  };
}
