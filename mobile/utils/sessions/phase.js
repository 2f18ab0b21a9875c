/** Whether a session was made ahead of its start. */
export const isBooking = ({ spaceId, start, createdAt }) =>
  Boolean(spaceId) && Date.parse(start) > Date.parse(createdAt);

/**
 * What the driver is told about an open session. It follows the clock and the phone's own Stops
 * too, so that it stays right while the server cannot be asked.
 *
 *   confirming  the payment or the provider has not answered yet
 *   booked      it starts later
 *   running
 *   stopped     Stop was tapped, and waits to be sent
 *   over        its time has run out
 */
export function phaseOf(session, nowMs, stop) {
  if (stop) return 'stopped';
  const startMs = Date.parse(session.start);
  if (session.state === 'pending') {
    if (!isBooking(session) || session.confirmed === false) return 'confirming';
    if (nowMs < startMs) return 'booked';
  }
  return nowMs < Date.parse(session.leaveBy) ? 'running' : 'over';
}

/** Running stays first, the one that ends soonest at the top, and then bookings as they begin. */
export function inOrderOfNeed(sessions, firstId) {
  const rank = ({ id, state }) => (id === firstId ? 0 : state === 'active' ? 1 : 2);
  const time = (session) =>
    Date.parse(session.state === 'active' ? session.leaveBy : session.start);
  return [...sessions].sort((one, other) => rank(one) - rank(other) || time(one) - time(other));
}
