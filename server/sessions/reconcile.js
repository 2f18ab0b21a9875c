// Checks sessions against their tariffs, the gateway's books and the places that they take.
// Each check gives `[{check, id, detail}]`, with amounts in minor units.
import { setTimeout as sleep } from 'node:timers/promises';
import { idSchema } from '@kerbwise/rules/schemas';
import { isOpen } from '@kerbwise/rules/session';
import { holdsExactly, isLive, isSettled, keptMinor, unpaidMinor } from './amounts.js';
import { pricedUntil } from './changes.js';
import { isStarting } from './schedule.js';
import { findSessions, sessionById } from './store.js';

const BATCH = 2000;
const NO_ID = '00000000-0000-0000-0000-000000000000';
const LOOKS = 3;
const PAUSE_BETWEEN_LOOKS_MS = 500;

async function* paged(nextPage) {
  for (let rows = await nextPage(); rows.length > 0; rows = await nextPage(rows.at(-1)))
    yield* rows;
}

/** Servers may be at work meanwhile, so only a difference that stays is a fault. */
async function lasting(check, suspects, describe) {
  let faults = suspects.map((id) => ({ id }));
  for (let look = 0; look < LOOKS && faults.length > 0; look++) {
    await sleep(PAUSE_BETWEEN_LOOKS_MS);
    for (const fault of faults) fault.detail = await describe(fault.id);
    faults = faults.filter((fault) => fault.detail);
  }
  return faults.map((fault) => ({ check, ...fault }));
}

function sessionFault(session) {
  const { state, amountMinor, payment } = session;
  if (isStarting(session)) return 'its start is unfinished';
  if (session.extendingFrom) return 'an Extend is unfinished';
  if (isOpen(session)) {
    const covered = session.paymentRefused || holdsExactly(payment, amountMinor);
    return !covered && `it is ${state} at ${amountMinor}, and that is not what is held`;
  }
  const charged = state === 'ended' && session.endedBy !== 'host';
  const priceMinor = charged ? pricedUntil(session, session.actualEnd).amountMinor : 0;
  if (amountMinor !== priceMinor)
    return `its amount is ${amountMinor}, and should be ${priceMinor}`;
  if (isLive(payment)) return `it is ${state} and still has a hold`;
  if (!isSettled(session) && unpaidMinor(session) === 0) {
    return `its amount is ${amountMinor}, and ${keptMinor(session)} is kept`;
  }
  return session.untoldEnd && 'the partner has not been told its end';
}

async function sessionFaults(db) {
  const suspects = [];
  const next = (last) => findSessions(db, `seq > $1 ORDER BY seq LIMIT ${BATCH}`, [last?.seq ?? 0]);
  for await (const session of paged(next)) if (sessionFault(session)) suspects.push(session.id);
  return lasting('session is settled', suspects, async (id) =>
    sessionFault(await sessionById(db, id)),
  );
}

// A payment as the gateway should know it.
const PAYMENTS = `
  SELECT p.id AS reference, p.currency, p.amount_minor,
    CASE WHEN p.state = 'authorised' THEN 'held' END AS state,
    coalesce(s.captured_minor, 0) AS captured_minor, coalesce(s.refunded_minor, 0) AS refunded_minor
  FROM payments p LEFT JOIN sessions s ON s.id = p.session_id AND s.payment_id = p.id`;

function moneyOn(hold) {
  if (hold?.state === 'held') return `${hold.amountMinor} ${hold.currency} held`;
  if (!hold?.capturedMinor) return 'nothing';
  return `${hold.capturedMinor} ${hold.currency} captured and ${hold.refundedMinor} refunded`;
}

const holdFault = (ours, theirs) =>
  moneyOn(ours) !== moneyOn(theirs) && `we have ${moneyOn(ours)}, the gateway ${moneyOn(theirs)}`;

/** Pairs the entries of two streams that are both in the order of their references. */
async function* paired(left, right) {
  const take = async (stream) => (await stream.next()).value;
  let [a, b] = [await take(left), await take(right)];
  while (a || b) {
    const fromLeft = !b || a?.reference <= b.reference;
    const fromRight = !a || b?.reference <= a.reference;
    yield [fromLeft ? a : null, fromRight ? b : null];
    if (fromLeft) a = await take(left);
    if (fromRight) b = await take(right);
  }
}

async function gatewayFaults(db, gateway) {
  const payments = paged((last) =>
    db.many(`${PAYMENTS} WHERE p.id > $1 ORDER BY p.id LIMIT ${BATCH}`, [last?.reference ?? NO_ID]),
  );
  const holds = paged((last) => gateway.list(last?.reference));
  const suspects = [];
  for await (const [ours, theirs] of paired(payments, holds)) {
    if (holdFault(ours, theirs)) suspects.push((ours ?? theirs).reference);
  }
  return lasting('payment matches the gateway', suspects, async (reference) => {
    const ours = await db.one(`${PAYMENTS} WHERE p.id = $1`, [idSchema.safeParse(reference).data]);
    return holdFault(ours, await gateway.lookUp(reference));
  });
}

// The most open sessions at one moment. An end counts before a start at the same instant.
const peaksBy = (column) => `
  SELECT id, max(inside) AS peak FROM (
    SELECT ${column} AS id, sum(step) OVER (PARTITION BY ${column} ORDER BY at, step) AS inside
    FROM sessions, LATERAL (VALUES (start, 1), (leave_by, -1)) edge (at, step)
    WHERE state IN ('pending', 'active') AND ${column} IS NOT NULL) counts
  GROUP BY id`;

const OVERLAPS = `
  SELECT 'space is within its capacity' AS check, id,
    format('%s cars at once in %s places', peak, capacity) AS detail
  FROM (${peaksBy('space_id')}) peaks JOIN spaces USING (id) WHERE peak > capacity
  UNION ALL
  SELECT 'car is in one place', id, format('%s sessions at once', peak)
  FROM (${peaksBy('vehicle_id')}) peaks WHERE peak > 1`;

export const findOverlaps = (db) => db.many(OVERLAPS);

export async function findSessionFaults(db, gateway) {
  return [
    ...(await sessionFaults(db)),
    ...(await gatewayFaults(db, gateway)),
    ...(await findOverlaps(db)),
  ];
}
