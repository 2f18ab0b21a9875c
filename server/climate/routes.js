import { idSchema } from '@kerbwise/rules/schemas';
import { z } from 'zod';
import { idParams, queryNumber } from '../http/inputs.js';
import { found } from '../http/refusal.js';
import { auditCsv } from './audit.js';
import { likelyCost, listBatches, recordBatch } from './batches.js';
import { allTotals, driverSessions, driverTotals, driverYears, hostTotals } from './figures.js';
import * as schemas from './schemas.js';

export const climateRoutes = ({ db, clock }) => [
  {
    method: 'get',
    path: '/climate',
    summary: "The driver's kilograms of CO₂",
    response: schemas.totals,
    handle: ({ user }) => driverTotals(db, user.id),
  },
  {
    method: 'get',
    path: '/climate/years',
    summary: "The driver's kilograms by year and month, with the credits behind them",
    response: z.array(schemas.year),
    handle: ({ user }) => driverYears(db, user.id),
  },
  {
    method: 'get',
    path: '/climate/sessions',
    summary: "The driver's ended Green sessions with their credits, newest first",
    query: z.object({
      cursor: idSchema.optional(),
      limit: queryNumber(z.int().min(1).max(100)).default(20),
    }),
    response: z.object({
      items: z.array(schemas.sessionCredits),
      nextCursor: z.string().nullable(),
    }),
    handle: ({ user, query }) => driverSessions(db, user.id, query),
  },
  {
    method: 'get',
    path: '/climate/sessions/:id',
    summary: 'The credits of one ended Green session',
    params: idParams,
    response: schemas.sessionCredits,
    async handle({ user, params }) {
      const { items } = await driverSessions(db, user.id, { sessionId: params.id, limit: 1 });
      return found(items[0], 'ended Green session');
    },
  },
  {
    method: 'get',
    path: '/climate/spaces',
    summary: "The kilograms of the stays on each of a host's spaces",
    response: z.array(schemas.countedTotals.extend({ spaceId: z.string() })),
    handle: ({ user }) => hostTotals(db, user.id),
  },
  {
    method: 'get',
    path: '/operator/climate',
    access: 'operator',
    summary: 'All kilograms, and the likely cost of those still owed',
    response: schemas.countedTotals.extend({
      likelyCost: z
        .object({ amountMinor: z.int(), currency: z.string(), reference: z.string() })
        .nullable(),
    }),
    async handle() {
      const totals = await allTotals(db);
      return { ...totals, likelyCost: await likelyCost(db, totals.pendingKg) };
    },
  },
  {
    method: 'get',
    path: '/operator/climate-batches',
    access: 'operator',
    summary: 'The batches of retired credits, newest first',
    response: z.array(schemas.batch),
    handle: () => listBatches(db),
  },
  {
    method: 'post',
    path: '/operator/climate-batches',
    access: 'operator',
    summary: 'Record retired credits, which cover pending sessions oldest first',
    body: schemas.batchInput,
    status: 201,
    response: schemas.batch,
    refusals: { 409: ['batch_exists', 'serials_overlap'] },
    handle: ({ body }) => recordBatch({ db, clock }, body),
  },
  {
    method: 'get',
    path: '/operator/climate/audit',
    access: 'operator',
    summary: 'Every gram of every session and batch, as CSV',
    produces: 'text/csv',
    handle({ res }) {
      res.attachment('climate-ledger.csv');
      return auditCsv(db);
    },
  },
];
