// What a session's row says about its money.

/** Whether the gateway may be holding money for a payment. */
export const isLive = (payment) => payment?.state === 'created' || payment?.state === 'authorised';

/** Whether the gateway is known to hold exactly that amount. */
export function holdsExactly(payment, amountMinor) {
  if (!isLive(payment)) return amountMinor === 0;
  return payment.state === 'authorised' && !payment.inDoubt && payment.amountMinor === amountMinor;
}

export const heldMinor = ({ payment }) =>
  payment?.state === 'authorised' ? payment.amountMinor : 0;

export const keptMinor = (session) => session.capturedMinor - session.refundedMinor;

/** Taken from the driver, and on its way back. */
export const refundDueMinor = (session) => Math.max(0, keptMinor(session) - session.amountMinor);

/** The price of an ended session whose capture the card refused. */
export const unpaidMinor = (session) =>
  session.state === 'ended' && session.paymentRefused
    ? Math.max(0, session.amountMinor - keptMinor(session))
    : 0;

export const sumOf = (lines) => lines.reduce((sum, line) => sum + line.amountMinor, 0);

/** Whether a closed session has cost the driver exactly its amount, with nothing left on hold. */
export const isSettled = (session) =>
  !isLive(session.payment) && keptMinor(session) === session.amountMinor;
