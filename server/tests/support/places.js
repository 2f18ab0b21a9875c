import { finishPlaces, writePlaces } from '../../places/write.js';

const ROWS_PER_BATCH = 5000;

/** Imports place rows, from any iterable, as one source. */
export function importPlaces(db, sourceId, rows) {
  return db.transaction(async (tx) => {
    const batch = [];
    for (const row of rows) {
      if (batch.push(row) === ROWS_PER_BATCH) await writePlaces(tx, sourceId, batch.splice(0));
    }
    await writePlaces(tx, sourceId, batch);
    await finishPlaces(tx, sourceId);
  });
}

/** A function that gives the same whole numbers below its argument for the same seed. */
export function seededPicks(seed) {
  let state = seed;
  return (below) => (state = (state * 48271) % 2147483647) % below;
}

/** The text with one letter dropped, added, changed or swapped, anywhere in it. */
export function withTypo(text, pick) {
  const at = pick(text.length - 1);
  const [head, tail] = [text.slice(0, at), text.slice(at)];
  const letter = String.fromCharCode(97 + pick(26));
  const tails = [
    tail.slice(1),
    letter + tail,
    letter + tail.slice(1),
    tail[1] + tail[0] + tail.slice(2),
  ];
  return head + tails[pick(tails.length)];
}
