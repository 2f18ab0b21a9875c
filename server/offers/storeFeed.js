// Writes what a partner answered.
import { MINUTE_MS } from '@kerbwise/rules/time';
import { resolveLocations } from '../locations/resolve.js';
import { areaOf } from './grid.js';

const UPSERT = `
  INSERT INTO offers (provider_id, fetched_at, ref, location_id, area, zone_code, currency, tariff,
    is_green, valid_until)
  SELECT $1, $2, * FROM json_to_recordset($3) AS fed (ref text, "locationId" uuid, area int,
    "zoneCode" text, currency text, tariff jsonb, "isGreen" boolean, "validUntil" timestamptz)
  ORDER BY ref
  ON CONFLICT (provider_id, ref) DO UPDATE SET
    (fetched_at, location_id, area, zone_code, currency, tariff, is_green, valid_until, withdrawn) =
    ($2, excluded.location_id, excluded.area, excluded.zone_code, excluded.currency, excluded.tariff,
      excluded.is_green, excluded.valid_until, false)`;

/** Writes offers, each keeping its id, and gives those that lie in a covered country. */
async function writeOffers(tx, provider, offers, fetchedAt) {
  if (offers.length === 0) return [];
  const places = offers.map(({ location, zoneCode }) => ({
    ...location,
    zoneCode,
    source: 'partner',
    demo: provider.demo,
  }));
  const locationIds = await resolveLocations(tx, `partner:${provider.id}`, places);
  const rows = offers
    .map(({ location, validForMinutes, ...offer }, i) => ({
      ...offer,
      locationId: locationIds[i],
      area: areaOf(location),
      validUntil: new Date(fetchedAt.getTime() + validForMinutes * MINUTE_MS),
    }))
    .filter((row) => row.locationId);
  await tx.run(UPSERT, [provider.id, fetchedAt, JSON.stringify(rows)]);
  return rows;
}

const lockArea = (tx, provider, area) => tx.lock(`feed ${provider.id} ${area}`);

/** Replaces a partner's offers in an area, and gives what is wrong with those it could not place. */
export function storeArea(db, { provider, area, offers, fetchedAt, askedAt }) {
  return db.transaction(async (tx) => {
    await lockArea(tx, provider, area);
    const isLatest = await tx.run(
      `INSERT INTO partner_areas (area, provider_id, fetched_at, asked_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (area, provider_id) DO UPDATE SET (fetched_at, asked_at) = ($3, $4)
       WHERE partner_areas.asked_at NOT BETWEEN $4::timestamptz + '1 ms' AND $4::timestamptz + '1 minute'`,
      [area, provider.id, fetchedAt, askedAt],
    );
    if (!isLatest) return [];
    const inside = offers.filter((offer) => areaOf(offer.location) === area);
    const refs = (await writeOffers(tx, provider, inside, fetchedAt)).map((row) => row.ref);
    await tx.run(
      `UPDATE offers SET withdrawn = true
       WHERE area = $1 AND provider_id = $2 AND NOT withdrawn AND ref NOT IN (SELECT unnest($3::text[]))`,
      [area, provider.id, refs],
    );
    return Array(inside.length - refs.length).fill('location: Outside the covered countries');
  });
}

/** Replaces one stored offer by what the partner says now, or withdraws it if that is nothing. */
export function storeOffer(db, { provider, stored, current, fetchedAt }) {
  return db.transaction(async (tx) => {
    await lockArea(tx, provider, stored.area);
    const written = await writeOffers(tx, provider, current ? [current] : [], fetchedAt);
    if (written.length > 0) return;
    await tx.run('UPDATE offers SET withdrawn = true WHERE id = $1 AND NOT withdrawn', [stored.id]);
  });
}
