import { useTranslation } from 'react-i18next';
import { Page } from '../../components/index.js';
import { dateTime, money } from '../../format.js';
import { usePagedResource } from '../../hooks/index.js';
import { SessionTable } from './SessionTable.jsx';

const correctedMinor = ({ refunds }) =>
  refunds.find((refund) => refund.kind === 'late_stop')?.amountMinor ?? 0;

export function LateStopsPage() {
  const { t } = useTranslation('sessions');
  const query = usePagedResource('/operator/late-stops');
  const columns = [
    { header: t('end'), cell: (row) => dateTime(row.actualEnd, row.place.timezone) },
    { header: t('stopReceived'), cell: (row) => dateTime(row.stopReceivedAt, row.place.timezone) },
    {
      header: t('late.corrected'),
      cell: (row) => money(correctedMinor(row), row.currency),
      numeric: true,
    },
  ];
  return (
    <Page title={t('late.title')} intro={t('late.intro')}>
      <SessionTable
        label={t('late.title')}
        query={query}
        columns={columns}
        empty={t('late.none')}
      />
    </Page>
  );
}
