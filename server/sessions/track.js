// Changes a session without locking it beforehand: a change made from an outdated row is made again.
import { sessionById, writeSession } from './store.js';

const LEDGER_FIELDS = ['actualEnd', 'capturedMinor', 'refundedMinor', 'co2Grams'];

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

/** The changes of several deciders, each of which sees those before it. Null if there are none. */
const combined = (session, deciders) =>
  deciders.reduce((earlier, decide) => {
    const changes = decide(earlier ? { ...session, ...earlier } : session);
    return changes ? { ...earlier, ...changes } : earlier;
  }, null);

export function createTrack({ db, spaces, earnings, climate }) {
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
   * `note(decide)` saves a write where a crash may lose the change: it goes with the next update.
   */
  return function track(given) {
    let stored = given;
    let noted = [];
    const tracked = {
      session: given,
      note(decide) {
        noted.push(decide);
        tracked.session = { ...tracked.session, ...decide(tracked.session) };
      },
      async update(decide) {
        for (;;) {
          const changes = combined(stored, [...noted, decide]);
          const saved = changes ? await write(stored, changes) : stored;
          stored = saved ?? (await sessionById(db, given.id));
          if (!saved) continue;
          noted = [];
          return (tracked.session = saved);
        }
      },
    };
    return tracked;
  };
}
