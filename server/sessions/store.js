// Reads and writes sessions. A session is its row in camelCase, with its current `payment`.
import { dueAt } from './schedule.js';

const words = (text) => text.trim().split(/\s+/);
const FIXED = words(`
  id userId vehicleId offerId locationId providerId spaceId hostId start currency plate
  vehicleCountry place tariff charge isGreen co2GramsPerHour commissionBasisPoints demo createdAt
  idempotencyKey requestHash`);
const CHANGING = words(`
  state confirmed failure providerRef plannedEnd leaveBy coveredUntil extendingFrom extendedAt
  actualEnd endedBy cancelledAt cancelledBy stopReceivedAt stopLate untoldEnd amountMinor lines
  capturedMinor refundedMinor refunds paymentId paymentRefused co2Grams estimatedCo2Grams dueAt
  waitUntil worker attempts`);
const WRITTEN = [...FIXED, ...CHANGING];
const JSON_FIELDS = new Set(words('place tariff lines refunds'));

const BLANK = {
  ...Object.fromEntries(WRITTEN.map((field) => [field, null])),
  ...{ capturedMinor: 0, refundedMinor: 0, refunds: [], paymentRefused: false, stopLate: false },
  ...{ attempts: 0, revision: 0, receiptNumber: null, payment: null },
};

const column = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const SELECT = `
  SELECT ${WRITTEN.map(column)}, seq, revision, receipt_number,
    (SELECT json_build_object('id', p.id, 'gatewayRef', p.gateway_ref, 'state', p.state,
       'amountMinor', p.amount_minor, 'expiresAt', p.expires_at, 'version', p.version,
       'inDoubt', p.in_doubt)
     FROM payments p WHERE p.id = sessions.payment_id) AS payment
  FROM sessions`;

// Writes the payment in $1, if there is one, in the same statement as its session.
const withPayment = (statement) => `
  WITH saved AS (${statement} RETURNING id, currency, seq, revision, receipt_number),
  paid AS (
    INSERT INTO payments
      (session_id, currency, id, gateway_ref, state, amount_minor, expires_at, version, in_doubt)
    SELECT saved.id, saved.currency, p.* FROM saved, json_to_record($1) AS p(id uuid,
      "gatewayRef" text, state text, "amountMinor" bigint, "expiresAt" timestamptz, version int,
      "inDoubt" boolean)
    WHERE $1 IS NOT NULL
    ON CONFLICT (id) DO UPDATE SET gateway_ref = excluded.gateway_ref, state = excluded.state,
      amount_minor = excluded.amount_minor, expires_at = excluded.expires_at,
      version = excluded.version, in_doubt = excluded.in_doubt
  )
  SELECT seq, revision, receipt_number FROM saved`;

const INSERT = withPayment(
  `INSERT INTO sessions (${WRITTEN.map(column)}) VALUES (${WRITTEN.map((_, i) => `$${i + 2}`)})`,
);
const UPDATE = withPayment(`
  UPDATE sessions SET revision = revision + 1,
    receipt_number = coalesce(receipt_number, CASE WHEN $4 THEN nextval('receipt_numbers') END),
    ${CHANGING.map((field, i) => `${column(field)} = $${i + 5}`)}
  WHERE id = $2 AND revision = $3`);

const valuesOf = (session, fields) =>
  fields.map((field) => (JSON_FIELDS.has(field) ? JSON.stringify(session[field]) : session[field]));
const derived = (session) => ({
  ...session,
  paymentId: session.payment?.id ?? null,
  dueAt: dueAt(session),
});

/** The sessions that a `WHERE` clause picks. */
export const findSessions = (db, clause, values) => db.many(`${SELECT} WHERE ${clause}`, values);

export const findSession = (db, clause, values) => db.one(`${SELECT} WHERE ${clause}`, values);

export const sessionById = (db, id) => findSession(db, 'id = $1', [id]);

/** Most keys are new, and a narrow query finds that out faster. */
export async function sessionByKey(db, userId, key) {
  const byKey = 'SELECT id FROM sessions WHERE user_id = $1 AND idempotency_key = $2';
  const known = await db.one(byKey, [userId, key]);
  return known && sessionById(db, known.id);
}

/** The earliest open session of a car that overlaps a span of time. */
export const firstClash = (db, { userId, vehicleId }, from, until) =>
  db.one(
    `SELECT id, start FROM sessions
     WHERE user_id = $1 AND vehicle_id = $2 AND state IN ('pending', 'active')
       AND leave_by > $3 AND start < $4
     ORDER BY start LIMIT 1`,
    [userId, vehicleId, from, until],
  );

export async function insertSession(tx, fields) {
  const session = derived({ ...BLANK, ...fields });
  const payment = session.payment && JSON.stringify(session.payment);
  return { ...session, ...(await tx.one(INSERT, [payment, ...valuesOf(session, WRITTEN)])) };
}

/** Changes a session and gives it, or gives null if its row has changed since it was read. */
export async function writeSession(db, before, changes) {
  const session = derived({ ...before, ...changes });
  const saved = await db.one(UPDATE, [
    changes.payment ? JSON.stringify(changes.payment) : null,
    before.id,
    before.revision,
    session.state === 'ended',
    ...valuesOf(session, CHANGING),
  ]);
  return saved ? { ...session, ...saved } : null;
}
