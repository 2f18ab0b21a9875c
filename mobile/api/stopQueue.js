// A Stop is on the phone's storage before the screen says so, and stays there until the server has
// it. React Query's persister is not used for this: it writes late, and drops calls in flight.
import { isOpen } from '@kerbwise/rules/session';
import { storedValue } from '../utils/storage';
import { getSession, stopSession } from './sessions';

const stored = storedValue('stops', { version: 1 });
let lastChange = Promise.resolve();

/** The Stops that wait, as `{sessionId, endedAt}`. */
export const readStops = async () => (await stored.read()) ?? [];

// One change at a time, so that two Stops tapped together cannot overwrite each other.
function change(edit) {
  const done = lastChange.then(async () => stored.write(edit(await readStops())));
  lastChange = done.catch(() => {});
  return done;
}

/** The first Stop of a session is final. */
export const queueStop = (stop) =>
  change((stops) =>
    stops.some(({ sessionId }) => sessionId === stop.sessionId) ? stops : [...stops, stop],
  );

/** Gives the session as it now is, or null if there is none. Throws if the Stop must be sent again. */
async function deliver({ sessionId, endedAt }) {
  try {
    return await stopSession(sessionId, endedAt);
  } catch (error) {
    if (error.code === 'not_found') return null;
    if (error.code !== 'not_active') throw error;
    // A booking that has just begun may not be active on the server yet.
    const session = await getSession(sessionId);
    if (isOpen(session)) throw error;
    return session;
  }
}

const underWay = new Map();

function send(stop, onDelivered) {
  const { sessionId } = stop;
  async function attempt() {
    const session = await deliver(stop);
    await onDelivered(session);
    await change((stops) => stops.filter((other) => other.sessionId !== sessionId));
  }
  if (!underWay.has(sessionId))
    underWay.set(
      sessionId,
      attempt().finally(() => underWay.delete(sessionId)),
    );
  return underWay.get(sessionId);
}

/** Sends every waiting Stop, each once at a time, and throws if any is still waiting afterwards. */
export async function sendStops(onDelivered) {
  const results = await Promise.allSettled(
    (await readStops()).map((stop) => send(stop, onDelivered)),
  );
  const failed = results.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
}
