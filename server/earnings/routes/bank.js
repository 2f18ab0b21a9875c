// The files that pass between the operator and the bank.
import { currencySchema } from '@kerbwise/rules/schemas';
import express from 'express';
import { z } from 'zod';
import { idParams, queryNumber } from '../../http/inputs.js';
import { MAX_REPORT_BYTES } from '../bank/statusReport.js';
import { referenceOf } from '../bank/transfers.js';
import { applyBankReport } from '../bankReports.js';
import { readRun } from '../views.js';
import { reportOutcomeShape, runShape } from './shapes.js';

export function bankRoutes({ db, clock, files }) {
  const change = (name, route) => ({
    method: 'post',
    path: `/operator/payout-files/:id/${name}`,
    params: idParams,
    body: z.object({}),
    response: runShape,
    handle: async ({ params }) => readRun(db, (await files[name](params.id)).runId),
    ...route,
  });

  return [
    {
      method: 'get',
      path: '/operator/payout-runs/:id/file',
      summary: 'The pain.001 file of a currency. The first download fixes what it holds',
      params: idParams,
      query: z.object({
        currency: currencySchema,
        part: queryNumber(z.int().min(1).max(100_000)).optional(),
      }),
      produces: 'application/xml',
      refusals: {
        409: [
          ...['debtor_not_set', 'nothing_to_pay', 'amount_too_large'],
          ...['file_withdrawn', 'file_outdated'],
        ],
      },
      async handle({ user, params, query, res }) {
        const { file, xml } = await files.download({ runId: params.id, ...query }, user.id);
        res.attachment(`payouts-${file.currency}-${referenceOf(file.id)}.xml`);
        return xml;
      },
    },
    change('sent', {
      summary: 'Record that the bank paid every pending payout of a file',
      refusals: { 409: ['file_withdrawn'] },
    }),
    change('withdraw', {
      summary: 'Declare that a downloaded file never went to the bank',
      refusals: { 409: ['file_at_bank'] },
    }),
    {
      method: 'post',
      path: '/operator/payout-reports',
      summary: "Mark payouts sent or failed by the bank's pain.002 report",
      accepts: 'application/xml',
      before: [express.raw({ type: () => true, limit: MAX_REPORT_BYTES })],
      response: reportOutcomeShape,
      refusals: {
        409: ['file_withdrawn'],
        413: ['too_large'],
        422: ['report_unreadable', 'report_foreign'],
      },
      handle: ({ req }) => applyBankReport({ db, clock }, req.body),
    },
  ].map((route) => ({ ...route, access: 'operator' }));
}
