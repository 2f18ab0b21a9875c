// Stores and counts again the cells that have changed. One server does so at a time, in short
// transactions beside the timed work. Replies are right meanwhile, only slower.
import { setTimeout as sleep } from 'node:timers/promises';
import { keepToIndexes, readPlaces } from './catalogue.js';
import { writeCell } from './cellText.js';
import { TOP_LEVEL, columnOf, rowOf } from './grid.js';

const PLACES_PER_BATCH = 1000;
const MIN_CELLS_PER_BATCH = 10;
const MAX_CELLS_PER_BATCH = 400;
const BUSY_PAUSE_MS = 100;
const LOCK = 'cell upkeep';

const TAKE_STALE = `
  WITH taken AS (
    DELETE FROM stale_cells
    WHERE cell = ANY(array(SELECT DISTINCT cell FROM stale_cells ORDER BY cell LIMIT $1))
    RETURNING cell
  ) SELECT DISTINCT cell FROM taken`;

// Adds to every level the difference between the cells' new counts and their stored ones.
const RECOUNT = `
  WITH change AS (
    SELECT y, x, country, sum(bookable) AS bookable, sum(priced) AS priced,
      sum("locationOnly") AS location_only, sum(demo) AS demo, sum(lat) AS lat, sum(lng) AS lng
    FROM (
      SELECT * FROM json_to_recordset($1) AS counted (y int, x int, country text, bookable int,
        priced int, "locationOnly" int, demo int, lat float8, lng float8)
      UNION ALL
      SELECT before.* FROM unnest($2::int[], $3::int[]) AS cell (y, x), LATERAL (
        SELECT y, x, country_code, -bookable, -priced, -location_only, -demo, -lat_sum, -lng_sum
        FROM square_counts WHERE level = 0 AND y = cell.y AND x = cell.x OFFSET 0
      ) AS before
    ) AS both_counts GROUP BY y, x, country
  )
  INSERT INTO square_counts AS square
  SELECT level, y >> level, x >> level, country, sum(bookable), sum(priced), sum(location_only),
    sum(demo), sum(lat), sum(lng)
  FROM change, generate_series(0, ${TOP_LEVEL}) AS level
  WHERE (bookable, priced, location_only, demo) <> (0, 0, 0, 0) OR abs(lat) + abs(lng) > 1e-7
  GROUP BY 1, 2, 3, 4
  ON CONFLICT (level, y, x, country_code) DO UPDATE SET
    bookable = square.bookable + excluded.bookable,
    priced = square.priced + excluded.priced,
    location_only = square.location_only + excluded.location_only,
    demo = square.demo + excluded.demo,
    lat_sum = square.lat_sum + excluded.lat_sum,
    lng_sum = square.lng_sum + excluded.lng_sum`;

/** Each location counts once. Demo offers never raise a real place to a higher level. */
function coverageOf({ location, offers }) {
  const real = offers.filter((offer) => !offer.seller.demo);
  if (real.some((offer) => offer.seller.bookable)) return 'bookable';
  if (real.length > 0) return 'priced';
  return location.demo || location.source === 'partner' ? 'demo' : 'locationOnly';
}

function countsOf(cell, places) {
  const countries = new Map();
  for (const place of places) {
    const { countryCode: country, lat, lng } = place.location;
    if (!countries.has(country)) {
      const none = { bookable: 0, priced: 0, locationOnly: 0, demo: 0, lat: 0, lng: 0 };
      countries.set(country, { y: rowOf(cell), x: columnOf(cell), country, ...none });
    }
    const counts = countries.get(country);
    counts[coverageOf(place)] += 1;
    counts.lat += lat;
    counts.lng += lng;
  }
  return [...countries.values()];
}

async function storeCells(tx, cells) {
  const all = [...(await readPlaces(tx, cells))];
  const filled = all.filter(([, places]) => places.length > 0);
  await tx.run('DELETE FROM stored_cells WHERE cell = ANY($1::int[])', [cells]);
  // One text split by the database spares escaping every quote. No cell holds this separator.
  await tx.run(
    `INSERT INTO stored_cells SELECT * FROM unnest($1::int[], string_to_array($2, chr(30)))`,
    [filled.map(([cell]) => cell), filled.map(([, places]) => writeCell(places)).join('\x1e')],
  );
  const counts = filled.flatMap(([cell, places]) => countsOf(cell, places));
  await tx.run(RECOUNT, [JSON.stringify(counts), cells.map(rowOf), cells.map(columnOf)]);
  return filled.reduce((sum, [, places]) => sum + places.length, 0);
}

/**
 * Drops the stored cells that may hold a host's address, so that none outlasts their account. Their
 * counts go too, because the sums of a square with one place are that place's position.
 */
export async function dropCellsOfHost(tx, hostId) {
  const { cells } = await tx.one(
    `SELECT array_agg(DISTINCT cell_of(locations.lat, locations.lng)) AS cells
     FROM spaces JOIN locations ON locations.id = location_id WHERE host_id = $1`,
    [hostId],
  );
  if (!cells) return;
  await tx.lock(LOCK);
  await tx.run('DELETE FROM stored_cells WHERE cell = ANY($1::int[])', [cells]);
  await tx.run(RECOUNT, ['[]', cells.map(rowOf), cells.map(columnOf)]);
  await tx.run('SELECT note_cells($1)', [cells]);
}

export function createUpkeep({ db, log, changes }) {
  let batchSize = MIN_CELLS_PER_BATCH;
  let wanted = false;
  let running = null;
  let closed = false;

  changes.onChange(() => (wanted = true));

  /** Gives `more`, `done`, or `busy` while another server is at it. */
  async function storeBatch(tx) {
    const tryLock = 'SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS locked';
    const { locked } = await tx.one(tryLock, [LOCK]);
    if (!locked) return 'busy';
    await keepToIndexes(tx);
    const cells = (await tx.many(TAKE_STALE, [batchSize])).map((row) => row.cell);
    if (cells.length === 0) return 'done';
    const isLast = cells.length < batchSize;
    const fitting = (PLACES_PER_BATCH * cells.length) / ((await storeCells(tx, cells)) || 1);
    batchSize = Math.round(
      Math.max(MIN_CELLS_PER_BATCH, Math.min(MAX_CELLS_PER_BATCH, 2 * batchSize, fitting)),
    );
    return isLast ? 'done' : 'more';
  }

  async function work() {
    try {
      while (wanted && !closed) {
        wanted = false;
        const outcome = await db.transaction(storeBatch);
        if (outcome !== 'done') wanted = true;
        if (outcome === 'busy') await sleep(BUSY_PAUSE_MS);
      }
    } catch (error) {
      wanted = true;
      log.error({ err: error }, 'cells could not be stored');
    }
  }

  function start() {
    if (wanted) running ??= work().finally(() => (running = null));
    return running;
  }

  return {
    start,
    /** Resolves when all that was committed before the call is stored and counted. */
    run: () => changes.catchUp().then(start),
    close() {
      closed = true;
      return running;
    },
  };
}
