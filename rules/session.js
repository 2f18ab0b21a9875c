// What the app and the server both work out about a session. Its times may be dates or ISO text.
import { DEFAULT_STEP_MINUTES, priceStay } from './price.js';
import { DAY_MINUTES, DAY_MS, MINUTE_MS } from './time.js';

export const REMINDER_LEAD_MS = 10 * MINUTE_MS;
export const OPEN_ENDED_MS = 7 * DAY_MS;
export const LONGEST_SESSION_MINUTES = 90 * DAY_MINUTES;

const msOf = (time) => new Date(time).getTime();
const between = (lowest, value, highest) => Math.max(lowest, Math.min(value, highest));

/** Booked or running. */
export const isOpen = ({ state }) => state === 'pending' || state === 'active';

/** The price of a session if it ended at `endMs`, or null if its tariff does not reach so far. */
export function priceUntil({ tariff, start, place, charge }, endMs) {
  const startMs = msOf(start);
  const seconds = (endMs - startMs) / 1000;
  return priceStay(tariff, { startMs, seconds, timezone: place.timezone, charge });
}

/**
 * The end that a Stop gives a session: the moment of the tap, but neither before the start or the
 * last Extend, nor after now or the time at which the session ends by itself.
 */
export function stopEndMs({ start, extendedAt, leaveBy }, tappedMs, nowMs) {
  const earliest = Math.max(msOf(start), msOf(extendedAt ?? start));
  return between(earliest, tappedMs, Math.min(nowMs, msOf(leaveBy)));
}

/** What a Stop at this moment would cost. */
export const runningCost = (session, nowMs) =>
  priceUntil(session, stopEndMs(session, nowMs, nowMs));

/** When the running cost next rises and what to, as `{atMs, totalMinor}`, or null if it will not. */
export function nextPriceStep(session, nowMs) {
  const { tariff, start, leaveBy } = session;
  const [startMs, lastMs] = [msOf(start), msOf(leaveBy)];
  const totalAt = (ms) => priceUntil(session, Math.min(ms, lastMs)).totalMinor;
  const current = runningCost(session, nowMs).totalMinor;
  if (totalAt(lastMs) <= current) return null;

  // A price never falls as a stay grows, so the first dearer step can be found by halving.
  const stepMs = (tariff.ladder ? 1 : (tariff.stepMinutes ?? DEFAULT_STEP_MINUTES)) * MINUTE_MS;
  let low = 0;
  let high = Math.ceil((lastMs - startMs) / stepMs);
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (totalAt(startMs + middle * stepMs) > current) high = middle;
    else low = middle;
  }
  return { atMs: startMs + low * stepMs, totalMinor: totalAt(startMs + high * stepMs) };
}

/** When to remind the driver of the end, or null if the session is over or too little remains. */
export function reminderAtMs(session, nowMs) {
  const atMs = msOf(session.leaveBy) - REMINDER_LEAD_MS;
  return isOpen(session) && atMs >= nowMs ? atMs : null;
}
