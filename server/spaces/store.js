// The spaces table, and the location and offer through which the map sees each space.
import { spaceTariff } from '@kerbwise/rules/space';
import { found } from '../http/refusal.js';

const COLUMNS = `id host_id location_id title address lat lng country_code timezone type event_start
  event_end event_over capacity currency rate_per_hour_minor min_charge_minor daily_cap_minor
  has_ev_charging ev_extra_per_hour_minor availability blocked_dates photos rules access_notes
  is_green status stays_paused rejection_reason revision idempotency_key created_at submitted_at
  deleted_at`.split(/\s+/);
const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const SAVE_SPACE = `
  INSERT INTO spaces (${COLUMNS}) SELECT ${COLUMNS} FROM jsonb_populate_record(null::spaces, $1)
  ON CONFLICT (id) DO UPDATE SET ${COLUMNS.slice(3).map((name) => `${name} = excluded.${name}`)}
  RETURNING *`;

const SAVE_LOCATION = `
  INSERT INTO locations (id, space_id, source, name, address, lat, lng, country_code, timezone,
                         has_ev_charging, listed)
  VALUES ($1, $2, 'host', $3, $4, $5, $6, $7, $8, $9, $10)
  ON CONFLICT (id) DO UPDATE SET name = $3, address = $4, lat = $5, lng = $6, country_code = $7,
    timezone = $8, has_ev_charging = $9, listed = $10`;

const SAVE_OFFER = `
  INSERT INTO offers (location_id, provider_id, ref, currency, tariff, is_green, fetched_at)
  VALUES ($1, 'private', $2, $3, $4, $5, $6)
  ON CONFLICT (provider_id, ref) DO UPDATE SET currency = $3, tariff = $4, is_green = $5,
    fetched_at = $6`;

/** Writes a whole space with its location and offer. The caller holds its lock, if it exists. */
export async function saveSpace(tx, given, now) {
  const space = { ...given, eventOver: given.type === 'event' && given.eventEnd <= now };
  await tx.run(SAVE_LOCATION, [
    space.locationId,
    space.id,
    space.title,
    space.address,
    space.lat,
    space.lng,
    space.countryCode,
    space.timezone,
    space.hasEvCharging,
    space.status === 'live' && !space.deletedAt && !space.eventOver,
  ]);
  await tx.run(SAVE_OFFER, [
    space.locationId,
    space.id,
    space.currency,
    JSON.stringify(spaceTariff(space)),
    space.isGreen,
    now,
  ]);
  const row = Object.entries(space).map(([field, value]) => [snakeCase(field), value]);
  return tx.one(SAVE_SPACE, [JSON.stringify(Object.fromEntries(row))]);
}

const BY_ID = `
  SELECT * FROM spaces WHERE id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR host_id = $2)`;

// Bookings must be read by a later statement than this, or they would be as old as the wait.
export const LOCKED = 'FOR NO KEY UPDATE';

/** The space, or a 404. With `hostId`, also a 404 if it is somebody else's. */
export const readSpace = async (db, id, hostId = null) =>
  found(await db.one(BY_ID, [id, hostId]), 'space');

/** As `readSpace`, and holds off its bookings and edits until the transaction ends. */
export const lockSpace = async (tx, id, hostId = null) =>
  found(await tx.one(`${BY_ID} ${LOCKED}`, [id, hostId]), 'space');

/** Takes events off the map once they are over. The sandbox's clock can also undo that. */
export async function sweepEvents(db, now) {
  const due = `
    SELECT * FROM spaces WHERE event_end IS NOT NULL AND deleted_at IS NULL
      AND ((NOT event_over AND event_end <= $1) OR (event_over AND event_end > $1))
    LIMIT 100 ${LOCKED} SKIP LOCKED`;
  const sweepSome = async (tx) => {
    const spaces = await tx.many(due, [now]);
    for (const space of spaces) await saveSpace(tx, space, now);
    return spaces.length;
  };
  while (await db.transaction(sweepSome));
}
