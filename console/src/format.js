import { formatMoney } from '@kerbwise/rules/money';

const LOCALE = 'en-GB';
const DAY = { day: 'numeric', month: 'short', year: 'numeric' };
const CLOCK = { hour: '2-digit', minute: '2-digit', timeZoneName: 'short' };

export const money = (minor, currency) => formatMoney(minor, currency, LOCALE);

export const count = (number) => number.toLocaleString(LOCALE);

/** An instant, in the given zone or else the browser's, with the zone named. */
export const dateTime = (instant, timeZone) =>
  new Date(instant).toLocaleString(LOCALE, { ...DAY, ...CLOCK, timeZone });

/** A calendar date, `YYYY-MM-DD`, which is the same in every zone. */
export const date = (day) => new Date(day).toLocaleDateString(LOCALE, { ...DAY, timeZone: 'UTC' });
