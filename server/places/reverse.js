// The address at a pin: the nearest house, else the nearest street, else the town.
import { METRES_PER_DEGREE, boundsAround, distanceM } from '@kerbwise/rules/geo';
import { Refusal } from '../http/refusal.js';
import { PIN_GRID, STREET_GRID } from './grid.js';
import { locate } from './locate.js';
import { streetLine, townLine } from './present.js';

const HOUSE_WITHIN_M = 60;
const STREET_WITHIN_M = 250;

/** Metres from a point to a line of `[lng, lat]`, on a flat map around the point. */
function distanceToLineM(point, line) {
  const squeeze = Math.cos((point.lat * Math.PI) / 180);
  const flat = line.map(([lng, lat]) => [(lng - point.lng) * squeeze, lat - point.lat]);
  const gaps = flat.slice(1).map(([x, y], index) => {
    const [dx, dy] = [flat[index][0] - x, flat[index][1] - y];
    const along = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    return Math.hypot(x + along * dx, y + along * dy);
  });
  return Math.min(...gaps) * METRES_PER_DEGREE;
}

function nearest(rows, point, withinM) {
  const gapM = (row) => (row.line ? distanceToLineM(point, row.line) : distanceM(point, row));
  return rows
    .map((row) => ({ ...row, gapM: gapM(row) }))
    .filter((row) => row.gapM <= withinM)
    .sort((a, b) => a.gapM - b.gapM)[0];
}

async function houseAt(db, point) {
  const houses = await db.many(
    `SELECT name, house_number, postcode, town, lat, lng FROM places
     WHERE kind = 'address' AND pin_cell = ANY ($1) AND country_code = $2`,
    [PIN_GRID.cellsAround(point), point.countryCode],
  );
  return nearest(houses, point, HOUSE_WITHIN_M);
}

async function streetAt(db, point) {
  const { south, west, north, east } = boundsAround(point, STREET_WITHIN_M);
  const streets = await db.many(
    `SELECT name, name_key, town, line, lat, lng FROM places
     WHERE kind = 'street' AND bounds && box(point($1, $2), point($3, $4))`,
    [west, south, east, north],
  );
  const street = nearest(streets, point, STREET_WITHIN_M);
  if (!street || street.town) return street;
  // Streets seldom name their town, but their houses do.
  const house = await db.one(
    `SELECT town FROM places
     WHERE kind = 'address' AND street_cell = $1 AND name_key = $2 AND town IS NOT NULL LIMIT 1`,
    [STREET_GRID.cellOf(point), street.nameKey],
  );
  return { ...street, ...house };
}

export async function addressAt({ db, towns }, { lat, lng }) {
  const region = locate({ lat, lng });
  if (!region) {
    throw new Refusal(422, 'outside_coverage', 'This point is outside the covered countries.');
  }
  const point = { lat, lng, ...region };
  const found = (await houseAt(db, point)) ?? (await streetAt(db, point));
  const town = found?.town ?? towns.townAt(point)?.name;
  const area = townLine({ ...found, town }) || `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  const street = found && streetLine({ ...found, ...region });
  return { name: street ?? area, address: street ? `${street}, ${area}` : area, ...point };
}
