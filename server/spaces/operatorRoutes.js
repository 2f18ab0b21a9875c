import { textSchema } from '@kerbwise/rules/schemas';
import { SPACE_STATUSES } from '@kerbwise/rules/space';
import { z } from 'zod';
import { idParams } from '../http/inputs.js';
import { pageQuery, pageSchema, readPage } from '../http/paging.js';
import { operatorSpaceSchema } from './presenters.js';

export function operatorRoutes({ review, present: { forOperator } }) {
  const decision = (decide, route) => ({
    method: 'post',
    access: 'operator',
    params: idParams,
    response: operatorSpaceSchema,
    refusals: { 409: ['wrong_status'] },
    handle: async ({ params, body }) => forOperator(await decide(params.id, body)),
    ...route,
  });

  return [
    {
      method: 'get',
      path: '/operator/spaces',
      access: 'operator',
      summary: 'Submitted spaces of one status, longest waiting first. `q` finds title or address',
      query: pageQuery.extend({
        status: z.enum(SPACE_STATUSES).exclude(['draft']).default('review'),
        q: textSchema(200, 0).default(''),
      }),
      response: pageSchema(operatorSpaceSchema),
      handle: ({ query }) =>
        readPage(query, async (...page) => (await review.list(query, ...page)).map(forOperator)),
    },
    decision(review.approve, {
      path: '/operator/spaces/:id/approve',
      summary: 'Approve a space. With `revision`, only if the host has not edited it since',
      body: z.object({ isGreen: z.boolean().optional(), revision: z.int().optional() }),
      refusals: { 409: ['wrong_status', 'space_changed'] },
    }),
    decision(review.reject, {
      path: '/operator/spaces/:id/reject',
      summary: 'Reject a space, or take down an approved one. The host sees the reason',
      body: z.object({ reason: textSchema(500) }),
    }),
    decision(review.markGreen, {
      method: 'put',
      path: '/operator/spaces/:id/green',
      summary: 'Say whether new sessions on a space are Green',
      body: z.object({ isGreen: z.boolean() }),
    }),
  ];
}
