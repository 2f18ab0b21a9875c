// The price in a mapped row: an hourly rate with its limits, or totals by length of stay.
import { CURRENCIES } from '@kerbwise/rules/countries';
import { parseMoney } from '@kerbwise/rules/money';
import { FREE, FREE_BESIDE_PRICES, dayPrice, ladderPrice } from '../prices.js';
import { readText } from '../values.js';

const SIGNS = { EUR: '€', GBP: '£' };
const RATE_FIELDS = { ratePerHour: 'per hour', minCharge: 'at least', dailyCap: 'per day' };
const NO_VALUE = /^(|-|n\/a|null)$/i;

/** Spreadsheets add the currency and further zeros to an amount. */
function readAmount(text, currency) {
  const bare = text
    .toUpperCase()
    .replace(currency, '')
    .replace(SIGNS[currency] ?? '', '')
    .trim();
  return parseMoney(bare.replace(/([.,]\d\d)0{2,}$/, '$1'), currency);
}

/** The row's filled price cells as `{key, label, text}`. The key is a field, or minutes. */
export function priceCells({ totals = {} }, row) {
  const label = (minutes) => (minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`);
  return [
    ...Object.keys(totals).map((key) => ({ key, label: label(key), text: row.total(key) })),
    ...Object.entries(RATE_FIELDS).map(([key, label]) => ({ key, label, text: row.field(key) })),
  ].filter(({ text }) => !NO_VALUE.test(text));
}

function priceOf(cells, currency, { stepMinutes }, free) {
  const amounts = cells.map(({ key, text }) => [key, readAmount(text, currency)]);
  if (amounts.some(([, minor]) => minor === null)) {
    return { doubt: 'an amount is unreadable or ambiguous (write it like 2.50 or 1200)' };
  }
  if (free) return amounts.some(([, minor]) => minor > 0) ? FREE_BESIDE_PRICES : FREE;

  const { ratePerHour, minCharge, dailyCap, ...totals } = Object.fromEntries(amounts);
  const limits = { minChargeMinor: minCharge, dailyCapMinor: dailyCap };
  if (dailyCap === 0 && amounts.some(([, minor]) => minor > 0)) {
    return { doubt: 'a daily cap of zero (leave the cell empty for no cap)' };
  }
  if (ratePerHour !== undefined) {
    return { tariff: { ratePerHourMinor: ratePerHour, stepMinutes, ...limits } };
  }
  const ladder = Object.entries(totals).map(([minutes, totalMinor]) => ({
    upToMinutes: Number(minutes),
    totalMinor,
  }));
  if (ladder.length > 0) {
    const { tariff, doubt } = ladderPrice(ladder, { sampled: true });
    return { tariff: tariff && { ...tariff, ...limits }, doubt };
  }
  if (dailyCap !== undefined) return dayPrice(dailyCap, { sampled: true });
  return { doubt: 'a minimum charge without a rate' };
}

/** `{tariff, currency, provider}`, `{doubt}`, or undefined if the row names no price. */
export function readMappedPrice(mapping, row, cells, localCurrency) {
  const free = row.meets(mapping.free);
  if (cells.length === 0 && !free) return undefined;
  if (cells.length === 0 && row.meets(mapping.freeOnCondition)) {
    return { doubt: 'free only on a condition' };
  }
  if (row.meets(mapping.paid) && cells.every(({ text }) => !/[1-9]/.test(text))) {
    return { doubt: 'only zeros, though marked as paid' };
  }
  const stated = row.field('currency').toUpperCase();
  const currency =
    stated === SIGNS[localCurrency] ? localCurrency : stated || mapping.currency || localCurrency;
  if (!CURRENCIES.includes(currency)) {
    return { doubt: 'the currency is not the ISO code of one in use here' };
  }
  const provider = readText(row.field('provider'), 80);
  return Object.assign({ currency, provider }, priceOf(cells, currency, mapping, free));
}
