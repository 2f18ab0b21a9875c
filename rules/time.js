export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 1440;
export const WEEK_MINUTES = 7 * DAY_MINUTES;

const CACHED_HOURS_PER_ZONE = 20_000;
const zones = new Map();

// Reads the digits of a formatted date, because Hermes has no dependable `formatToParts` and the
// time zone libraries need several polyfills there.
function measureOffset(formatter, ms) {
  const [month, day, year, hour, minute] = formatter.format(ms).match(/\d+/g).map(Number);
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - ms) / MINUTE_MS;
}

function zoneState(timeZone) {
  let zone = zones.get(timeZone);
  if (!zone) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zone = { formatter, offsets: new Map() };
    zones.set(timeZone, zone);
  }
  return zone;
}

/** Minutes that a zone is ahead of UTC. European clocks change on whole UTC hours only. */
export function utcOffsetMinutes(ms, timezone) {
  const { formatter, offsets } = zoneState(timezone);
  const hour = Math.floor(ms / HOUR_MS);
  let offset = offsets.get(hour);
  if (offset === undefined) {
    if (offsets.size >= CACHED_HOURS_PER_ZONE) offsets.clear();
    offset = measureOffset(formatter, hour * HOUR_MS);
    offsets.set(hour, offset);
  }
  return offset;
}

const shifted = (ms, timezone) => ms + utcOffsetMinutes(ms, timezone) * MINUTE_MS;

/** What clocks and calendars in a zone show at an instant. January and Monday are 1. */
export function wallClock(ms, timezone) {
  const date = new Date(shifted(ms, timezone));
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay() || 7,
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** The date in a zone, as `YYYY-MM-DD`. */
export function localDate(ms, timezone) {
  return new Date(shifted(ms, timezone)).toISOString().slice(0, 10);
}

/** Whole minutes since Monday 00:00 on the zone's clocks. */
export function minuteOfWeek(ms, timezone) {
  const EPOCH_WAS_THURSDAY = 3 * DAY_MINUTES;
  return (Math.floor(shifted(ms, timezone) / MINUTE_MS) + EPOCH_WAS_THURSDAY) % WEEK_MINUTES;
}

/**
 * The instant at which a zone's clocks show a time. A time that occurs twice gives the first, and
 * one that the clocks skip moves forward by the gap. Days and hours may overflow, as in `Date.UTC`.
 */
export function instantOf({ year, month, day, hour = 0, minute = 0 }, timezone) {
  const wall = Date.UTC(year, month - 1, day, hour, minute);
  const [before, after] = [wall - DAY_MS, wall + DAY_MS].map(
    (near) => wall - utcOffsetMinutes(near, timezone) * MINUTE_MS,
  );
  return shifted(before, timezone) !== wall && shifted(after, timezone) === wall ? after : before;
}
