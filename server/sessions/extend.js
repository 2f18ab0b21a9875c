// Extend. The added time is reserved first, and the old end stands until the gateway has authorised
// the difference and the partner has agreed.
import { setTimeout as sleep } from 'node:timers/promises';
import { NoAnswer } from '../http/outbound.js';
import { conflict, invalid } from '../http/refusal.js';
import { lockVehicle } from '../vehicles/store.js';
import { hasPartner, quotedUntil, withoutExtension } from './changes.js';
import { orRefusal, presentQuote, requireCovered } from './quotes.js';
import { notActive, vehicleActive } from './refusals.js';
import { firmEnd } from './schedule.js';
import { firstClash, sessionById, writeSession } from './store.js';
import { RELEASED } from './worker.js';

const BUSY_TRIES = 50;
const BUSY_PAUSE_MS = 100;

const endsAt = (session, end) => session.plannedEnd?.getTime() === end.getTime();

export function createExtend({ db, clock, partners, spaces, money, track, worker }) {
  /** The fields of a session that runs to a later end, with the whole stay priced again. */
  function extendedTo(session, end) {
    if (session.state !== 'active' || clock.now() >= firmEnd(session)) throw notActive();
    if (end <= firmEnd(session)) throw invalid({ plannedEnd: 'Must be after the present end' });
    requireCovered(session, end);
    return { ...quotedUntil(session, end), plannedEnd: end, leaveBy: end, coveredUntil: null };
  }

  async function requireRoom(tx, session, end) {
    const { id: sessionId, userId, vehicleId, spaceId } = session;
    await lockVehicle(tx, userId, vehicleId);
    const clash = await firstClash(tx, session, session.leaveBy, end);
    if (clash) throw vehicleActive(clash.id);
    if (!spaceId) return;
    await spaces.admitStay(tx, spaceId, { start: firmEnd(session), end, userId, sessionId });
  }

  /** Gives the session with the added time reserved, or as it is if it already has that end. */
  async function reserve(id, end) {
    for (let tries = 0; tries < BUSY_TRIES; tries++) {
      const session = await sessionById(db, id);
      if (endsAt(session, end) && session.state === 'active') return { session };
      const extension = extendedTo(session, end);
      const reservation = { extendingFrom: firmEnd(session), leaveBy: end, ...worker.lease() };
      const reserved =
        worker.isFree(session) &&
        (await db.transaction(async (tx) => {
          await requireRoom(tx, session, end);
          return writeSession(tx, session, reservation);
        }));
      if (reserved) return { session: reserved, extension };
      await sleep(BUSY_PAUSE_MS);
    }
    throw conflict('session_busy', 'This session is being changed. Try again in a moment.');
  }

  /** Gives the code of the failure, if there is one. */
  async function askUpstream(tracked, { amountMinor, plannedEnd: end }) {
    const { session } = tracked;
    try {
      if (!(await money.hold(tracked, amountMinor))) return 'payment_refused';
      if (!hasPartner(session)) return null;
      const { accepted } = await partners.extend(session.providerId, {
        sessionId: session.id,
        end,
      });
      return accepted ? null : 'provider_refused';
    } catch (error) {
      if (error instanceof NoAnswer) return 'upstream_timeout';
      throw error;
    }
  }

  async function attempt(id, end) {
    const { session, extension } = await reserve(id, end);
    if (!extension) return { session };
    const tracked = track(session);
    const failure = await askUpstream(tracked, extension);
    const accepted = {
      ...extension,
      extendingFrom: null,
      extendedAt: clock.now(),
      paymentRefused: false,
      ...RELEASED,
    };
    const after = await tracked.update((current) => {
      if (!current.extendingFrom || current.leaveBy - end !== 0) return null;
      return failure ? withoutExtension(current) : accepted;
    });
    return { session: after, failure: endsAt(after, end) ? null : (failure ?? 'upstream_timeout') };
  }

  return {
    /** Gives `{session}`, with the code of a `failure` if the old end stands. */
    async extend({ id }, end) {
      const { session, failure } = await worker.inTurn(id, () => attempt(id, end));
      if (!failure) return { session };
      const undone = await worker.finish(session);
      if (undone.state !== 'active') throw notActive();
      return { session: undone, failure };
    },

    async quote(session, end) {
      const stay = { ...session, ...extendedTo(session, end) };
      const { refusal } = await orRefusal(db.transaction((tx) => requireRoom(tx, session, end)));
      return { ...presentQuote(stay, refusal), extraMinor: stay.amountMinor - session.amountMinor };
    },
  };
}
