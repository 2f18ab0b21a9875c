let batches = 0;

/** The body of a new batch, with a reference and serial range of its own. */
export function batchFields(fields) {
  batches++;
  return {
    reference: `TEST-${batches}`,
    project: 'Test wetland',
    registry: 'Test registry',
    registryUrl: 'https://registry.example/retirements/1',
    serialRange: `T-${batches}00000-${batches}99999`,
    vintage: 2020,
    retiredOn: '2021-03-01',
    kg: 1,
    costMinor: 100,
    currency: 'EUR',
    ...fields,
  };
}

/** Inserts `count` ended Green sessions of a driver, a minute apart, and gives their rows. */
export const insertGreenSessions = (db, userId, { count = 1, grams }) =>
  db.many(
    `INSERT INTO sessions (user_id, offer_id, location_id, provider_id, state, start, leave_by,
       actual_end, created_at, currency, amount_minor, plate, place, tariff, is_green, co2_grams,
       co2_grams_per_hour, commission_basis_points)
     SELECT $1, $1, $1, 'private', 'ended', at, at, at, at, 'EUR', 0, 'AB-123',
       '{"name": "Test garage", "timezone": "Europe/Berlin"}', '{}', true, $3, 800, 0
     FROM generate_series(1, $2::int) n,
       LATERAL (SELECT timestamptz '2022-01-01Z' + n * interval '1 minute' AS at) moment
     RETURNING id, user_id, space_id, state, is_green, actual_end, place, co2_grams`,
    [userId, count, grams],
  );
