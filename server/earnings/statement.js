import { decimalText } from '@kerbwise/rules/money';
import { PAYOUT_ZONE } from '@kerbwise/rules/payout';
import { instantOf } from '@kerbwise/rules/time';
import { toCsv } from '../http/csv.js';
import { earnedByDay, totalsOf } from './figures.js';
import { groupsOf } from './ledger.js';

const HEADER = [
  ...['Year', 'Quarter', 'Space', 'Address', 'Currency', 'Sessions'],
  ...['Paid by drivers', 'Refunds', 'Commission', 'Earnings'],
];

const quarterOf = ({ day }) => `Q${Math.ceil(Number(day.slice(5, 7)) / 3)}`;

function figureCells(rows) {
  const { currency } = rows[0];
  const { sessions, capturedMinor, refundedMinor, commissionMinor, netMinor } = totalsOf(rows);
  const amounts = [capturedMinor, refundedMinor, commissionMinor, netMinor];
  return [currency, sessions, ...amounts.map((minor) => decimalText(minor, currency))];
}

/** A host's year as CSV: a row for each quarter and space, then a total for each currency. */
export async function yearlyStatement(db, hostId, year) {
  const newYear = new Date(instantOf({ year, month: 1, day: 1 }, PAYOUT_ZONE));
  const days = (await earnedByDay(db, hostId, newYear)).filter(({ day }) =>
    day.startsWith(`${year}-`),
  );
  const own = await db.many('SELECT id, title, address FROM spaces WHERE host_id = $1', [hostId]);
  const spaces = new Map(own.map((space) => [space.id, space]));

  const quarters = groupsOf(days, (row) => quarterOf(row) + row.spaceId + row.currency)
    .map((rows) => ({ quarter: quarterOf(rows[0]), ...spaces.get(rows[0].spaceId), rows }))
    .sort((a, b) => a.quarter.localeCompare(b.quarter) || a.title.localeCompare(b.title, 'en'));
  const currencies = groupsOf(days, (row) => row.currency).sort(([a], [b]) =>
    a.currency.localeCompare(b.currency),
  );
  return toCsv([
    HEADER,
    ...quarters.map((row) => [year, row.quarter, row.title, row.address, ...figureCells(row.rows)]),
    ...currencies.map((rows) => [year, 'Total', '', '', ...figureCells(rows)]),
  ]);
}
