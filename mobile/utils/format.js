import { formatMoney } from '@kerbwise/rules/money';
import { DAY_MINUTES, localDate, utcOffsetMinutes, wallClock } from '@kerbwise/rules/time';
import { intervalToDuration } from 'date-fns/intervalToDuration';
import { serverNow } from './clock';
import { i18n, localeFor } from './i18n';

const DATE_STYLES = {
  time: { hour: '2-digit', minute: '2-digit' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'short' },
};
const A_MONDAY = Date.UTC(2024, 0, 1);

export const phoneTimezone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

const toMs = (when) => new Date(when).getTime();
const twoDigits = (number) => String(number).padStart(2, '0');

function createFormat(language) {
  const locale = localeFor(language);
  const t = i18n.getFixedT(language, 'common');
  // Making an Intl formatter costs far more than using one.
  const formatters = new Map();
  function formatter(key, make) {
    if (!formatters.has(key)) formatters.set(key, make());
    return formatters.get(key);
  }

  const inStyle = (style) => (when, timeZone) =>
    formatter(
      `${style} ${timeZone}`,
      () => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone }),
    ).format(toMs(when));
  const [clock, day, date] = ['time', 'day', 'date'].map(inStyle);

  const number = (value, digits = 0) =>
    formatter(
      digits,
      () => new Intl.NumberFormat(locale, { maximumFractionDigits: digits }),
    ).format(value);

  /** "Helsinki time", or null where the zone's clocks agree with the phone's. */
  function zoneName(when, timezone) {
    const phoneOffset = -new Date(when).getTimezoneOffset();
    if (!timezone || utcOffsetMinutes(toMs(when), timezone) === phoneOffset) return null;
    return t('units.zone', { city: timezone.split('/').pop().replaceAll('_', ' ') });
  }

  function named(text, when, timezone) {
    const zone = zoneName(when, timezone);
    return zone ? `${text} (${zone})` : text;
  }

  const sameDay = (one, other, timezone = phoneTimezone()) =>
    localDate(toMs(one), timezone) === localDate(toMs(other), timezone);

  function dayAndClock(when, timezone = phoneTimezone()) {
    const thisYear = wallClock(toMs(when), timezone).year === wallClock(serverNow(), timezone).year;
    return `${(thisYear ? day : date)(when, timezone)}, ${clock(when, timezone)}`;
  }

  const clockUnless = (known, when, timezone) =>
    (sameDay(known, when, timezone) ? clock : dayAndClock)(when, timezone);

  function duration(totalMinutes) {
    const minutes = Math.round(totalMinutes);
    const days = minutes > DAY_MINUTES ? Math.floor(minutes / DAY_MINUTES) : 0;
    const parts = Object.entries({
      days,
      hours: Math.floor(minutes / 60) - days * 24,
      minutes: minutes % 60,
    }).filter(([unit, value]) => value > 0 || (unit === 'minutes' && minutes === 0));
    return parts.map(([unit, value]) => t(`units.${unit}`, { value })).join(' ');
  }

  // Instants are ISO text, milliseconds or a Date. Without a zone they show in the phone's.
  return {
    locale,
    number,
    duration,
    zoneName,
    clock,
    day,
    date,
    month: inStyle('month'),
    shortMonth: inStyle('shortMonth'),
    money: (minor, currency) => formatMoney(minor, currency, locale),
    percent: (basisPoints) => t('units.percent', { value: number(basisPoints / 100, 2) }),
    kg: (kg) => t('units.kg', { value: number(kg, 3) }),
    country: (code) => t(code, { ns: 'countries' }),
    /** Monday is 1. */
    weekday: (weekday) =>
      inStyle('weekday')(A_MONDAY + (weekday - 1) * DAY_MINUTES * 60_000, 'UTC'),
    time: (when, timezone) => named(clock(when, timezone), when, timezone),
    dateTime: (when, timezone) => named(dayAndClock(when, timezone), when, timezone),
    fullDateTime: (when, timezone) =>
      named(`${date(when, timezone)}, ${clock(when, timezone)}`, when, timezone),
    /** The time, with its day unless that is today. */
    moment: (when, timezone) => named(clockUnless(serverNow(), when, timezone), when, timezone),
    /** The same where the zone is named nearby. */
    bareMoment: (when, timezone) => clockUnless(serverNow(), when, timezone),
    range: (from, to, timezone) =>
      named(`${dayAndClock(from, timezone)} – ${clockUnless(from, to, timezone)}`, from, timezone),
    distance: (metres) =>
      metres < 995
        ? t('units.metres', { value: number(Math.round(metres / 10) * 10) })
        : t('units.kilometres', { value: number(metres / 1000, metres < 10_000 ? 1 : 0) }),
    ago(when) {
      const minutes = Math.floor((serverNow() - toMs(when)) / 60_000);
      if (minutes < 1) return t('units.justNow');
      const unit = [DAY_MINUTES, 60, 1].find((size) => minutes >= size);
      return t('units.ago', { duration: duration(minutes - (minutes % unit)) });
    },
    /** Elapsed milliseconds as `1:05:09`. */
    timer(ms) {
      const { minutes = 0, seconds = 0 } = intervalToDuration({ start: 0, end: ms % 3_600_000 });
      return `${Math.floor(ms / 3_600_000)}:${twoDigits(minutes)}:${twoDigits(seconds)}`;
    },
  };
}

const formats = {};

export const formatFor = (language) => (formats[language] ??= createFormat(language));
