// Reads a written price such as `2.50 EUR/hour`. Every word must be understood, or nothing is.
import { parseMoney } from '@kerbwise/rules/money';
import { DAY_MINUTES, WEEK_MINUTES } from '@kerbwise/rules/time';
import { parseOpeningHours } from '../../../locations/openingHours.js';
import { dayPrice, ladderPrice } from '../../prices.js';

const MAX_LENGTH = 255;
const UNCLEAR = { doubt: 'the price text is not understood' };

// A sign counts only where its currency is the local one.
const SIGNS = {
  EUR: ['€', 'euro', 'euros'],
  GBP: ['£'],
  GIP: ['£'],
  CHF: ['fr'],
  SEK: ['kr'],
  NOK: ['kr'],
  DKK: ['kr'],
  ISK: ['kr'],
  PLN: ['zł'],
  CZK: ['kč'],
  HUF: ['ft'],
};
const UNITS = [
  [1, /^(m|mins?|minutes?)$/],
  [60, /^(h|hrs?|hours?)$/],
  [DAY_MINUTES, /^(d|days?)$/],
];
// The text is turned into letters for its parts, which the patterns below are matched against:
// n number, c currency, u unit of time, and these.
const WORDS = { '/': '/', per: '/', a: '/', an: '/', for: 'f', upto: '<', over: '>', max: 'x' };
const MONEY = '(?:nc|cn)';
const RATE = new RegExp(`^${MONEY}/n?u$`);
const RATE_WITH_CAP = new RegExp(`^(${MONEY}/n?u);?x?${MONEY}/n?u$`);
const LADDERS = [
  { rung: `[<>]nu${MONEY}`, least: 1, sampled: false },
  { rung: `${MONEY}fnu`, least: 1, sampled: true },
  { rung: `nu${MONEY}`, least: 2, sampled: true },
  // Two such parts could as well be a rate and a ticket.
  { rung: `${MONEY}/nu`, least: 3, sampled: true },
];

const unitMinutes = (word) => UNITS.find(([, spelling]) => spelling.test(word))?.[0];

/** A length of time such as `90 minutes` or `1.5 hr`, in minutes. */
export function readMinutes(text) {
  const [, count, unit] = /^(\d{1,5}(?:[.,]\d\d?)?) ?([a-z]+)$/.exec(text.toLowerCase()) ?? [];
  const minutes = Number(count?.replace(',', '.')) * unitMinutes(unit);
  return Number.isInteger(minutes) && minutes > 0 ? minutes : undefined;
}

function wordsOf(text, currency) {
  const plain = text.toLowerCase().replace('max.', 'max').replaceAll('up to', 'upto');
  const words = plain.match(/\d+(?:[.,]\d+)?|\p{L}+|[^\s_]/gu) ?? [];
  const shape = words.map((word) => {
    if (/^\d/.test(word)) return 'n';
    if (word === currency.toLowerCase() || SIGNS[currency]?.includes(word)) return 'c';
    if (word === ';' || word === ',') return ';';
    return unitMinutes(word) ? 'u' : Object.hasOwn(WORDS, word) ? WORDS[word] : '?';
  });
  return { words, shape: shape.join('') };
}

/** The amount and the period between two word positions, or null if either is unsure. */
function partAt({ words, shape }, from, to, currency) {
  const unit = shape.indexOf('u', from);
  const counted = shape[unit - 1] === 'n';
  const amount = [...shape].findIndex(
    (kind, i) => kind === 'n' && i >= from && i < to && i !== unit - 1,
  );
  const minor = parseMoney(words[amount], currency);
  const minutes = readMinutes(`${counted ? words[unit - 1] : 1}${words[unit]}`);
  return minor !== null && minutes ? { minor, minutes, over: shape[from] === '>' } : null;
}

/** A started period is paid in full. */
function ratePrice(rate, dailyCapMinor) {
  const ratePerHourMinor = (rate.minor * 60) / rate.minutes;
  if (!Number.isInteger(ratePerHourMinor) || DAY_MINUTES % rate.minutes !== 0) return UNCLEAR;
  return { tariff: { ratePerHourMinor, stepMinutes: rate.minutes, dailyCapMinor } };
}

