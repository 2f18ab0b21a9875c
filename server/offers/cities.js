// Which city a point belongs to, for counting.
import { boundsAround, distanceM } from '@kerbwise/rules/geo';
import { loadTowns } from '../places/towns.js';

const LEAST_POPULATION = 10_000;
const tileAt = (degrees) => Math.floor(degrees * 10);

/** About how far a city extends: 3.2 km for 10,000 people, 14 km for a million. */
const reachOf = ({ population }) => 2000 + 12 * Math.sqrt(population);

/** Gives `(point) => town`: the city of a country that the point is deepest inside, if any. */
export function cityFinder(countryCode) {
  const tiles = new Map();
  for (const town of loadTowns()) {
    if (town.countryCode !== countryCode || town.district) continue;
    if (town.population < LEAST_POPULATION && !town.capital) continue;
    const { south, north, west, east } = boundsAround(town, reachOf(town));
    for (let y = tileAt(south); y <= tileAt(north); y++) {
      for (let x = tileAt(west); x <= tileAt(east); x++) {
        tiles.set(`${y} ${x}`, [...(tiles.get(`${y} ${x}`) ?? []), town]);
      }
    }
  }
  return (point) => {
    let city;
    let least = 1;
    for (const town of tiles.get(`${tileAt(point.lat)} ${tileAt(point.lng)}`) ?? []) {
      const share = distanceM(point, town) / reachOf(town);
      if (share <= least) [city, least] = [town, share];
    }
    return city;
  };
}
