// Clusters for the zoomed-out map, and coverage, from the stored counts.
import { cityFinder } from './cities.js';
import { TOP_LEVEL, columnAt, rowAt } from './grid.js';
import { within } from './within.js';

const MAX_CLUSTERS = 150;
const CITY_LEVEL = 1;
// A small change is counted before the answer. After an import the counts catch up over time.
const MAX_WAIT_MS = 3000;

const TOTAL = 'bookable + priced + location_only + demo';
const NONE = { bookable: 0, priced: 0, locationOnly: 0, demo: 0 };
const LEVELS = Object.keys(NONE);
const totalOf = (counts) => LEVELS.reduce((sum, level) => sum + counts[level], 0);
const roundDegrees = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** The finest squares of which no more than `MAX_CLUSTERS` cover a box. */
function squaresOver({ south, west, north, east }) {
  for (let level = 0; ; level++) {
    const [y0, y1] = [south, north].map((lat) => rowAt(lat) >> level);
    const [x0, x1] = [west, east].map((lng) => columnAt(lng) >> level);
    const fits = (y1 - y0 + 1) * (x1 - x0 + 1) <= MAX_CLUSTERS;
    if (fits || level === TOP_LEVEL) return { level, y0, y1, x0, x1 };
  }
}

/** Sums stored counts by `keyOf(row)`. Demo places count whether or not they were asked for yet. */
function sumBy(keyOf, stored, expected) {
  const sums = new Map();
  function sumFor(row) {
    const key = keyOf(row);
    if (key === undefined) return undefined;
    if (!sums.has(key)) sums.set(key, { key, ...NONE, expected: 0, weight: 0, lat: 0, lng: 0 });
    return sums.get(key);
  }
  function weigh(sum, { lat, lng }, weight) {
    sum.weight += weight;
    sum.lat += lat * weight;
    sum.lng += lng * weight;
  }
  for (const row of stored) {
    const sum = sumFor(row);
    if (!sum) continue;
    for (const level of LEVELS) sum[level] += row[level];
    weigh(sum, row, totalOf(row));
  }
  for (const place of expected) {
    const sum = sumFor(place);
    if (!sum) continue;
    sum.expected += 1;
    weigh(sum, place, 1);
  }
  return [...sums.values()].map(({ expected: toCome, weight, ...sum }) => ({
    ...sum,
    demo: Math.max(sum.demo, toCome),
    lat: roundDegrees(sum.lat / weight),
    lng: roundDegrees(sum.lng / weight),
  }));
}

const levelsOf = (sum) => Object.fromEntries(LEVELS.map((level) => [level, sum[level]]));

export function createCounts({ db, upkeep }) {
  let expectedPlaces = () => [];

  async function readSquares(where, values) {
    await within(MAX_WAIT_MS, upkeep.run());
    return db.many(
      `SELECT y, x, country_code, bookable, priced, location_only, demo,
         lat_sum / (${TOTAL}) AS lat, lng_sum / (${TOTAL}) AS lng
       FROM square_counts WHERE level = $1 AND ${TOTAL} > 0 ${where}`,
      values,
    );
  }

  async function clusters(bounds) {
    const { level, y0, y1, x0, x1 } = squaresOver(bounds);
    const inBox = 'AND y BETWEEN $2 AND $3 AND x BETWEEN $4 AND $5';
    const stored = await readSquares(inBox, [level, y0, y1, x0, x1]);
    const squareOf = ({ lat, lng, y = rowAt(lat) >> level, x = columnAt(lng) >> level }) =>
      y >= y0 && y <= y1 && x >= x0 && x <= x1 ? (y - y0) * (x1 - x0 + 1) + x - x0 : undefined;
    return sumBy(squareOf, stored, expectedPlaces()).map((sum) => {
      const count = totalOf(sum);
      return { lat: sum.lat, lng: sum.lng, count, demo: sum.demo === count };
    });
  }

  async function countries() {
    const stored = await readSquares('', [TOP_LEVEL]);
    return sumBy((row) => row.countryCode, stored, expectedPlaces())
      .map((sum) => ({ countryCode: sum.key, ...levelsOf(sum) }))
      .sort((a, b) => a.countryCode.localeCompare(b.countryCode));
  }

  /** A country's cities, those with the most real locations first. */
  async function cities(countryCode) {
    const stored = await readSquares('AND country_code = $2', [CITY_LEVEL, countryCode]);
    const expected = expectedPlaces().filter((place) => place.countryCode === countryCode);
    const real = (sum) => totalOf(sum) - sum.demo;
    return sumBy(cityFinder(countryCode), stored, expected)
      .sort((a, b) => real(b) - real(a) || b.key.population - a.key.population)
      .map(({ key: { name, lat, lng }, ...sum }) => ({ name, lat, lng, ...levelsOf(sum) }));
  }

  return {
    clusters,
    countries,
    cities,
    /** For the sandbox: `places()` gives the `{lat, lng, countryCode}` that its partners offer. */
    expectDemoPlaces(places) {
      expectedPlaces = places;
    },
  };
}
