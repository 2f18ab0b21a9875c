// What a receipt says, once for the screen and for the text that is shared. `t` is of `sessions`.
import { PRODUCT_NAME } from '@kerbwise/rules/product';
import { MINUTE_MS } from '@kerbwise/rules/time';

const present = (rows) => rows.filter((row) => row?.value);

export const isReceipt = ({ state }) => state === 'ended';

/** A provider's name. Hosts share one, which is translated. */
export const providerLabel = (name, spaceId, t) => (spaceId ? t('map:host') : name);

/** Rows of `{label, value}` about the stay. */
export function stayRows(session, t, format) {
  const { place, start, actualEnd, plate, vehicleCountry } = session;
  const row = (key, value) => ({ label: t(`receipt.${key}`), value });
  const minutes = Math.ceil((Date.parse(actualEnd) - Date.parse(start)) / MINUTE_MS);
  const parked = isReceipt(session);
  return present([
    row('plate', [plate, vehicleCountry].filter(Boolean).join(' · ')),
    row('zone', place.zoneCode),
    row('start', format.fullDateTime(start, place.timezone)),
    parked && row('end', format.fullDateTime(actualEnd, place.timezone)),
    parked && row('duration', format.duration(minutes)),
    row('provider', providerLabel(place.providerName, session.spaceId, t)),
  ]);
}

export function referenceRows({ receiptNumber, seller, providerRef }, t) {
  return present([
    { label: t('receipt.number'), value: receiptNumber },
    { label: t('receipt.seller'), value: seller },
    { label: t('receipt.providerRef'), value: providerRef },
  ]);
}

export const lineRows = (lines, currency, t, format) =>
  lines.map(({ kind, amountMinor }) => ({
    label: t(`lines.${kind}`),
    value: format.money(amountMinor, currency),
  }));

const refundsOf = (session, kind) =>
  (session.refunds ?? []).filter((refund) => refund.kind === kind);

/** The price's lines and the refunds that lower it, which add up to the session's amount. */
export const receiptLines = (session) => [
  ...session.lines,
  ...refundsOf(session, 'operator').map(({ amountMinor }) => ({
    kind: 'refund',
    amountMinor: -amountMinor,
  })),
];

/** Sentences about how the stay ended and about money that is still moving. */
export function receiptRemarks(session, t, format) {
  const about = (key, minor) =>
    minor > 0 && t(`receipt.${key}`, { amount: format.money(minor, session.currency) });
  return [
    session.endedBy === 'automatic' && t('receipt.endedAutomatically'),
    session.endedBy === 'host' && t('receipt.endedByHost'),
    ...refundsOf(session, 'late_stop').map(({ amountMinor }) => about('lateStop', amountMinor)),
    about('refundDue', session.refundDueMinor),
    about('unpaid', session.unpaidMinor),
  ].filter(Boolean);
}

export function receiptText(session, { t, format, co2Sentence }) {
  const { place, currency, amountMinor, demo } = session;
  const asText = (rows) => rows.map(({ label, value }) => `${label}: ${value}`);
  const total = { label: t('lines.total'), value: format.money(amountMinor, currency) };
  return [
    [`${PRODUCT_NAME} · ${t('receipt.title')}`, demo && t('demoData'), place.name, place.address],
    asText(stayRows(session, t, format)),
    asText([...lineRows(receiptLines(session), currency, t, format), total]),
    [...receiptRemarks(session, t, format), co2Sentence],
    asText(referenceRows(session, t)),
  ]
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
