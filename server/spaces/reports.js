// Problems that drivers report about a session, for the operator.
import { reportSchema } from '@kerbwise/rules/space';
import { z } from 'zod';
import { holdUser } from '../accounts/users.js';
import { idParams, queryFlag } from '../http/inputs.js';
import { conflict, found } from '../http/refusal.js';
import { pageQuery, pageSchema, readPage } from '../http/paging.js';
import { instant } from './presenters.js';

const MAX_PER_SESSION = 10;
const COLUMNS = 'report.id, session_id, text, report.created_at, resolved_at';

const ownReportSchema = z.object({
  id: z.guid(),
  sessionId: z.guid(),
  text: z.string(),
  createdAt: instant,
  resolvedAt: instant.nullable(),
});

const operatorReportSchema = ownReportSchema.extend({
  driverName: z.string(),
  driverEmail: z.string(),
  spaceId: z.guid().nullable(),
  plate: z.string(),
  state: z.string(),
  start: instant,
  place: z.looseObject({ name: z.string(), address: z.string(), timezone: z.string() }),
  amountMinor: z.int(),
  currency: z.string(),
});

const listing = (resolved, order) => `
  SELECT ${COLUMNS}, display_name AS driver_name, email AS driver_email,
         space_id, plate, state, start, place, amount_minor, currency
  FROM problem_reports report
  JOIN sessions ON sessions.id = session_id JOIN users ON users.id = report.user_id
  WHERE (resolved_at IS NOT NULL) = ${resolved} ORDER BY report.number ${order} LIMIT $1 OFFSET $2`;
const OPEN = listing(false, 'ASC');
const RESOLVED = listing(true, 'DESC');

async function fileReport(tx, { userId, sessionId, text, now }) {
  await holdUser(tx, userId);
  const own = 'SELECT 1 FROM sessions WHERE id = $1 AND user_id = $2';
  found(await tx.one(own, [sessionId, userId]), 'session');
  await tx.lock(`reports ${sessionId}`);
  const earlier = await tx.many(
    `SELECT ${COLUMNS} FROM problem_reports report WHERE user_id = $1 AND session_id = $2`,
    [userId, sessionId],
  );
  // The same words again are a retry.
  const same = earlier.find((report) => report.text === text && !report.resolvedAt);
  if (same) return same;
  if (earlier.length >= MAX_PER_SESSION) {
    throw conflict('too_many_reports', `A session can have ${MAX_PER_SESSION} reports.`);
  }
  return tx.one(
    `INSERT INTO problem_reports AS report (session_id, user_id, text, created_at)
     VALUES ($1, $2, $3, $4) RETURNING ${COLUMNS}`,
    [sessionId, userId, text, now],
  );
}

export const reportRoutes = ({ db, clock }) => [
  {
    method: 'post',
    path: '/sessions/:id/reports',
    status: 201,
    summary: 'Report a problem with one of your sessions to the operator',
    params: idParams,
    body: reportSchema,
    response: ownReportSchema,
    refusals: { 409: ['too_many_reports'] },
    handle: ({ user, params, body }) =>
      db.transaction((tx) =>
        fileReport(tx, { ...body, userId: user.id, sessionId: params.id, now: clock.now() }),
      ),
  },
  {
    method: 'get',
    path: '/operator/reports',
    access: 'operator',
    summary: 'Open reports, oldest first, or with `resolved` the others, newest first',
    query: pageQuery.extend({ resolved: queryFlag.default(false) }),
    response: pageSchema(operatorReportSchema),
    handle: ({ query }) =>
      readPage(query, (...page) => db.many(query.resolved ? RESOLVED : OPEN, page)),
  },
  {
    method: 'post',
    path: '/operator/reports/:id/resolve',
    access: 'operator',
    summary: 'Mark a report as dealt with',
    params: idParams,
    response: ownReportSchema,
    async handle({ params }) {
      const report = await db.one(
        `UPDATE problem_reports report SET resolved_at = coalesce(resolved_at, $2) WHERE id = $1
         RETURNING ${COLUMNS}`,
        [params.id, clock.now()],
      );
      return found(report, 'report');
    },
  },
];
