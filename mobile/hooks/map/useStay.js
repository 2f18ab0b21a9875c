import { MINUTE_MS } from '@kerbwise/rules/time';
import { useMemo } from 'react';
import { useNow } from '../useNow';

/**
 * A stay of `minutes` from `start`, which is ISO text. Unset or past, the stay starts now and moves
 * with the clock. Gives `{startMs, minutes, start, nowMs}`, with `start` only while it lies ahead.
 */
export function useStay(minutes, start) {
  const nowMs = useNow(MINUTE_MS / 2);
  return useMemo(() => {
    const later = Date.parse(start) > nowMs;
    return {
      minutes,
      nowMs,
      startMs: later ? Date.parse(start) : nowMs,
      start: later ? start : undefined,
    };
  }, [minutes, start, nowMs]);
}
