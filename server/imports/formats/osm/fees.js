// What the tags `fee`, `charge` and `fee:conditional` say together.
import { FREE, FREE_BESIDE_PRICES } from '../../prices.js';
import { readPriceText, readTimes } from './priceText.js';

const CONDITIONAL = { doubt: 'the fee depends on a condition that a tariff cannot hold' };
const NO_AMOUNT = { doubt: 'paid at some times, but no amount is given' };
const FEE_KEY = /^(fee|charge)($|:(?!note|description|url|source))/;
const PLAIN_KEYS = ['fee', 'charge', 'fee:conditional'];

const isFree = (fee) => fee === 'no' || fee === '0';
const isTimes = (fee) => /\d:\d\d/.test(fee);

/** `{paid, times}`: whether a fee is due within the times, or the opposite outside them. */
function timedFee({ fee, 'fee:conditional': conditional }) {
  if (!conditional) return { paid: true, times: readTimes(fee) };
  const [, value, condition] = /^(yes|no) ?@ ?\(?([^@()]+)\)?$/.exec(conditional) ?? [];
  const paid = value === 'yes';
  const opposite = paid ? isFree(fee) : fee === 'yes' || fee === undefined;
  return { paid, times: value && opposite && readTimes(condition.trim()) };
}

function withTimes({ tariff }, tags) {
  const { paid, times } = timedFee(tags);
  // Only a rate for short periods can be switched on and off by the clock.
  if (!times || tariff.bands || !(tariff.stepMinutes <= 60)) return CONDITIONAL;
  const [inside, outside] = paid ? [tariff.ratePerHourMinor, 0] : [0, tariff.ratePerHourMinor];
  const bands = times.map((window) => ({ ...window, ratePerHourMinor: inside }));
  return { tariff: { ...tariff, ratePerHourMinor: outside, bands } };
}

const hasOtherTerms = (tags) =>
  Object.keys(tags).some(
    (key) =>
      (FEE_KEY.test(key) && !PLAIN_KEYS.includes(key)) ||
      key === 'access:conditional' ||
      (isFree(tags.fee) && key.startsWith('parking:condition') && tags[key] === 'ticket'),
  );

/** `{tariff}`, `{doubt}`, or undefined if the tags name no price. */
export function readFees(tags, currency) {
  const { fee, charge } = tags;
  const timed = Boolean(tags['fee:conditional']) || isTimes(fee);
  const plainFee = fee === undefined || fee === 'yes' || isFree(fee) || isTimes(fee);
  const amount = charge ?? (plainFee || !/\d/.test(fee) ? undefined : fee);
  if (!amount && timed) return NO_AMOUNT;
  if (!amount && !isFree(fee)) return undefined;
  if (hasOtherTerms(tags) || (charge && !plainFee)) return CONDITIONAL;
  if (!amount) return FREE;
  if (isFree(fee) && !timed) return FREE_BESIDE_PRICES;
  const price = readPriceText(amount, currency);
  return price.tariff && timed ? withTimes(price, tags) : price;
}

/** Whether drivers pay, at least at times, and the tags' own words for it. */
export function feeDetails(tags) {
  const keys = Object.keys(tags).filter((key) => FEE_KEY.test(key));
  const telling = keys.sort().filter((key) => !/^(yes|no|0|unk\w+)$/.test(tags[key]));
  const words = telling.map((key) =>
    key === 'charge' || (key === 'fee' && !isTimes(tags.fee)) ? tags[key] : `${key}: ${tags[key]}`,
  );
  const paid = keys.some((key) => /^yes|[1-9]/.test(tags[key]));
  return {
    paid: paid || (isFree(tags.fee) && keys.length === 1 ? false : undefined),
    priceText: words.join('; '),
  };
}
