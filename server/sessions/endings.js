// Stop, cancellation and refunds. Each is stored at once; the gateway and the partner follow.
import { isOpen } from '@kerbwise/rules/session';
import { conflict, invalid } from '../http/refusal.js';
import { cancelled, endedByHost, refunded, stopped } from './changes.js';
import { notActive } from './refusals.js';
import { firmEnd } from './schedule.js';

/** A booking is running from its start, whether or not a sweep has marked it yet. */
const isBooked = (session, now) => session.state === 'pending' && now < session.start;

function stop(session, now, tapped = now) {
  if (session.stopReceivedAt || session.endedBy === 'host') return null;
  const begun = session.state === 'ended' || (isOpen(session) && !isBooked(session, now));
  if (!begun) throw notActive();
  return stopped(session, tapped, now);
}

function cancel(session, now) {
  if (session.state === 'cancelled') return null;
  if (session.state === 'failed') throw notActive();
  if (isBooked(session, now)) return cancelled(session, 'driver', now);
  throw conflict('already_started', 'This session has started, so it cannot be cancelled.');
}

function cancelAsHost(session, now) {
  if (session.cancelledBy) return null;
  if (!isOpen(session) || now >= firmEnd(session)) throw notActive();
  return isBooked(session, now) ? cancelled(session, 'host', now) : endedByHost(session, now);
}

function refund(session, now, { amountMinor, reason, key }) {
  const earlier = key && session.refunds.find((given) => given.key === key);
  if (earlier?.amountMinor === amountMinor) return null;
  if (earlier) throw invalid({ 'idempotency-key': 'Was used for another refund' }, 'key_reused');
  if (session.capturedMinor === 0) {
    throw conflict('nothing_captured', 'Nothing has been charged for this session.');
  }
  if (amountMinor > session.amountMinor) {
    const fault = `At most ${session.amountMinor} can still be refunded`;
    throw invalid({ amountMinor: fault }, 'refund_too_large');
  }
  return refunded(session, { amountMinor, reason, key, createdAt: now.toISOString() });
}

export function createEndings({ clock, worker }) {
  const useCase = (decide) => async (given, input) =>
    worker.change(await worker.outcomeOf(given), (session) => decide(session, clock.now(), input));
  return {
    stop: useCase(stop),
    cancel: useCase(cancel),
    cancelAsHost: useCase(cancelAsHost),
    refund: useCase(refund),
  };
}
