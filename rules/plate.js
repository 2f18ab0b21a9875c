import { z } from 'zod';

const PLATE = /^[\p{L}0-9-]{2,10}$/u;
const isPlate = (plate) => PLATE.test(plate) && !plate.includes('--');

/** What the API takes: it upper-cases, and is otherwise strict. */
export const plateSchema = z
  .string()
  .toUpperCase()
  .refine(isPlate, 'Use 2 to 10 letters, digits or single hyphens');

/** A plate as typed, made fit for the API: `m ab 1234` gives `M-AB1234`. */
export function tidyPlate(typed) {
  return typed
    .normalize('NFC')
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/(\p{L})\s+(?=\p{L})/gu, '$1-')
    .replace(/\s/g, '');
}

const bare = (plate) => plate.replace(/-/g, '');
const districted = (plate) => plate.replace(/-(?!\p{L})|(\d)-/gu, '$1');

/**
 * Whether two plates of one country name one car. Hyphens do not count, except where both plates
 * part their letters differently: `M-AB123` is from Munich and `MA-B123` from Mannheim.
 */
export function samePlate(first, second) {
  if (bare(first) !== bare(second)) return false;
  const [a, b] = [first, second].map(districted);
  return a === b || !a.includes('-') || !b.includes('-');
}
