import { useEffect, useState } from 'react';
import { onClockJump, serverNow } from '../utils/clock';

/** The server's time in milliseconds, renewed at an interval and whenever the clock is corrected. */
export function useNow(everyMs = 1000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = onClockJump(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}
