// Writes the car parks of one file, batch by batch, and withdraws those that are gone.
import { resolveLocations, withdrawLocations } from '../locations/resolve.js';
import { createRefChooser } from './ownIds.js';
import { createOfferWriter } from './publishedOffers.js';
import { tally } from './report.js';

export function createCarParkWriter(tx, source, report, now) {
  const offers = createOfferWriter(tx, source, now);
  const chooseRefs = source.ownColumns && createRefChooser(tx, source.id);
  // Of the car parks that this file lists.
  const refs = new Set();

  /** Extracts overlap, and an older one must not undo a newer. */
  async function withoutOutdated(rows) {
    const dated = rows.filter((row) => row.date);
    if (dated.length === 0) return rows;
    const newer = await tx.many(
      `SELECT ref FROM unnest($2::text[], $3::text[]) AS given (ref, date)
       WHERE date < (SELECT facts #>> '{details,credits,0,date}' FROM location_records
                     WHERE ref = given.ref AND source_id = $1)`,
      [source.id, dated.map((row) => row.ref), dated.map((row) => row.date)],
    );
    const outdated = new Set(newer.map((row) => row.ref));
    for (const { at } of rows.filter((row) => outdated.has(row.ref) && !row.leftOut)) {
      tally(report.leftOut, 'a newer file has already given it', at);
    }
    return rows.filter((row) => !outdated.has(row.ref));
  }

  async function withdraw(gone) {
    if (gone.length === 0) return;
    await offers.question(gone);
    report.unlisted += await withdrawLocations(tx, source.id, gone);
  }

  async function findLocations(firsts, furthers) {
    const ids = await resolveLocations(tx, source.id, firsts, { bulk: true, counts: report });
    firsts.forEach((row, index) => (row.locationId = ids[index]));
    if (furthers.length === 0) return;
    const stored = await tx.many(
      'SELECT ref, location_id FROM location_records WHERE ref = ANY($2::text[]) AND source_id = $1',
      [source.id, furthers.map((row) => row.ref)],
    );
    const idOf = new Map(stored.map((row) => [row.ref, row.locationId]));
    // A ref without a record is one of our own location ids.
    for (const row of furthers) row.locationId = idOf.get(row.ref) ?? row.ref;
  }

  return {
    refs,

    /** A row's `number` counts the earlier rows with its id. Only the first describes the place. */
    async write(batch) {
      const isFirst = (row) => row.number === 0 && !row.leftOut;
      if (chooseRefs) await chooseRefs(batch.filter(isFirst), batch);
      for (const row of batch.filter(isFirst)) refs.add(row.ref);
      const rows = await withoutOutdated(batch);
      const firsts = rows.filter(isFirst);
      await offers.question(firsts.map((row) => row.ref));
      await findLocations(
        firsts,
        rows.filter((row) => row.number > 0),
      );
      const priced = rows.filter((row) => row.offer);
      report.pricesChanged += await offers.write(priced);
      report.priced += priced.filter((row) => row.firstPrice).length;
      report.carParks += firsts.length;
      await withdraw(rows.flatMap((row) => (row.leftOut && !refs.has(row.ref) ? row.ref : [])));
    },

    async finish(droppedRefs) {
      await withdraw(droppedRefs);
      report.pricesChanged += await offers.finish();
    },
  };
}
