// What a host has not seen yet: bookings, cancellations and the operator's decisions.
import { DAY_MS } from '@kerbwise/rules/time';
import { z } from 'zod';

const KEPT_MS = 30 * DAY_MS;
const MAX_SHOWN = 500;

const newsSchema = z.object({
  id: z.int(),
  spaceId: z.guid(),
  sessionId: z.guid().nullable(),
  kind: z.enum(['booked', 'cancelled', 'approved', 'rejected']),
});

export function createNews({ db, clock }) {
  const unseen = (hostId) =>
    db.many(
      `SELECT host_news.id, space_id, session_id, kind
       FROM host_news JOIN spaces ON spaces.id = space_id
       WHERE host_news.host_id = $1 AND deleted_at IS NULL ORDER BY id DESC LIMIT ${MAX_SHOWN}`,
      [hostId],
    );

  return {
    /** Telling of the same booking twice, or a host who wants no news, does nothing. */
    tellHost: (tx, { hostId, spaceId, sessionId = null, kind }) =>
      tx.run(
        `INSERT INTO host_news (host_id, space_id, session_id, kind, created_at)
         SELECT id, $2, $3, $4, $5 FROM users
         WHERE id = $1 AND notify_prefs -> 'hostNews' IS DISTINCT FROM 'false'
         ON CONFLICT DO NOTHING`,
        [hostId, spaceId, sessionId, kind, clock.now()],
      ),

    sweep: () =>
      db.run('DELETE FROM host_news WHERE created_at < $1', [new Date(clock.now() - KEPT_MS)]),

    routes: [
      {
        method: 'get',
        path: '/host-news',
        summary: 'What you have not seen about your spaces. Empty while host news is turned off',
        response: z.array(newsSchema),
        handle: ({ user }) => (user.notifyPrefs.hostNews === false ? [] : unseen(user.id)),
      },
      {
        method: 'post',
        path: '/host-news/seen',
        status: 204,
        summary: 'Mark news as seen',
        body: z.object({ ids: z.array(z.int()).max(MAX_SHOWN) }),
        async handle({ user, body }) {
          const forget = 'DELETE FROM host_news WHERE host_id = $1 AND id = ANY($2::bigint[])';
          await db.run(forget, [user.id, body.ids]);
        },
      },
    ],
  };
}
