// A window is `{days, from, to}`: weekdays (1 is Monday) and `HH:MM` in the place's own time.
// One whose `to` is at or before its `from` runs into the next day.
import { DAY_MINUTES, HOUR_MS, MINUTE_MS, WEEK_MINUTES, minuteOfWeek } from './time.js';

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const compiled = new WeakMap();

function spansOf(windows) {
  let spans = compiled.get(windows);
  if (!spans) {
    spans = windows.flatMap((window) => {
      const from = minutesOf(window.from);
      const to = minutesOf(window.to);
      const length = to > from ? to - from : to + DAY_MINUTES - from;
      return window.days.map((day) => ({ window, first: (day - 1) * DAY_MINUTES + from, length }));
    });
    compiled.set(windows, spans);
  }
  return spans;
}

const minutesInto = (span, minute) => (minute - span.first + WEEK_MINUTES) % WEEK_MINUTES;

function spanAt(windows, minute) {
  return spansOf(windows).find((span) => minutesInto(span, minute) < span.length);
}

/** The first window that holds an instant, if any. */
export function windowAt(windows, ms, timezone) {
  return spanAt(windows, minuteOfWeek(ms, timezone))?.window;
}

/** The first instant from `startMs` on that no window holds, or `limitMs` if that comes first. */
export function coveredUntil(windows, startMs, limitMs, timezone) {
  let at = startMs;
  while (at < limitMs) {
    const minute = minuteOfWeek(at, timezone);
    const span = spanAt(windows, minute);
    if (!span) return at;
    const spanEnd = at - (at % MINUTE_MS) + (span.length - minutesInto(span, minute)) * MINUTE_MS;
    // Looks again each hour, in case the clocks change inside the window.
    at = Math.min(spanEnd, at - (at % HOUR_MS) + HOUR_MS);
  }
  return limitMs;
}
