// Writes the prices that a source publishes, as offers that can be compared but not booked.

const providerOf = (source, name) =>
  name
    ? { id: `published:${source.id}:${name.toLowerCase()}`, name }
    : { id: `published:${source.id}`, name: source.name };

// A price without a date is as old as the import that first brought it.
const UPSERT = `
  INSERT INTO offers (location_id, provider_id, ref, zone_code, currency, tariff, fetched_at)
  SELECT "locationId", "providerId", ref, "zoneCode", currency, tariff, coalesce(date, $2)
  FROM json_to_recordset($1) AS given ("locationId" uuid, "providerId" text, ref text,
    "zoneCode" text, currency text, tariff jsonb, date timestamptz)
  ON CONFLICT (provider_id, ref) DO UPDATE SET (location_id, zone_code, currency, tariff, fetched_at)
    = (excluded.location_id, excluded.zone_code, excluded.currency, excluded.tariff, excluded.fetched_at)
  WHERE (offers.location_id, offers.zone_code, offers.currency, offers.tariff)
      IS DISTINCT FROM (excluded.location_id, excluded.zone_code, excluded.currency, excluded.tariff)
    OR excluded.fetched_at NOT IN ($2, offers.fetched_at)`;

/** An offer's ref is its number among the car park's offers, then the car park's ref. */
const offerRef = (number, carParkRef) => `${number} ${carParkRef}`;
const keyOf = ({ providerId, ref }) => `${providerId}\n${ref}`;

export function createOfferWriter(tx, source, now) {
  const providers = new Set();
  // Stored offers of the file's car parks, until the file confirms them. Rows that share an id may
  // lie far apart, so what is left is known only at the end.
  const unconfirmed = new Map();

  async function addProvider({ id, name }) {
    providers.add(id);
    await tx.run(
      `INSERT INTO providers (id, name, kind) SELECT $1, $2, 'published'
       WHERE NOT EXISTS (SELECT FROM providers WHERE id = $1 AND name = $2)
       ON CONFLICT (id) DO UPDATE SET name = excluded.name`,
      [id, name],
    );
  }

  return {
    /** Marks the stored prices of some car parks for removal, unless `write` gives them again. */
    async question(refs) {
      const stored = await tx.many(
        `SELECT offers.id, provider_id, offers.ref FROM location_records records,
         LATERAL (SELECT * FROM offers WHERE location_id = records.location_id OFFSET 0) offers
         WHERE records.ref = ANY($2::text[]) AND source_id = $1
           AND starts_with(provider_id || ':', 'published:' || $1 || ':')
           AND substr(offers.ref, strpos(offers.ref, ' ') + 1) = records.ref`,
        [source.id, refs],
      );
      for (const offer of stored) unconfirmed.set(keyOf(offer), offer.id);
    },

    /** Takes car parks with their `locationId`, `offer` and its `number`; gives how many changed. */
    async write(carParks) {
      const rows = [];
      for (const { locationId, ref, date, zoneCode, offer, number } of carParks) {
        const provider = providerOf(source, offer.provider);
        if (!providers.has(provider.id)) await addProvider(provider);
        const row = {
          providerId: provider.id,
          ref: offerRef(number, ref),
          locationId,
          zoneCode,
          currency: offer.currency,
          tariff: offer.tariff,
          // Noon is the same day in every zone that is covered.
          date: date && `${date}T12:00Z`,
        };
        if (unconfirmed.size > 0) unconfirmed.delete(keyOf(row));
        rows.push(row);
      }
      return rows.length > 0 ? tx.run(UPSERT, [JSON.stringify(rows), now]) : 0;
    },

    /** Removes the prices that are no longer published, and gives how many. */
    finish: () =>
      tx.run('DELETE FROM offers WHERE id = ANY($1::uuid[])', [[...unconfirmed.values()]]),
  };
}
