import { countryName, nearText } from './countryNames.js';
import { CITY_POPULATION } from './townIndex.js';

const NUMBER_FIRST = new Set(['FR', 'GB', 'GG', 'GI', 'IE', 'IM', 'JE', 'LU', 'MC', 'MT']);

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** The first line of an address, in the order of its country. */
export function streetLine({ name, houseNumber, countryCode }) {
  return joined(NUMBER_FIRST.has(countryCode) ? [houseNumber, name] : [name, houseNumber], ' ');
}

export const townLine = ({ postcode, town }) => joined([postcode, town], ' ');

/** A search result, whose `address` says where its `name` is. */
export function presentPlace(place, towns, language) {
  const { kind, category, countryCode, lat, lng } = place;
  const city = kind === 'town' && place.population < CITY_POPULATION && towns.cityNear(place);
  const where = city ? nearText(city.name, language) : townLine(place);
  return {
    name: streetLine(place),
    address: joined([where, countryName(countryCode, language)], ', '),
    lat,
    lng,
    kind,
    category: category ?? undefined,
    countryCode,
  };
}
