// What a host does to their own spaces.
import { randomUUID } from 'node:crypto';
import { strandedStays } from '@kerbwise/rules/capacity';
import { distanceM } from '@kerbwise/rules/geo';
import { editedSpace, eventFaults, isApproved, needsReview } from '@kerbwise/rules/space';
import { holdUser } from '../accounts/users.js';
import { conflict, invalid } from '../http/refusal.js';
import { locate } from '../places/locate.js';
import { HOLDS_PLACE, SPAN_COLUMNS } from './occupancy.js';
import { attachPhotos } from './photos/store.js';
import { lockSpace, saveSpace } from './store.js';

const MAX_SPACES_PER_HOST = 500;
// A pin that moves less than this is being corrected; a driver would still find the space.
const PIN_CORRECTION_M = 100;
const STRANDED_NAMED = 10;

const openBookings = (tx, spaceId) =>
  tx.many(
    `SELECT id, plate, start, leave_by, charge, place, ${SPAN_COLUMNS} FROM sessions
     WHERE space_id = $1 AND ${HOLDS_PLACE} ORDER BY start, id`,
    [spaceId],
  );

const bookingsRefusal = (code, message, bookings) =>
  conflict(code, message, {
    count: bookings.length,
    bookings: bookings
      .slice(0, STRANDED_NAMED)
      .map(({ id, plate, start, leaveBy }) => ({ id, plate, start, leaveBy })),
  });

async function refuseStranding(tx, space, now) {
  const bookings = await openBookings(tx, space.id);
  const withoutRoom = new Set(strandedStays(space, bookings, now.getTime()));
  const stranded = bookings.filter(
    (booking) =>
      withoutRoom.has(booking) ||
      (booking.charge && !space.hasEvCharging) ||
      distanceM(booking.place, space) > PIN_CORRECTION_M,
  );
  if (stranded.length === 0) return;
  const message = 'This change does not fit bookings that are already made. Cancel those first.';
  throw bookingsRefusal('booking_stranded', message, stranded);
}

function withChanges(space, changes) {
  const edited = editedSpace(space, changes);
  const faults = eventFaults(edited);
  if (Object.keys(faults).length > 0) throw invalid(faults);
  const region = locate(edited);
  if (!region) throw invalid({ lat: 'Not in a country that is covered' }, 'outside_coverage');
  return { ...edited, ...region };
}

function afterReviewedEdit(space, now) {
  const revised = { ...space, revision: space.revision + 1 };
  if (!isApproved(space)) return revised;
  return { ...revised, status: 'review', staysPaused: space.status === 'paused', submittedAt: now };
}

export const wrongStatus = ({ status }) =>
  conflict('wrong_status', `This cannot be done while the space's status is ${status}.`);

export function createEditing({ db, clock }) {
  async function applyEdit(tx, space, changes) {
    const now = clock.now();
    const edited = withChanges(space, changes);
    await refuseStranding(tx, edited, now);
    await attachPhotos(tx, edited);
    return saveSpace(tx, needsReview(space, edited) ? afterReviewedEdit(edited, now) : edited, now);
  }

  /** Moves a space from one of some statuses to another. Asking again changes nothing. */
  const move = (from, status, changesFor) => (hostId, id) =>
    db.transaction(async (tx) => {
      const space = await lockSpace(tx, id, hostId);
      if (space.status === status) return space;
      if (!from.includes(space.status)) throw wrongStatus(space);
      return saveSpace(tx, { ...space, status, ...changesFor?.(space) }, clock.now());
    });

  return {
    /** With the key of an earlier call whose answer was lost, edits the space that it made. */
    create: (hostId, fields, idempotencyKey = null) =>
      db.transaction(async (tx) => {
        await holdUser(tx, hostId);
        await tx.lock(`new space ${hostId}`);
        const own = await tx.many(
          'SELECT id, idempotency_key FROM spaces WHERE host_id = $1 AND deleted_at IS NULL',
          [hostId],
        );
        const earlier = idempotencyKey && own.find((row) => row.idempotencyKey === idempotencyKey);
        if (earlier) return applyEdit(tx, await lockSpace(tx, earlier.id), fields);
        if (own.length >= MAX_SPACES_PER_HOST) {
          throw conflict('too_many_spaces', `A host can have ${MAX_SPACES_PER_HOST} spaces.`);
        }
        const blank = {
          id: randomUUID(),
          locationId: randomUUID(),
          hostId,
          idempotencyKey,
          status: 'draft',
          isGreen: false,
          staysPaused: false,
          revision: 1,
          createdAt: clock.now(),
        };
        const space = await saveSpace(tx, withChanges(blank, fields), blank.createdAt);
        await attachPhotos(tx, space);
        return space;
      }),

    edit: (hostId, id, changes) =>
      db.transaction(async (tx) => applyEdit(tx, await lockSpace(tx, id, hostId), changes)),

    submit: move(['draft', 'rejected'], 'review', (space) => {
      const now = clock.now();
      if (space.type === 'event' && space.eventEnd <= now) {
        throw invalid({ eventEnd: 'The event is already over' }, 'event_over');
      }
      return { submittedAt: now, rejectionReason: null, staysPaused: false };
    }),
    pause: move(['live'], 'paused'),
    resume: move(['paused'], 'live'),

    /** The row stays, because receipts and earnings name the space. */
    remove: (hostId, id) =>
      db.transaction(async (tx) => {
        const space = await lockSpace(tx, id, hostId);
        const bookings = await openBookings(tx, id);
        if (bookings.length > 0) {
          const message = 'A space cannot be deleted while it has a current or future booking.';
          throw bookingsRefusal('space_booked', message, bookings);
        }
        const removed = { ...space, photos: [], accessNotes: '', deletedAt: clock.now() };
        await attachPhotos(tx, removed);
        await saveSpace(tx, removed, removed.deletedAt);
      }),
  };
}
