// What the geocoder wants from an object's tags: streets, house numbers, towns and landmarks.
import { readNumber, readText } from '../../values.js';

const MAJOR_ROADS = new Set(['motorway', 'trunk', 'primary', 'secondary']);
const MINOR_ROADS = new Set(
  'tertiary unclassified residential living_street pedestrian service road'.split(' '),
);
const TOWNS = new Set('city town village hamlet borough suburb quarter neighbourhood'.split(' '));
const LANDMARKS = Object.entries({
  railway: { station: 'station', halt: 'station' },
  aeroway: { aerodrome: 'airport', terminal: 'airport' },
  leisure: { stadium: 'stadium', marina: null, water_park: null },
  building: { stadium: 'stadium', train_station: 'station', cathedral: null },
  amenity: {
    bus_station: 'station',
    ferry_terminal: null,
    hospital: null,
    university: null,
    townhall: null,
    theatre: null,
    casino: null,
    conference_centre: null,
    exhibition_centre: null,
  },
  tourism: { attraction: null, museum: null, zoo: null, theme_park: null },
  shop: { mall: null },
  place: { square: null },
});
const OTHER_NAME = /^(name:[a-z]{2}|(alt|short|official|int)_name|iata)$/;
const MAX_OTHER_NAMES = 40;

const isStreet = ({ highway }) => MAJOR_ROADS.has(highway) || MINOR_ROADS.has(highway);
const landmarkOf = (tags) => LANDMARKS.find(([key, kinds]) => Object.hasOwn(kinds, tags[key]));

function otherNamesOf(tags) {
  const names = Object.keys(tags).flatMap((key) =>
    OTHER_NAME.test(key) ? tags[key].split(';') : [],
  );
  const others = new Set(names.map((name) => readText(name)));
  return [...others].filter((name) => name && name !== tags.name).slice(0, MAX_OTHER_NAMES);
}

function namedPlace(type, tags) {
  if (type === 'way' && isStreet(tags)) {
    return { kind: 'street', major: MAJOR_ROADS.has(tags.highway) };
  }
  if (type === 'node' && TOWNS.has(tags.place)) {
    const population = readNumber(tags.population);
    const plausible = Number.isInteger(population) && population > 0 && population < 5e7;
    return { kind: 'town', population: plausible ? population : 0 };
  }
  const [key, categories] = landmarkOf(tags) ?? [];
  return key && { kind: 'poi', category: categories[tags[key]] ?? undefined };
}

/** Rows for the geocoder, still without a position. An object may be a landmark and an address. */
export function placesOf({ type, id, tags }) {
  const places = [];
  const name = readText(tags.name);
  const named = name && namedPlace(type, tags);
  const houseNumber = readText(tags['addr:housenumber'], 20);
  if (!named && !houseNumber) return places;
  const street = readText(tags['addr:street'] ?? tags['addr:place']);
  const town = readText(tags['addr:city']);
  const postcode = readText(tags['addr:postcode'] ?? tags.postal_code, 20);
  const ref = `osm:${type}/${id}`;
  if (named) places.push({ ref, name, otherNames: otherNamesOf(tags), town, postcode, ...named });
  if (street && houseNumber) {
    places.push({ ref: `${ref}#address`, kind: 'address', street, houseNumber, town, postcode });
  }
  return places;
}
