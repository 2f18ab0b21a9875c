// Checks what a reader yields, reports what is wrong with it, and sorts the rest into batches.
import { setImmediate } from 'node:timers/promises';
import { distanceM } from '@kerbwise/rules/geo';
import { tariffSchema } from '@kerbwise/rules/tariff';
import { SAME_PLACE_M } from './ownIds.js';
import { OUTSIDE, checkPosition } from './positions.js';
import { tally } from './report.js';
import { readText } from './values.js';

const BATCH_ROWS = 4000;
const ROWS_PER_TURN = 50;
const MAX_ROWS_PER_ID = 50;
// Making a name searchable costs more than all the rest of its car park's import.
const MAX_SEARCHABLE = 50_000;
const NOT_SEARCHABLE = `on the map, but not in search, which takes ${MAX_SEARCHABLE} car park names from a file`;

function checkedPrice(row, localCurrency) {
  const price = row.readPrice?.(localCurrency);
  if (!price?.tariff) return price ?? {};
  const { data: tariff } = tariffSchema.safeParse(price.tariff);
  if (!tariff) return { doubt: 'the figures do not make a valid tariff' };
  return { offer: { tariff, currency: price.currency ?? localCurrency, provider: price.provider } };
}

/** The car park ready to be written, or null. What is wrong with it goes into the report. */
function prepareCarPark(row, source, report) {
  const { place, fault } = checkPosition(row);
  if (fault) {
    tally(fault === OUTSIDE ? report.leftOut : report.faults, fault, row.at);
    return null;
  }
  const { offer, doubt, text } = checkedPrice(row, place.currency);
  const priceText = readText(text || row.details.priceText, 500);
  if (doubt)
    tally(report.doubts, doubt, priceText ? `${row.at} "${priceText.slice(0, 60)}"` : row.at);
  const date = row.date ?? source.date;
  const zoneCode = readText(row.zoneCode, 40);
  return {
    at: row.at,
    ref: row.ref,
    lat: row.lat,
    lng: row.lng,
    place,
    name: readText(row.name),
    address: readText(row.address),
    town: readText(row.town),
    zoneCode,
    hasEvCharging: row.hasEvCharging,
    source: source.kind,
    date,
    details: Object.assign(row.details, {
      priceText,
      credits: [{ text: source.credit, url: source.url, date }],
    }),
    offer,
  };
}

const searchRowOf = ({ ref, name, town, lat, lng }) => ({
  ref: `${ref}#parking`,
  kind: 'poi',
  category: 'parking',
  name,
  town,
  lat,
  lng,
});

/** Why a row cannot be a further offer of the car park that first had its id, if it cannot. */
function whyNotAnOffer(row, first) {
  if (distanceM(row, first) > SAME_PLACE_M) return 'its id is that of a car park elsewhere';
  return first.rows < MAX_ROWS_PER_ID ? undefined : `over ${MAX_ROWS_PER_ID} rows with one id`;
}

/** Yields `{carParks, places}`. `skippedRefs` gets the refs of rows that could not be read. */
export async function* batchesOf(rows, source, report, skippedRefs) {
  const firstByRef = new Map();
  let named = 0;
  let batch = { carParks: [], places: [] };

  function addCarPark(row) {
    if (firstByRef.has(row.ref) && !source.rowsAreOffers) {
      return tally(report.leftOut, 'its id is that of an earlier row', row.at);
    }
    const first = firstByRef.get(row.ref) ?? { lat: row.lat, lng: row.lng, rows: 0, prices: 0 };
    const fault = first.rows > 0 && whyNotAnOffer(row, first);
    if (fault) return tally(report.faults, fault, row.at);
    const carPark = prepareCarPark(row, source, report);
    if (!carPark) return skippedRefs.add(row.ref);
    carPark.number = first.rows++;
    carPark.firstPrice = Boolean(carPark.offer) && first.prices++ === 0;
    firstByRef.set(row.ref, source.rowsAreOffers && first);
    batch.carParks.push(carPark);
    if (!carPark.name || carPark.number > 0) return;
    if (++named <= MAX_SEARCHABLE) batch.places.push(searchRowOf(carPark));
    else tally(report.notes, NOT_SEARCHABLE, row.at);
  }

  let count = 0;
  for await (const row of rows) {
    // Lets the batch that is being written hear its answers and send its next statement.
    if (++count % ROWS_PER_TURN === 0) await setImmediate();
    if (row.place) batch.places.push(row.place);
    else if (row.note) tally(report.notes, row.note, row.at);
    else if (row.fault) {
      tally(report.faults, row.fault, row.at);
      if (row.ref) skippedRefs.add(row.ref);
    } else if (row.leftOut) {
      tally(report.leftOut, row.leftOut, row.at);
      batch.carParks.push({ ref: row.ref, date: row.date ?? source.date, leftOut: true });
    } else addCarPark(row);
    if (Math.max(batch.carParks.length, batch.places.length) < BATCH_ROWS) continue;
    yield batch;
    batch = { carParks: [], places: [] };
  }
  yield batch;
}
