// Keeps two numbers for each of hundreds of millions of ids, in a temporary file.
import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync, unlinkSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PAGE_ENTRIES = 256;
const PAGE_BYTES = PAGE_ENTRIES * 3 * Float64Array.BYTES_PER_ELEMENT;
const CACHED_PAGES = 8192;

/** The index of the last of `count` rising values, `stride` apart, that is at most `id`. */
function lastAtMost(values, count, stride, id) {
  let [low, high] = [0, count - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (values[middle * stride] <= id) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Extracts list their ids in rising order. Ids that come out of order are kept in memory. */
export function createPairStore() {
  const file = path.join(tmpdir(), `import-${randomUUID()}`);
  const descriptor = openSync(file, 'wx+', 0o600);
  // Without a name, the space is given back however the process ends.
  unlinkSync(file);

  const firstIds = [];
  const cache = new Array(CACHED_PAGES);
  const outOfOrder = new Map();
  const newest = new Float64Array(PAGE_ENTRIES * 3);
  let filled = 0;
  let lastId = -Infinity;

  function pageAt(number) {
    const slot = (cache[number % CACHED_PAGES] ??= { page: new Float64Array(newest.length) });
    if (slot.number !== number) readSync(descriptor, slot.page, 0, PAGE_BYTES, number * PAGE_BYTES);
    slot.number = number;
    return slot.page;
  }

  return {
    set(id, first, second) {
      if (!(id > lastId)) return void outOfOrder.set(id, [first, second]);
      if (filled === PAGE_ENTRIES) {
        const written = writeSync(descriptor, newest);
        if (written < PAGE_BYTES) throw new Error(`There is no room left in ${tmpdir()}.`);
        filled = 0;
      }
      if (filled === 0) firstIds.push(id);
      newest[filled * 3] = lastId = id;
      newest[filled * 3 + 1] = first;
      newest[filled++ * 3 + 2] = second;
    },
    get(id) {
      if (firstIds.length === 0) return undefined;
      const number = lastAtMost(firstIds, firstIds.length, 1, id);
      const onDisk = number < firstIds.length - 1;
      const page = onDisk ? pageAt(number) : newest;
      const at = 3 * lastAtMost(page, onDisk ? PAGE_ENTRIES : filled, 3, id);
      return page[at] === id ? [page[at + 1], page[at + 2]] : outOfOrder.get(id);
    },
    close: () => closeSync(descriptor),
  };
}
