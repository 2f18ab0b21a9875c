// Whether two names are those of one car park.
import anyAscii from 'any-ascii';

const wordSet = (text) => new Set(text.trim().split(/\s+/));

// Words that say "car park" or join other words, as `fold` spells them.
const FILLER = wordSet(`
  parking parkings park parc parcs car carpark garage garages stationnement souterrain public
  parkhaus parkplatz parkplatze parkgarage tiefgarage parkdeck tg ph parkeergarage parkeerterrein
  parcheggio autosilo aparcamiento aparcament estacionamento parque parkering parkeringshus hus
  parkeringsplats pysakointi multi storey multistorey mscp relais ride rail and
  the of de du des la le les l d et am an im in der die das dem den zum zur di del della el het
`);
const SPELLINGS = { st: 'saint', ste: 'sainte', str: 'strasse', hbf: 'hauptbahnhof' };

// Words that tell the car parks of one site apart.
const MARKS = wordSet(`
  north south east west nord sud ost est ouest ovest norte sur este oeste noord zuid oost
  ii iii iv upper lower
`);
const isMark = (word) => word.length === 1 || /^\d/.test(word) || MARKS.has(word);

const fold = (name) =>
  anyAscii(name)
    .toLowerCase()
    .replace(/([aou])e/g, '$1')
    .replace(/\bp ?[+&] ?r\b|\bp\b|\bp(?=\d)/g, ' ')
    .replace(/str\b/g, 'strasse');

/** The telling words of a name, or null if it has none, like "Car park". */
export function nameKey(name) {
  const all = (fold(name).match(/[a-z]+|\d+/g) ?? [])
    .filter((word) => !FILLER.has(word))
    .map((word) => SPELLINGS[word] ?? word);
  if (all.length === 0) return null;
  return { words: all.filter((word) => !isMark(word)), marks: all.filter(isMark).sort().join() };
}

/** Whether two keys name different parts of one site, such as "P1" and "P2". */
export const marksDiffer = (a, b) => Boolean(a?.marks && b?.marks) && a.marks !== b.marks;

/** From 0, for different names, to 1, for the same. */
export function nameLikeness(a, b) {
  if (!a || !b || a.marks !== b.marks) return 0;
  if (a.words.join('') === b.words.join('')) return 1;
  const [fewer, more] = a.words.length <= b.words.length ? [a, b] : [b, a];
  const contained = fewer.words.every((word) => more.words.includes(word));
  return contained ? (0.9 * fewer.words.length) / more.words.length : 0;
}
