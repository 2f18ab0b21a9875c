import { Refusal } from './refusal.js';

const LOOPBACK_ADDRESS = /^(::1$|(::ffff:)?127\.)/;
const LOOPBACK_NAME = /^(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/i;

/** The Host header is checked too, since any site can point a name of its own at 127.0.0.1. */
export const isSameMachine = ({ socket, headers }) =>
  LOOPBACK_ADDRESS.test(socket.remoteAddress) &&
  LOOPBACK_NAME.test(headers.host) &&
  !headers['x-forwarded-for'] &&
  !headers.forwarded;

/** Admits this machine only, and changes only as JSON, which no foreign web page may send. */
export function requireSameMachine(req, res, next) {
  if (!isSameMachine(req)) {
    throw new Refusal(
      403,
      'forbidden',
      'Sandbox controls answer callers on the same machine only.',
    );
  }
  if (req.method !== 'GET' && !req.is('json')) {
    throw new Refusal(415, 'malformed_request', 'Sandbox controls take JSON requests only.');
  }
  return next();
}
