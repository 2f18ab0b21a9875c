// The changes that a session can go through. Each takes the row and gives the fields that change.
import { co2Grams } from '@kerbwise/rules/co2';
import { priceLines } from '@kerbwise/rules/price';
import { priceUntil, stopEndMs } from '@kerbwise/rules/session';
import { MINUTE_MS } from '@kerbwise/rules/time';
import { sumOf } from './amounts.js';
import { firmEnd } from './schedule.js';

const LATE_STOP_MS = 15 * MINUTE_MS;
const FREE = { amountMinor: 0, co2Grams: 0, lines: [{ kind: 'parking', amountMinor: 0 }] };

export const hasPartner = (session) => session.spaceId === null;

/** The figures of the stay up to `end`, less what operators have refunded. */
export function pricedUntil(session, end) {
  const price = priceUntil(session, end.getTime());
  const refundedMinor = sumOf(session.refunds);
  const amountMinor = Math.max(0, price.totalMinor - refundedMinor);
  const counts = session.isGreen && !(refundedMinor > 0 && amountMinor === 0);
  return {
    amountMinor,
    lines: priceLines(price),
    co2Grams: counts ? co2Grams((end - session.start) / 1000, session.co2GramsPerHour) : 0,
  };
}

/** The same for a stay that is still to come, whose CO₂ figure is an estimate. */
export function quotedUntil(session, end) {
  const figures = pricedUntil(session, end);
  return { ...figures, estimatedCo2Grams: figures.co2Grams };
}

export const withoutExtension = (session) => ({ leaveBy: firmEnd(session), extendingFrom: null });

const closed = (session, state, end) => ({
  ...withoutExtension(session),
  state,
  untoldEnd: hasPartner(session) ? end : null,
  // Only a refused capture makes an amount unpaid, and a refused renewal does not.
  paymentRefused: session.state === 'ended' && session.paymentRefused,
  attempts: 0,
});

export const ended = (session, end, endedBy) => ({
  ...closed(session, 'ended', end),
  ...pricedUntil(session, end),
  actualEnd: end,
  endedBy,
});

/** `partnerAsked` is false where it is certain that the partner holds no such session. */
export const failed = (session, failure, { partnerAsked }) => ({
  ...closed(session, 'failed', partnerAsked ? session.start : null),
  ...FREE,
  estimatedCo2Grams: 0,
  failure,
});

export const cancelled = (session, cancelledBy, now) => ({
  ...closed(session, 'cancelled', session.start),
  ...FREE,
  estimatedCo2Grams: 0,
  cancelledBy,
  cancelledAt: now,
});

/** A host who sends a parked driver away earns nothing from the stay. */
export const endedByHost = (session, now) => ({
  ...ended(session, endOfStop(session, now, now), 'host'),
  ...FREE,
  cancelledBy: 'host',
  cancelledAt: now,
});

function endOfStop(session, tapped, now) {
  const leaveBy = session.actualEnd ?? firmEnd(session);
  return new Date(stopEndMs({ ...session, leaveBy }, tapped.getTime(), now.getTime()));
}

/** The driver's Stop. It ends a running session, and corrects one that ended by itself later. */
export function stopped(session, tapped, now) {
  const end = endOfStop(session, tapped, now);
  const arrival = { stopReceivedAt: now, stopLate: now - Math.max(tapped, end) > LATE_STOP_MS };
  const changesNothing = session.actualEnd && end >= session.actualEnd;
  return changesNothing ? arrival : { ...ended(session, end, 'driver'), ...arrival };
}

export function refunded(session, refund) {
  const refunds = [...session.refunds, refund];
  return { ...pricedUntil({ ...session, refunds }, session.actualEnd), refunds, attempts: 0 };
}
