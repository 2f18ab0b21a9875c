import { createHmac } from 'node:crypto';
import { sharedCounter } from '../../http/counters.js';

const WINDOW_SECONDS = 15 * 60;
const LIMITS = { password: { email: 10, address: 200 }, mail: { email: 5, address: 50 } };

/** Counts passwords tried and mails asked for, by e-mail address and by the caller's address. */
export function createAttempts({ db, settings }) {
  const counter = sharedCounter(db, { name: 'attempts', seconds: WINDOW_SECONDS });
  const keyOf = (...parts) =>
    createHmac('sha256', settings.tokenSecret).update(parts.join()).digest('hex');
  const within = async (limit, ...key) =>
    (await counter.penalty(keyOf(...key))).consumedPoints <= limit;
  return {
    allow: async (kind, email, req) =>
      (await within(LIMITS[kind].address, kind, req.ip)) && within(LIMITS[kind].email, kind, email),
    forgive: (email) => counter.delete(keyOf('password', email)),
  };
}
