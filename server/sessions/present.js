// A session as each audience may see it.
import { gramsToKg } from '@kerbwise/rules/co2';
import { LONGEST_SESSION_MINUTES, isOpen } from '@kerbwise/rules/session';
import { MINUTE_MS } from '@kerbwise/rules/time';
import { heldMinor, refundDueMinor, sumOf, unpaidMinor } from './amounts.js';
import { latestEndOf } from './quotes.js';
import { firmEnd, isStarting } from './schedule.js';

const RECEIPT_DIGITS = 8;

/** All that is given back. What a late Stop returns is the rest, once operators' are counted. */
function refundsOf(session, forOperator) {
  const { refunds, capturedMinor, amountMinor, stopReceivedAt } = session;
  const correctedMinor = capturedMinor - amountMinor - sumOf(refunds);
  const given = refunds.map(({ amountMinor, createdAt, reason }) => ({
    kind: 'operator',
    amountMinor,
    createdAt,
    ...(forOperator && { reason }),
  }));
  return correctedMinor > 0
    ? [{ kind: 'late_stop', amountMinor: correctedMinor, createdAt: stopReceivedAt }, ...given]
    : given;
}

export const forHost = (session) => ({
  id: session.id,
  plate: session.plate,
  state: session.state,
  start: session.start,
  plannedEnd: session.plannedEnd,
  leaveBy: firmEnd(session),
  actualEnd: session.actualEnd,
});

// Assigned, since spreading into an object this wide is many times slower, and pages have hundreds.
const common = (session) => Object.assign(details(session), forHost(session));

const details = (session) => ({
  userId: session.userId,
  vehicleId: session.vehicleId,
  vehicleCountry: session.vehicleCountry,
  offerId: session.offerId,
  locationId: session.locationId,
  spaceId: session.spaceId,
  providerRef: session.providerRef,
  place: session.place,
  seller: session.place.providerName,
  tariff: session.tariff,
  charge: session.charge,
  demo: session.demo,
  createdAt: session.createdAt,
  extendedAt: session.extendedAt,
  coveredUntil: session.coveredUntil,
  latestEnd: isOpen(session) ? latestEndOf(session, LONGEST_SESSION_MINUTES * MINUTE_MS) : null,
  stopReceivedAt: session.stopReceivedAt,
  endedBy: session.endedBy,
  cancelledBy: session.cancelledBy,
  confirmed: session.confirmed,
  failure: session.failure,
  currency: session.currency,
  amountMinor: session.amountMinor,
  lines: session.lines,
  paymentId: session.paymentId,
  paymentRefused: session.paymentRefused,
  heldMinor: heldMinor(session),
  capturedMinor: session.capturedMinor,
  refundedMinor: session.refundedMinor,
  refundDueMinor: refundDueMinor(session),
  unpaidMinor: unpaidMinor(session),
  receiptNumber:
    session.receiptNumber && String(session.receiptNumber).padStart(RECEIPT_DIGITS, '0'),
  isGreen: session.isGreen,
  co2GramsPerHour: session.co2GramsPerHour,
  co2Kg: gramsToKg(session.co2Grams),
  estimatedCo2Kg: gramsToKg(session.estimatedCo2Grams),
});

export const forOperator = (session) =>
  Object.assign(common(session), {
    refunds: refundsOf(session, true),
    stopLate: session.stopLate,
    gatewayRef: session.payment?.gatewayRef ?? null,
  });

/** Only a driver whose booking stands sees how to get in. */
const hasAccess = (session) => session.spaceId && isOpen(session) && !isStarting(session);

export async function forDriver(spaces, sessions) {
  const spaceIds = sessions.filter(hasAccess).map((session) => session.spaceId);
  const notes = spaceIds.length > 0 ? await spaces.accessNotes(spaceIds) : null;
  return sessions.map((session) =>
    Object.assign(common(session), {
      refunds: refundsOf(session, false),
      accessNotes: (hasAccess(session) && notes.get(session.spaceId)) || null,
    }),
  );
}
