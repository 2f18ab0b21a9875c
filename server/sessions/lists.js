// Pages of sessions, newest first. The cursor is the last row's place in the order of creation, so
// a deep page costs no more than the first and new sessions shift nothing.
import { tidyPlate } from '@kerbwise/rules/plate';
import { idSchema } from '@kerbwise/rules/schemas';
import { findSessions } from './store.js';

const OPEN = `state IN ('pending', 'active')`;

/** `clause` may use the parameters from $3 on. */
async function page(db, { cursor = Number.MAX_SAFE_INTEGER, limit }, clause, ...values) {
  const rows = await findSessions(db, `(${clause}) AND seq < $1 ORDER BY seq DESC LIMIT $2`, [
    cursor,
    limit + 1,
    ...values,
  ]);
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1).seq) : null };
}

export function driverSessions(db, userId, query) {
  const state = { true: OPEN, false: `NOT ${OPEN}` }[query.open] ?? 'true';
  return page(db, query, `user_id = $3 AND ${state}`, userId);
}

export const lateStops = (db, query) => page(db, query, 'stop_late');

/** Finds by a session's id, a driver's e-mail address, a plate or a receipt's number. */
export async function searchSessions(db, query) {
  const { q } = query;
  if (!q) return page(db, query, 'true');
  if (idSchema.safeParse(q).success) return page(db, query, 'id = $3', q);
  if (q.includes('@')) {
    const user = await db.one('SELECT id FROM users WHERE lower(email) = lower($1)', [q]);
    return page(db, query, 'user_id = $3', user?.id ?? null);
  }
  const plate = tidyPlate(q).replaceAll('-', '');
  const receipt = /^\d{1,15}$/.test(q) ? q : null;
  return page(db, query, `replace(plate, '-', '') = $3 OR receipt_number = $4`, plate, receipt);
}
