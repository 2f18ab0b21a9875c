// Between a space and the form that edits it. The form holds amounts and capacity as typed.
import { gridOf } from '@kerbwise/rules/availability';
import { decimalText, parseMoney } from '@kerbwise/rules/money';
import { SPACE_LIMITS, hasFlatPrice, spaceSchema } from '@kerbwise/rules/space';
import { HOUR_MS, instantOf, localDate, wallClock } from '@kerbwise/rules/time';

const USUAL_EVENT = { startHour: 18, lengthMs: 5 * HOUR_MS };

export const BLANK_FORM = {
  address: '',
  pin: null,
  title: '',
  type: 'permanent',
  eventStart: null,
  eventEnd: null,
  capacity: '1',
  flat: false,
  flatPriceMinor: '',
  ratePerHourMinor: '',
  minChargeMinor: '',
  dailyCapMinor: '',
  hasEvCharging: false,
  evExtraPerHourMinor: '',
  availability: gridOf(() => true),
  blockedDates: [],
  photos: [],
  rules: '',
  accessNotes: '',
};

export function formOf(space) {
  const { lat, lng, timezone, currency } = space;
  const typed = (minor) => (minor == null ? '' : decimalText(minor, currency));
  const prices = hasFlatPrice(space)
    ? { flat: true, flatPriceMinor: typed(space.minChargeMinor) }
    : {
        ratePerHourMinor: typed(space.ratePerHourMinor),
        minChargeMinor: typed(space.minChargeMinor || null),
        dailyCapMinor: typed(space.dailyCapMinor),
      };
  return {
    ...BLANK_FORM,
    ...prices,
    address: space.address,
    pin: { lat, lng, timezone, currency },
    title: space.title,
    type: space.type,
    eventStart: space.eventStart && Date.parse(space.eventStart),
    eventEnd: space.eventEnd && Date.parse(space.eventEnd),
    capacity: String(space.capacity),
    hasEvCharging: space.hasEvCharging,
    evExtraPerHourMinor: typed(space.evExtraPerHourMinor),
    availability: space.availability,
    blockedDates: space.blockedDates,
    photos: space.photos,
    rules: space.rules,
    accessNotes: space.accessNotes,
  };
}

/** A search result's address, unless what was typed says more: a house number, or a street in a town. */
export function addressAfterChoosing(typed, { kind, name, address }) {
  const saysMore = /\d/.test(typed) || (kind === 'town' && typed.trim().length > name.length);
  if (kind !== 'address' && saysMore) return typed;
  return `${name}, ${address}`.slice(0, SPACE_LIMITS.address);
}

// Until there is a pin, the form needs some currency and zone to show.
export const regionOf = ({ pin }) => pin ?? { currency: 'EUR', timezone: 'Europe/Brussels' };

export const sellsFlat = (form) => form.type === 'event' && form.flat;

/** Tomorrow evening until the host chooses. An end that they have not chosen follows the start. */
export function eventTimes(form, nowMs) {
  const { timezone } = regionOf(form);
  const { year, month, day } = wallClock(nowMs, timezone);
  const startMs =
    form.eventStart ??
    instantOf({ year, month, day: day + 1, hour: USUAL_EVENT.startHour }, timezone);
  return { startMs, endMs: form.eventEnd ?? startMs + USUAL_EVENT.lengthMs };
}

export function blockedDatesAhead(form, nowMs) {
  const today = localDate(nowMs, regionOf(form).timezone);
  return form.blockedDates.filter((date) => date >= today);
}

function pricesOf(form) {
  const { currency } = regionOf(form);
  // NaN keeps an unreadable amount apart from an empty one, and the schema refuses it.
  const amount = (text) => (text.trim() ? (parseMoney(text, currency) ?? NaN) : null);
  const evExtraPerHourMinor = form.hasEvCharging ? amount(form.evExtraPerHourMinor) : null;
  if (sellsFlat(form)) {
    const flat = amount(form.flatPriceMinor) ?? NaN;
    return { ratePerHourMinor: 0, minChargeMinor: flat, dailyCapMinor: flat, evExtraPerHourMinor };
  }
  return {
    ratePerHourMinor: amount(form.ratePerHourMinor),
    minChargeMinor: amount(form.minChargeMinor) ?? 0,
    dailyCapMinor: amount(form.dailyCapMinor),
    evExtraPerHourMinor,
  };
}

function fieldsOf(form, nowMs) {
  const { startMs, endMs } = eventTimes(form, nowMs);
  const ofEvent = (ms) => (form.type === 'event' ? new Date(ms).toISOString() : null);
  return {
    ...pricesOf(form),
    address: form.address.trim(),
    lat: form.pin?.lat,
    lng: form.pin?.lng,
    title: form.title.trim(),
    type: form.type,
    eventStart: ofEvent(startMs),
    eventEnd: ofEvent(endMs),
    capacity: /^\s*\d+\s*$/.test(form.capacity) ? Number(form.capacity) : NaN,
    hasEvCharging: form.hasEvCharging,
    availability: form.availability,
    blockedDates: blockedDatesAhead(form, nowMs),
    photos: form.photos,
    rules: form.rules.trim(),
    accessNotes: form.accessNotes.trim(),
  };
}

function faultOf(form, { path: [field], code }) {
  if (field === 'lat' || field === 'lng') return ['pin', 'pin'];
  if (field === 'capacity' || field === 'eventEnd') return [field, field];
  if (field.endsWith('Minor')) {
    const input = sellsFlat(form) && field !== 'evExtraPerHourMinor' ? 'flatPriceMinor' : field;
    return [input, { too_small: 'aboveZero', too_big: 'tooHigh' }[code] ?? 'amount'];
  }
  return [field, { too_small: 'required', too_big: 'tooLong' }[code] ?? 'unreadable'];
}

/**
 * The `fields` to send, and the `faults` by input, each a key of `faults` in the locale file.
 * A draft may be unbookable, but not a space that is being submitted.
 */
export function readForm(form, { nowMs, submitting }) {
  const fields = fieldsOf(form, nowMs);
  const issues = spaceSchema.safeParse(fields).error?.issues ?? [];
  const faults = Object.fromEntries(issues.map((issue) => faultOf(form, issue)));
  if (submitting && form.type === 'event' && Date.parse(fields.eventEnd) <= nowMs) {
    faults.eventEnd ??= 'eventOver';
  }
  if (submitting && form.type !== 'event' && !form.availability.flat().includes(true)) {
    faults.availability = 'neverOpen';
  }
  return { fields, faults };
}

/** The entries of `values` that differ from those of `before`. */
export const differences = (before, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );
