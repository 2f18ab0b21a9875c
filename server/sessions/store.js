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
const LEDGER_FIELDS = words('actualEnd capturedMinor refundedMinor co2Grams');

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

export const sessionByKey = (db, userId, key) =>
  findSession(db, 'user_id = $1 AND idempotency_key = $2', [userId, key]);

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

function movesLedgers(before, changes) {
  const { state, hostId, isGreen } = { ...before, ...changes };
  const moves = (field) => field in changes && changes[field] !== before[field];
  return state === 'ended' && (hostId || isGreen) && LEDGER_FIELDS.some(moves);
}

function newsForHost(before, changes) {
  if (!before.hostId) return null;
  if (changes.confirmed) return 'booked';
  return changes.cancelledBy === 'driver' ? 'cancelled' : null;
}

export function createStore({ db, spaces, earnings, climate }) {
  /** Writes a change together with what it means for the ledgers and the host, if anything. */
  function write(before, changes) {
    const ledgers = movesLedgers(before, changes);
    const kind = newsForHost(before, changes);
    if (!ledgers && !kind) return writeSession(db, before, changes);
    return db.transaction(async (tx) => {
      const session = await writeSession(tx, before, changes);
      if (!session) return null;
      const { id: sessionId, hostId, spaceId, isGreen } = session;
      if (kind) await spaces.tellHost(tx, { hostId, spaceId, sessionId, kind });
      if (ledgers && hostId) await earnings.recordSession(tx, session);
      if (ledgers && isGreen) await climate.recordSession(tx, session);
      return session;
    });
  }

  /**
   * Keeps the latest known `session` through a series of changes. `update(decide)` stores what
   * `decide(session)` gives, if anything, and asks it again when somebody else wrote first.
   */
  function track(session) {
    const tracked = {
      session,
      async update(decide) {
        for (;;) {
          const before = tracked.session;
          const changes = decide(before);
          if (!changes) return before;
          const saved = await write(before, changes);
          tracked.session = saved ?? (await sessionById(db, before.id));
          if (saved) return saved;
        }
      },
    };
    return tracked;
  }

  return { track };
}
