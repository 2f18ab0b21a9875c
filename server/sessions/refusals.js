import { Refusal, conflict } from '../http/refusal.js';

const FAILURES = {
  payment_refused: [402, 'The payment was refused.'],
  provider_refused: [502, 'The parking provider refused.'],
  upstream_timeout: [504, 'The parking provider or the payment service did not answer in time.'],
};

/** A no, or silence, from the gateway or the partner. `outcome` says where that leaves the driver. */
export function upstreamRefusal(code, outcome, extra) {
  const [status, cause] = FAILURES[code];
  return new Refusal(status, code, `${cause} ${outcome}`, extra);
}

export const UPSTREAM_REFUSALS = Object.fromEntries(
  Object.entries(FAILURES).map(([code, [status]]) => [status, [code]]),
);

export const notActive = () => conflict('not_active', 'This session is not running.');

/** The 409 for a tariff's `stay_too_long` or `closed`. */
export const stayRefused = (reason) =>
  reason === 'closed'
    ? conflict('space_closed', 'The place is not open for the whole stay.')
    : conflict('stay_too_long', 'The stay is longer than this place allows.');

export const vehicleActive = (sessionId) =>
  conflict('vehicle_active', 'This car is already parked or booked at that time.', { sessionId });
