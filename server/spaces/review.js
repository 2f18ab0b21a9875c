// What an operator does to hosts' spaces.
import { isApproved } from '@kerbwise/rules/space';
import { conflict } from '../http/refusal.js';
import { wrongStatus } from './editing.js';
import { lockSpace, saveSpace } from './store.js';

export function createReview({ db, clock, news }) {
  const decide = (id, kind, changesFor) =>
    db.transaction(async (tx) => {
      const space = await lockSpace(tx, id);
      const decided = await saveSpace(tx, { ...space, ...changesFor(space) }, clock.now());
      if (decided.status !== space.status) {
        await news.tellHost(tx, { hostId: space.hostId, spaceId: id, kind });
      }
      return decided;
    });

  return {
    /** Drafts are the host's own business, and are never listed. Longest waiting first. */
    list: ({ status, q }, limit, offset) =>
      db.many(
        `SELECT spaces.*, display_name AS host_name, email AS host_email
         FROM spaces JOIN users ON users.id = host_id
         WHERE status = $1 AND spaces.deleted_at IS NULL
           AND strpos(lower(title || ' ' || address), lower($2)) > 0
         ORDER BY submitted_at, number LIMIT $3 OFFSET $4`,
        [status, q, limit, offset],
      ),

    approve: (id, { isGreen, revision }) =>
      decide(id, 'approved', (space) => {
        if (space.status !== 'review' && !isApproved(space)) throw wrongStatus(space);
        if (revision !== undefined && revision !== space.revision) {
          throw conflict('space_changed', 'The host has edited this space. Look at it again.');
        }
        const approved = space.staysPaused ? 'paused' : 'live';
        return {
          status: isApproved(space) ? space.status : approved,
          staysPaused: false,
          isGreen: isGreen ?? space.isGreen,
        };
      }),

    /** Also takes down a space that was approved. Its bookings stand. */
    reject: (id, { reason }) =>
      decide(id, 'rejected', (space) => {
        if (space.status === 'draft') throw wrongStatus(space);
        return { status: 'rejected', rejectionReason: reason };
      }),

    markGreen: (id, { isGreen }) =>
      decide(id, null, (space) => {
        if (space.status === 'draft') throw wrongStatus(space);
        return { isGreen };
      }),
  };
}
