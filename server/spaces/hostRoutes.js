import { textSchema } from '@kerbwise/rules/schemas';
import { spaceChangesSchema, spaceSchema } from '@kerbwise/rules/space';
import { z } from 'zod';
import { idParams } from '../http/inputs.js';
import { HOLDS_PLACE } from './occupancy.js';
import { hostSpaceSchema } from './presenters.js';
import { readSpace } from './store.js';

const FIELD_REFUSALS = ['invalid_input', 'outside_coverage', 'unknown_photo'];

const OWN_SPACES = `
  WITH own AS (SELECT * FROM spaces WHERE host_id = $1 AND deleted_at IS NULL),
  booked AS (
    SELECT space_id, count(*) FILTER (WHERE state = 'active') AS active, count(*) AS open
    FROM sessions WHERE space_id = ANY(ARRAY(SELECT id FROM own)) AND confirmed AND ${HOLDS_PLACE}
    GROUP BY space_id)
  SELECT own.*, coalesce(active, 0) AS parked_now, coalesce(open - active, 0) AS upcoming
  FROM own LEFT JOIN booked ON space_id = own.id ORDER BY number DESC`;

export function hostRoutes({ db, editing, present: { forHost } }) {
  const step = (name, summary, refusals) => ({
    method: 'post',
    path: `/spaces/:id/${name}`,
    summary,
    params: idParams,
    response: hostSpaceSchema,
    refusals: { 409: ['wrong_status'], ...refusals },
    handle: async ({ user, params }) => forHost(await editing[name](user.id, params.id)),
  });

  return [
    {
      method: 'get',
      path: '/spaces',
      summary: 'Your spaces, newest first',
      response: z.array(hostSpaceSchema),
      handle: async ({ user }) => (await db.many(OWN_SPACES, [user.id])).map(forHost),
    },
    {
      method: 'post',
      path: '/spaces',
      status: 201,
      summary: 'Create a space as a draft. Its currency and time zone follow the pin',
      headers: z.object({ 'idempotency-key': textSchema(200).optional() }),
      body: spaceSchema,
      response: hostSpaceSchema,
      refusals: { 409: ['too_many_spaces'], 422: FIELD_REFUSALS },
      handle: async ({ user, body, headers }) =>
        forHost(await editing.create(user.id, body, headers['idempotency-key'])),
    },
    {
      method: 'get',
      path: '/spaces/:id',
      summary: 'One of your spaces',
      params: idParams,
      response: hostSpaceSchema,
      handle: async ({ user, params }) => forHost(await readSpace(db, params.id, user.id)),
    },
    {
      method: 'patch',
      path: '/spaces/:id',
      summary:
        'Edit a space. Address, pin, title, photos, rules or more capacity need review again',
      params: idParams,
      body: spaceChangesSchema,
      response: hostSpaceSchema,
      refusals: { 409: ['booking_stranded'], 422: FIELD_REFUSALS },
      handle: async ({ user, params, body }) =>
        forHost(await editing.edit(user.id, params.id, body)),
    },
    {
      method: 'delete',
      path: '/spaces/:id',
      status: 204,
      summary: 'Delete a space that has no current or future booking',
      params: idParams,
      refusals: { 409: ['space_booked'] },
      handle: ({ user, params }) => editing.remove(user.id, params.id),
    },
    step('submit', 'Send a draft or rejected space for review', { 422: ['event_over'] }),
    step('pause', 'Take a live space off the map. Its bookings stand'),
    step('resume', 'Put a paused space back on the map'),
  ];
}
