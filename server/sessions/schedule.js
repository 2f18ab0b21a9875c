// When a session next needs work. It follows from the row alone, so nothing is lost in a crash.
import { isOpen } from '@kerbwise/rules/session';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kerbwise/rules/time';
import { holdsExactly, isSettled } from './amounts.js';

const AT_ONCE = new Date(0);
const RENEW_HOLD_LEAD_MS = DAY_MS;
const NEXT_DAY_LEAD_MS = 30 * MINUTE_MS;
const AFTER_NO_ANSWER = { firstMs: 1000, longestMs: 10 * MINUTE_MS };
const AFTER_REFUSAL = { firstMs: MINUTE_MS, longestMs: 12 * HOUR_MS };

/** Stored, but not yet accepted by the gateway and the partner. */
export const isStarting = (session) => session.state === 'pending' && !session.confirmed;

/** When the session ends by itself. An Extend that is under way does not count yet. */
export const firmEnd = (session) => session.extendingFrom ?? session.leaveBy;

export const renewalMs = ({ payment }) =>
  payment?.state === 'authorised' ? Date.parse(payment.expiresAt) - RENEW_HOLD_LEAD_MS : Infinity;

/** How far the hold of an open-ended session should reach by now: whole days from its start. */
export function coverAt({ start, leaveBy, coveredUntil }, now) {
  const days = Math.floor((now - start + NEXT_DAY_LEAD_MS) / DAY_MS) + 1;
  return new Date(Math.max(coveredUntil, Math.min(leaveBy, start.getTime() + days * DAY_MS)));
}

/** The next moment at which an open session may change its state. */
const turningPoint = ({ state, start, leaveBy, coveredUntil }) =>
  state === 'pending' ? start : (coveredUntil ?? leaveBy);

export function dueAt(session) {
  if (isStarting(session) || session.extendingFrom || session.untoldEnd) return AT_ONCE;
  if (!isOpen(session)) return isSettled(session) ? null : AT_ONCE;
  if (!holdsExactly(session.payment, session.amountMinor)) return AT_ONCE;
  const { coveredUntil, leaveBy } = session;
  const nextDay =
    coveredUntil && coveredUntil < leaveBy ? coveredUntil - NEXT_DAY_LEAD_MS : Infinity;
  return new Date(Math.min(turningPoint(session), nextDay, renewalMs(session)));
}

export function isDue(session, now) {
  const at = dueAt(session);
  return at !== null && at <= now;
}

/** How long to wait before trying again: doubling, but never past a start or an end. */
export function retryPauseMs(session, now) {
  const { firstMs, longestMs } = session.paymentRefused ? AFTER_REFUSAL : AFTER_NO_ANSWER;
  const pauseMs = Math.min(longestMs, firstMs * 2 ** session.attempts);
  const ahead = isOpen(session) ? [turningPoint(session), session.leaveBy] : [];
  return Math.min(pauseMs, ...ahead.map((at) => at - now).filter((ms) => ms > 0));
}
