// Confirm. The session is stored first, which takes the car and the place, and only then are the
// gateway and the partner asked. So a 409 or 422 has written nothing and leaves no hold.
import { randomUUID } from 'node:crypto';
import { holdUser } from '../accounts/users.js';
import { violates } from '../db/handle.js';
import { NoAnswer } from '../http/outbound.js';
import { Refusal, conflict, invalid } from '../http/refusal.js';
import { lockVehicle } from '../vehicles/store.js';
import { unpaidBalance } from './balance.js';
import { failed, hasPartner } from './changes.js';
import { newPayment } from './money.js';
import { digest, endingBy, termsOf } from './quotes.js';
import { vehicleActive } from './refusals.js';
import { isStarting } from './schedule.js';
import { firstClash, insertSession, sessionByKey } from './store.js';
import { RELEASED } from './worker.js';

export function createStart({ db, offers, partners, quotes, money, track, worker }) {
  /** The provider's terms at this moment. If it is silent, the stored ones name what failed. */
  async function currentSale(offerId) {
    try {
      return { sale: await offers.forSale(offerId, { fresh: true }) };
    } catch (error) {
      if (!(error instanceof NoAnswer)) throw error;
      return { sale: await offers.forSale(offerId, { stored: true }), silent: true };
    }
  }

  /** The stay as the driver, the car and the place allow it. */
  async function admit(tx, wanted, { userId, vehicleId }) {
    await holdUser(tx, userId);
    const { plate, country: vehicleCountry } = await lockVehicle(tx, userId, vehicleId);
    const unpaid = await unpaidBalance(tx, userId);
    if (unpaid.length > 0) {
      throw conflict('unpaid_balance', 'An earlier session is unpaid. Pay for it first.', {
        unpaid,
      });
    }
    const clash = await firstClash(
      tx,
      { ...wanted, userId, vehicleId },
      wanted.start,
      wanted.leaveBy,
    );
    if (clash?.start <= wanted.start) throw vehicleActive(clash.id);
    let stay = await quotes.admit(tx, wanted, userId);
    if (clash) {
      // An open-ended stay makes way for a booking that begins after the time that was quoted.
      if (clash.start < (stay.coveredUntil ?? stay.leaveBy)) throw vehicleActive(clash.id);
      stay = endingBy(stay, clash.start);
    }
    return { ...stay, plate, vehicleCountry };
  }

  async function reserve(identity, request) {
    const { sale, silent } = await currentSale(request.offerId);
    const wanted = quotes.stayOn(sale, request);
    if (termsOf(wanted) !== request.terms) {
      const quote = await quotes.quoteFor(wanted, identity.userId);
      throw conflict('price_changed', 'The price has changed. Check it and confirm again.', {
        quote,
      });
    }
    const session = await db.transaction(async (tx) => {
      const stay = await admit(tx, wanted, identity);
      const outset = silent
        ? failed(stay, 'upstream_timeout', { partnerAsked: false })
        : {
            ...worker.lease(),
            payment: stay.amountMinor > 0 ? newPayment(stay.amountMinor) : null,
          };
      return insertSession(tx, {
        ...stay,
        ...identity,
        state: 'pending',
        confirmed: false,
        ...outset,
      });
    });
    return { session, offerRef: sale.offer.ref };
  }

  /** Asks the gateway and then the partner, and gives the change that their answers make. */
  async function askUpstream(tracked, offerRef) {
    const { session } = tracked;
    const { id: sessionId, plate, vehicleCountry: country, start, leaveBy: end, charge } = session;
    const accepted = (providerRef = null) => ({
      state: start > session.createdAt ? 'pending' : 'active',
      confirmed: true,
      providerRef,
      ...RELEASED,
    });
    let partnerAsked = false;
    const refused = (code) => failed(session, code, { partnerAsked });
    try {
      if (!(await money.hold(tracked, session.amountMinor))) return refused('payment_refused');
      if (!hasPartner(session)) return accepted();
      partnerAsked = true;
      const stay = { sessionId, offerRef, plate, country, start, end, charge };
      const answer = await partners.start(session.providerId, stay);
      partnerAsked = answer.accepted;
      return answer.accepted ? accepted(answer.providerRef) : refused('provider_refused');
    } catch (error) {
      if (error instanceof NoAnswer) return refused('upstream_timeout');
      throw error;
    }
  }

  async function begin(identity, request) {
    const session = await worker.inTurn(identity.id, async () => {
      const { session, offerRef } = await reserve(identity, request);
      if (!isStarting(session)) return session;
      const tracked = track(session);
      const outcome = await askUpstream(tracked, offerRef);
      return tracked.update((current) => isStarting(current) && outcome);
    });
    return session.state === 'failed' ? worker.finish(session) : session;
  }

  /** Gives the session, which may have failed. The same key gives the same session again. */
  return async function start(userId, idempotencyKey, request) {
    const requestHash = digest(request);
    async function repeated() {
      const earlier = await sessionByKey(db, userId, idempotencyKey);
      if (earlier && earlier.requestHash !== requestHash) {
        throw invalid({ 'idempotency-key': 'Was used for another request' }, 'key_reused');
      }
      return earlier && worker.outcomeOf(earlier);
    }

    const { vehicleId } = request;
    const identity = { id: randomUUID(), userId, vehicleId, idempotencyKey, requestHash };
    return (
      (await repeated()) ??
      begin(identity, request).catch(async (error) => {
        // A twin of this request may have got in first, and taken the car or the key.
        const twin =
          (error instanceof Refusal || violates(error, 'sessions_key')) && (await repeated());
        if (twin) return twin;
        throw error;
      })
    );
  };
}
