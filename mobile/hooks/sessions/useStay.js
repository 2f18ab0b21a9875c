import { HOUR_MS, MINUTE_MS } from '@kerbwise/rules/time';
import { useState } from 'react';
import { serverNow } from '../../utils/clock';

const QUARTER_MS = 15 * MINUTE_MS;
const nextQuarter = (ms) => Math.ceil(ms / QUARTER_MS) * QUARTER_MS;
const iso = (ms) => new Date(ms).toISOString();

/**
 * When a stay starts and ends, as the driver is choosing it. `startMs` is null for now. `length` is
 * minutes, 'until' for the time `endMs`, or 'open'. `request` is the same in the API's fields.
 */
export function useStay({ durationMinutes, start, schedulable, nowMs }) {
  const [choice, setChoice] = useState(() => ({
    startMs: Date.parse(start) > serverNow() ? Date.parse(start) : null,
    length: durationMinutes,
    endMs: null,
  }));
  const { length, endMs } = choice;
  const startMs = schedulable ? choice.startMs : null;
  const fromMs = startMs ?? nowMs;
  const change = (fields) => setChoice({ ...choice, ...fields });
  const minutes = typeof length === 'number' ? length : null;

  return {
    startMs,
    length,
    endMs,
    fromMs,
    startsEarlierThanAsked: !schedulable && choice.startMs !== null,
    startPassed: startMs !== null && startMs < nowMs,
    endsTooEarly: length === 'until' && endMs <= fromMs,
    request: {
      ...(startMs !== null && { start: iso(startMs) }),
      ...(minutes !== null && { durationMinutes: minutes }),
      ...(length === 'until' && { plannedEnd: iso(endMs) }),
    },
    setLater: (later) =>
      change({ startMs: later ? (startMs ?? nextQuarter(nowMs + HOUR_MS)) : null }),
    setStart: (ms) => change({ startMs: ms }),
    setEnd: (ms) => change({ endMs: ms }),
    setLength: (next) =>
      change({
        length: next,
        endMs:
          endMs ??
          (next === 'until'
            ? nextQuarter(fromMs + (minutes ?? durationMinutes) * MINUTE_MS)
            : null),
      }),
  };
}
