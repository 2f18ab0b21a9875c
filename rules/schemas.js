// The kinds of value that many inputs share. Forms and routes validate with the same schemas.
import { z } from 'zod';
import { COUNTRY_CODES, CURRENCIES } from './countries.js';

export const MAX_MINOR = 100_000_000;
const EARLIEST = Date.UTC(2000, 0, 1);
const LATEST = Date.UTC(2100, 0, 1);

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const idSchema = z.guid('Not an id');
export const minorSchema = z.int().min(0).max(MAX_MINOR);
export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const currencySchema = z.enum(CURRENCIES, 'Not a currency in use here');
export const countrySchema = z.enum(COUNTRY_CODES, 'Not a country that is covered');

/** Trimmed text of `min` to `max` characters. */
export const textSchema = (max, min = 1) =>
  z
    .string()
    .trim()
    .min(min, 'Cannot be empty')
    .max(max, `At most ${max} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'Holds a character that is not text');

/** ISO 8601 with an offset, read into a `Date`. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Use ISO 8601 with an offset, such as 2027-01-12T09:30:00Z' })
  .transform((text) => new Date(text))
  .refine((date) => date >= EARLIEST && date < LATEST, 'Must be between 2000 and 2099');
