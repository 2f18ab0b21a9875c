// What the Earnings screen shows beside the balances.
import { PAYOUT_ZONE, waitReason, weekStart } from '@kerbwise/rules/payout';
import { localDate, wallClock } from '@kerbwise/rules/time';
import { readBalances, readUncollected } from './balances.js';
import { findBankAccount } from './bankAccounts.js';
import { earnedByDay, totalsOf } from './figures.js';
import { WITH_LINE, groupsOf } from './ledger.js';
import { spacesWithOccupancy } from './occupancy.js';

const WEEKS = 12;

/** From the year of the host's first earnings to the present one, latest first. */
async function statementYears(db, hostId, nowMs) {
  const { first } = await db.one(
    `SELECT min(booked_at) AS first FROM (
       SELECT line_id FROM unpaid_lines WHERE host_id = $1
       UNION ALL
       SELECT unnest(line_ids) FROM payouts WHERE host_id = $1
         AND period_start = (SELECT min(period_start) FROM payouts WHERE host_id = $1)) own
     ${WITH_LINE}`,
    [hostId],
  );
  const yearOf = (ms) => wallClock(ms, PAYOUT_ZONE).year;
  const year = yearOf(nowMs);
  const count = first ? year - yearOf(first.getTime()) + 1 : 0;
  return Array.from({ length: count }, (_, back) => year - back);
}

function weeksOf(days, mondays) {
  return mondays.slice(0, WEEKS).map((monday, index) => {
    const inWeek = days.filter(({ day }) => day >= monday && day < mondays[index + 1]);
    return { monday, ...totalsOf(inWeek) };
  });
}

function spacesOf(days, spaces, currency) {
  const bySpace = new Map(groupsOf(days, (row) => row.spaceId).map((g) => [g[0].spaceId, g]));
  const isOffered = (space) => !space.deletedAt && ['live', 'paused'].includes(space.status);
  return spaces
    .filter((space) => bySpace.has(space.id) || (space.currency === currency && isOffered(space)))
    .map(({ id, title, deletedAt, parkedMinutes, occupancy }) => ({
      spaceId: id,
      title,
      deleted: Boolean(deletedAt),
      parkedMinutes,
      occupancy,
      ...totalsOf(bySpace.get(id) ?? []),
    }))
    .sort((a, b) => b.netMinor - a.netMinor);
}

export async function readOverview(db, hostId, now) {
  const nowMs = now.getTime();
  const starts = Array.from({ length: WEEKS + 1 }, (_, i) => weekStart(nowMs, i + 1 - WEEKS));
  const mondays = starts.map((ms) => localDate(ms, PAYOUT_ZONE));
  const from = new Date(starts[0]);
  const [balances, uncollected, account, earned, spaces, years] = await Promise.all([
    readBalances(db, hostId),
    readUncollected(db, hostId),
    findBankAccount(db, hostId),
    earnedByDay(db, hostId, from),
    spacesWithOccupancy(db, hostId, from, now),
    statementYears(db, hostId, nowMs),
  ]);

  const currencies = new Set([...balances.map(({ currency }) => currency), ...uncollected.keys()]);
  return {
    nextRunAt: new Date(starts[WEEKS]),
    years,
    currencies: [...currencies].map((currency) => {
      const balance = balances.find((each) => each.currency === currency);
      const days = earned.filter((row) => row.currency === currency && row.day >= mondays[0]);
      const netMinor = balance?.accruedMinor ?? 0;
      return {
        ...(balance ?? { currency, accruedMinor: 0, pendingMinor: 0, paidMinor: 0 }),
        uncollectedMinor: uncollected.get(currency) ?? 0,
        waitReason: waitReason({ netMinor, currency, hasBankAccount: Boolean(account) }),
        weeks: weeksOf(days, mondays),
        spaces: spacesOf(days, spaces, currency),
      };
    }),
  };
}
