import { bankAccountSchema } from '@kerbwise/rules/iban';
import { currencySchema } from '@kerbwise/rules/schemas';
import { z } from 'zod';
import { idParams, queryNumber } from '../../http/inputs.js';
import { found } from '../../http/refusal.js';
import { pageQuery, pageSchema, readPage } from '../../http/paging.js';
import { readBalances } from '../balances.js';
import { findBankAccount, saveBankAccount } from '../bankAccounts.js';
import { readBreakdown, readLines } from '../breakdown.js';
import { readOverview } from '../overview.js';
import { yearlyStatement } from '../statement.js';
import { hostPayout, hostPayouts } from '../views.js';
import {
  balanceShape,
  bankAccountShape,
  breakdownShape,
  lineShape,
  overviewShape,
  payoutShape,
} from './shapes.js';

const currencyParams = z.object({ currency: currencySchema });

export function hostRoutes({ db, clock }) {
  const pageOfLines = (which, query) => readPage(query, (...page) => readLines(db, which, ...page));

  return [
    {
      method: 'get',
      path: '/bank-account',
      summary: 'The account that payouts go to',
      response: bankAccountShape,
      refusals: { 404: ['not_found'] },
      handle: async ({ user }) => found(await findBankAccount(db, user.id), 'bank account'),
    },
    {
      method: 'put',
      path: '/bank-account',
      summary: 'Save the account. A new IBAN holds unsent payouts for the operator',
      body: bankAccountSchema,
      response: bankAccountShape,
      handle: ({ user, body }) =>
        db.transaction((tx) => saveBankAccount(tx, user.id, body, clock.now())),
    },
    {
      method: 'get',
      path: '/earnings',
      summary: 'Balances after commission, and payouts, newest first',
      response: z.object({ balances: z.array(balanceShape), payouts: z.array(payoutShape) }),
      handle: async ({ user }) => ({
        balances: await readBalances(db, user.id),
        payouts: await hostPayouts(db, user.id),
      }),
    },
    {
      method: 'get',
      path: '/earnings/overview',
      summary: 'The next run, why a balance waits, and twelve weeks of earnings by week and space',
      response: overviewShape,
      handle: ({ user }) => readOverview(db, user.id, clock.now()),
    },
    {
      method: 'get',
      path: '/earnings/statement',
      summary: 'A year of earnings by quarter and space',
      query: z.object({ year: queryNumber(z.int().min(2000).max(2099)) }),
      produces: 'text/csv',
      async handle({ user, query, res }) {
        const csv = await yearlyStatement(db, user.id, query.year);
        res.attachment(`earnings-${query.year}.csv`);
        return csv;
      },
    },
    {
      method: 'get',
      path: '/earnings/accrued/:currency',
      summary: 'How the balance that is in no payout yet adds up',
      params: currencyParams,
      response: z.object({ currency: z.string(), breakdown: breakdownShape }),
      handle: async ({ user, params }) => ({
        ...params,
        breakdown: await readBreakdown(db, { hostId: user.id, ...params }),
      }),
    },
    {
      method: 'get',
      path: '/earnings/accrued/:currency/lines',
      summary: 'The sessions and refunds that are in no payout yet',
      params: currencyParams,
      query: pageQuery,
      response: pageSchema(lineShape),
      handle: ({ user, params, query }) => pageOfLines({ hostId: user.id, ...params }, query),
    },
    {
      method: 'get',
      path: '/payouts/:id',
      summary: 'A payout, and how it adds up',
      params: idParams,
      response: payoutShape.extend({ breakdown: breakdownShape }),
      handle: async ({ user, params }) => ({
        ...(await hostPayout(db, user.id, params.id)),
        breakdown: await readBreakdown(db, { hostId: user.id, payoutId: params.id }),
      }),
    },
    {
      method: 'get',
      path: '/payouts/:id/lines',
      summary: 'The sessions and refunds of a payout',
      params: idParams,
      query: pageQuery,
      response: pageSchema(lineShape),
      async handle({ user, params, query }) {
        const payout = await hostPayout(db, user.id, params.id);
        return pageOfLines({ hostId: user.id, payoutId: payout.id }, query);
      },
    },
  ];
}
