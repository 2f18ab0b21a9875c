import { z } from 'zod';
import { minorSchema } from './schemas.js';
import { DAY_MINUTES } from './time.js';

const clockTime = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Use HH:MM');
const minutes = z
  .int()
  .min(0)
  .max(366 * DAY_MINUTES);
const rising = (rows, key) => rows.every((row, i) => i === 0 || row[key] > rows[i - 1][key]);
const neverFalling = (rungs) =>
  rungs.every((rung, i) => i === 0 || rung.totalMinor >= rungs[i - 1].totalMinor);

export const windowSchema = z.object({
  days: z.array(z.int().min(1).max(7)).min(1).max(7),
  from: clockTime,
  to: clockTime,
});

/** The fields of a tariff. Offers carry them beside their own. */
export const tariffFields = {
  ratePerHourMinor: minorSchema,
  minChargeMinor: minorSchema.nullish(),
  dailyCapMinor: minorSchema.nullish(),
  evExtraPerHourMinor: minorSchema.nullish(),
  stepMinutes: z
    .int()
    .positive()
    .refine((step) => DAY_MINUTES % step === 0, 'A step must divide 1440')
    .nullish(),
  maxStayMinutes: minutes.min(1).nullish(),
  bands: z
    .array(windowSchema.extend({ ratePerHourMinor: minorSchema }))
    .max(50)
    .nullish(),
  tiers: z
    .array(z.object({ fromMinute: minutes, ratePerHourMinor: minorSchema }))
    .max(50)
    .refine((tiers) => rising(tiers, 'fromMinute'), 'Tiers must be in order')
    .nullish(),
  ladder: z
    .array(z.object({ upToMinutes: minutes.min(1), totalMinor: minorSchema }))
    .max(200)
    .refine((rungs) => rising(rungs, 'upToMinutes'), 'Rungs must be in order')
    .refine(neverFalling, 'A longer stay cannot cost less')
    .nullish(),
  sampled: z.boolean().nullish(),
  openingHours: z.array(windowSchema).max(50).nullish(),
  fee: z
    .object({
      fixedMinor: minorSchema.nullish(),
      basisPoints: z.int().min(0).max(10_000).nullish(),
      minMinor: minorSchema.nullish(),
      maxMinor: minorSchema.nullish(),
    })
    .refine(
      (fee) => (fee.minMinor ?? 0) <= (fee.maxMinor ?? Infinity),
      'The least is over the most',
    )
    .nullish(),
};

const FORMS = ['bands', 'tiers', 'ladder'];

/** The tariff inside an offer, without what is unset, and with its keys in one order. */
export function tariffOf(offer) {
  const tariff = {};
  for (const field of Object.keys(tariffFields)) {
    const value = offer[field] ?? (field === 'minChargeMinor' ? 0 : null);
    if (value !== null && !(FORMS.includes(field) && value.length === 0)) tariff[field] = value;
  }
  return tariff;
}

/** Reads the tariff out of an object that has its fields. */
export const tariffSchema = z
  .object(tariffFields)
  .transform(tariffOf)
  .refine((tariff) => FORMS.filter((form) => tariff[form]).length <= 1, {
    error: 'A tariff has at most one of bands, tiers and ladder',
  })
  .refine((tariff) => !tariff.sampled || tariff.ladder, { error: 'Only a ladder can be sampled' });
