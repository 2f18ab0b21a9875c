import { distanceM } from '@kerbwise/rules/geo';
import { anchorReadings, matchRow, matchTowns } from './anchors.js';
import { countryNamed } from './countryNames.js';
import { findHouses, findNames, knownKeys } from './lookups.js';
import { readingsOf } from './readings.js';
import {
  HOUSE_FOUND_POINTS,
  HOUSE_MISSING_POINTS,
  POSTCODE_POINTS,
  pointsWithin,
  scoreOf,
} from './scores.js';
import { nameKey, oneTypoAway, plainKey, typedKeys, wordsOf } from './spelling.js';
import { CITY_POPULATION, NAMED } from './townIndex.js';

const MAX_RESULTS = 10;
const MAX_WORDS = 14;
const MAX_READINGS = 60;
const MAX_TYPO_READINGS = 3;
const TYPO_LENGTHS = { min: 4, max: 40 };
const MAX_STREETS_ASKED = 40;
const RIVAL_POINTS = 10;
// Results with one name are one place when they are this close.
const SAME_PLACE_M = { town: 3000, street: 2500, postcode: 10_000, poi: 400, address: 150 };

const byScore = (a, b) => b.score - a.score;

/** Scores what a reading found, and drops what lies outside its country or town. */
function weigh(found, reading, focus) {
  const { countryCode, anchors } = reading;
  const weighed = [];
  for (const { place, match } of found) {
    if (countryCode && place.countryCode !== countryCode) continue;
    if (reading.number && place.kind !== 'street') continue;
    const within = anchors.map((anchor) => pointsWithin(place, anchor) ?? -Infinity);
    const points = anchors.length > 0 ? Math.max(...within) : 0;
    if (points === -Infinity) continue;
    // Among places in a named town, a district counts for less than a street.
    const bonus = place.kind === 'town' && reading.town ? points / 4 : points;
    weighed.push({ place, match, reading, score: scoreOf(place, match, focus) + bonus });
  }
  return weighed;
}

/** A small town's name may be a misspelling of a larger one. A city's is taken as meant. */
function withoutUnlikelyTypos(found) {
  const named = found.filter(({ match }) => match.whole && !match.typo);
  const largest = Math.max(0, ...named.map(({ place }) => place.population));
  const least = largest >= CITY_POPULATION ? Infinity : largest;
  return found.filter(({ place, match }) => !match.typo || place.population >= least);
}

function builtInTowns({ towns, focus }, readings) {
  return readings
    .filter(({ number }) => !number)
    .flatMap((reading) => {
      const plain = !reading.town;
      const found = matchTowns(towns, reading.words, {
        begun: plain,
        typos: plain && !/\d/.test(reading.words.join()),
      });
      const capital = plain && towns.capitalOf(countryNamed(reading.words));
      if (capital) found.push({ place: capital, match: { how: NAMED.other, whole: true } });
      return weigh(withoutUnlikelyTypos(found), reading, focus);
    });
}

async function importedPlaces({ db, focus }, readings, keysOf, typo) {
  const probes = readings.flatMap((reading) =>
    keysOf(reading).flatMap((key) =>
      reading.anchors.length > 0
        ? reading.anchors.map((near) => ({ reading, key, near, anywhere: false }))
        : [{ reading, key, near: focus, anywhere: true }],
    ),
  );
  const answers = await findNames(db, probes);
  return probes.flatMap(({ reading, key }, index) => {
    const rows = answers[index].filter((row) => !typo || row.key === key);
    return weigh(
      rows.map((row) => matchRow(row, key, typo)),
      reading,
      focus,
    );
  });
}

async function asTyped(context, readings) {
  const keys = new Map(
    readings.map((each) => [each, [...typedKeys(each.words), plainKey(each.words)]]),
  );
  // Most readings are wrong, and one look at the index rules them out.
  const known = await knownKeys(context.db, [...keys.values()].flat(), { whole: false });
  const keysOf = (reading) => [...new Set(keys.get(reading))].filter((key) => known.has(key));
  return importedPlaces(context, readings, keysOf);
}

