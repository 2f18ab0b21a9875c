// Editing and telling a space's weekly grid, blocked dates and free times.
import { gridOf, openRuns } from '@kerbwise/rules/availability';
import { DAY_MS, localDate } from '@kerbwise/rules/time';

const isWorkingHour = (day, hour) => day < 5 && hour >= 8 && hour < 18;

export const GRID_PRESETS = {
  always: gridOf(() => true),
  working: gridOf(isWorkingHour),
  nights: gridOf((day, hour) => hour >= 18 || hour < 8),
  weekends: gridOf((day) => day >= 5),
};

const between = (value, one, other) =>
  value >= Math.min(one, other) && value <= Math.max(one, other);

/** The grid with the rectangle between two `{day, hour}` corners set. They may lie outside it. */
export const painted = (grid, from, to, open) =>
  gridOf((day, hour) =>
    between(day, from.day, to.day) && between(hour, from.hour, to.hour) ? open : grid[day][hour],
  );

export const withDay = (grid, day, open) =>
  painted(grid, { day, hour: 0 }, { day, hour: 23 }, open);

export const hourLabel = (hour) => `${String(hour).padStart(2, '0')}:00`;

/** A day's hours in words, with `t` of the spaces namespace. */
export function hoursText(hours, t) {
  if (hours.every(Boolean)) return t('grid.allDay');
  const runs = openRuns(hours).map(({ from, to }) => `${hourLabel(from)}–${hourLabel(to)}`);
  return runs.join(', ') || t('grid.closed');
}

const dayAfter = (date) => localDate(Date.parse(date) + DAY_MS, 'UTC');

/** Sorted `YYYY-MM-DD` dates with those from `first` to `last` added. */
export function withDates(dates, first, last) {
  const all = new Set(dates);
  for (let date = first; date <= last; date = dayAfter(date)) all.add(date);
  return [...all].sort();
}

/** Sorted dates as unbroken runs, `{first, last}`. */
export function dateRuns(dates) {
  const runs = [];
  dates.forEach((date, index) => {
    if (index > 0 && dayAfter(dates[index - 1]) === date) runs[runs.length - 1].last = date;
    else runs.push({ first: date, last: date });
  });
  return runs;
}
