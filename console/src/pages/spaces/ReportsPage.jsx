import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api/client.js';
import { ActionButton, Card, Page, Table, Tabs } from '../../components/index.js';
import { dateTime, money } from '../../format.js';
import { usePagedResource } from '../../hooks/index.js';

const Lines = ({ first, second }) => (
  <>
    {first}
    <p className="muted">{second}</p>
  </>
);

export function ReportsPage() {
  const { t } = useTranslation('spaces');
  const [resolved, setResolved] = useState(false);
  const query = usePagedResource('/operator/reports', { resolved });
  const columns = [
    {
      header: t('reports.problem'),
      cell: ({ text, createdAt }) => <Lines first={text} second={dateTime(createdAt)} />,
    },
    {
      header: t('reports.driver'),
      cell: (report) => <Lines first={report.driverName} second={report.driverEmail} />,
    },
    {
      header: t('reports.session'),
      cell: ({ sessionId, plate, place, start, amountMinor, currency }) => (
        <Lines
          first={<Link to={`/sessions/${sessionId}`}>{`${plate} · ${place.name}`}</Link>}
          second={`${dateTime(start, place.timezone)} · ${money(amountMinor, currency)}`}
        />
      ),
    },
    {
      header: t(resolved ? 'reports.resolved' : 'actions'),
      cell: ({ id, resolvedAt }) =>
        resolvedAt ? (
          dateTime(resolvedAt)
        ) : (
          <ActionButton action={() => api.post(`/operator/reports/${id}/resolve`)}>
            {t('reports.resolve')}
          </ActionButton>
        ),
    },
  ];
  return (
    <Page title={t('reports.title')} intro={t('reports.intro')}>
      <Tabs
        label={t('reports.title')}
        options={[
          { value: false, label: t('reports.open') },
          { value: true, label: t('reports.resolved') },
        ]}
        value={resolved}
        onChange={setResolved}
      />
      <Card>
        <Table
          label={t('reports.title')}
          query={query}
          columns={columns}
          empty={t(resolved ? 'reports.noneResolved' : 'reports.noneOpen')}
        />
      </Card>
    </Page>
  );
}
