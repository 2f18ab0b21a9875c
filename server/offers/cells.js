// The cells that this server has read lately, kept until they change.
import { LRUCache } from 'lru-cache';
import { keepToIndexes, readPlaces } from './catalogue.js';
import { openCell, writeCell } from './cellText.js';

// Counted in characters of stored text. With what is read from it, a cell takes about thrice that.
const CACHE_CHARACTERS = 20_000_000;
const CELL_OVERHEAD = 100;
const CELLS_ON_TRIAL = 500;
const EMPTY = openCell(writeCell([]));

async function readCells(db, numbers) {
  const rows = await db.many('SELECT * FROM read_cells($1)', [numbers]);
  const cells = new Map();
  const stale = [];
  for (const { cell, content } of rows) {
    if (content === null) stale.push(cell);
    else cells.set(cell, openCell(content));
  }
  if (stale.length > 0) {
    const live = await db.transaction((tx) => keepToIndexes(tx).then(() => readPlaces(tx, stale)));
    for (const [cell, places] of live) cells.set(cell, openCell(writeCell(places)));
  }
  return cells;
}

export function createCells({ db, changes }) {
  const cache = new LRUCache({
    maxSize: CACHE_CHARACTERS,
    sizeCalculation: (cell) => cell.size + CELL_OVERHEAD,
  });
  // A cell is kept only when it is read a second time soon. Keeping each one that is asked for once
  // would push out the busy ones, and fill the heap with long-lived garbage.
  const onTrial = new LRUCache({ max: CELLS_ON_TRIAL });
  // A read that a change overtakes loses its place here, and so is neither kept nor joined.
  const reads = new Map();

  changes.onChange((numbers) => {
    for (const known of [cache, reads]) {
      if (numbers) numbers.forEach((number) => known.delete(number));
      else known.clear();
    }
  });

  function keep(number, cell) {
    if (cell === EMPTY || onTrial.delete(number)) cache.set(number, cell);
    else onTrial.set(number, true);
  }

  function startRead(numbers) {
    const read = readCells(db, numbers);
    const finish = (cells) => {
      for (const number of numbers) {
        if (reads.get(number) !== read) continue;
        reads.delete(number);
        if (cells) keep(number, cells.get(number) ?? EMPTY);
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