function readLadder(parsed, currency) {
  const form = LADDERS.find(({ rung, least }) =>
    new RegExp(`^(?:${rung};?){${least},}$`).test(parsed.shape),
  );
  if (!form) return UNCLEAR;
  const parts = [...parsed.shape.matchAll(new RegExp(form.rung, 'g'))].map((match) =>
    partAt(parsed, match.index, match.index + match[0].length, currency),
  );
  const ladder = [];
  for (const part of parts) {
    const reached = ladder.at(-1)?.upToMinutes ?? 0;
    if (!part || (part.over && part.minutes !== reached)) return UNCLEAR;
    const upToMinutes = part.over ? DAY_MINUTES : part.minutes;
    if (upToMinutes <= reached) return UNCLEAR;
    ladder.push({ upToMinutes, totalMinor: part.minor });
  }
  return ladderPrice(ladder, form);
}

function readPlain(text, currency) {
  const parsed = wordsOf(text, currency);
  const { shape } = parsed;
  if (/^(nc?|cn)$/.test(shape)) return { doubt: 'an amount without a period' };
  if (RATE.test(shape)) {
    const rate = partAt(parsed, 0, shape.length, currency);
    if (!rate?.minor) return UNCLEAR;
    return rate.minutes === DAY_MINUTES
      ? dayPrice(rate.minor, { sampled: false })
      : ratePrice(rate);
  }
  const split = RATE_WITH_CAP.exec(shape)?.[1].length;
  if (!split) return readLadder(parsed, currency);
  const rate = partAt(parsed, 0, split, currency);
  const cap = partAt(parsed, split, shape.length, currency);
  const sound = rate?.minor && rate.minutes <= 60 && cap?.minutes === DAY_MINUTES;
  return sound && cap.minor > rate.minor ? ratePrice(rate, cap.minor) : UNCLEAR;
}

/** Windows for times in a price, or null. A tariff cannot tell public holidays from other days. */
export function readTimes(text) {
  const syntax = /^(?:Mo|Tu|We|Th|Fr|Sa|Su|\d\d?:\d\d|[-,; ])+$/;
  const windows = syntax.test(text) ? parseOpeningHours(text) : null;
  return windows?.length > 0 ? windows : null;
}

function coverWeekOnce(bands) {
  const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const spans = bands.flatMap(({ days, from, to }) =>
    days.map((day) => [from, to].map((time) => (day - 1) * DAY_MINUTES + minutesOf(time))),
  );
  spans.sort((a, b) => a[0] - b[0]);
  const joined = spans.every(([from], i) => from === (spans[i - 1]?.[1] ?? 0));
  return joined && spans.at(-1)[1] === WEEK_MINUTES;
}

/** `Mo-Sa 07:00-24:00 2 CHF/30m; …; max. 40 CHF/24h`, if it prices every minute of the week once. */
function readTimetable(text, currency) {
  const rules = text.split(';').map((rule) => rule.trim());
  const cap = /^max/i.test(rules.at(-1)) ? `;${rules.pop()}` : '';
  const bands = [];
  let first;
  for (const rule of rules) {
    const [, times, rate] = /^(.*:\d\d) (.+)$/.exec(rule) ?? [];
    const windows = times && readTimes(times);
    const tariff = windows && readPlain(rate + cap, currency).tariff;
    first ??= tariff;
    if (!tariff?.stepMinutes || tariff.stepMinutes !== first.stepMinutes) return UNCLEAR;
    if (!cap && tariff.dailyCapMinor) return UNCLEAR;
    bands.push(...windows.map((one) => ({ ...one, ratePerHourMinor: tariff.ratePerHourMinor })));
  }
  return first && coverWeekOnce(bands) ? { tariff: { ...first, bands } } : UNCLEAR;
}

/** `{tariff}` in the local currency, or `{doubt}`. */
export function readPriceText(text, currency) {
  if (text.length > MAX_LENGTH) return UNCLEAR;
  return /\d:\d\d/.test(text) ? readTimetable(text, currency) : readPlain(text, currency);
}
