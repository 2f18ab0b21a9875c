// Who is on a space when: what the sessions feature and the map ask.
import { fitStay, freeSpans, nextFreeMs, wishedUntil } from '@kerbwise/rules/capacity';
import { DAY_MS } from '@kerbwise/rules/time';
import { Refusal, conflict } from '../http/refusal.js';
import { LOCKED } from './store.js';

const FREE_DAYS_SHOWN = 14;
const CALENDAR_COLUMNS =
  'id, type, timezone, event_start, event_end, capacity, availability, blocked_dates';

/** The SQL condition for a session that takes up a place. */
export const HOLDS_PLACE = "state IN ('pending', 'active')";

const epochMs = (column) => `(extract(epoch FROM ${column}) * 1000)::bigint`;
export const SPAN_COLUMNS = `${epochMs('start')} AS start_ms, ${epochMs('leave_by')} AS end_ms`;

const REFUSALS = {
  space_full: 'This space is full at that time.',
  space_closed: 'This space is closed during part of that time.',
};

const staysBetween = (db, spaceId, fromMs, toMs, exceptId = null) =>
  db.many(
    `SELECT ${SPAN_COLUMNS} FROM sessions
     WHERE space_id = $1 AND ${HOLDS_PLACE} AND leave_by > $2
       AND ($3::timestamptz IS NULL OR start < $3) AND id IS DISTINCT FROM $4`,
    [spaceId, new Date(fromMs), toMs && new Date(toMs), exceptId],
  );

const wishOf = ({ start, end }) => ({ startMs: Number(start), endMs: end ? Number(end) : null });

export function createOccupancy({ db, clock }) {
  async function refuse(tx, space, wish, refusal) {
    const later = await staysBetween(tx, space.id, wish.startMs, null);
    const freeMs = nextFreeMs(space, later, wish);
    return conflict(refusal, REFUSALS[refusal], { nextFreeAt: freeMs && new Date(freeMs) });
  }

  return {
    /**
     * Takes the space's lock and gives `{hostId, leaveBy}` if the stay fits. The caller writes its
     * session in the same transaction. A null `end` is open-ended; a `sessionId` marks an Extend.
     */
    async admitStay(tx, spaceId, stay) {
      const { userId, sessionId } = stay;
      const space = await tx.one(
        `SELECT ${CALENDAR_COLUMNS}, host_id, status FROM spaces
         WHERE id = $1 AND deleted_at IS NULL ${LOCKED}`,
        [spaceId],
      );
      if (!space || (space.status !== 'live' && !sessionId)) {
        throw conflict('offer_gone', 'This space is no longer offered.');
      }
      if (space.hostId === userId) {
        throw new Refusal(422, 'own_space', 'You cannot book your own space.');
      }
      const wish = wishOf(stay);
      const stays = await staysBetween(tx, spaceId, wish.startMs, wishedUntil(wish), sessionId);
      const { refusal, leaveByMs } = fitStay(space, stays, wish);
      if (!refusal) return { hostId: space.hostId, leaveBy: new Date(leaveByMs) };
      throw sessionId
        ? conflict(refusal, REFUSALS[refusal])
        : await refuse(tx, space, wish, refusal);
    },

    /** A Map from space id to `space_closed` or `space_full`, for those that a stay does not fit. */
    async stayRefusals(spaceIds, stay) {
      if (spaceIds.length === 0) return new Map();
      const wish = wishOf(stay);
      const spaces = await db.many(
        `SELECT ${CALENDAR_COLUMNS}, (
           SELECT json_agg(json_build_object(
             'startMs', ${epochMs('start')}, 'endMs', ${epochMs('leave_by')}))
           FROM sessions
           WHERE space_id = spaces.id AND ${HOLDS_PLACE} AND leave_by > $2 AND start < $3) AS stays
         FROM spaces WHERE id = ANY($1::uuid[])`,
        [spaceIds, new Date(wish.startMs), new Date(wishedUntil(wish))],
      );
      const verdicts = spaces.map((space) => [
        space.id,
        fitStay(space, space.stays ?? [], wish).refusal,
      ]);
      return new Map(verdicts.filter(([, refusal]) => refusal));
    },

    /** When a space has a place in the next two weeks, or in the first two weeks of its event. */
    async freeTimes(space) {
      const fromMs = Math.max(clock.now(), space.eventStart ?? 0);
      const toMs = fromMs + FREE_DAYS_SHOWN * DAY_MS;
      const stays = await staysBetween(db, space.id, fromMs, toMs);
      return {
        free: freeSpans(space, stays, fromMs, toMs).map((span) => ({
          start: new Date(span.startMs),
          end: new Date(span.endMs),
        })),
        freeKnownUntil: new Date(toMs),
      };
    },
  };
}