/** Corrects the names of the readings that account for most of the query. */
async function corrected(context, readings) {
  const lengthOf = ({ words }) => words.join(' ').length;
  const doubt = (reading) => lengthOf(reading) - (reading.anchors[0]?.score ?? 120) / 4;
  const likeliest = readings
    .filter((each) => lengthOf(each) >= TYPO_LENGTHS.min && lengthOf(each) <= TYPO_LENGTHS.max)
    .sort((a, b) => doubt(a) - doubt(b))
    .slice(0, MAX_TYPO_READINGS);
  for (const reading of likeliest) {
    const variants = oneTypoAway(reading.words.join(' ')).map((text) =>
      nameKey(text.match(/\S+/g)),
    );
    const known = [...(await knownKeys(context.db, variants, { whole: true }))];
    const found = await importedPlaces(context, [reading], () => known.slice(0, 8), true);
    if (found.length > 0) return found;
  }
  return [];
}

/** Turns streets into the houses that their readings name, where those are known. */
async function withHouses(db, results) {
  const wanted = results.filter(({ reading }) => reading.number).slice(0, MAX_STREETS_ASKED);
  const houses = await findHouses(
    db,
    wanted.map(({ place, reading }) => ({ street: place, ...reading })),
  );
  const answered = wanted.map((result, index) => {
    const { place, reading, score } = result;
    const house = houses[index];
    if (!house) return { ...result, score: score + HOUSE_MISSING_POINTS };
    const samePostcode = reading.postcode === plainKey(wordsOf(house.postcode ?? ''));
    const points = HOUSE_FOUND_POINTS / (house.numberKey === reading.number ? 1 : 2);
    return {
      place: { ...place, ...house, kind: 'address' },
      score: score + points + (samePostcode ? POSTCODE_POINTS : 0),
    };
  });
  return [...answered, ...results.filter(({ reading }) => !reading.number)].sort(byScore);
}

function isSame(a, b) {
  if (a.kind !== b.kind || a.numberKey !== b.numberKey) return false;
  if (a.kind === 'town' ? a.name !== b.name : a.nameKey !== b.nameKey) return false;
  const apartM = distanceM(a, b);
  if (a.kind !== 'street') return apartM < SAME_PLACE_M[a.kind];
  if (a.town === b.town) return apartM < 10 * SAME_PLACE_M.street;
  return !(a.townStated && b.townStated) && apartM < SAME_PLACE_M.street;
}

function distinctPlaces(results) {
  const places = [];
  for (const { place } of results) {
    const twin = places.findIndex((other) => isSame(place, other));
    if (twin < 0 && places.push(place) === MAX_RESULTS) break;
    if (twin >= 0 && place.townStated && !places[twin].townStated) places[twin] = place;
  }
  return places;
}

/** The town of a query whose street is unknown, which is the closest that the map can get. */
function namedTowns(readings) {
  const named = readings
    .flatMap(({ anchors }) =>
      anchors.filter(({ match }) => match.whole && match.how !== NAMED.part),
    )
    .map((place) => ({ place, score: place.score }))
    .sort(byScore);
  return named.filter(({ score }) => score >= named[0].score - RIVAL_POINTS);
}

/** The places that `text` may mean, best first. `context` is `{db, towns, focus?}`. */
export async function search(context, text) {
  const words = wordsOf(text).slice(0, MAX_WORDS);
  if (words.length === 0) return [];
  // Those that account for the most words come first.
  const everyReading = readingsOf(words).sort((a, b) => a.words.length - b.words.length);
  const read = async (typos) =>
    (await anchorReadings(context, everyReading, { typos })).slice(0, MAX_READINGS);

  let readings = await read(false);
  const results = [...builtInTowns(context, readings), ...(await asTyped(context, readings))];
  if (results.every(({ match }) => match.typo))
    results.push(...(await corrected(context, readings)));
  if (results.length === 0 && words.length > 1) {
    readings = await read(true);
    results.push(
      ...(await asTyped(
        context,
        readings.filter(({ town }) => town),
      )),
    );
  }
  if (results.length === 0) return distinctPlaces(namedTowns(readings));
  return distinctPlaces(await withHouses(context.db, results.sort(byScore)));
}
