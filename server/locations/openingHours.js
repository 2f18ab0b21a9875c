// Reads OpenStreetMap's opening hours syntax into the weekly windows of a tariff.
import { DAY_MINUTES, MINUTE_MS, WEEK_MINUTES } from '@kerbwise/rules/time';
import { LRUCache } from 'lru-cache';
import OpeningHours from 'opening_hours';

const MAX_LENGTH = 255;
const MAX_WINDOWS = 50;

// Weekly windows cannot hold seasons, dates, school holidays or daylight.
const NOT_WEEKLY =
  /\b(jan|feb|m[aä]r|apr|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cz]|week|easter|sh\b|summer|winter|sunrise|sunset|dawn|dusk)|\[|\d{4}/i;

// The library works in the process's time zone and wants a country for `PH`. This week has no
// public holiday in that country and no clock change anywhere, so it gives the ordinary hours.
const ANY_COUNTRY = { address: { country_code: 'de', state: '' } };
const weekStart = new Date(2026, 0, 19);
const weekEnd = new Date(2026, 0, 26);

const known = new LRUCache({ max: 5000, memoMethod: (text) => ({ windows: readWindows(text) }) });

const clockTime = (minute) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** `[from, to]` in minutes of the week, or null if any of it is in doubt. */
function openSpans(text) {
  try {
    const intervals = new OpeningHours(text, ANY_COUNTRY).getOpenIntervals(weekStart, weekEnd);
    if (intervals.some(([, , unknown, comment]) => unknown || comment)) return null;
    return intervals.map((span) => span.slice(0, 2).map((at) => (at - weekStart) / MINUTE_MS));
  } catch {
    return null;
  }
}

function readWindows(text) {
  const spans = text.length <= MAX_LENGTH && !NOT_WEEKLY.test(text) && openSpans(text);
  if (!spans || spans.some(([from, to]) => to - from === WEEK_MINUTES)) return null;
  const windows = new Map();
  for (let day = 0; day < 7; day++) {
    for (const span of spans) {
      const [from, to] = span.map((minute) =>
        clockTime(Math.min(DAY_MINUTES, Math.max(0, minute - day * DAY_MINUTES))),
      );
      if (from === to) continue;
      if (!windows.has(from + to)) windows.set(from + to, { days: [], from, to });
      windows.get(from + to).days.push(day + 1);
    }
  }
  return windows.size <= MAX_WINDOWS ? [...windows.values()] : null;
}

/**
 * The windows of an ordinary week in the place's own time, or null if the text is not understood
 * or says "always open". An empty list means never open. Public holidays are not told apart.
 */
export function parseOpeningHours(text) {
  const trimmed = text?.trim();
  return trimmed ? known.memo(trimmed).windows : null;
}
