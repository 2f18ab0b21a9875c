// The server's time, as the phone's clock plus the last known difference between the two.
import { storedValue } from './storage';

const NOTICEABLE_MS = 1000;
const stored = storedValue('clock-offset', { version: 1, scope: 'device' });
const listeners = new Set();
let offsetMs = 0;
let storedOffsetMs = 0;

/** Now by the server's clock, in milliseconds. The app never uses the phone's clock by itself. */
export const serverNow = () => Date.now() + offsetMs;

export async function restoreClock() {
  offsetMs = storedOffsetMs = (await stored.read()) ?? 0;
}

/**
 * The server read its clock between the sending of a request and the arrival of its answer, so the
 * offset moves only as far as it must to fit. A slow answer therefore cannot put it out.
 */
export function observeServerTime(serverMs, sentAtMs) {
  offsetMs = Math.min(Math.max(offsetMs, serverMs - Date.now()), serverMs - sentAtMs);
  if (Math.abs(offsetMs - storedOffsetMs) < NOTICEABLE_MS) return;
  storedOffsetMs = offsetMs;
  stored.write(offsetMs).catch(() => (storedOffsetMs = Infinity));
  listeners.forEach((listener) => listener());
}

export function onClockJump(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** What the phone's clock will show at a time of the server's. */
export const onPhoneClock = (serverMs) => new Date(serverMs - offsetMs);
