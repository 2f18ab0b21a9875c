// What the session routes take and answer.
import { idSchema, instantSchema, textSchema } from '@kerbwise/rules/schemas';
import { LONGEST_SESSION_MINUTES } from '@kerbwise/rules/session';
import { tariffFields } from '@kerbwise/rules/tariff';
import { z } from 'zod';
import { queryNumber } from '../http/inputs.js';

export const keySchema = z
  .string('Send a key of your own that names this request')
  .regex(/^[ -~]{1,255}$/, 'Use 1 to 255 ASCII characters');

const stayFields = {
  offerId: idSchema,
  start: instantSchema.nullish(),
  plannedEnd: instantSchema.nullish(),
  durationMinutes: z.int().min(1).max(LONGEST_SESSION_MINUTES).nullish(),
  charge: z.boolean().default(false),
};
const withOneEnd = (fields) =>
  z.object(fields).refine((stay) => !(stay.plannedEnd && stay.durationMinutes), {
    path: ['durationMinutes'],
    error: 'Give plannedEnd or durationMinutes, not both',
  });

export const quoteRequest = withOneEnd(stayFields);
export const startRequest = withOneEnd({
  ...stayFields,
  vehicleId: idSchema,
  terms: textSchema(200),
});
export const extendRequest = z.object({ plannedEnd: instantSchema });

// Any year will do, since a phone's wrong clock must not cost its owner the Stop.
export const stopRequest = z.object({
  endedAt: z.iso
    .datetime({ offset: true, error: 'Use ISO 8601 with an offset' })
    .nullish()
    .transform((text) => (text ? new Date(text) : undefined)),
});

export const pageQuery = z.object({
  cursor: queryNumber(z.int('Not a cursor').min(1)).optional(),
  limit: queryNumber(z.int().min(1).max(200)).default(50),
});

const time = z.iso.datetime();
const minor = z.int();
const text = z.string();
const lines = z.array(
  z.object({ kind: z.enum(['parking', 'ev', 'provider_fee']), amountMinor: minor }),
);
const tariff = z.object(tariffFields);
const orNull = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, schema]) => [name, schema.nullable()]));

export const quoteSchema = z.object({
  terms: text,
  currency: text,
  totalMinor: minor,
  lines,
  co2Kg: z.number(),
  start: time,
  leaveBy: time,
  isGreen: z.boolean(),
  tariff,
  ...orNull({
    plannedEnd: time,
    coveredUntil: time,
    refusal: z.looseObject({ code: text, message: text }),
  }),
});

export const bookingSchema = z.object({
  id: idSchema,
  plate: text,
  state: z.enum(['pending', 'active', 'ended', 'cancelled', 'failed']),
  start: time,
  leaveBy: time,
  ...orNull({ plannedEnd: time, actualEnd: time }),
});

const common = bookingSchema.extend({
  userId: idSchema,
  vehicleId: idSchema,
  offerId: idSchema,
  locationId: idSchema,
  place: z.object({
    name: text,
    address: text,
    countryCode: text,
    timezone: text,
    providerName: text,
    ...orNull({ lat: z.number(), lng: z.number(), zoneCode: text }),
  }),
  seller: text,
  tariff,
  charge: z.boolean(),
  demo: z.boolean(),
  createdAt: time,
  currency: text,
  amountMinor: minor,
  lines,
  confirmed: z.boolean(),
  paymentRefused: z.boolean(),
  heldMinor: minor,
  capturedMinor: minor,
  refundedMinor: minor,
  refundDueMinor: minor,
  unpaidMinor: minor,
  refunds: z.array(
    z.object({
      kind: z.enum(['late_stop', 'operator']),
      amountMinor: minor,
      createdAt: time,
      reason: text.optional(),
    }),
  ),
  isGreen: z.boolean(),
  co2GramsPerHour: z.int(),
  co2Kg: z.number(),
  estimatedCo2Kg: z.number(),
  ...orNull({
    vehicleCountry: text,
    spaceId: idSchema,
    providerRef: text,
    extendedAt: time,
    coveredUntil: time,
    latestEnd: time,
    stopReceivedAt: time,
    endedBy: z.enum(['driver', 'automatic', 'host']),
    cancelledBy: z.enum(['driver', 'host']),
    failure: z.enum(['payment_refused', 'provider_refused', 'upstream_timeout']),
    paymentId: idSchema,
    receiptNumber: text,
  }),
});

export const sessionSchema = common.extend({ accessNotes: text.nullable() });
export const operatorSessionSchema = common.extend({
  stopLate: z.boolean(),
  gatewayRef: text.nullable(),
});

export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: text.nullable() });

export const balanceSchema = z.object({
  unpaid: z.array(z.object({ currency: text, amountMinor: minor })),
});
