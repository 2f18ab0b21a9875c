// An anchor is the town or postcode that a query names beside its street. It is a point rather
// than a word to match, so "Marienplatz Munich" finds an address whose town is written "München".
import { findAreas } from './lookups.js';
import { scoreOf } from './scores.js';
import { plainKey } from './spelling.js';
import { NAMED } from './townIndex.js';

const ANCHORS_PER_NAME = 4;
const MAX_POINTS_BEHIND = 45;
const MIN_TYPO_LENGTH = 3;

/** `[{place, match}]` for the built-in towns that `words` name, begin or, with `typos`, misspell. */
export function matchTowns(towns, words, { begun, typos }) {
  const key = plainKey(words);
  const matches = [
    ...(begun ? towns.startingWith(key) : towns.named(key)),
    ...(typos && words.join('').length >= MIN_TYPO_LENGTH ? towns.misspelt(words) : []),
  ];
  return matches.map(({ town, ...match }) => ({ place: town, match }));
}

/** The same shape for a row of imported keys that `key` found. */
export const matchRow = (row, key, typo) => ({
  place: row,
  match: { how: row.wholeName ? NAMED.own : NAMED.part, whole: row.key === key, typo },
});

function strongest(found, { countryCode }, focus) {
  const scored = found
    .filter(({ place }) => !countryCode || place.countryCode === countryCode)
    .map((each) => ({ ...each, score: scoreOf(each.place, each.match, focus) }))
    .sort((a, b) => b.score - a.score);
  const anchors = new Map();
  for (const { place, match, score } of scored) {
    if (score < scored[0].score - MAX_POINTS_BEHIND) break;
    if (!anchors.has(place)) anchors.set(place, { ...place, match, score });
    if (anchors.size === ANCHORS_PER_NAME) break;
  }
  return [...anchors.values()];
}

/** Gives each reading its `anchors`, and drops those whose town is none. */
export async function anchorReadings({ db, towns, focus }, readings, { typos }) {
  const areaKey = ({ town, postcode }) => (town ? plainKey(town) : postcode);
  const keys = [...new Set(readings.map(areaKey).filter(Boolean))];
  const areas = await findAreas(db, keys);
  const known = new Map();

  function anchorsOf(reading) {
    const { town, townLast } = reading;
    const key = areaKey(reading);
    const imported = areas[keys.indexOf(key)]
      .filter((row) => row.kind === (town ? 'town' : 'postcode') && (townLast || row.key === key))
      .map((row) => matchRow(row, key));
    const builtIn = town
      ? matchTowns(towns, town, { begun: townLast, typos: typos && key.length > MIN_TYPO_LENGTH })
      : [];
    return strongest([...builtIn, ...imported], reading, focus);
  }

  return readings.flatMap((reading) => {
    if (!areaKey(reading)) return [{ ...reading, anchors: [] }];
    const asked = [areaKey(reading), reading.townLast, reading.countryCode].join();
    if (!known.has(asked)) known.set(asked, anchorsOf(reading));
    const anchors = known.get(asked);
    return reading.town && anchors.length === 0 ? [] : [{ ...reading, anchors }];
  });
}
