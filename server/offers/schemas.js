// The inputs and answers of the routes that compare prices.
import {
  currencySchema,
  idSchema,
  instantSchema,
  latSchema,
  lngSchema,
} from '@kerbwise/rules/schemas';
import { LONGEST_SESSION_MINUTES } from '@kerbwise/rules/session';
import { tariffFields } from '@kerbwise/rules/tariff';
import { z } from 'zod';
import { queryFlag, queryNumber } from '../http/inputs.js';

const MAX_RADIUS_M = 20_000;

export const queryLat = queryNumber(latSchema);
export const queryLng = queryNumber(lngSchema);

export const stayQuery = z.object({
  duration: queryNumber(z.int().min(1).max(LONGEST_SESSION_MINUTES)).default(120),
  start: instantSchema.optional(),
  charge: queryFlag.optional(),
});

export const offersQuery = stayQuery
  .extend({
    lat: queryLat,
    lng: queryLng,
    radius: queryNumber(z.number().positive().max(MAX_RADIUS_M)).default(1000),
    ev: queryFlag.optional(),
    green: queryFlag.optional(),
    maxPriceMinor: queryNumber(z.int().min(0)).optional(),
    currency: currencySchema.optional(),
  })
  .refine((query) => query.maxPriceMinor === undefined || query.currency, {
    path: ['currency'],
    error: 'A highest price needs its currency',
  });

export const locationSchema = z
  .looseObject({
    id: idSchema,
    lat: z.number(),
    lng: z.number(),
    name: z.string(),
    address: z.string(),
    countryCode: z.string(),
    timezone: z.string(),
    source: z.enum(['partner', 'osm', 'official', 'host']),
    spaceId: idSchema.nullable(),
    hasEvCharging: z.boolean(),
    demo: z.boolean(),
    distanceM: z.int().optional(),
    openingHours: tariffFields.openingHours,
    openingHoursText: z.string().optional(),
    credits: z.array(z.looseObject({ text: z.string() })).optional(),
  })
  .meta({ id: 'Location' });

export const providerKindSchema = z.enum(['partner', 'private', 'published']);

const offerSchema = z
  .object({
    id: idSchema,
    locationId: idSchema,
    providerId: z.string(),
    providerName: z.string(),
    providerKind: providerKindSchema,
    zoneCode: z.string().nullable(),
    currency: z.string(),
    ...tariffFields,
    isGreen: z.boolean(),
    fetchedAt: z.iso.datetime(),
    validUntil: z.iso.datetime().nullable(),
    bookable: z.boolean(),
    demo: z.boolean(),
    totalMinor: z.int().nullable(),
    exact: z.boolean(),
    refusal: z.enum(['stay_too_long', 'closed', 'space_closed', 'space_full']).optional(),
  })
  .meta({ id: 'Offer' });

const comparison = z.object({
  offers: z.array(offerSchema),
  partialProviders: z.boolean(),
  unavailableProviders: z.array(z.string()),
});

export const offersAnswer = comparison.extend({
  locations: z.array(locationSchema),
  truncated: z.boolean(),
});
export const locationAnswer = comparison.extend({ location: locationSchema });
