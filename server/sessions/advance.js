// Does all that is due on one session, whoever left it half done.
import { isOpen } from '@kerbwise/rules/session';
import { NoAnswer } from '../http/outbound.js';
import { ended, failed, quotedUntil, withoutExtension } from './changes.js';
import { coverAt, isStarting } from './schedule.js';

/** A start or an Extend that nobody is working on was cut off, and is undone. */
function undoInterrupted(session) {
  if (isStarting(session)) return failed(session, 'upstream_timeout', { partnerAsked: true });
  return session.extendingFrom && withoutExtension(session);
}

/** What the time does to an open session. `uncovered` says that the card refused to cover it. */
function byTheClock(session, now, uncovered) {
  const { state, start, leaveBy, coveredUntil } = session;
  if (state === 'pending' && now < start) return null;
  if (state === 'pending' && uncovered) {
    return failed(session, 'payment_refused', { partnerAsked: true });
  }
  const end = uncovered ? (coveredUntil ?? leaveBy) : leaveBy;
  if (now >= end) return { ...ended(session, end, 'automatic'), leaveBy: end };
  return state === 'pending' && { state: 'active' };
}

export function createAdvance({ clock, log, money, partners }) {
  /** Keeps an open session's hold alive and, if it is open-ended, a day ahead. */
  async function keepCovered(tracked, now) {
    const before = tracked.session;
    const coveredUntil = before.coveredUntil && coverAt(before, now);
    const grows = coveredUntil > before.coveredUntil;
    if (before.state === 'active' && now >= before.leaveBy && !grows) return true;

    const nextDay = grows ? { ...quotedUntil(before, coveredUntil), coveredUntil } : {};
    const renewed = await money.renew(tracked);
    const held = await money.hold(tracked, nextDay.amountMinor ?? before.amountMinor);
    const paymentRefused = !(renewed && held);
    await tracked.update(
      (session) =>
        isStill(session, before) &&
        (grows || paymentRefused !== session.paymentRefused) && {
          ...(held && nextDay),
          paymentRefused,
        },
    );
    return held;
  }

  /** Whether no Stop or Extend has come between. */
  const isStill = (session, before) =>
    isOpen(session) && session.leaveBy.getTime() === before.leaveBy.getTime();

  async function followTheClock(tracked) {
    const before = tracked.session;
    const now = clock.now();
    // The gateway's silence is not the driver's fault, so it ends nobody's parking.
    const uncovered = (await attempt(before, keepCovered(tracked, now))) === false;
    await tracked.update(
      (session) => isStill(session, before) && byTheClock(session, now, uncovered),
    );
  }

  async function tellPartner({ id, providerId, untoldEnd }) {
    if (untoldEnd) await partners.stop(providerId, { sessionId: id, endedAt: untoldEnd });
    return untoldEnd;
  }

  /** The result of a step, or undefined if it failed. It stays due and is tried again. */
  const attempt = (session, step) =>
    step.catch((error) => {
      const level = error instanceof NoAnswer ? 'warn' : 'error';
      log[level]({ err: error, sessionId: session.id }, 'session step postponed');
    });

  /** Gives the end that the partner has now been told, if any, for the caller to store. */
  return async function advance(tracked) {
    if (isOpen(await tracked.update(undoInterrupted))) await followTheClock(tracked);
    const { session } = tracked;
    if (isOpen(session)) return null;
    const steps = [tellPartner(session), money.settle(tracked)];
    const [toldEnd] = await Promise.all(steps.map((step) => attempt(session, step)));
    return toldEnd;
  };
}
