// The driver's routes, and the one by which a host cancels a booking.
import { idSchema } from '@kerbwise/rules/schemas';
import { z } from 'zod';
import { idParams, queryFlag } from '../http/inputs.js';
import { NoAnswer } from '../http/outbound.js';
import { found } from '../http/refusal.js';
import { payBalance, unpaidBalance } from './balance.js';
import { driverSessions } from './lists.js';
import { forDriver, forHost } from './present.js';
import { UPSTREAM_REFUSALS, upstreamRefusal } from './refusals.js';
import * as schemas from './schemas.js';
import { findSession, sessionByKey } from './store.js';

const STAY_CONFLICTS = ['stay_too_long', 'space_closed'];
const STAY_FAULTS = ['not_bookable', 'not_schedulable', 'start_passed'];

export function sessionRoutes(parts) {
  const { db, spaces, quotes, start, extension, endings, worker } = parts;
  const present = async (session) => (await forDriver(spaces, [session]))[0];

  /** A route about one of the caller's own sessions, which `handle` is given with the body. */
  const onSession = (action, { handle, ...route }) => ({
    method: action ? 'post' : 'get',
    path: `/sessions/:id${action}`,
    params: idParams,
    response: schemas.sessionSchema,
    ...route,
    async handle({ user, params, body }) {
      const session = await findSession(db, 'id = $1 AND user_id = $2', [params.id, user.id]);
      return handle(found(session, 'session'), body);
    },
  });

  return [
    {
      method: 'post',
      path: '/quotes',
      summary: 'Price a stay. With no end it is open-ended, and priced up to `coveredUntil`',
      body: schemas.quoteRequest,
      response: schemas.quoteSchema,
      refusals: {
        409: ['offer_gone', ...STAY_CONFLICTS],
        422: STAY_FAULTS,
        504: ['upstream_timeout'],
      },
      handle: ({ user, body }) =>
        quotes.quote(user.id, body).catch((error) => {
          throw error instanceof NoAnswer
            ? upstreamRefusal('upstream_timeout', 'Try again.')
            : error;
        }),
    },
    {
      method: 'post',
      path: '/sessions',
      status: 201,
      summary: 'Authorise the payment and start or book a session',
      headers: z.object({ 'idempotency-key': schemas.keySchema }),
      body: schemas.startRequest,
      response: schemas.sessionSchema,
      refusals: {
        ...UPSTREAM_REFUSALS,
        409: [
          'price_changed',
          'offer_gone',
          'space_full',
          'vehicle_active',
          'unpaid_balance',
          ...STAY_CONFLICTS,
        ],
        422: ['key_reused', 'own_space', ...STAY_FAULTS],
      },
      async handle({ user, headers, body }) {
        const session = await present(await start(user.id, headers['idempotency-key'], body));
        if (!session.failure) return session;
        throw upstreamRefusal(session.failure, 'You are not parked.', { session });
      },
    },
    {
      method: 'get',
      path: '/sessions',
      summary: "The driver's sessions, newest first",
      query: schemas.pageQuery.extend({ open: queryFlag.optional() }),
      response: schemas.pageOf(schemas.sessionSchema),
      async handle({ user, query }) {
        const { items, nextCursor } = await driverSessions(db, user.id, query);
        return { items: await forDriver(spaces, items), nextCursor };
      },
    },
    {
      method: 'get',
      path: '/sessions/by-key/:key',
      summary: 'What became of the start with that Idempotency-Key',
      params: z.object({ key: schemas.keySchema }),
      response: schemas.sessionSchema,
      async handle({ user, params }) {
        const session = found(await sessionByKey(db, user.id, params.key), 'session');
        return present(await worker.outcomeOf(session));
      },
    },
    onSession('', { summary: 'A session, which once ended is its receipt', handle: present }),
    onSession('/stop', {
      summary: 'End a session at the moment when Stop was tapped',
      body: schemas.stopRequest,
      refusals: { 409: ['not_active'] },
      handle: async (session, { endedAt }) => present(await endings.stop(session, endedAt)),
    }),
    onSession('/cancel', {
      summary: 'Cancel a booking before its start, free of charge',
      refusals: { 409: ['already_started', 'not_active'] },
      handle: async (session) => present(await endings.cancel(session)),
    }),
    onSession('/extend-quote', {
      summary: 'Price the whole stay up to a later end',
      body: schemas.extendRequest,
      response: schemas.quoteSchema.extend({ extraMinor: z.int() }),
      refusals: { 409: ['not_active', ...STAY_CONFLICTS] },
      handle: (session, { plannedEnd }) => extension.quote(session, plannedEnd),
    }),
    onSession('/extend', {
      summary: 'Move the end of a running session later',
      body: schemas.extendRequest,
      refusals: {
        ...UPSTREAM_REFUSALS,
        409: ['not_active', 'space_full', 'vehicle_active', 'session_busy', ...STAY_CONFLICTS],
      },
      async handle(given, { plannedEnd }) {
        const outcome = await extension.extend(given, plannedEnd);
        const session = await present(outcome.session);
        if (!outcome.failure) return session;
        throw upstreamRefusal(outcome.failure, 'The old end stands.', { session });
      },
    }),
    {
      method: 'get',
      path: '/balance',
      summary: 'What the driver owes for sessions whose payment was refused',
      response: schemas.balanceSchema,
      handle: async ({ user }) => ({ unpaid: await unpaidBalance(db, user.id) }),
    },
    {
      method: 'post',
      path: '/balance/pay',
      summary: 'Try to pay what is owed now',
      response: schemas.balanceSchema,
      refusals: { 402: ['payment_refused'], 504: ['upstream_timeout'] },
      handle: ({ user }) => payBalance(parts, user.id),
    },
    {
      method: 'post',
      path: '/spaces/:id/bookings/:sessionId/cancel',
      summary: 'As the host, cancel a booking or end a running one. The driver pays nothing',
      params: idParams.extend({ sessionId: idSchema }),
      response: schemas.bookingSchema,
      refusals: { 409: ['not_active'] },
      async handle({ user, params }) {
        const own = 'id = $1 AND space_id = $2 AND host_id = $3';
        const booking = await findSession(db, own, [params.sessionId, params.id, user.id]);
        return forHost(await endings.cancelAsHost(found(booking, 'booking')));
      },
    },
  ];
}
