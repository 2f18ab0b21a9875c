// What drivers see of a space.
import { idParams } from '../http/inputs.js';
import { notFound } from '../http/refusal.js';
import { HOLDS_PLACE } from './occupancy.js';
import { driverSpaceSchema } from './presenters.js';
import { readSpace } from './store.js';

export function createListing({ db, occupancy, present }) {
  async function maySee(user, space) {
    if (space.status === 'live' || space.hostId === user.id) return true;
    // A pause leaves bookings standing, and their drivers must still find the place. Edits that
    // wait for review are shown to no driver.
    const booked = `SELECT 1 FROM sessions WHERE space_id = $1 AND user_id = $2 AND ${HOLDS_PLACE}`;
    return space.status === 'paused' && Boolean(await db.one(booked, [space.id, user.id]));
  }

  return {
    /** A Map from space id to its notes. Show them only to a driver with an open booking. */
    async accessNotes(spaceIds, tx = db) {
      if (spaceIds.length === 0) return new Map();
      const rows = await tx.many(
        "SELECT id, access_notes FROM spaces WHERE id = ANY($1::uuid[]) AND access_notes <> ''",
        [spaceIds],
      );
      return new Map(rows.map((row) => [row.id, row.accessNotes]));
    },

    routes: [
      {
        method: 'get',
        path: '/spaces/:id/listing',
        summary: "A live space's photos and rules, and when it has a place in the next two weeks",
        params: idParams,
        response: driverSpaceSchema,
        async handle({ user, params }) {
          const space = await readSpace(db, params.id);
          if (!(await maySee(user, space))) throw notFound('space');
          return present.forDriver({ ...space, ...(await occupancy.freeTimes(space)) });
        },
      },
    ],
  };
}
