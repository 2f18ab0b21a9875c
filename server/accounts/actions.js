// The record of what operators do: every change, and every file that they take away.
import { z } from 'zod';
import { queryNumber } from '../http/inputs.js';

const PAGE_SIZE = 100;

const isAction = ({ method, produces }) =>
  method !== 'get' || (produces && !produces.startsWith('image/'));

export function createActionLog({ db, clock, log }) {
  return {
    /** Writes the record before the action, so that none can go unrecorded, and its outcome after. */
    async record(operator, route, req, res) {
      if (!isAction(route)) return;
      const { id } = await db.one(
        `INSERT INTO operator_actions (operator_id, action, path, created_at)
         VALUES ($1, $2, $3, $4) RETURNING id`,
        [operator.id, route.summary, req.path.slice(0, 200), clock.now()],
      );
      res.once('finish', () =>
        db
          .run('UPDATE operator_actions SET status = $2 WHERE id = $1', [id, res.statusCode])
          .catch((error) => log.warn({ err: error }, 'outcome of an action not recorded')),
      );
    },

    route: {
      method: 'get',
      path: '/operator/actions',
      access: 'operator',
      summary: 'What operators did, newest first',
      query: z.object({ cursor: queryNumber(z.int().min(0)).optional() }),
      response: z.object({
        items: z.array(
          z.object({
            id: z.int(),
            operatorName: z.string(),
            action: z.string(),
            path: z.string(),
            status: z.int().nullable(),
            createdAt: z.iso.datetime(),
          }),
        ),
        nextCursor: z.int().nullable(),
      }),
      async handle({ query }) {
        const rows = await db.many(
          `SELECT a.id, u.display_name AS operator_name, action, path, status, a.created_at
           FROM operator_actions a JOIN users u ON u.id = a.operator_id
           WHERE a.id < $1 ORDER BY a.id DESC LIMIT ${PAGE_SIZE + 1}`,
          [query.cursor ?? Number.MAX_SAFE_INTEGER],
        );
        const items = rows.slice(0, PAGE_SIZE);
        return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1).id : null };
      },
    },
  };
}
