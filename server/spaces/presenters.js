// What each audience may see of a space. A field is shown only if its schema here names it.
import { SPACE_STATUSES, gridSchema } from '@kerbwise/rules/space';
import { z } from 'zod';
import { photoLinksSchema } from './photos/links.js';

export const instant = z.iso.datetime();

const shared = z.object({
  id: z.guid(),
  locationId: z.guid(),
  title: z.string(),
  type: z.enum(['permanent', 'event']),
  eventStart: instant.nullable(),
  eventEnd: instant.nullable(),
  timezone: z.string(),
  availability: gridSchema,
  rules: z.string(),
  photos: z.array(z.guid()),
  photoLinks: z.array(photoLinksSchema),
});

const reviewed = shared.extend({
  hostId: z.guid(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  countryCode: z.string(),
  capacity: z.int(),
  currency: z.string(),
  ratePerHourMinor: z.int(),
  minChargeMinor: z.int(),
  dailyCapMinor: z.int().nullable(),
  hasEvCharging: z.boolean(),
  evExtraPerHourMinor: z.int().nullable(),
  isGreen: z.boolean(),
  status: z.enum(SPACE_STATUSES),
  rejectionReason: z.string().nullable(),
  eventOver: z.boolean(),
  createdAt: instant,
  submittedAt: instant.nullable(),
});

export const driverSpaceSchema = shared
  .extend({ free: z.array(z.object({ start: instant, end: instant })), freeKnownUntil: instant })
  .meta({ id: 'SpaceListing' });

export const hostSpaceSchema = reviewed
  .extend({
    blockedDates: z.array(z.iso.date()),
    accessNotes: z.string(),
    parkedNow: z.int().optional(),
    upcoming: z.int().optional(),
  })
  .meta({ id: 'Space' });

export const operatorSpaceSchema = reviewed
  .extend({ revision: z.int(), hostName: z.string().optional(), hostEmail: z.string().optional() })
  .meta({ id: 'ReviewedSpace' });

export function createPresenters(links) {
  const presenter = (schema) => {
    const fields = Object.keys(schema.shape);
    return (space) => ({
      ...Object.fromEntries(fields.map((field) => [field, space[field]])),
      photoLinks: space.photos.map(links.linksTo),
    });
  };
  return {
    forDriver: presenter(driverSpaceSchema),
    forHost: presenter(hostSpaceSchema),
    forOperator: presenter(operatorSpaceSchema),
  };
}
