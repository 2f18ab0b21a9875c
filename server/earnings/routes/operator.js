import { ibanSchema } from '@kerbwise/rules/iban';
import { currencySchema, idSchema, textSchema } from '@kerbwise/rules/schemas';
import { z } from 'zod';
import { idParams } from '../../http/inputs.js';
import { pageQuery, pageSchema, readPage } from '../../http/paging.js';
import { listRuns, operatorPayout, operatorPayouts, readRun } from '../views.js';
import { debtShape, listedRunShape, operatorPayoutShape, runShape } from './shapes.js';

const withReason = z.object({ reason: textSchema(500) });

export function operatorRoutes({ db, runs, payouts, debts }) {
  const change = (name, route) => ({
    method: 'post',
    path: `/operator/payouts/:id/${name}`,
    params: idParams,
    response: operatorPayoutShape,
    async handle({ params, body }) {
      await payouts[name](params.id, body);
      return operatorPayout(db, params.id);
    },
    ...route,
  });

  return [
    {
      method: 'post',
      path: '/operator/payout-runs',
      status: 201,
      summary: 'Pay all that is due up to now. A rerun has no payouts',
      body: z.object({}),
      response: z.object({ id: z.uuid(), payouts: z.array(operatorPayoutShape) }),
      async handle() {
        const { id } = await runs.runNow();
        return { id, payouts: await operatorPayouts(db, { runId: id }) };
      },
    },
    {
      method: 'get',
      path: '/operator/payout-runs',
      summary: 'The runs that made payouts, newest first',
      query: pageQuery,
      response: pageSchema(listedRunShape),
      handle: ({ query }) => readPage(query, (...page) => listRuns(db, ...page)),
    },
    {
      method: 'get',
      path: '/operator/payout-runs/:id',
      summary: 'A run and its bank files. A file without an id is made by downloading it',
      params: idParams,
      response: runShape,
      handle: ({ params }) => readRun(db, params.id),
    },
    {
      method: 'get',
      path: '/operator/payouts',
      summary: 'Payouts, newest first. `q` finds a name, an IBAN or a reference',
      query: pageQuery.extend({
        runId: idSchema.optional(),
        state: z.enum(['pending', 'held', 'sent', 'failed']).optional(),
        q: textSchema(200, 0).optional(),
      }),
      response: pageSchema(operatorPayoutShape),
      handle: ({ query }) => readPage(query, (...page) => operatorPayouts(db, query, ...page)),
    },
    change('sent', {
      summary: 'Record that the bank paid it',
      body: z.object({}),
      refusals: { 409: ['payout_failed', 'payout_held'] },
    }),
    change('failed', {
      summary: 'Record that the bank will not pay it. Its earnings go into the next run',
      body: withReason,
      refusals: { 409: ['payout_sent'] },
    }),
    change('release', {
      summary: 'Send a held payout to the new IBAN that the operator has checked',
      body: z.object({ iban: ibanSchema }),
      refusals: { 409: ['payout_sent', 'payout_failed', 'iban_changed', 'payout_in_file'] },
    }),
    change('returned', {
      summary: 'Record that a sent payout came back. The next run pays the amount again',
      body: withReason,
      refusals: { 409: ['payout_pending', 'payout_failed'] },
    }),
    {
      method: 'get',
      path: '/operator/host-debts',
      summary: 'Hosts whose refunds exceed their unpaid earnings, oldest first',
      query: pageQuery,
      response: pageSchema(debtShape),
      handle: ({ query }) =>
        readPage(query, async (limit, skip) => (await debts.list()).slice(skip, skip + limit)),
    },
    {
      method: 'post',
      path: '/operator/host-debts/:id/write-off',
      status: 204,
      summary: 'Close the debt of the host with this id, once it is repaid or given up',
      params: idParams,
      body: z.object({ currency: currencySchema, amountMinor: z.int().positive() }),
      refusals: { 409: ['debt_changed'] },
      handle: ({ params, body }) => debts.writeOff({ hostId: params.id, ...body }),
    },
  ].map((route) => ({ ...route, access: 'operator' }));
}
