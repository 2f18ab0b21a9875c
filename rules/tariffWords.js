// A tariff as a list of statements, `{kind, ...values}`, for a screen to put into its language.
import { DEFAULT_STEP_MINUTES, longestStayMinutes } from './price.js';

function tierTerms({ tiers, ratePerHourMinor }) {
  const all = tiers[0].fromMinute > 0 ? [{ fromMinute: 0, ratePerHourMinor }, ...tiers] : tiers;
  if (all.length === 1) return [{ kind: 'rate', rateMinor: all[0].ratePerHourMinor }];
  return all.map((tier, i) => ({
    kind: i === 0 ? 'first' : 'after',
    minutes: all[Math.max(i, 1)].fromMinute,
    rateMinor: tier.ratePerHourMinor,
  }));
}

function rateTerms(tariff) {
  if (tariff.ladder) {
    return tariff.ladder
      .filter((rung, i, rungs) => rungs[i + 1]?.totalMinor !== rung.totalMinor)
      .map((rung) => ({ kind: 'rung', minutes: rung.upToMinutes, amountMinor: rung.totalMinor }));
  }
  if (tariff.bands) {
    return [
      ...tariff.bands.map(({ ratePerHourMinor, ...window }) => ({
        kind: 'band',
        window,
        rateMinor: ratePerHourMinor,
      })),
      { kind: 'otherwise', rateMinor: tariff.ratePerHourMinor },
    ];
  }
  return tariff.tiers ? tierTerms(tariff) : [{ kind: 'rate', rateMinor: tariff.ratePerHourMinor }];
}

function parkingTerms(tariff) {
  const { minChargeMinor, dailyCapMinor, stepMinutes } = tariff;
  const rates = rateTerms(tariff);
  const metered = rates.some((term) => term.rateMinor > 0);
  if (minChargeMinor > 0 && minChargeMinor >= (dailyCapMinor ?? Infinity)) {
    // The minimum already reaches the cap, so the rates matter only from the second day on.
    return [{ kind: 'flat', amountMinor: dailyCapMinor }];
  }
  return [
    ...rates,
    tariff.sampled && { kind: 'sampled' },
    metered && { kind: 'step', minutes: stepMinutes ?? DEFAULT_STEP_MINUTES },
    minChargeMinor > 0 && { kind: 'minimum', amountMinor: minChargeMinor },
    dailyCapMinor != null && { kind: 'cap', amountMinor: dailyCapMinor },
  ];
}

function feeTerms({ fixedMinor, basisPoints, minMinor, maxMinor }) {
  if (!fixedMinor && !basisPoints) {
    return [minMinor > 0 && { kind: 'feeFixed', amountMinor: minMinor }];
  }
  const kind = !basisPoints ? 'feeFixed' : fixedMinor ? 'feeBoth' : 'feeShare';
  return [
    { kind, amountMinor: fixedMinor ?? 0, basisPoints: basisPoints ?? 0 },
    minMinor > 0 && { kind: 'feeMinimum', amountMinor: minMinor },
    maxMinor != null && { kind: 'feeMaximum', amountMinor: maxMinor },
  ];
}

/** Everything in a tariff that bears on the price, rates first. */
export function tariffTerms(tariff) {
  const longest = longestStayMinutes(tariff);
  return [
    ...parkingTerms(tariff),
    ...feeTerms(tariff.fee ?? {}),
    tariff.evExtraPerHourMinor > 0 && { kind: 'charging', amountMinor: tariff.evExtraPerHourMinor },
    longest < Infinity && { kind: 'longest', minutes: longest },
  ].filter(Boolean);
}

/** Weekdays as runs of `[first, last]`: 1, 2, 3, 6 gives `[[1, 3], [6, 6]]`. */
export function dayRuns(days) {
  const runs = [];
  for (const day of [...new Set(days)].sort()) {
    const run = runs[runs.length - 1];
    if (run?.[1] === day - 1) run[1] = day;
    else runs.push([day, day]);
  }
  return runs;
}
