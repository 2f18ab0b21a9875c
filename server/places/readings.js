// The ways to read what was typed. "12 Rue du 8 Mai 1945 Lyon" holds no sign of which number is the
// house's or where the town begins, so each reading is tried and the data decides.
import { countryNamed } from './countryNames.js';
import { codeKey, plainKey } from './spelling.js';

const MAX_TOWN_WORDS = 4;
const POSTCODE =
  /^(\d{4,6}|\d{4} ?[a-z]{2}|\d{4} \d{3}|\d{3} \d{2}|\d{2} \d{3}|[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}|[a-z]\d{2} ?[a-z][a-z\d]{3})$/;
const HOUSE_NUMBER =
  /^(?:(?:nr|no|n) )?(\d{1,4}[a-z]?(?: (?:\d{1,4}[a-z]?|[a-z]|[ivx]+|bis|ter)){0,2})$/;

const upTo = (count) => Array.from({ length: Math.max(count, 0) }, (_, index) => index + 1);

/** Each way to cut up to `most` words off either end, and leave some. */
const cuts = (words, most) =>
  upTo(Math.min(most, words.length - 1)).flatMap((count) => [
    { cut: words.slice(-count), rest: words.slice(0, -count), last: true },
    { cut: words.slice(0, count), rest: words.slice(count), last: false },
  ]);

function withCountry(reading) {
  return cuts(reading.words, 3).flatMap(({ cut, rest, last }) => {
    const countryCode = last && countryNamed(cut);
    return countryCode ? [{ ...reading, words: rest, countryCode }] : [];
  });
}

function withPostcode(reading) {
  const { words } = reading;
  return words.flatMap((_, at) =>
    upTo(Math.min(2, words.length - at, words.length - 1))
      .filter((count) => POSTCODE.test(words.slice(at, at + count).join(' ')))
      .map((count) => ({
        ...reading,
        words: words.toSpliced(at, count),
        postcode: plainKey(words.slice(at, at + count)),
      })),
  );
}

function withTown(reading) {
  return cuts(reading.words, MAX_TOWN_WORDS)
    .filter(({ cut }) => !/\d/.test(cut[0]))
    .map(({ cut, rest, last }) => ({ ...reading, words: rest, town: cut, townLast: last }));
}

function withNumber(reading) {
  return cuts(reading.words, 3).flatMap(({ cut, rest }) => {
    const number = HOUSE_NUMBER.exec(cut.join(' '))?.[1];
    if (!number) return [];
    // In "12/3" the 3 may be a flat, which the data does not know.
    return [{ ...reading, words: rest, number: codeKey(number), building: /\d+/.exec(number)[0] }];
  });
}

/** `[{words, number?, building?, town?, townLast?, postcode?, countryCode?}]`, where `words` is the name. */
export const readingsOf = (words) =>
  [withCountry, withPostcode, withTown, withNumber].reduce(
    (readings, split) => readings.flatMap((reading) => [reading, ...split(reading)]),
    [{ words }],
  );
