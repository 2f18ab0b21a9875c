// Money is a whole number of minor units beside an ISO 4217 code.

const SHOWN_BY_SYMBOL = ['EUR', 'GBP'];
// Prices in these are mostly whole, and are written without ",00".
const MOSTLY_WHOLE = ['ALL', 'CZK', 'DKK', 'HUF', 'MDL', 'MKD', 'NOK', 'RSD', 'SEK', 'TRY', 'UAH'];

/** Minor digits by ISO 4217. `Intl` disagrees with it, and with itself from phone to phone. */
export const minorDigits = (currency) => (currency === 'ISK' ? 0 : 2);

/** Minor units in one whole unit. */
export const minorPerUnit = (currency) => 10 ** minorDigits(currency);

/** Divides whole numbers, rounding a half away from zero. */
export function divideHalfUp(dividend, divisor) {
  const rounded = Math.floor((2 * Math.abs(dividend) + divisor) / (2 * divisor));
  return dividend < 0 && rounded > 0 ? -rounded : rounded;
}

/** An amount with a decimal point and no grouping, as files and form fields hold it: `1200.50`. */
export function decimalText(minor, currency) {
  return (minor / minorPerUnit(currency)).toFixed(minorDigits(currency));
}

const formatters = new Map();

/** An amount as people read it: `€4.50`, `4,50 €`, `SEK 45`. Never a bare "kr". */
export function formatMoney(minor, currency, locale) {
  const whole = minor % minorPerUnit(currency) === 0 && MOSTLY_WHOLE.includes(currency);
  const digits = whole ? 0 : minorDigits(currency);
  const key = `${locale} ${currency} ${digits}`;
  if (!formatters.has(key)) {
    const options = {
      style: 'currency',
      currency,
      currencyDisplay: SHOWN_BY_SYMBOL.includes(currency) ? 'symbol' : 'code',
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    };
    formatters.set(key, new Intl.NumberFormat(locale, options));
  }
  return formatters.get(key).format(minor / minorPerUnit(currency));
}

const AMOUNT_SPELLINGS = [
  /^(\d{0,9})(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:[\s'’]\d{3}){1,2})(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:\.\d{3}){1,2}),(\d{1,2})$/,
  /^(\d{1,3}(?:,\d{3}){1,2})\.(\d{1,2})$/,
];

/**
 * Reads a typed amount such as `1,50`, `1.5` or `1 350` into minor units. Gives null for anything
 * else, including `1.234`, which may be a thousand or a fraction.
 */
export function parseMoney(text, currency) {
  const typed = text.trim();
  const match = /\d/.test(typed) && AMOUNT_SPELLINGS.map((form) => form.exec(typed)).find(Boolean);
  if (!match) return null;
  const hundredths = Number(match[1].replace(/\D/g, '') + (match[2] ?? '').padEnd(2, '0'));
  const minor = hundredths / (100 / minorPerUnit(currency));
  return Number.isInteger(minor) ? minor : null;
}
