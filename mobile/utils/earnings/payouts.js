import { serverNow } from '../clock';

/** The tone and icon of each `payoutStatus`. */
export const STATUS_LOOKS = {
  pending: { tone: 'brand', icon: 'clock-outline' },
  held: { tone: 'amber', icon: 'pause-circle-outline' },
  sent: { tone: 'green', icon: 'check-circle-outline' },
  failed: { tone: 'red', icon: 'alert-circle-outline' },
  returned: { tone: 'red', icon: 'undo-variant' },
};

/** Enough of an IBAN to tell one's own accounts apart: `DE •••• 3000`. */
export const shortIban = (iban) => `${iban.slice(0, 2)}\u00a0••••\u00a0${iban.slice(-4)}`;

/** A calendar date without its year, which is the same in every zone: `4 Jan`. */
export const dayAndMonth = (date, locale) =>
  new Date(date).toLocaleDateString(locale, { day: 'numeric', month: 'short', timeZone: 'UTC' });

/** `4 Jan – 10 Jan`, with the year of a date that is not in the present one. */
export function periodText({ periodStart, periodEnd }, format) {
  const thisYear = String(new Date(serverNow()).getFullYear());
  const text = (date) =>
    date.startsWith(thisYear) ? dayAndMonth(date, format.locale) : format.date(date, 'UTC');
  return periodStart === periodEnd ? text(periodEnd) : `${text(periodStart)} – ${text(periodEnd)}`;
}
