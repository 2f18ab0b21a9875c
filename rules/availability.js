// When a host's space is open. A space here is `{type, timezone, availability, blockedDates,
// eventStart, eventEnd}`. Times are milliseconds, and a span `{startMs, endMs}` excludes its end.
import { HOUR_MS, instantOf, localDate, minuteOfWeek } from './time.js';

export const GRID_DAYS = 7;
export const GRID_HOURS = 24;

/** A weekly grid, Monday first, from `isOpen(day, hour)`. Both count from 0. */
export const gridOf = (isOpen) =>
  Array.from({ length: GRID_DAYS }, (_, day) =>
    Array.from({ length: GRID_HOURS }, (_, hour) => isOpen(day, hour)),
  );

export const isAlwaysOpen = (grid) => grid.every((hours) => hours.every(Boolean));

/** The unbroken runs of open hours in one day of a grid, as `{from, to}`. */
export function openRuns(hours) {
  const runs = [];
  hours.forEach((open, hour) => {
    if (open && hours[hour - 1]) runs[runs.length - 1].to = hour + 1;
    else if (open) runs.push({ from: hour, to: hour + 1 });
  });
  return runs;
}

/** Neighbouring days with the same hours, as `{first, last, hours}`. */
export function likeDays(grid) {
  const groups = [];
  grid.forEach((hours, day) => {
    if (String(hours) === String(grid[day - 1])) groups[groups.length - 1].last = day;
    else groups.push({ first: day, last: day, hours });
  });
  return groups;
}

const msOf = (instant) => new Date(instant).getTime();
const nextHour = (ms) => ms - (ms % HOUR_MS) + HOUR_MS;

function gridIsOpen({ availability, timezone }, ms) {
  const hour = Math.floor(minuteOfWeek(ms, timezone) / 60);
  return availability[Math.floor(hour / GRID_HOURS)][hour % GRID_HOURS];
}

function firstBlockedMs({ blockedDates, timezone }, fromMs) {
  if (blockedDates.length === 0) return Infinity;
  const today = localDate(fromMs, timezone);
  const [first] = blockedDates.filter((date) => date >= today).sort();
  if (!first) return Infinity;
  const [year, month, day] = first.split('-').map(Number);
  return Math.max(fromMs, instantOf({ year, month, day }, timezone));
}

/** The first moment from `startMs` on at which a space is closed, or `limitMs` if that is sooner. */
export function openUntil(space, startMs, limitMs) {
  if (space.type === 'event') {
    if (startMs < msOf(space.eventStart)) return startMs;
    return Math.max(startMs, Math.min(limitMs, msOf(space.eventEnd)));
  }
  const limit = Math.min(limitMs, firstBlockedMs(space, startMs));
  if (isAlwaysOpen(space.availability)) return limit;
  // Hours of elapsed time, so that a change of the clocks repeats or skips a cell of the grid.
  let at = startMs;
  while (at < limit && gridIsOpen(space, at)) at = nextHour(at);
  return Math.min(at, limit);
}

/** The spans between two moments in which a space is open, in order. */
export function openSpans(space, fromMs, toMs) {
  const spans = [];
  let at = space.type === 'event' ? Math.max(fromMs, msOf(space.eventStart)) : fromMs;
  while (at < toMs) {
    const endMs = openUntil(space, at, toMs);
    if (endMs > at) spans.push({ startMs: at, endMs });
    at = space.type === 'event' ? toMs : nextHour(endMs);
  }
  return spans;
}
