import { countrySpecs, isValidBIC } from 'ibantools';
import { z } from 'zod';
import { COUNTRIES } from './countries.js';
import { countrySchema, textSchema } from './schemas.js';

// ibantools has the lengths and patterns, but for these three. Its own check is not used: it also
// tests national check digits, and its list of SEPA countries is out of date.
const REGISTRY_PATTERNS = {
  BY: '^[A-Z0-9]{4}[0-9]{4}[A-Z0-9]{16}$',
  IE: '^[A-Z]{4}[0-9]{14}$',
  TR: '^[0-9]{6}[A-Z0-9]{16}$',
};
// Accounts on Åland are Finnish.
const NO_PREFIX_OF_ITS_OWN = ['AX'];
const SEPARATORS = /[\s.\-\u00ad\u200b-\u2015\u202a-\u202e\u2060\u2066-\u2069]/g;

const FAULTS = {
  empty: 'Enter the IBAN',
  characters: 'Use only the letters A to Z and digits',
  shape: 'An IBAN starts with two letters and two digits',
  'unknown-country': 'No country has IBANs that start with these letters',
  'outside-table': 'Payouts go to European accounts only',
  length: 'This is not the length of an IBAN of that country',
  'bban-pattern': 'A letter stands where a digit belongs, or the other way round',
  checksum: 'The check digits do not match. Look for a typing mistake',
};

/** An IBAN as typed or pasted, without its label, spaces and invisible marks, in capitals. */
export const tidyIban = (typed) =>
  typed
    .replace(SEPARATORS, '')
    .replace(/[a-z]/g, (letter) => letter.toUpperCase())
    .replace(/^IBAN:?/, '');

/** The length of IBANs that start like this one, if they are known. */
export const ibanLength = (iban) => countrySpecs[iban.slice(0, 2)]?.chars;

/** The two digits that belong after the country code, from 02 to 98. */
export function checkDigits(country, bban) {
  const remainder = [...`${bban}${country}00`].reduce((rest, character) => {
    const value = parseInt(character, 36);
    return (rest * (value < 10 ? 10 : 100) + value) % 97;
  }, 0);
  return String(98 - remainder).padStart(2, '0');
}

/** What is wrong with a tidied IBAN, or null. */
export function ibanFault(iban) {
  if (!iban) return 'empty';
  if (/[^A-Z0-9]/.test(iban)) return 'characters';
  if (!/^[A-Z]{2}\d{2}/.test(iban)) return 'shape';
  const [country, bban] = [iban.slice(0, 2), iban.slice(4)];
  if (!ibanLength(iban) || NO_PREFIX_OF_ITS_OWN.includes(country)) return 'unknown-country';
  if (!COUNTRIES[country]) return 'outside-table';
  if (iban.length !== ibanLength(iban)) return 'length';
  const pattern = REGISTRY_PATTERNS[country] ?? countrySpecs[country].bban_regexp;
  if (!new RegExp(pattern).test(bban)) return 'bban-pattern';
  return iban.slice(2, 4) === checkDigits(country, bban) ? null : 'checksum';
}

/** In groups of four, as banks print it. */
export const printIban = (iban) => iban.replace(/(.{4})(?=.)/g, '$1 ');

/** The country of the bank, from `COUNTRIES`. The holder may live in another. */
export const bankCountry = (iban) => COUNTRIES[iban.slice(0, 2)];

/** Whether banks may want a BIC and a town: for anything but euros within the EEA. */
export function mayNeedBic(iban) {
  const country = bankCountry(iban);
  return Boolean(country) && !(country.eea && country.currency === 'EUR');
}

export const ibanSchema = z
  .string()
  .max(200, FAULTS.length)
  .transform(tidyIban)
  .superRefine((iban, context) => {
    const fault = ibanFault(iban);
    if (fault) context.addIssue({ code: 'custom', message: FAULTS[fault], params: { fault } });
  });

export const bicSchema = z
  .string()
  .max(40)
  .transform((typed) => typed.replace(SEPARATORS, '').toUpperCase() || null)
  .refine((bic) => !bic || isValidBIC(bic), 'A BIC has 8 or 11 letters and digits');

export const bankAccountSchema = z.object({
  holder: textSchema(70).regex(/\p{L}/u, 'Enter the name as the bank has it'),
  iban: ibanSchema,
  country: z.string().trim().toUpperCase().pipe(countrySchema),
  bic: bicSchema.nullish(),
  town: textSchema(35, 0)
    .transform((town) => town || null)
    .nullish(),
});
