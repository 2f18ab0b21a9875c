// Imports one file: writes each batch while the next is read, then drops what is gone.
import { hash } from 'node:crypto';
import { finishPlaces, writePlaces } from '../places/write.js';
import { UsageError } from '../usageError.js';
import { batchesOf } from './batches.js';
import { createCarParkWriter } from './carParkWriter.js';
import { findDropped, recordFile } from './history.js';
import { OUTSIDE, PROJECTED, SWAPPED } from './positions.js';
import { commonestFirst, describeEntry, emptyReport, totalOf } from './report.js';

/** Bad rows are skipped, unless they show that the whole file is wrong. */
function checkWholeFile({ carParks, places, faults, leftOut }) {
  const misplaced = faults.filter(({ reason }) => [PROJECTED, SWAPPED].includes(reason));
  if (totalOf(misplaced) > carParks) {
    throw new UsageError(
      `The coordinates are wrong: ${describeEntry(commonestFirst(misplaced)[0])}.`,
    );
  }
  if (carParks + places > 0 || leftOut.some(({ reason }) => reason !== OUTSIDE)) return;
  const [commonest] = commonestFirst([...faults, ...leftOut]);
  throw new UsageError(
    commonest
      ? `No row can be used: ${describeEntry(commonest)}.`
      : 'It holds no car parks or places.',
  );
}

/** `rows` come from a format's reader. Gives the report. */
export async function importFile(tx, { path, rows, source, now, onProgress }) {
  const report = emptyReport();
  const skippedRefs = new Set();
  let writer;
  let placesId;

  async function write({ carParks, places }) {
    // The reader has described its source by the time of its first row.
    writer ??= createCarParkWriter(tx, source, report, now);
    if (carParks.length > 0) await writer.write(carParks);
    if (places.length > 0) {
      // The geocoder replaces all rows of an id, so other data under the same path gets another.
      const { ref, lat, lng } = places[0];
      const first = [source.id, path, ref, lat.toFixed(1), lng.toFixed(1)];
      placesId ??= hash('sha1', first.join('\n'), 'base64url').slice(0, 12);
      report.places += await writePlaces(tx, placesId, places);
    }
    onProgress(report);
  }

  let writing;
  try {
    for await (const batch of batchesOf(rows, source, report, skippedRefs)) {
      await writing;
      writing = write(batch);
      // Its failure is heard at the next await.
      writing.catch(() => {});
    }
  } finally {
    await writing;
  }
  checkWholeFile(report);

  // A row that has become unreadable is not thereby gone.
  const { refs } = writer;
  for (const ref of skippedRefs) refs.add(ref);
  const dropped = await findDropped(tx, source.id, path, refs);
  await writer.finish(dropped.refs);
  for (const id of new Set([dropped.placesId, placesId])) if (id) await finishPlaces(tx, id);
  await recordFile(tx, { source, path, refs, placesId, report, now });
  return report;
}
