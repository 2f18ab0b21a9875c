// Changes a session without locking it beforehand: a change made from an outdated row is made again.
import { sessionById, writeSession } from './store.js';

const MONEY = ['capturedMinor', 'refundedMinor'];
const TIME = ['actualEnd', 'co2Grams'];

/** Whether a change of an ended session touches any of the fields. */
const moves = (before, changes, fields) =>
  (changes.state ?? before.state) === 'ended' &&
  fields.some((field) => field in changes && changes[field] !== before[field]);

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
    const { id: sessionId, hostId, spaceId, isGreen } = before;
    const earns = hostId && moves(before, changes, MONEY);
    const compensates = isGreen && moves(before, changes, TIME);
    const kind = newsForHost(before, changes);
    if (!earns && !compensates && !kind) return writeSession(db, before, changes);
    return db.transaction(async (tx) => {
      const session = await writeSession(tx, before, changes);
      if (!session) return null;
      if (kind) await spaces.tellHost(tx, { hostId, spaceId, sessionId, kind });
      if (earns) await earnings.recordSession(tx, session);
      if (compensates) await climate.recordSession(tx, session);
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
