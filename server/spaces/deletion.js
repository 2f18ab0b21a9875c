// This feature's part in deleting an account.
import { HOLDS_PLACE } from './occupancy.js';
import { LOCKED, saveSpace } from './store.js';

const lockOwnSpaces = (tx, userId) =>
  tx.many(`SELECT * FROM spaces WHERE host_id = $1 ORDER BY id ${LOCKED}`, [userId]);

export const createDeletion = ({ clock }) => ({
  /** Holds the host's spaces, so that no booking arrives between this answer and the erasure. */
  async deletionBlockers(tx, userId) {
    const ids = (await lockOwnSpaces(tx, userId)).map((space) => space.id);
    const { count } = await tx.one(
      `SELECT count(*) FROM sessions WHERE space_id = ANY($1::uuid[]) AND ${HOLDS_PLACE}`,
      [ids],
    );
    return count > 0 ? [{ code: 'host_booking', count }] : [];
  },

  async eraseUser(tx, userId) {
    const now = clock.now();
    for (const space of await lockOwnSpaces(tx, userId)) {
      const emptied = {
        title: 'Private space',
        address: '',
        // Whole degrees name a region, and no longer a home.
        lat: Math.round(space.lat),
        lng: Math.round(space.lng),
        photos: [],
        blockedDates: [],
        rules: '',
        accessNotes: '',
        rejectionReason: null,
        idempotencyKey: null,
        deletedAt: space.deletedAt ?? now,
      };
      await saveSpace(tx, { ...space, ...emptied }, now);
    }
    await tx.run('DELETE FROM photos WHERE owner_id = $1', [userId]);
    await tx.run('DELETE FROM host_news WHERE host_id = $1', [userId]);
    await tx.run('DELETE FROM problem_reports WHERE user_id = $1', [userId]);
  },
});
