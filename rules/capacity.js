// Whether a stay fits on a host's space beside the stays that are booked. Stays are spans
// `{startMs, endMs}` that exclude their end, so that one may begin as another ends.
import { openSpans, openUntil } from './availability.js';
import { DAY_MS, MINUTE_MS } from './time.js';

const OPEN_ENDED_MS = DAY_MS;
const SHORTEST_USEFUL_MS = 15 * MINUTE_MS;
const LOOK_AHEAD_MS = 30 * DAY_MS;

/** The spans in which `capacity` or more of the stays overlap, in order. */
export function fullSpans(stays, capacity) {
  if (stays.length < capacity) return [];
  const changes = new Map();
  for (const { startMs, endMs } of stays) {
    changes.set(startMs, (changes.get(startMs) ?? 0) + 1);
    changes.set(endMs, (changes.get(endMs) ?? 0) - 1);
  }
  const spans = [];
  let parked = 0;
  for (const [at, change] of [...changes].sort(([a], [b]) => a - b)) {
    const wasFull = parked >= capacity;
    parked += change;
    if (parked >= capacity && !wasFull) spans.push({ startMs: at, endMs: Infinity });
    if (parked < capacity && wasFull) spans[spans.length - 1].endMs = at;
  }
  return spans;
}

/** The spans between two moments in which a space is open and has a place left, in order. */
export function freeSpans(space, stays, fromMs, toMs) {
  const full = fullSpans(stays, space.capacity);
  const free = [];
  let next = 0;
  for (const { startMs, endMs } of openSpans(space, fromMs, toMs)) {
    let at = startMs;
    while (at < endMs) {
      while (full[next]?.endMs <= at) next++;
      const until = Math.min(endMs, full[next]?.startMs ?? Infinity);
      if (until > at) free.push({ startMs: at, endMs: until });
      at = until < endMs ? full[next].endMs : endMs;
    }
  }
  return free;
}

/** The latest moment that a wish `{startMs, endMs}` may need. An open-ended one has no `endMs`. */
export const wishedUntil = ({ startMs, endMs }) => endMs ?? startMs + OPEN_ENDED_MS;

/**
 * `{leaveByMs}` if a wish fits, else `{refusal}`: `space_closed` or `space_full`. An open-ended one
 * must leave at the first of closing, the next full moment and 24 hours.
 */
export function fitStay(space, stays, wish) {
  const { startMs, endMs } = wish;
  const tooSoon = (limitMs) => (endMs == null ? limitMs <= startMs : limitMs < endMs);
  const closingMs = openUntil(space, startMs, wishedUntil(wish));
  if (tooSoon(closingMs)) return { refusal: 'space_closed' };
  const full = fullSpans(stays, space.capacity).find((span) => span.endMs > startMs);
  const leaveByMs = Math.min(closingMs, full?.startMs ?? Infinity);
  return tooSoon(leaveByMs) ? { refusal: 'space_full' } : { leaveByMs };
}

/** The earliest start within 30 days at which a stay as long as the wish fits, or null. */
export function nextFreeMs(space, stays, { startMs, endMs }) {
  const lengthMs = endMs == null ? SHORTEST_USEFUL_MS : endMs - startMs;
  if (lengthMs > LOOK_AHEAD_MS) return null;
  const free = freeSpans(space, stays, startMs, startMs + LOOK_AHEAD_MS + lengthMs);
  return free.find((span) => span.endMs - span.startMs >= lengthMs)?.startMs ?? null;
}

/** The stays that a space, as edited, could not hold for what remains of them. */
export function strandedStays(space, stays, nowMs) {
  const ahead = stays
    .filter((stay) => stay.endMs > nowMs)
    .map((stay) => ({ stay, startMs: Math.max(stay.startMs, nowMs), endMs: stay.endMs }));
  const overfull = fullSpans(ahead, space.capacity + 1);
  return ahead
    .filter(
      ({ startMs, endMs }) =>
        openUntil(space, startMs, endMs) < endMs ||
        overfull.some((span) => span.startMs < endMs && startMs < span.endMs),
    )
    .map(({ stay }) => stay);
}
