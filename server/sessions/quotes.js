// Works out a stay on an offer. A quote and the session that follows it both come from here.
import { createHash } from 'node:crypto';
import { gramsToKg } from '@kerbwise/rules/co2';
import { latestEndMs, stayRefusal } from '@kerbwise/rules/price';
import { LONGEST_SESSION_MINUTES, OPEN_ENDED_MS } from '@kerbwise/rules/session';
import { DAY_MS, MINUTE_MS } from '@kerbwise/rules/time';
import { Refusal, invalid } from '../http/refusal.js';
import { quotedUntil } from './changes.js';
import { stayRefused } from './refusals.js';

const START_GRACE_MS = 5 * MINUTE_MS;
const FURTHEST_START_MS = 2 * 366 * DAY_MS;

function canonical(key, value) {
  if (value?.constructor !== Object) return value;
  const entries = Object.entries(value).filter(([, field]) => field !== null);
  return Object.fromEntries(entries.sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** A short digest of a value, whatever the order of its keys. */
export const digest = (value) =>
  createHash('sha256').update(JSON.stringify(value, canonical)).digest('base64url').slice(0, 24);

export const termsOf = ({ tariff, currency, isGreen }) => digest({ tariff, currency, isGreen });

function startOf({ start }, schedulable, now) {
  if (!start) return now;
  if (now - start > START_GRACE_MS) throw invalid({ start: 'Has passed' }, 'start_passed');
  if (start <= now) return now;
  if (!schedulable) {
    throw invalid({ start: 'Only private spaces can be booked for later' }, 'not_schedulable');
  }
  if (start - now > FURTHEST_START_MS) throw invalid({ start: 'At most two years ahead' });
  return start;
}

/** Refuses a stay that its tariff cannot cover to `end`. */
export function requireCovered({ tariff, start, place }, end) {
  const seconds = (end - start) / 1000;
  const reason =
    seconds > LONGEST_SESSION_MINUTES * 60
      ? 'stay_too_long'
      : stayRefusal(tariff, { startMs: start.getTime(), seconds, timezone: place.timezone });
  if (reason) throw stayRefused(reason);
}

/** The latest end that a stay's tariff allows, up to `spanMs` from its start. */
export function latestEndOf({ tariff, start, place }, spanMs) {
  const startMs = start.getTime();
  return new Date(latestEndMs(tariff, { startMs, timezone: place.timezone }, startMs + spanMs));
}

/** A stay with its figures, once it is known when it must end. */
export function endingBy(stay, limit) {
  const leaveBy = new Date(Math.min(stay.leaveBy, limit));
  const firstDay = new Date(Math.min(leaveBy, stay.start.getTime() + DAY_MS));
  const coveredUntil = stay.plannedEnd ? null : firstDay;
  return { ...stay, leaveBy, coveredUntil, ...quotedUntil(stay, coveredUntil ?? leaveBy) };
}

export const presentQuote = (stay, refusal) => ({
  terms: termsOf(stay),
  currency: stay.currency,
  totalMinor: stay.amountMinor,
  lines: stay.lines,
  co2Kg: gramsToKg(stay.co2Grams),
  start: stay.start,
  plannedEnd: stay.plannedEnd,
  leaveBy: stay.leaveBy,
  coveredUntil: stay.coveredUntil,
  isGreen: stay.isGreen,
  tariff: stay.tariff,
  refusal: refusal ? { code: refusal.code, message: refusal.message, ...refusal.extra } : null,
});

/** Gives `{result}`, or `{refusal}` where the work is refused with a 409 or 422. */
export const orRefusal = (work) =>
  work.then(
    (result) => ({ result }),
    (error) => {
      if (error instanceof Refusal && [409, 422].includes(error.status)) return { refusal: error };
      throw error;
    },
  );

export function createQuotes({ db, clock, settings, offers, spaces }) {
  /** What is being bought, as the session will keep it. */
  function stayOn({ offer, location, provider }, request) {
    const { name, address, lat, lng, countryCode, timezone } = location;
    const { zoneCode = null } = offer;
    const spaceId = provider.kind === 'private' ? offer.ref : null;
    const now = clock.now();
    const start = startOf(request, spaceId !== null, now);
    const plannedEnd = request.durationMinutes
      ? new Date(start.getTime() + request.durationMinutes * MINUTE_MS)
      : (request.plannedEnd ?? null);
    if (plannedEnd && plannedEnd <= start) throw invalid({ plannedEnd: 'Must be after the start' });
    const stay = {
      offerId: offer.id,
      locationId: location.id,
      providerId: provider.id,
      spaceId,
      start,
      plannedEnd,
      place: {
        name,
        address,
        lat,
        lng,
        countryCode,
        timezone,
        zoneCode,
        providerName: provider.name,
      },
      currency: offer.currency,
      tariff: offer.tariff,
      charge: request.charge,
      isGreen: offer.isGreen,
      co2GramsPerHour: settings.co2GramsPerHour,
      commissionBasisPoints: settings.commissionBasisPoints,
      demo: Boolean(provider.demo || location.demo),
      refunds: [],
      createdAt: now,
    };
    const leaveBy = plannedEnd ?? latestEndOf(stay, OPEN_ENDED_MS);
    if (leaveBy <= start) throw stayRefused('closed');
    requireCovered(stay, leaveBy);
    return endingBy({ ...stay, leaveBy }, leaveBy);
  }

  /** The stay as a host's space admits it, under the space's lock. A partner's is left as it is. */
  async function admit(tx, stay, userId) {
    const { spaceId, start, plannedEnd: end } = stay;
    if (!spaceId) return stay;
    const { hostId, leaveBy } = await spaces.admitStay(tx, spaceId, { start, end, userId });
    return { ...endingBy(stay, leaveBy), hostId };
  }

  /** A space that is full or closed still has its price, so the quote comes with the refusal. */
  async function quoteFor(stay, userId) {
    if (!stay.spaceId) return presentQuote(stay);
    const { result, refusal } = await orRefusal(db.transaction((tx) => admit(tx, stay, userId)));
    return presentQuote(result ?? stay, refusal);
  }

  const quote = async (userId, request) =>
    quoteFor(stayOn(await offers.forSale(request.offerId), request), userId);

  return { stayOn, admit, quoteFor, quote };
}
