// The price rule. The map, the quote, the running cost, the receipt and the ledger all call it.
// A stay is `{startMs, seconds, timezone, charge}`; start and zone matter only to tariffs with
// bands or opening hours.
import { divideHalfUp } from './money.js';
import { DAY_MINUTES, DAY_MS, MINUTE_MS, minuteOfWeek } from './time.js';
import { coveredUntil, windowAt } from './windows.js';

export const DEFAULT_STEP_MINUTES = 15;
const DAY_SECONDS = DAY_MINUTES * 60;

/** The most minutes that a tariff sells, whatever the time of day. */
export function longestStayMinutes({ maxStayMinutes, ladder }) {
  const lastRung = ladder ? ladder[ladder.length - 1].upToMinutes : DAY_MINUTES;
  return Math.min(maxStayMinutes ?? Infinity, lastRung === DAY_MINUTES ? Infinity : lastRung);
}

/** The latest end that a tariff allows a stay, looking no further than `limitMs`. */
export function latestEndMs(tariff, { startMs, timezone }, limitMs) {
  const limit = Math.min(limitMs, startMs + longestStayMinutes(tariff) * MINUTE_MS);
  return tariff.openingHours ? coveredUntil(tariff.openingHours, startMs, limit, timezone) : limit;
}

/** Why a tariff cannot cover a stay: `stay_too_long`, `closed`, or null if it can. */
export function stayRefusal(tariff, { startMs, seconds, timezone }) {
  if (seconds > longestStayMinutes(tariff) * 60) return 'stay_too_long';
  if (!tariff.openingHours) return null;
  const endMs = startMs + Math.round(seconds * 1000);
  return coveredUntil(tariff.openingHours, startMs, endMs, timezone) < endMs ? 'closed' : null;
}

/** The hourly rate of the step that begins `minute` minutes into a stay. */
function rateAt({ bands, tiers, ratePerHourMinor }, stay, minute) {
  if (bands) {
    const band = windowAt(bands, stay.startMs + minute * MINUTE_MS, stay.timezone);
    return band?.ratePerHourMinor ?? ratePerHourMinor;
  }
  let rate = ratePerHourMinor;
  for (const tier of tiers) if (tier.fromMinute <= minute) rate = tier.ratePerHourMinor;
  return rate;
}

function blockMinor(tariff, stay, block, seconds) {
  if (tariff.ladder) {
    return tariff.ladder.find((rung) => seconds <= rung.upToMinutes * 60).totalMinor;
  }
  const step = tariff.stepMinutes ?? DEFAULT_STEP_MINUTES;
  const steps = Math.ceil(seconds / (step * 60));
  let rates = 0;
  if (tariff.bands || tariff.tiers) {
    for (let i = 0; i < steps; i++) rates += rateAt(tariff, stay, block * DAY_MINUTES + i * step);
  } else {
    rates = steps * tariff.ratePerHourMinor;
  }
  return divideHalfUp(rates * step, 60);
}

/** Whole days under bands repeat from week to week, so a long stay prices each kind of day once. */
function bandedDayMinor(tariff, stay, block, known) {
  const startMs = stay.startMs + block * DAY_MS;
  const [from, to] = [startMs, startMs + DAY_MS].map((ms) => minuteOfWeek(ms, stay.timezone));
  const key = `${from} ${to}`;
  if (!known.has(key)) known.set(key, blockMinor(tariff, stay, block, DAY_SECONDS));
  return known.get(key);
}

function parkingMinorOf(tariff, stay) {
  const { ladder, dailyCapMinor, minChargeMinor } = tariff;
  const cap = dailyCapMinor ?? Infinity;
  const blocks = Math.max(1, Math.ceil(stay.seconds / DAY_SECONDS));
  let sum = 0;
  if (ladder && ladder[ladder.length - 1].upToMinutes > DAY_MINUTES) {
    // Rungs of several days price the stay as a whole.
    sum = Math.min(cap * blocks, blockMinor(tariff, stay, 0, stay.seconds));
  } else {
    const knownDays = tariff.bands && blocks > 1 && new Map();
    for (let block = 0; block < blocks; block++) {
      const seconds = Math.min(DAY_SECONDS, stay.seconds - block * DAY_SECONDS);
      const minor =
        knownDays && seconds === DAY_SECONDS
          ? bandedDayMinor(tariff, stay, block, knownDays)
          : blockMinor(tariff, stay, block, seconds);
      sum += Math.min(cap, minor);
    }
  }
  return Math.max(sum, Math.min(minChargeMinor ?? 0, cap));
}

function evMinorOf(tariff, { seconds, charge }) {
  if (!charge || !tariff.evExtraPerHourMinor) return 0;
  const step = tariff.stepMinutes ?? DEFAULT_STEP_MINUTES;
  return divideHalfUp(Math.ceil(seconds / (step * 60)) * step * tariff.evExtraPerHourMinor, 60);
}

function feeMinorOf(fee, parkingMinor) {
  if (!fee || parkingMinor === 0) return 0;
  const minor = (fee.fixedMinor ?? 0) + divideHalfUp(parkingMinor * (fee.basisPoints ?? 0), 10_000);
  return Math.min(fee.maxMinor ?? Infinity, Math.max(fee.minMinor ?? 0, minor));
}

/**
 * The price of a stay, or null if the tariff cannot cover it (`stayRefusal` says why).
 * `exact` is false where the source publishes only samples and the stay is not one of them.
 */
export function priceStay(tariff, stay) {
  if (stayRefusal(tariff, stay)) return null;
  const parkingMinor = parkingMinorOf(tariff, stay);
  const evMinor = evMinorOf(tariff, stay);
  const feeMinor = feeMinorOf(tariff.fee, parkingMinor);
  const exact =
    !tariff.sampled || tariff.ladder.some((rung) => rung.upToMinutes * 60 === stay.seconds);
  return { parkingMinor, evMinor, feeMinor, totalMinor: parkingMinor + evMinor + feeMinor, exact };
}

/** The lines of a price, which add up to its total. Parking is always a line. */
export function priceLines({ parkingMinor, evMinor, feeMinor }) {
  return [
    { kind: 'parking', amountMinor: parkingMinor },
    { kind: 'ev', amountMinor: evMinor },
    { kind: 'provider_fee', amountMinor: feeMinor },
  ].filter((line) => line.kind === 'parking' || line.amountMinor > 0);
}
