// Finds a car park by the code on its sign.
import { distanceM } from '@kerbwise/rules/geo';
import { LOCATION_COLUMNS, presentLocation } from './catalogue.js';
import { areasAround } from './grid.js';

const MAX_FOUND = 20;
// The sign is near the driver, so partners are asked about their surroundings first.
const NEARBY_M = 1000;

const WITH_CODE = `
  SELECT zone_code, provider_name, place.*
  FROM marked_offers, LATERAL (
    SELECT ${LOCATION_COLUMNS} FROM locations WHERE id = location_id AND listed OFFSET 0
  ) AS place
  WHERE zone_key(zone_code) = zone_key($1) AND zone_code IS NOT NULL AND on_sale
  ORDER BY (lat - $2) ^ 2 + ((lng - $3) * cosd($2)) ^ 2, provider_name, place.id
  LIMIT ${MAX_FOUND}`;

/** Nearest first if a position is given. Letter case, spaces and hyphens in the code do not matter. */
export async function findZones({ db, feeds }, { code, lat, lng }) {
  const near = lat !== undefined && lng !== undefined && { lat, lng };
  if (near) await feeds.refresh(areasAround(near, NEARBY_M));
  const rows = await db.many(WITH_CODE, [code, lat, lng]);
  return rows.map(({ zoneCode, providerName, ...row }) => ({
    zoneCode,
    providerName,
    location: {
      ...presentLocation(row),
      distanceM: near ? Math.round(distanceM(near, row)) : undefined,
    },
  }));
}
