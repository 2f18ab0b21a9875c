// A space's sessions as its host sees them: plates and times, and nothing of the driver.
import { textSchema } from '@kerbwise/rules/schemas';
import { z } from 'zod';
import { idParams, queryFlag } from '../http/inputs.js';
import { HOLDS_PLACE } from './occupancy.js';
import { rowLimit, rowsSkipped } from '../http/paging.js';
import { instant } from './presenters.js';
import { readSpace } from './store.js';

const bookingSchema = z
  .object({
    id: z.guid(),
    plate: z.string(),
    state: z.enum(['pending', 'active', 'ended', 'cancelled']),
    start: instant,
    plannedEnd: instant.nullable(),
    leaveBy: instant,
    actualEnd: instant.nullable(),
  })
  .meta({ id: 'Booking' });

const selection = (condition, order) => `
  SELECT id, plate, state, start, planned_end, leave_by, actual_end FROM sessions
  WHERE space_id = $1 AND confirmed AND ${condition}
    AND strpos(replace(plate, '-', ''), $2) > 0
  ORDER BY ${order} LIMIT $3`;
const UPCOMING = selection(HOLDS_PLACE, 'start, id');
const PAST = selection("state IN ('ended', 'cancelled')", 'start DESC, id');

/** A plate, or part of one, is found however it is spaced or hyphenated. */
const lettersAndDigits = (text) =>
  text
    .normalize('NFC')
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '');

async function listBookings(db, spaceId, { open, plate, limit, offset }) {
  const read = (query, count) => db.many(query, [spaceId, lettersAndDigits(plate), count]);
  const upcoming = open === false ? [] : await read(UPCOMING, offset + limit);
  const past = open === true ? [] : await read(PAST, offset + limit - upcoming.length);
  return [...upcoming, ...past].slice(offset);
}

export const bookingRoutes = ({ db }) => [
  {
    method: 'get',
    path: '/spaces/:id/bookings',
    summary: 'Current and coming bookings, soonest first, and then past ones, latest first',
    params: idParams,
    query: z.object({
      limit: rowLimit(500),
      offset: rowsSkipped,
      open: queryFlag.optional(),
      plate: textSchema(30, 0).default(''),
    }),
    response: z.array(bookingSchema),
    async handle({ user, params, query }) {
      await readSpace(db, params.id, user.id);
      return listBookings(db, params.id, query);
    },
  },
];
