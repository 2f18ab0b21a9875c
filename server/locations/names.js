// Whether two names are those of one car park.
import anyAscii from 'any-ascii';

// All lists are spelt as `fold` spells them.
const wordSet = (text) => new Set(text.trim().split(/\s+/));

const INDOOR = wordSet(`
  garage garagen parkhaus parkgarage tiefgarage grossgarage parkdeck parkeergarage autosilo
  souterrain storey multistorey mscp parkeringshus tg ph
`);
const OUTDOOR = wordSet(
  'parkplatz parkplatze terrein parkeerterrein parkeringsplats enclos surface',
);
const OPERATORS = wordSet(`
  indigo qpark apcoa interparking contipark effia saemes saba empark ncp aimo europark metpark
  urbis lpa parcus tbm
`);
// Words that say "car park" or join other words.
const FILLER = wordSet(`
  parking parkings park parc parcs car cars autos carpark stationnement public parcheggio keolis
  aparcamiento aparcament estacionamento parque parkering hus pysakointi multi relais ride rail and
  the of de du des la le les et am an im in der die das dem den zum zur di del della el het
`);
// Words that tell the car parks of one site apart.
const MARKS = wordSet(`
  north south east west nord sud ost est ouest ovest norte sur este oeste noord zuid oost
  norra sodra ostra vastra ii iii iv upper lower front rear old new alt alte altes neu neue neues
  annex annexe extension overflow short long minute express eco premium vip staff
`);
const SPELLINGS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['hbf', 'hauptbahnhof'],
]);

const isMark = (word) => word.length === 1 || /^\d/.test(word) || MARKS.has(word);
const isTelling = (word) => ![INDOOR, OUTDOOR, OPERATORS, FILLER].some((list) => list.has(word));

const fold = (name) =>
  anyAscii(name)
    .toLowerCase()
    .replace(/([aou])e/g, '$1')
    .replace(/\bq[- ]park/g, 'qpark')
    .replace(/\bp ?[+&] ?r\b|\bp\b|\bp(?=\d)|\b[ld]'/g, ' ')
    .replace(/'s\b/g, 's')
    .replace(/str\b/g, 'strasse')
    .replace(/(?<=[a-z]{6})(?<!parkeer)(garage|parkhaus|parkplatz)\b/g, ' $1');

/** What a name says: `all` its words, the telling `words`, its `marks`, whether it is `indoor`, and its `operator`. */
export function nameKey(name = '') {
  const all = fold(name).match(/[a-z]+|\d+/g) ?? [];
  const telling = all.filter(isTelling).map((word) => SPELLINGS.get(word) ?? word);
  const [indoor, outdoor] = [INDOOR, OUTDOOR].map((list) => all.some((word) => list.has(word)));
  return {
    all,
    words: telling.filter((word) => !isMark(word)),
    marks: telling.filter(isMark).sort().join() || undefined,
    indoor: indoor === outdoor ? undefined : indoor,
    operator: all.find((word) => OPERATORS.has(word)),
  };
}

/** Short texts of which any two like names share at least one. None for a name like "Car park". */
export function cluesOf({ words, marks }) {
  if (words.length === 0) return marks ? [marks] : [];
  const starts = new Set([words.join(''), ...words].map((word) => word.slice(0, 5)));
  return [...starts].map((start) => (marks ? `${start} ${marks}` : start));
}

/** Whether the names speak against each other: "P1" and "P2", a garage and a yard, two operators. */
export const contradict = (a, b) =>
  ['marks', 'indoor', 'operator'].some(
    (part) => a[part] !== undefined && b[part] !== undefined && a[part] !== b[part],
  );

/** From 0, for different names, to 1 for the same. Between, one holds all the words of the other. */
export function nameLikeness(a, b) {
  if (a.marks !== b.marks || contradict(a, b)) return 0;
  if (a.words.join('') === b.words.join('')) return a.words.length > 0 || a.marks ? 1 : 0;
  const [fewer, more] = a.words.length <= b.words.length ? [a, b] : [b, a];
  const contained = fewer.words.every((word) => more.words.includes(word));
  return contained ? fewer.words.length / more.words.length : 0;
}

/** From 0 to 1: how much of their wording, fillers included, two names share. It settles ties. */
export const sharedWording = (a, b) =>
  a.all.filter((word) => b.all.includes(word)).length / Math.max(a.all.length, b.all.length, 1);
