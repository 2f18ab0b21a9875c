import { useTranslation } from 'react-i18next';
import { Badge, Page, Table } from '../../components/index.js';
import { dateTime } from '../../format.js';
import { usePagedResource } from '../../hooks/index.js';

function Outcome({ status }) {
  const { t } = useTranslation('account');
  if (status === null) return <Badge tone="warning">{t('log.unknown')}</Badge>;
  if (status < 400) return <Badge tone="good">{t('log.done')}</Badge>;
  return <Badge tone="bad">{t(status < 500 ? 'log.refused' : 'log.failed', { status })}</Badge>;
}

export function ActionLogPage() {
  const { t } = useTranslation('account');
  const query = usePagedResource('/operator/actions');
  const columns = [
    { header: t('log.when'), cell: (row) => dateTime(row.createdAt) },
    { header: t('log.operator'), cell: (row) => row.operatorName },
    { header: t('log.action'), cell: (row) => row.action },
    { header: t('log.path'), cell: (row) => row.path },
    { header: t('log.outcome'), cell: (row) => <Outcome status={row.status} /> },
  ];
  return (
    <Page title={t('log.title')} intro={t('log.intro')}>
      <Table label={t('log.title')} query={query} columns={columns} empty={t('log.none')} />
    </Page>
  );
}
