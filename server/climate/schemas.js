import { currencySchema, textSchema } from '@kerbwise/rules/schemas';
import { z } from 'zod';

const MAX_BATCH_KG = 1_000_000_000;
const MAX_COST_MINOR = 100_000_000_000;
const yearFromText = (value) =>
  typeof value === 'string' && /^\d{4}$/.test(value) ? Number(value) : value;
const isWholeGrams = (kg) => Number(kg.toFixed(3)) === kg;
// Drivers open this link, so it is a plain address of a web page and nothing else.
const isPlainLink = (text) => /^https:\/\/[^\s@\\/]+(\/\S*)?$/.test(text) && URL.canParse(text);

export const batchInput = z.object({
  reference: textSchema(80),
  project: textSchema(200),
  registry: textSchema(120),
  registryUrl: textSchema(500)
    .refine(isPlainLink, 'Use a web address that starts with https://')
    .nullish(),
  serialRange: textSchema(200),
  vintage: z.preprocess(
    yearFromText,
    z.int('Give a year, such as 2024').min(1990, 'Must be 1990 or later'),
  ),
  retiredOn: z.iso
    .date('Give a date as YYYY-MM-DD')
    .refine((day) => day >= '2000', 'Must be in 2000 or later'),
  kg: z
    .number('Give the kilograms')
    .positive('Must be more than 0 kg')
    .max(MAX_BATCH_KG)
    .refine(isWholeGrams, 'At most three decimals'),
  costMinor: z.int('Give the cost').min(0).max(MAX_COST_MINOR),
  currency: z.union([currencySchema, z.literal('USD')], 'Not a currency in use here'),
});

export const totals = z.object({
  totalKg: z.number(),
  retiredKg: z.number(),
  pendingKg: z.number(),
});
export const countedTotals = totals.extend({ sessions: z.int() });

const credit = z.object({
  reference: z.string(),
  project: z.string(),
  registry: z.string(),
  registryUrl: z.string().nullable(),
  serialRange: z.string(),
  vintage: z.int(),
  retiredOn: z.iso.date(),
  demo: z.boolean(),
  kg: z.number(),
});

export const year = countedTotals.extend({
  year: z.int(),
  months: z.array(totals.extend({ month: z.int() })),
  credits: z.array(credit),
});

export const sessionCredits = totals.extend({
  sessionId: z.string(),
  placeName: z.string().nullable(),
  endedOn: z.iso.date(),
  credits: z.array(credit),
});

export const batch = credit.extend({
  id: z.string(),
  allocatedKg: z.number(),
  costMinor: z.int(),
  allocatedCostMinor: z.int(),
  currency: z.string(),
});
