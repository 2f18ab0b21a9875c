// What a partner's answers must look like. docs/partners.md describes the same for partners.
import { currencySchema, latSchema, lngSchema, textSchema } from '@kerbwise/rules/schemas';
import { tariffSchema, windowSchema } from '@kerbwise/rules/tariff';
import { DAY_MINUTES } from '@kerbwise/rules/time';
import { z } from 'zod';
import { parseOpeningHours } from '../locations/openingHours.js';

const DEFAULT_VALID_MINUTES = 60;
const MAX_ROWS = 20_000;

const refSchema = textSchema(200);
const hoursSchema = z.union([textSchema(1000, 0), z.array(windowSchema).max(50)]).nullish();
const windowsOf = (hours) => (typeof hours === 'string' ? parseOpeningHours(hours) : hours);

const rowSchema = z.object({
  ref: refSchema,
  location: z.object({
    ref: refSchema,
    name: textSchema(200),
    address: textSchema(300, 0).nullish(),
    lat: latSchema,
    lng: lngSchema,
    hasEvCharging: z.boolean().nullish(),
    openingHours: hoursSchema,
  }),
  zoneCode: textSchema(40, 0).nullish(),
  currency: currencySchema,
  isGreen: z.boolean().nullish(),
  validForMinutes: z
    .number()
    .min(0)
    .max(366 * DAY_MINUTES)
    .nullish(),
  openingHours: hoursSchema,
});

export const offersAnswerSchema = z.object({ offers: z.array(z.unknown()).max(MAX_ROWS) });

export const startAnswerSchema = z.discriminatedUnion('accepted', [
  z.object({ accepted: z.literal(true), providerRef: refSchema }),
  z.object({ accepted: z.literal(false) }),
]);
export const extendAnswerSchema = z.object({ accepted: z.boolean() });
export const stopAnswerSchema = z.object({ accepted: z.literal(true) });

const faultOf = ({ issues: [{ path, message }] }) => `${path.join('.') || 'row'}: ${message}`;

function readLocation({ openingHours: hours, ...location }) {
  const details = {
    openingHours: windowsOf(hours) ?? undefined,
    openingHoursText: (typeof hours === 'string' && hours) || undefined,
  };
  return { ...location, details };
}

/** `{offer}` for a good row of a feed, and `{fault}` for a bad one. */
export function readOfferRow(given) {
  const { data: row, error } = rowSchema.safeParse(given);
  if (error) return { fault: faultOf(error) };
  const location = readLocation(row.location);
  const tariff = tariffSchema.safeParse({
    ...given,
    // A ladder needs no hourly rate.
    ratePerHourMinor: given.ratePerHourMinor ?? (given.ladder?.length > 0 ? 0 : undefined),
    openingHours: row.openingHours ? windowsOf(row.openingHours) : location.details.openingHours,
  });
  if (tariff.error) return { fault: faultOf(tariff.error) };
  if (tariff.data.sampled) return { fault: 'sampled: A price that is sold must be exact' };
  return {
    offer: {
      ref: row.ref,
      location,
      zoneCode: row.zoneCode || null,
      currency: row.currency,
      isGreen: row.isGreen ?? false,
      validForMinutes: row.validForMinutes ?? DEFAULT_VALID_MINUTES,
      tariff: tariff.data,
    },
  };
}

/** The good rows of a feed, and what is wrong with each of the others. */
export function readOfferRows(rows) {
  const offers = new Map();
  const faults = [];
  for (const [index, row] of rows.entries()) {
    const { offer, fault = 'ref: Listed twice' } = readOfferRow(row);
    if (offer && !offers.has(offer.ref)) offers.set(offer.ref, offer);
    else faults.push(`Row ${index + 1}, ${fault}`);
  }
  return { offers: [...offers.values()], faults };
}
