// Sees to it that one piece of work at a time talks to the gateway and the partner about a session:
// by a queue within this server, and by a lease in the row between servers. A dead server's lease
// runs out. Two at work together waste calls but lose no money, since every write checks its row.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDue, isStarting, retryPauseMs } from './schedule.js';
import { sessionById } from './store.js';

const SWEPT_TOGETHER = 16;
const LEASE_SLACK_MS = 8000;
const POLL_MS = 100;
// How long an answer waits for the gateway and the partner once the change itself is stored.
const PATIENCE_MS = 2000;

export const RELEASED = { worker: null, waitUntil: null };

export function createWorker({ db, clock, settings, log, track, advance }) {
  const me = randomUUID();
  const leaseMs = 3 * settings.gatewayTimeoutMs + LEASE_SLACK_MS;
  const queues = new Map();

  const lease = () => ({ worker: me, waitUntil: new Date(Date.now() + leaseMs) });
  const isFree = ({ worker, waitUntil }) => !worker || worker === me || waitUntil <= Date.now();

  /** Runs `work` once this server's earlier work on the session is over. */
  function inTurn(id, work) {
    const result = (queues.get(id) ?? Promise.resolve()).then(work);
    const leave = () => queues.get(id) === last && queues.delete(id);
    const last = result.then(leave, leave);
    queues.set(id, last);
    return result;
  }

  function released(session, toldEnd) {
    const told = toldEnd && toldEnd <= session.untoldEnd ? { untoldEnd: null } : null;
    if (session.worker !== me) return told;
    const now = clock.now();
    if (!isDue({ ...session, ...told }, now)) return { ...told, ...RELEASED, attempts: 0 };
    const waitUntil = new Date(Date.now() + retryPauseMs(session, now));
    return { ...told, worker: null, waitUntil, attempts: session.attempts + 1 };
  }

  /** Does what is due on a session unless another server is at it, and gives the session. */
  function work(id, known) {
    const fresh = queues.has(id) ? null : known;
    return inTurn(id, async () => {
      const tracked = track(fresh ?? (await sessionById(db, id)));
      const claimed = await tracked.update(
        (session) =>
          session.worker !== me && isFree(session) && isDue(session, clock.now()) && lease(),
      );
      if (claimed.worker !== me) return claimed;
      const toldEnd = await advance(tracked);
      return tracked.update((session) => released(session, toldEnd));
    });
  }

  const workOrLog = (id, known) =>
    work(id, known).catch((error) =>
      log.error({ err: error, sessionId: id }, 'session work failed'),
    );

  /** Follows up a stored change. What takes longer than the caller should wait goes on behind. */
  async function finish(session) {
    let timer;
    const patience = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
    const finished = await Promise.race([workOrLog(session.id, session), patience]);
    clearTimeout(timer);
    return finished ?? session;
  }

  /** Stores what `decide(session)` gives, if anything, and follows it up. */
  async function change(session, decide) {
    const changed = await track(session).update((current) => {
      const changes = decide(current);
      return changes && isFree(current) ? { ...changes, ...lease() } : changes;
    });
    return finish(changed);
  }

  /** The session once it is known whether it started. */
  async function outcomeOf(given) {
    let session = given;
    while (isStarting(session)) {
      if (!isFree(session)) await sleep(POLL_MS);
      session = await work(session.id);
    }
    return session;
  }

  // Latest first, so that ends and renewals do not queue behind retries during an outage.
  const claimDue = (sweepBegan) =>
    db.one(
      `UPDATE sessions SET worker = $3, wait_until = $4, revision = revision + 1
       WHERE id = (
         SELECT id FROM sessions WHERE due_at <= $1 AND (wait_until IS NULL OR wait_until < $2)
         ORDER BY due_at DESC LIMIT 1 FOR UPDATE SKIP LOCKED)
       RETURNING id`,
      [clock.now(), sweepBegan, me, lease().waitUntil],
    );

  const idle = () => Promise.all(queues.values());

  /** Once the sandbox's clock is set, waits by the real one mean nothing. */
  async function dropWaits() {
    await idle();
    await db.run(
      `UPDATE sessions SET worker = NULL, wait_until = NULL, revision = revision + 1
       WHERE due_at <= $1 AND wait_until IS NOT NULL`,
      [clock.now()],
    );
  }

  async function sweep({ clockSet } = {}) {
    if (clockSet) await dropWaits();
    const began = new Date();
    const running = new Set();
    for (let due; (due = await claimDue(began));) {
      const run = workOrLog(due.id).finally(() => running.delete(run));
      running.add(run);
      if (running.size === SWEPT_TOGETHER) await Promise.race(running);
    }
    await Promise.all(running);
  }

  return { lease, isFree, inTurn, work, finish, change, outcomeOf, sweep, idle };
}
