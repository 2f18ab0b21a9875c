// What a host says about a space, and what follows from it.
import { z } from 'zod';
import { GRID_DAYS, GRID_HOURS, gridOf } from './availability.js';
import {
  idSchema,
  instantSchema,
  latSchema,
  lngSchema,
  minorSchema,
  textSchema,
} from './schemas.js';
import { tariffOf } from './tariff.js';

export const SPACE_STATUSES = ['draft', 'review', 'live', 'paused', 'rejected'];
export const SPACE_LIMITS = {
  title: 80,
  address: 200,
  rules: 2000,
  accessNotes: 1000,
  capacity: 5000,
  blockedDates: 400,
  photos: 6,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  report: 2000,
};

const GRID_FAULT = 'Give 7 days, Monday first, of 24 hours that are each true or false';
const distinct = (values) => [...new Set(values)];
const optionalText = (max) =>
  textSchema(max, 0)
    .nullable()
    .transform((text) => text ?? '');

export const gridSchema = z
  .array(z.array(z.boolean(GRID_FAULT)).length(GRID_HOURS, GRID_FAULT))
  .length(GRID_DAYS, GRID_FAULT);

const requiredFields = {
  title: textSchema(SPACE_LIMITS.title),
  address: textSchema(SPACE_LIMITS.address),
  lat: latSchema,
  lng: lngSchema,
  capacity: z.int().min(1).max(SPACE_LIMITS.capacity),
  ratePerHourMinor: minorSchema,
};

const optionalFields = z
  .object({
    type: z.enum(['permanent', 'event']),
    eventStart: instantSchema.nullable(),
    eventEnd: instantSchema.nullable(),
    minChargeMinor: minorSchema.nullable().transform((minor) => minor ?? 0),
    dailyCapMinor: minorSchema.min(1, 'Must be above zero. Leave it out for no cap').nullable(),
    hasEvCharging: z.boolean(),
    evExtraPerHourMinor: minorSchema.nullable(),
    availability: gridSchema,
    blockedDates: z
      .array(z.iso.date('Use YYYY-MM-DD').regex(/^20/, 'Must be between 2000 and 2099'))
      .max(SPACE_LIMITS.blockedDates)
      .transform((dates) => distinct(dates).sort()),
    photos: z
      .array(idSchema.toLowerCase())
      .max(SPACE_LIMITS.photos, `At most ${SPACE_LIMITS.photos} photos`)
      .transform(distinct),
    rules: optionalText(SPACE_LIMITS.rules),
    accessNotes: optionalText(SPACE_LIMITS.accessNotes),
  })
  .partial();

/** `{field: fault}` for an event whose times are missing or out of order, else empty. */
export function eventFaults({ type, eventStart, eventEnd }) {
  if (type !== 'event') return {};
  if (eventStart && eventEnd) {
    return eventEnd > eventStart ? {} : { eventEnd: 'The event must end after it starts' };
  }
  return {
    ...(!eventStart && { eventStart: 'An event needs a start' }),
    ...(!eventEnd && { eventEnd: 'An event needs an end' }),
  };
}

const fields = optionalFields.extend(requiredFields);

/** A whole space, as the form and `POST /spaces` take it. Other keys, such as `status`, drop out. */
export const spaceSchema = fields.refine((space) => Object.keys(eventFaults(space)).length === 0, {
  path: ['eventEnd'],
  error: ({ input }) => Object.values(eventFaults(input)).join('. '),
  // Also while other fields are wrong, so that a form shows all of its faults at once.
  when: ({ value, issues }) =>
    value?.type === 'event' && !issues.some(({ path }) => /^event/.test(path?.[0])),
});

/** The fields of an edit. `eventFaults` must still be asked about the edited space. */
export const spaceChangesSchema = fields.partial();

export const reportSchema = z.object({ text: textSchema(SPACE_LIMITS.report) });

/** A space with its changes, and with defaults for whatever neither of them gives. */
export function editedSpace(space, changes) {
  const edited = {
    type: 'permanent',
    minChargeMinor: 0,
    dailyCapMinor: null,
    hasEvCharging: changes.evExtraPerHourMinor > 0,
    evExtraPerHourMinor: null,
    availability: gridOf(() => true),
    blockedDates: [],
    photos: [],
    rules: '',
    accessNotes: '',
    ...space,
    ...changes,
  };
  return edited.type === 'event' ? edited : { ...edited, eventStart: null, eventEnd: null };
}

const REVIEWED_FIELDS = ['title', 'address', 'lat', 'lng', 'photos', 'rules'];

/** Whether an edit changes something that the operator approved. */
export const needsReview = (before, after) =>
  after.capacity > before.capacity ||
  REVIEWED_FIELDS.some((field) => String(before[field]) !== String(after[field]));

export const isApproved = ({ status }) => status === 'live' || status === 'paused';

/** The tariff that drivers are offered. Charging is sold only where there is a charger. */
export const spaceTariff = (space) =>
  tariffOf({
    ratePerHourMinor: space.ratePerHourMinor,
    minChargeMinor: space.minChargeMinor,
    dailyCapMinor: space.dailyCapMinor,
    evExtraPerHourMinor: space.hasEvCharging ? space.evExtraPerHourMinor : null,
  });

/** Whether an event has one price for any stay: no rate, and a minimum charge equal to the cap. */
export const hasFlatPrice = ({ type, ratePerHourMinor, minChargeMinor, dailyCapMinor }) =>
  type === 'event' && ratePerHourMinor === 0 && minChargeMinor === dailyCapMinor;
