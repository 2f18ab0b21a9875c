// The GeoNames table format: 19 columns between tabs, with no header and no quoting.
import { createInterface } from 'node:readline';
import { COUNTRIES } from '@kerbwise/rules/countries';
import { UsageError } from '../usageError.js';

const COLUMN_COUNT = 19;
const LINES_TO_RECOGNISE = 20;
// Historical, abandoned and destroyed places.
const GONE = new Set(['PPLH', 'PPLCH', 'PPLQ', 'PPLW']);

const within = (text, limit) => text.trim() !== '' && Math.abs(Number(text)) <= limit;

/** `{town, otherNames}`, `{problem}`, or neither for what is not a town of a covered country. */
export function parseGeoName(line) {
  const cells = line.split('\t');
  if (cells.length !== COLUMN_COUNT) {
    return { problem: `${cells.length} columns where GeoNames has ${COLUMN_COUNT}` };
  }
  const [id, name, , otherNames, lat, lng, featureClass, feature, countryCode] = cells;
  if (!within(lat, 90) || !within(lng, 180)) return { problem: 'no valid coordinates' };
  if (featureClass !== 'P' || GONE.has(feature) || !COUNTRIES[countryCode]) return {};
  if (!name.trim()) return { problem: 'no name' };
  const town = {
    id: Number(id),
    name,
    lat: Number(lat),
    lng: Number(lng),
    countryCode,
    population: Number(cells[14]) || 0,
    capital: feature === 'PPLC',
    district: feature === 'PPLX',
  };
  return { town, otherNames: otherNames ? otherNames.split(',') : [] };
}

/** Yields a row for `writePlaces` for each town of a stream, and `{line, problem}` for a bad line. */
export async function* readGeoNames(stream) {
  let line = 0;
  let recognised = false;
  for await (const text of createInterface({ input: stream, crlfDelay: Infinity })) {
    line++;
    if (!text.trim()) continue;
    const { town, otherNames, problem } = parseGeoName(text);
    recognised ||= !problem;
    if (!recognised && line >= LINES_TO_RECOGNISE) break;
    if (problem) yield { line, problem };
    if (!town) continue;
    const { id, name, lat, lng, population, capital } = town;
    yield { ref: `geonames:${id}`, kind: 'town', name, otherNames, lat, lng, population, capital };
  }
  if (!recognised) {
    throw new UsageError(
      `This is not a GeoNames file, which has ${COLUMN_COUNT} columns between tabs.`,
    );
  }
}
