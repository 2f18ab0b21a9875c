import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Table } from '../../components/index.js';
import { dateTime, money } from '../../format.js';
import { usePagedResource } from '../../hooks/index.js';
import { Tally } from './Tally.jsx';

export function RunTable() {
  const { t } = useTranslation('payouts');
  const runs = usePagedResource('/operator/payout-runs');
  const columns = [
    {
      header: t('columns.run'),
      cell: (run) => <Link to={`/payouts/${run.id}`}>{dateTime(run.createdAt)}</Link>,
    },
    { header: t('columns.started'), cell: (run) => t(run.weekly ? 'run.weekly' : 'run.manual') },
    { header: t('columns.payouts'), cell: (run) => <Tally tallies={run.totals} /> },
    {
      header: t('columns.amount'),
      numeric: true,
      cell: (run) =>
        run.totals.map(({ amountMinor, currency }) => (
          <p key={currency}>{money(amountMinor, currency)}</p>
        )),
    },
  ];
  return <Table label={t('views.runs')} query={runs} columns={columns} empty={t('empty.runs')} />;
}
