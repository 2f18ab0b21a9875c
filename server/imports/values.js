// Single values as data files spell them. Each reader gives undefined for what it cannot be sure of.
import { parseOpeningHours } from '../locations/openingHours.js';

const YES = new Set('yes y true t ja j oui vrai wahr si sí sì sant x'.split(' '));
const HEIGHTS_CM = { least: 140, most: 600 };

/** One line of storable text, cut to a length. */
export function readText(value, maxLength = 200) {
  if (value == null || value === '') return undefined;
  const line = String(value)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return line.slice(0, maxLength).toWellFormed().normalize('NFC') || undefined;
}

/** A number with a decimal point or comma. */
export function readNumber(value) {
  if (typeof value === 'number') return value;
  const text = String(value).trim().replace('−', '-').replace(',', '.');
  return /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i.test(text) ? Number(text) : undefined;
}

export function readCount(value) {
  const count = readNumber(value);
  return Number.isInteger(count) && count > 0 && count < 100_000 ? count : undefined;
}

/** A word for yes, or a number above zero. */
export const readYes = (value) => YES.has(String(value).toLowerCase()) || readNumber(value) > 0;

/** A clearance in metres or centimetres: their plausible ranges do not overlap. */
export function readHeightCm(value) {
  const height = readNumber(String(value).replace(/ ?c?m$/, ''));
  const cm = Math.round(height < 10 ? height * 100 : height);
  return cm >= HEIGHTS_CM.least && cm <= HEIGHTS_CM.most ? cm : undefined;
}

/** The day of an ISO 8601 date or instant. */
export function readDay(value) {
  const day = /^20\d\d-\d\d-\d\d/.exec(value)?.[0];
  return day && new Date(day).toJSON()?.startsWith(day) ? day : undefined;
}

/** The details that opening hours give: their text, and their windows if they can be read. */
export function readHours(value) {
  const openingHoursText = readText(value, 500);
  return { openingHoursText, openingHours: parseOpeningHours(openingHoursText) ?? undefined };
}
