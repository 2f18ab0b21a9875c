// Brings the gateway into line with a session. Each step is stored before it is asked for and can
// be repeated, so any server can take over at any point. Silence is thrown as `NoAnswer`.
import { randomUUID } from 'node:crypto';
import { NoAnswer } from '../http/outbound.js';
import { heldMinor, holdsExactly, isLive, isSettled } from './amounts.js';
import { renewalMs } from './schedule.js';

// More than any honest gateway needs: find a hold lapsed, open another, authorise, capture, refund.
const MOST_STEPS = 8;
const PAYMENT_STATES = {
  held: 'authorised',
  declined: 'failed',
  captured: 'captured',
  released: 'released',
  lapsed: 'released',
};

export const newPayment = (amountMinor) => ({
  id: randomUUID(),
  gatewayRef: null,
  state: 'created',
  amountMinor,
  expiresAt: null,
  version: 0,
  inDoubt: false,
});

/** What the gateway's answer changes. One that a later answer has overtaken changes nothing. */
function answered(session, asked, hold, endsDoubt) {
  const { payment } = session;
  if (payment.id !== asked.id) return null;
  if (hold.state === 'captured') {
    const { capturedMinor } = hold;
    const refundedMinor = Math.max(hold.refundedMinor, session.refundedMinor);
    const state = refundedMinor === capturedMinor ? 'refunded' : 'captured';
    return {
      capturedMinor,
      refundedMinor,
      paymentRefused: false,
      payment: { ...payment, state, gatewayRef: hold.id, amountMinor: capturedMinor },
    };
  }
  if (!isLive(payment) || payment.version !== asked.version) return null;
  const { id: gatewayRef, amountMinor, expiresAt } = hold;
  const state = PAYMENT_STATES[hold.state];
  const inDoubt = payment.inDoubt && !endsDoubt;
  return { payment: { ...payment, state, gatewayRef, amountMinor, expiresAt, inDoubt } };
}

export function createMoney({ gateway, clock }) {
  /** Makes a call about the session's payment and records the answer. False if the card said no. */
  async function ask(tracked, call, { endsDoubt } = {}) {
    const asked = tracked.session.payment;
    const { hold, declined } = await call(asked.id, asked);
    const decide = (session) => answered(session, asked, hold, endsDoubt);
    // Asking again gives the same answer. But a hold's end is stored before another can be opened.
    if (['held', 'captured'].includes(hold.state)) tracked.note(decide);
    else await tracked.update(decide);
    return !declined;
  }

  function authorise(tracked) {
    const { userId: customer, currency, payment } = tracked.session;
    const wanted = { customer, currency, amountMinor: payment.amountMinor };
    return ask(tracked, (id) => gateway.authorise(id, wanted));
  }

  async function resize(tracked, amountMinor) {
    await tracked.update(({ payment }) => ({
      payment: { ...payment, version: payment.version + 1, inDoubt: true },
    }));
    const call = (id, { version }) => gateway.resize(id, amountMinor, version);
    return ask(tracked, call, { endsDoubt: true });
  }

  async function openPayment(tracked, amountMinor) {
    const needsOne = ({ state, payment, capturedMinor }) =>
      !['failed', 'cancelled'].includes(state) && !isLive(payment) && capturedMinor === 0;
    const { payment } = await tracked.update(
      (session) => needsOne(session) && { payment: newPayment(amountMinor) },
    );
    return isLive(payment);
  }

  function stepTowardsHold(tracked, amountMinor) {
    const { payment } = tracked.session;
    if (!isLive(payment)) return openPayment(tracked, amountMinor);
    if (amountMinor === 0) return ask(tracked, gateway.release);
    return payment.state === 'created' ? authorise(tracked) : resize(tracked, amountMinor);
  }

  function stepTowardsSettled(tracked) {
    const { session } = tracked;
    const { amountMinor, capturedMinor, payment } = session;
    if (capturedMinor > 0) {
      return ask(tracked, (id) => gateway.refund(id, capturedMinor - amountMinor));
    }
    const covered = amountMinor > 0 && heldMinor(session) >= amountMinor && !payment.inDoubt;
    return covered
      ? ask(tracked, (id) => gateway.capture(id, amountMinor))
      : stepTowardsHold(tracked, amountMinor);
  }

  async function stepUntil(isDone, step) {
    for (let steps = 0; !isDone(); steps++) {
      if (steps === MOST_STEPS) throw new NoAnswer('The gateway answers but does not act');
      if (!(await step())) return false;
    }
    return true;
  }

  return {
    /** Has exactly that amount held. False if the card refuses. */
    hold: (tracked, amountMinor) =>
      stepUntil(
        () => holdsExactly(tracked.session.payment, amountMinor),
        () => stepTowardsHold(tracked, amountMinor),
      ),

    /** Renews a hold that is about to lapse, or learns that it has. False if the card refuses. */
    renew: async (tracked) =>
      clock.now() < renewalMs(tracked.session) || ask(tracked, gateway.renew),

    /** Captures, releases or refunds until a closed session has cost its amount. */
    async settle(tracked) {
      const done = () => isSettled(tracked.session);
      if (await stepUntil(done, () => stepTowardsSettled(tracked))) return;
      const { payment } = await tracked.update(
        ({ capturedMinor }) => capturedMinor === 0 && { paymentRefused: true },
      );
      if (isLive(payment)) await ask(tracked, gateway.release);
    },
  };
}
