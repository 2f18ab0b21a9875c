import { DAY_MINUTES } from '@kerbwise/rules/time';

export const DEFAULT_MINUTES = 120;
const LONGEST_MINUTES = 31 * DAY_MINUTES;

export const isDuration = (minutes) =>
  Number.isInteger(minutes) && minutes >= 1 && minutes <= LONGEST_MINUTES;

/** The minutes in typed hours and minutes, or null. An empty field is none, and hours may be `1,5`. */
export function readDuration(typed) {
  const [hours, minutes] = [typed.hours, typed.minutes].map((text) =>
    text.trim().replace(',', '.'),
  );
  if (!/^\d*(\.\d+)?$/.test(hours) || !/^\d*$/.test(minutes)) return null;
  const total = Math.round(Number(hours) * 60) + Number(minutes);
  return isDuration(total) ? total : null;
}
