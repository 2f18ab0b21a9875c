// What a driver owes for ended sessions whose capture the card refused.
import { upstreamRefusal } from './refusals.js';

const UNPAID = `FROM sessions
  WHERE user_id = $1 AND state = 'ended' AND payment_refused AND amount_minor > captured_minor`;

/** `[{currency, amountMinor}]`, empty if nothing is owed. */
export const unpaidBalance = (db, userId) =>
  db.many(
    `SELECT currency, sum(amount_minor) AS amount_minor ${UNPAID} GROUP BY currency ORDER BY currency`,
    [userId],
  );

/** Tries the card again now, without waiting for the next automatic try. */
export async function payBalance({ db, worker }, userId) {
  const owing = await db.many(`SELECT id ${UNPAID}`, [userId]);
  const tried = await Promise.all(owing.map(({ id }) => worker.work(id)));
  const unpaid = await unpaidBalance(db, userId);
  if (unpaid.length === 0) return { unpaid };
  const refused = tried.some(({ payment }) => ['failed', 'released'].includes(payment.state));
  const code = refused ? 'payment_refused' : 'upstream_timeout';
  throw upstreamRefusal(code, 'The amount is still unpaid.', { unpaid });
}
