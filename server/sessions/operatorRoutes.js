import { textSchema } from '@kerbwise/rules/schemas';
import { z } from 'zod';
import { idParams } from '../http/inputs.js';
import { found } from '../http/refusal.js';
import { lateStops, searchSessions } from './lists.js';
import { forOperator } from './present.js';
import { keySchema, operatorSessionSchema, pageOf, pageQuery } from './schemas.js';
import { sessionById } from './store.js';

const presentPage = ({ items, nextCursor }) => ({ items: items.map(forOperator), nextCursor });

export function operatorRoutes({ db, endings }) {
  const existing = async (id) => found(await sessionById(db, id), 'session');
  const routes = [
    {
      method: 'get',
      path: '/operator/sessions',
      summary: 'Find sessions by plate, receipt number, e-mail address or id',
      query: pageQuery.extend({ q: textSchema(254, 0).optional() }),
      response: pageOf(operatorSessionSchema),
      handle: async ({ query }) => presentPage(await searchSessions(db, query)),
    },
    {
      method: 'get',
      path: '/operator/late-stops',
      summary: 'Sessions whose Stop arrived over 15 minutes after it was tapped',
      query: pageQuery,
      response: pageOf(operatorSessionSchema),
      handle: async ({ query }) => presentPage(await lateStops(db, query)),
    },
    {
      method: 'get',
      path: '/operator/sessions/:id',
      summary: 'A session with its refunds',
      params: idParams,
      response: operatorSessionSchema,
      handle: async ({ params }) => forOperator(await existing(params.id)),
    },
    {
      method: 'post',
      path: '/operator/sessions/:id/refunds',
      status: 201,
      summary: 'Give back part or all of what was charged. A repeated Idempotency-Key adds nothing',
      params: idParams,
      headers: z.object({ 'idempotency-key': keySchema.optional() }),
      body: z.object({ amountMinor: z.int().min(1), reason: textSchema(500) }),
      response: operatorSessionSchema,
      refusals: { 409: ['nothing_captured'], 422: ['refund_too_large', 'key_reused'] },
      async handle({ params, headers, body }) {
        const refund = { ...body, key: headers['idempotency-key'] };
        return forOperator(await endings.refund(await existing(params.id), refund));
      },
    },
  ];
  return routes.map((route) => ({ ...route, access: 'operator' }));
}
