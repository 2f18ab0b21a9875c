// The built-in towns, by name and by position. The index is built on first use, in short turns so
// that other requests are served meanwhile.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { distanceM } from '@kerbwise/rules/geo';
import { createGrid } from './grid.js';
import { nameKey, oneTypoAway, partKeys, plainKey, plainKeysOf, wordsOf } from './spelling.js';
import { readTownList } from './towns.js';

const TOWNS_PER_TURN = 500;
const SAME_TOWN_M = 20_000;
const MAX_RINGS = 8;
const GRID = createGrid(5);

/** A town this large is known by its name alone. */
export const CITY_POPULATION = 50_000;

/** How a key belongs to a town. */
export const NAMED = { own: 0, other: 1, part: 2 };

/** About how far a town reaches from its centre: 1.5 km for 5,000 people, 12 km for a million. */
export const reachM = ({ population }) => 50 * Math.max(population, 300) ** 0.4;

function keysOf(town, otherNames) {
  const words = wordsOf(town.name);
  const keys = new Map(partKeys(words).map((key) => [key, NAMED.part]));
  if (words[0]?.length >= 5) keys.set(plainKey([words[0]]), NAMED.part);
  for (const key of plainKeysOf(otherNames)) keys.set(key, NAMED.other);
  return keys.set(nameKey(words), NAMED.own).set(plainKey(words), NAMED.own);
}

function addTo(map, key, value) {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/**
 * Keys with the same first two letters share one text, a line `key town how` each. Searching that
 * is fast enough, needs no sorting, and takes a tenth of the memory of a map.
 */
async function readIndex() {
  const towns = [];
  const lines = new Map();
  const cells = new Map();
  for (const { town, otherNames } of readTownList()) {
    town.kind = 'town';
    for (const [key, how] of keysOf(town, otherNames)) {
      addTo(lines, key.slice(0, 2), `\n${key} ${towns.length} ${how}`);
    }
    // "Marseille 08" and its like are listed as towns, but are no name for an address.
    if (!town.district && !/\d/.test(town.name)) addTo(cells, GRID.cellOf(town), town);
    if (towns.push(town) % TOWNS_PER_TURN === 0) await nextTurn();
  }
  const texts = new Map([...lines].map(([start, group]) => [start, group.join('')]));
  return { towns, texts, cells };
}

function createIndex({ towns, texts, cells }) {
  const largestFirst = [...towns].sort((a, b) => b.population - a.population);
  const capitals = new Map(towns.filter(({ capital }) => capital).map((t) => [t.countryCode, t]));

  /** `[{town, how, whole}]` for each key that starts with `start`. */
  function startingWith(start) {
    const text = texts.get(start.slice(0, 2)) ?? '';
    const matches = [];
    for (let at = text.indexOf(`\n${start}`); at >= 0; at = text.indexOf(`\n${start}`, at + 1)) {
      const keyEnd = text.indexOf(' ', at);
      const townEnd = text.indexOf(' ', keyEnd + 1);
      matches.push({
        town: towns[Number(text.slice(keyEnd + 1, townEnd))],
        how: Number(text[townEnd + 1]),
        whole: keyEnd - at - 1 === start.trimEnd().length,
      });
    }
    return matches;
  }
  const named = (key) => startingWith(`${key} `);

  /** The same for the keys that are one typo away from `words`, marked `typo`. */
  function misspelt(words) {
    const wanted = new Map();
    for (const variant of oneTypoAway(words.join(' '))) {
      const key = plainKey(variant.split(' '));
      addTo(wanted, key.slice(0, 2), key);
    }
    const matches = [...wanted].flatMap(([start, keys]) => {
      if (keys.length < 4) return keys.flatMap(named);
      // One pass over the text, in place of hundreds.
      const pattern = new RegExp(`\\n(?:${keys.join('|')})(?= )`, 'g');
      return [...new Set(texts.get(start)?.match(pattern))].flatMap((key) => named(key.slice(1)));
    });
    return matches.map((match) => ({ ...match, typo: true }));
  }

  function best(candidates, cost) {
    let [winner, lowest] = [undefined, Infinity];
    for (const candidate of candidates) {
      const value = cost(candidate);
      if (value < lowest) [winner, lowest] = [candidate, value];
    }
    return winner;
  }

  function* around(point, rings) {
    for (const cell of GRID.cellsAround(point, rings)) yield* cells.get(cell) ?? [];
  }

  return {
    startingWith,
    named,
    misspelt,
    capitalOf: (code) => capitals.get(code),
    /** The town of its country that a point belongs to. A city reaches further than a village. */
    townAt(point) {
      const remoteness = (town) =>
        town.countryCode === point.countryCode ? distanceM(point, town) / reachM(town) : Infinity;
      return best(around(point, 1), remoteness) ?? best(around(point, MAX_RINGS), remoteness);
    },
    /** A much larger city nearby, which tells a small town from its namesakes. */
    cityNear(town) {
      const cities = [...around(town, 2)].filter(
        ({ population, countryCode }) =>
          countryCode === town.countryCode &&
          population >= Math.max(CITY_POPULATION, 3 * town.population),
      );
      return best(cities, (city) => distanceM(town, city) / reachM(city));
    },
    /** The built-in town that has this name, in any language, near this point. */
    sameTown(name, point, withinM = SAME_TOWN_M) {
      const namesakes = named(plainKey(wordsOf(name)))
        .filter(({ town, how }) => how !== NAMED.part && distanceM(point, town) <= withinM)
        .map(({ town }) => town);
      return best(namesakes, (town) => distanceM(point, town) / reachM(town));
    },
    /** The largest towns in a box. */
    largestIn({ south, west, north, east }, count) {
      const inside = [];
      for (const town of largestFirst) {
        if (town.lat < south || town.lat > north || town.lng < west || town.lng > east) continue;
        if (inside.push(town) === count) break;
      }
      return inside;
    },
  };
}

let index;

export const townIndex = () => (index ??= readIndex().then(createIndex));
