// The cells that this server has read lately, kept until they change.
import { LRUCache } from 'lru-cache';
import { readPlaces } from './catalogue.js';
import { openCell, writeCell } from './cellText.js';

// Counted in characters of stored text. With what is read from it, a cell takes about thrice that.
const CACHE_CHARACTERS = 24_000_000;
const CELL_OVERHEAD = 100;
const EMPTY = openCell(writeCell([]));

// No row means an empty cell, and a row without content one that must be read from its locations.
const STORED = `
  SELECT cell, content FROM (
    SELECT wanted.cell, stale, (SELECT content FROM stored_cells WHERE cell = wanted.cell AND stale IS NULL)
    FROM unnest($1::int[]) AS wanted (cell)
    LEFT JOIN LATERAL (SELECT true AS stale FROM stale_cells WHERE cell = wanted.cell LIMIT 1) AS mark ON true
    OFFSET 0
  ) AS found WHERE stale OR content IS NOT NULL`;

async function readCells(db, numbers) {
  const rows = await db.many(STORED, [numbers]);
  const cells = new Map();
  const stale = [];
  for (const { cell, content } of rows) {
    if (content === null) stale.push(cell);
    else cells.set(cell, openCell(content));
  }
  if (stale.length > 0) {
    for (const [cell, places] of await readPlaces(db, stale)) {
      cells.set(cell, openCell(writeCell(places)));
    }
  }
  return cells;
}

export function createCells({ db, changes }) {
  const cache = new LRUCache({
    maxSize: CACHE_CHARACTERS,
    sizeCalculation: (cell) => cell.size + CELL_OVERHEAD,
  });
  // A read that a change overtakes loses its place here, and so is neither kept nor joined.
  const reads = new Map();

  changes.onChange((numbers) => {
    for (const known of [cache, reads]) {
      if (numbers) numbers.forEach((number) => known.delete(number));
      else known.clear();
    }
  });

  function startRead(numbers) {
    const read = readCells(db, numbers);
    const finish = (cells) => {
      for (const number of numbers) {
        if (reads.get(number) !== read) continue;
        reads.delete(number);
        if (cells) cache.set(number, cells.get(number) ?? EMPTY);
      }
    };
    for (const number of numbers) reads.set(number, read);
    read.then(finish, () => finish(null));
  }

  /** The cells of these numbers, in order, as of the last `changes.catchUp()` or later. */
  async function get(numbers) {
    const cells = numbers.map((number) => cache.get(number));
    if (!cells.includes(undefined)) return cells;
    const unread = numbers.filter((number, i) => !cells[i] && !reads.has(number));
    if (unread.length > 0) startRead(unread);
    const awaited = numbers.map((number, i) => !cells[i] && reads.get(number));
    for (const [i, read] of awaited.entries()) {
      if (read) cells[i] = (await read).get(numbers[i]) ?? EMPTY;
    }
    return cells;
  }

  return { get };
}
