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

/** `4 Jan – 10 Jan 2027`, with both years where they differ. */
export function periodText({ periodStart, periodEnd }, format) {
  const end = format.date(periodEnd, 'UTC');
  if (periodStart === periodEnd) return end;
  const sameYear = periodStart.slice(0, 4) === periodEnd.slice(0, 4);
  return `${sameYear ? dayAndMonth(periodStart, format.locale) : format.date(periodStart, 'UTC')} – ${end}`;
}
