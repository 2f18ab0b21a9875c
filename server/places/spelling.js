// Turns names and what people type into search keys, so that spellings of one name meet.
import anyAscii from 'any-ascii';

// Articles and prepositions, and the words for "street" that some countries leave out of names.
const FILLERS = new Set(
  `a al am an d da das de dei del della delle dem den der des di die do dos du el en im in l la las le
  les los of sur the ul ulica ulitsa van vul vulitsya`.split(/\s+/),
);

const SHORT_WORDS = {
  airport: 'aerodrom aeroport aeroporto aeropuerto flughafen flygplats lotnisko lufthavn',
  av: 'ave avda avenida avenue avinguda',
  bd: 'blvd boulevard bulevar bulevardul',
  c: 'calle carrer',
  hbf: 'hauptbahnhof hb',
  ln: 'lane',
  rd: 'road',
  sq: 'square',
  st: 'saint sankt sint street',
  stadium: 'estadio stade stadio stadion',
  station: 'bahnhof bf bhf estacao estacion gare stasjon stazione',
  ste: 'sainte',
};
// These also end compound words, as in Hauptstraße.
const SHORT_ENDINGS = { str: 'strasse straat strada', pl: 'platz place plaza plac plein' };

const longForms = (table) =>
  Object.entries(table).flatMap(([short, longs]) => longs.split(' ').map((long) => [long, short]));
const WORDS = new Map(longForms(SHORT_WORDS));
const ENDINGS = longForms(SHORT_ENDINGS);
// A dropped ß is two letters, and a dropped space is a typo too.
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz ', 'ss'];

const toLatin = (text) => anyAscii(text.replace(/[ьъЬЪ]/g, '')).toLowerCase();
const singleVowels = (text) => text.replace(/(?<=[aou])e|(?<=a)a/g, '');

/** Lower-case Latin letters and digits, with one space between words. */
export const fold = (text) =>
  toLatin(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

export const wordsOf = (text) => fold(text).match(/\S+/g) ?? [];

/** Words as one key, in which ö, ø and oe are all o, and å and aa are a. */
export const plainKey = (words) => singleVowels(words.join(' ')).replaceAll(' ', '');

/** The plain key of each of many names, in one pass. */
export const plainKeysOf = (names) =>
  singleVowels(toLatin(names.join('\n')))
    .replace(/[^a-z0-9\n]+/g, '')
    .match(/.+/g) ?? [];

function shorten(word) {
  const ending = ENDINGS.find(([long]) => word.endsWith(long));
  return WORDS.get(word) ?? (ending ? word.slice(0, -ending[0].length) + ending[1] : word);
}

/** The words that tell a name from others, each in its shortest form. */
export function significant(words) {
  const kept = words.filter((word) => !FILLERS.has(word));
  return (kept.length > 0 ? kept : words).map(shorten);
}

/** The key of a name: the same for "Hauptstraße", "Haupt Strasse" and "Hauptstr.". */
export const nameKey = (words) => plainKey(significant(words));

/** The keys that find a name by a part: its later words, and "Via Garibaldi" without "Giuseppe". */
export function partKeys(words) {
  const kept = significant(words);
  const parts = kept.slice(1, 5).map((_, index) => kept.slice(index + 1));
  if (kept.length > 2) parts.push([kept[0], kept.at(-1)]);
  return parts.map(plainKey).filter((key) => key.length >= 3);
}

/** The keys of words whose last may be unfinished, as in "Hauptstra" or "Rue de l". */
export function typedKeys(words) {
  const [before, last] = [words.slice(0, -1), words.at(-1)];
  const endings = [last];
  for (const [long] of ENDINGS) {
    const begun = [...long].findLastIndex(
      (_, at) => at >= 2 && last.endsWith(long.slice(0, at + 1)),
    );
    if (begun >= 0) endings.push(last + long.slice(begun + 1));
  }
  if (last.length >= 3) endings.push(...[...WORDS.keys()].filter((long) => long.startsWith(last)));
  const keys = endings.map((ending) => nameKey([...before, ending]));
  if (before.length > 0) {
    keys.push(nameKey(before) + plainKey([last]));
    if ([...FILLERS].some((filler) => filler.startsWith(last))) keys.push(nameKey(before));
  }
  return [...new Set(keys)];
}

/** Every text that one added, dropped, changed or swapped letter makes of `text`. */
export function oneTypoAway(text) {
  const variants = new Set();
  for (let at = 0; at <= text.length; at++) {
    const [head, tail] = [text.slice(0, at), text.slice(at)];
    variants.add(head + tail.slice(1));
    if (tail.length > 1) variants.add(head + tail[1] + tail[0] + tail.slice(2));
    for (const letter of LETTERS)
      variants.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  variants.delete(text);
  return [...variants];
}

/** A house number or postcode as it is compared: "12 A" and "12a" are the same. */
export const codeKey = (text) => fold(text).replace(/(?<!\d) | (?!\d)/g, '');
